import { WIDGET_TYPES } from '@/core/adapters/widgetHost/widgetTypes';
import { LANGUAGES } from '@/shared/locales';
import { createTestLocalizer, NOW } from '@test/factories';
import { listWidgetScenarios } from '@test/widgetScenarios';

import { BASE_SIZES, drawWidget } from './drawWidget';
import { layOutElements } from './layOutElements';
import { estimateTextWidth, wrapText } from './textFit';

const MIN_LEGIBLE_FONT_SIZE = 8;
const TOLERANCE = 0.01;

function isOverlapping(first, second) {
  const getOverlap = (start, length) =>
    Math.min(first[start] + first[length], second[start] + second[length]) -
    Math.max(first[start], second[start]);
  return getOverlap('left', 'width') > TOLERANCE && getOverlap('top', 'height') > TOLERANCE;
}

function listTextFaults({ width, height, elements }) {
  const foreground = elements.filter(({ frame }) => frame.left > 0);
  return elements
    .filter(({ type }) => type === 'text')
    .flatMap(({ text, font, fontSize, lineCount, frame }) => {
      const lines = wrapText(text, font, fontSize, frame.width);
      const faults = {
        unresolved: text === '' || /[{}…]/.test(text),
        illegible: fontSize < MIN_LEGIBLE_FONT_SIZE,
        clipped:
          lines.length > lineCount ||
          lines.some((line) => estimateTextWidth(line, font, fontSize) > frame.width),
        outside:
          frame.top < 0 || frame.left + frame.width > width || frame.top + frame.height > height,
        overlapping: foreground.some(
          (other) => other.frame !== frame && isOverlapping(other.frame, frame),
        ),
      };
      return Object.keys(faults)
        .filter((fault) => faults[fault])
        .map((fault) => `${fault}: ${text}`);
    });
}

describe.each(LANGUAGES)('in %s', (language) => {
  test.each([true, false])(
    'all text fits each widget and state beside a 40-character name (24-hour clock: %s)',
    (uses24HourClock) => {
      const localizer = createTestLocalizer({ language, uses24HourClock });

      const faults = WIDGET_TYPES.flatMap((type) =>
        listWidgetScenarios().flatMap((data) =>
          listTextFaults(drawWidget({ ...type, ...BASE_SIZES[type.style] }, data, NOW, localizer)),
        ),
      );

      expect([...new Set(faults)]).toEqual([]);
    },
  );
});

function layOutTexts(options) {
  const content = { name: ['Monsanto'], badge: 'dry', headline: ['Dry'], ticks: [['1'], ['2']] };
  return layOutElements(content, BASE_SIZES.small, { style: 'small', ...options }).filter(
    ({ type }) => type === 'text',
  );
}

test('a right-to-left layout mirrors the text but not the time axis', () => {
  const texts = layOutTexts({ isRightToLeft: true });

  expect(texts.map(({ text, textAlign, frame }) => [text, textAlign, frame.left])).toEqual([
    ['Monsanto', 'right', 33],
    ['Dry', 'right', 13],
    ['1', 'left', 13],
    ['2', 'left', 75],
  ]);
});

test.each([
  [true, 'serif'],
  [false, 'bold'],
])('usesSerifHeadline %s gives a %s headline', (usesSerifHeadline, expectedFont) => {
  expect(layOutTexts({ usesSerifHeadline })[1].font).toBe(expectedFont);
});

test.each([
  [300, 26],
  [0, 13],
])('a widget that reports a side of %d points has a name of size %d', (side, expectedSize) => {
  const widget = { kind: 'status', style: 'small', width: side, height: side };

  const { elements } = drawWidget(widget, { spotId: null }, NOW, createTestLocalizer());

  expect(elements.find(({ text }) => text === 'Enxuto').fontSize).toBe(expectedSize);
});
