import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { spotStateValues, widgetDayValues } from '@/core/api/generated/schema';
import type { Schemas, SpotState } from '@/core/api/types';
import type { Localizer } from '@/core/i18n/localizer';
import { formatDryTime } from '@/features/estimates/outlookText';
import type { TranslationKey } from '@/shared/locales/types';
import { joinDetails } from '@/shared/text';

/** Alternative texts for one label, preferred first. */
export type TextCandidates = string[];

type Day = Schemas['WidgetDay'];
type FixedPhrase = keyof typeof FIXED_PHRASES;
type DayPhrase = Exclude<Schemas['WidgetPhrase'], FixedPhrase | keyof ValueTemplates>;
type ValueTemplates = Record<'value' | 'notWithin' | 'rainTotal', TextCandidates>;

export type Label = Omit<Schemas['WidgetLabel'], 'phrase'> & {
  phrase: Schemas['WidgetPhrase'] | FixedPhrase;
};

// A template refers to its label's value in full ("3:00 AM") or in short ("3 AM").
const LONG = '{long}';
const SHORT = '{short}';

const FIXED_PHRASES = {
  now: 'time.now',
  dryNow: 'estimates.dryNow',
  dryAtCaption: 'widgets.labels.dryBy',
  dryUntilCaption: 'widgets.labels.dryUntil',
  staysDry: 'estimates.staysDry',
  noForecast: 'widgets.labels.noForecast',
  rainThisHour: 'widgets.labels.rainThisHour',
  rainPossible: 'widgets.labels.rainPossible',
  noRain: 'widgets.labels.noRain',
  reportedClosed: 'estimates.reportedClosed',
  noPhoto: 'widgets.labels.noPhoto',
  photoExpired: 'widgets.labels.photoExpired',
  chooseSpot: 'widgets.labels.chooseSpot',
  spotRemoved: 'widgets.labels.spotRemoved',
  setUpHint: 'widgets.labels.setUpHint',
  notLoaded: 'widgets.labels.notLoaded',
  outdated: 'widgets.labels.outdated',
  refreshHint: 'widgets.labels.refreshHint',
  refresh: 'widgets.labels.refresh',
} satisfies Record<string, TranslationKey>;

/** Midnight of a Monday in winter, when Lisbon time equals UTC. */
const REFERENCE_MONDAY = Date.UTC(2024, 0, 8);
const RELATIVE_DAY_OFFSETS: Partial<Record<Day, number>> = { yesterday: -1, today: 0, tomorrow: 1 };
const WEEKDAY_OFFSET = 2;

const MIN_WHOLE_RAIN_MM = 10;
const MAX_RAIN_MM = 300;
const MAX_HOUR_COUNT = 48;

/** Formats a reference time on `day` as the app does, and turns the clock time into a placeholder. */
function buildDayTemplates(day: Day, localizer: Localizer): Record<DayPhrase, TextCandidates> {
  const { t, formatClockTime, formatDayTime, formatWeekday } = localizer;
  const timestamp = REFERENCE_MONDAY + widgetDayValues.indexOf(day) * millisecondsInDay;
  const now = timestamp - (RELATIVE_DAY_OFFSETS[day] ?? WEEKDAY_OFFSET) * millisecondsInDay;
  const clockTime = formatClockTime(timestamp);
  const dryTime = formatDryTime(timestamp, now, localizer).replace(clockTime, LONG);
  const time = formatDayTime(timestamp, now).replace(clockTime, LONG);
  const isToday = day === 'today';
  const relativeHours: Partial<Record<Day, string>> = {
    yesterday: time,
    today: SHORT,
    tomorrow: t('widgets.labels.hourTomorrow', { time: SHORT }),
  };
  const hour =
    relativeHours[day] ??
    t('widgets.labels.hourOnWeekday', { time: SHORT, weekday: formatWeekday(timestamp) });
  const approximateHour = t('widgets.labels.approximateTime', { time: hour });

  return {
    time: [isToday ? hour : approximateHour],
    dryAt: [dryTime, approximateHour],
    dryAtShort: isToday ? [dryTime, approximateHour] : [approximateHour],
    dryUntil: [t('estimates.until', { time }), t('estimates.until', { time: hour })],
    rainAt: [t(isToday ? 'widgets.labels.rainToday' : 'widgets.labels.rainLater', { time: hour })],
    updatedAt: [t('widgets.labels.updated', { time }), time],
    reportedAt: [t('widgets.labels.reported', { time }), time],
    offlineSince: [joinDetails([t('common.offline'), time]), time],
    photoAt: [joinDetails([t('widgets.kinds.photo'), time]), time],
  };
}

function buildTemplates(localizer: Localizer): Record<string, TextCandidates> {
  const { t } = localizer;
  const valueTemplates: ValueTemplates = {
    value: [SHORT],
    notWithin: [t('estimates.notWithin', { count: LONG })],
    rainTotal: [t('widgets.labels.rainTotal', { amount: LONG }), LONG],
  };
  return Object.fromEntries([
    ...Object.entries(valueTemplates),
    ...Object.entries(FIXED_PHRASES).map(([phrase, key]) => [phrase, [t(key)]]),
    ...widgetDayValues.flatMap((day) =>
      Object.entries(buildDayTemplates(day, localizer)).map(([phrase, templates]) => [
        `${phrase}.${day}`,
        templates,
      ]),
    ),
  ]);
}

/** Returns the long form of a value such as "minuteOfDay:180", then its short form if it has one. */
function formatValue(valueKey: string, localizer: Localizer): TextCandidates {
  const [type, value = ''] = valueKey.split(':');
  switch (type) {
    case 'state':
      return [localizer.t(`states.${value as SpotState}`)];
    case 'rainMm':
      return [localizer.formatRain(Number(value))];
    case 'minuteOfDay': {
      const timestamp = REFERENCE_MONDAY + Number(value) * millisecondsInMinute;
      const clockTime = localizer.formatClockTime(timestamp);
      return Number(value) % 60 === 0 ? [clockTime, localizer.formatHour(timestamp)] : [clockTime];
    }
    default:
      return [value];
  }
}

function listValueKeys(): string[] {
  const listIntegers = (count: number) => Array.from({ length: count }, (_, index) => index);
  return [
    ...spotStateValues.map((state) => `state:${state}`),
    ...listIntegers(minutesInDay).map((minute) => `minuteOfDay:${minute}`),
    ...listIntegers(MIN_WHOLE_RAIN_MM * 10).map((tenths) => `rainMm:${tenths / 10}`),
    ...listIntegers(MAX_RAIN_MM + 1).map((millimetres) => `rainMm:${millimetres}`),
    ...listIntegers(MAX_HOUR_COUNT + 1).map((count) => `count:${count}`),
  ];
}

/** Every template and value that a timeline can refer to. No key depends on the current date. */
export function buildLabelTable(localizer: Localizer): Record<string, TextCandidates> {
  const values = listValueKeys().map((key) => [key, formatValue(key, localizer)]);
  return { ...buildTemplates(localizer), ...Object.fromEntries(values) };
}

export type LabelFormatter = (label: Label) => TextCandidates;

const templateCache = new WeakMap<Localizer, Record<string, TextCandidates>>();

/** Gives the same texts as a lookup in the label table, without formatting the unused values. */
export function createLabelFormatter(localizer: Localizer): LabelFormatter {
  const templates = templateCache.get(localizer) ?? buildTemplates(localizer);
  templateCache.set(localizer, templates);
  return ({ phrase, day, value }) => {
    const [long = '', short = long] = value ? formatValue(value, localizer) : [];
    return (templates[day ? `${phrase}.${day}` : phrase] ?? []).map((template) =>
      template.replace(LONG, long).replace(SHORT, short),
    );
  };
}
