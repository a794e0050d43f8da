import { widgetPhraseValues } from '@/core/api/generated/schema';
import { LANGUAGES } from '@/shared/locales';
import { createTestLocalizer } from '@test/factories';
import { createTimeLabel } from '@test/widgets';

import { buildLabelTable, createLabelFormatter } from './labels';

test.each([
  ['dryAt', 'today', ['Dry by 3:00 AM', '~3 AM']],
  ['dryAt', 'tomorrow', ['Dry ~3:00 AM tomorrow', '~3 AM tmrw']],
  ['dryAt', 'monday', ['Dry ~3:00 AM Mon', '~3 AM Mon']],
  ['dryAtShort', 'sunday', ['~3 AM Sun']],
  ['dryUntil', 'tomorrow', ['Until 3:00 AM tomorrow', 'Until 3 AM tmrw']],
  ['rainAt', 'tomorrow', ['Rain ~3 AM tmrw']],
  ['reportedAt', 'yesterday', ['Reported 3:00 AM yesterday', '3:00 AM yesterday']],
])('no form of %s on %s drops the day', (phrase, day, expectedTexts) => {
  const formatLabel = createLabelFormatter(createTestLocalizer({ uses24HourClock: false }));

  expect(formatLabel(createTimeLabel(phrase, day, '03:00'))).toEqual(expectedTexts);
});

test('the table has a template for every phrase of the API', () => {
  const table = buildLabelTable(createTestLocalizer());

  expect(widgetPhraseValues.filter((key) => !table[key] && !table[`${key}.today`])).toEqual([]);
});

test('the table covers the range of each value that the server sends', () => {
  expect(buildLabelTable(createTestLocalizer({ uses24HourClock: false }))).toMatchObject({
    'minuteOfDay:0': ['12:00 AM', '12 AM'],
    'minuteOfDay:1439': ['11:59 PM'],
    'rainMm:0': ['0.0 mm'],
    'rainMm:9.9': ['9.9 mm'],
    'rainMm:300': ['300.0 mm'],
    'count:48': ['48'],
    'state:unknown': ['Unknown'],
  });
});

describe.each(LANGUAGES)('in %s', (language) => {
  test.each([true, false])(
    'each template of a day has its time (24-hour clock: %s)',
    (uses24HourClock) => {
      const table = buildLabelTable(createTestLocalizer({ language, uses24HourClock }));

      const templates = Object.keys(table)
        .filter((key) => /^\w+\.[a-z]+$/.test(key))
        .flatMap((key) => table[key]);

      expect(templates).not.toEqual([]);
      expect(templates.filter((template) => !/\{(long|short)\}/.test(template))).toEqual([]);
    },
  );
});
