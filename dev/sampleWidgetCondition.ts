import type { Schemas, SpotState } from '@/core/api/types';

type Label = Schemas['WidgetLabel'];

const DRY_CHANCES = [
  0, 0.15, 0.4, 0.6, 0.85, 0.95, 0.97, 0.9, 0.45, 0.12, 0.02, 0, 0, 0, 0.01, 0.02, 0.03, 0.04, 0.05,
  0.08, 0.12, 0.25, 0.5, 0.8,
];
const RAIN_CHANCES = [
  0, 0, 0, 0.02, 0.04, 0.08, 0.14, 0.28, 0.52, 0.8, 0.95, 0.95, 0.8, 0.52, 0.28, 0.12, 0.04,
];
const RAIN_LEVELS = [0, 0, 0, 0, 0, 0, 0, 0, 0.2, 0.45, 0.7, 0.7, 0.45, 0.2];
const STATE_RUNS: [SpotState, number][] = [
  ['damp', 4],
  ['dry', 4],
  ['damp', 1],
  ['puddles', 1],
  ['soaked', 4],
  ['puddles', 4],
  ['damp', 5],
  ['dry', 1],
];

/** `clockTime` is HH:MM. */
export function createTimeLabel(
  phrase: Label['phrase'],
  day: Label['day'],
  clockTime: string,
): Label {
  const [hour = 0, minute = 0] = clockTime.split(':').map(Number);
  return { phrase, day, value: `minuteOfDay:${hour * 60 + minute}` };
}

export function createDryingOutlook(
  day: Label['day'],
  clockTime: string,
): Schemas['WidgetOutlook'] {
  return {
    sentence: createTimeLabel('dryAt', day, clockTime),
    shortSentence: createTimeLabel('dryAtShort', day, clockTime),
    caption: { phrase: 'dryAtCaption' },
    headline: createTimeLabel('time', day, clockTime),
  };
}

/** A damp morning before a wet evening, for the launcher's preview images and for tests. */
export const sampleWidgetCondition: Schemas['WidgetCondition'] = {
  state: 'damp',
  stateName: { phrase: 'value', value: 'state:damp' },
  source: createTimeLabel('updatedAt', 'today', '11:05'),
  offlineSource: createTimeLabel('offlineSince', 'today', '11:05'),
  outlook: createDryingOutlook('today', '15:00'),
  rain: createTimeLabel('rainAt', 'today', '19:00'),
  rainTotal: { phrase: 'rainTotal', value: 'rainMm:4.1' },
  photoCaption: { phrase: 'noPhoto' },
  hasPhoto: false,
  chart: {
    states: STATE_RUNS.flatMap(([state, hourCount]) => Array<SpotState>(hourCount).fill(state)),
    dryChances: DRY_CHANCES,
    rainChances: DRY_CHANCES.map((_, index) => RAIN_CHANCES[index] ?? 0),
    rainLevels: DRY_CHANCES.map((_, index) => RAIN_LEVELS[index] ?? 0),
    ticks: [
      { phrase: 'now' },
      ...[14, 17, 20, 23, 2, 5, 8].map((hour) => createTimeLabel('value', null, `${hour}:00`)),
    ],
  },
};
