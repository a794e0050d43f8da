import {
  createDryingOutlook,
  createEntry,
  createPhotoTimeline,
  createTimeLabel,
  createTimeline,
  LONG_SPOT_NAME,
} from './widgets';

const names = { name: LONG_SPOT_NAME, nameShort: 'Campolide SK' };

function createStateFields(state) {
  return { state, stateName: { phrase: 'value', value: `state:${state}` } };
}

function createOutlook(caption, sentence, headline = sentence) {
  return { caption, sentence, shortSentence: sentence, headline };
}

const conditions = [
  {},
  {
    ...createStateFields('puddles'),
    outlook: createDryingOutlook('tomorrow', '22:00'),
    source: createTimeLabel('reportedAt', 'yesterday', '22:48'),
    offlineSource: createTimeLabel('offlineSince', 'yesterday', '22:48'),
    rain: createTimeLabel('rainAt', 'tomorrow', '10:00'),
    photoCaption: { phrase: 'photoExpired' },
  },
  { outlook: createDryingOutlook('wednesday', '10:00'), source: { phrase: 'reportedClosed' } },
  {
    ...createStateFields('dry'),
    outlook: createOutlook(
      { phrase: 'dryUntilCaption' },
      createTimeLabel('dryUntil', 'tomorrow', '22:00'),
      createTimeLabel('time', 'tomorrow', '22:00'),
    ),
    rain: { phrase: 'rainPossible' },
  },
  {
    ...createStateFields('dry'),
    outlook: createOutlook({ phrase: 'dryNow' }, { phrase: 'staysDry' }),
    rain: { phrase: 'noRain' },
  },
  {
    ...createStateFields('soaked'),
    outlook: createOutlook(createStateFields('soaked').stateName, {
      phrase: 'notWithin',
      value: 'count:48',
    }),
    rain: { phrase: 'rainThisHour' },
    rainTotal: { phrase: 'rainTotal', value: 'rainMm:120' },
  },
  {
    ...createStateFields('unknown'),
    outlook: createOutlook(createStateFields('unknown').stateName, { phrase: 'noForecast' }),
    rain: { phrase: 'noForecast' },
    rainTotal: null,
    chart: null,
  },
];

function createData(timeline, { image = null, ...overrides } = {}) {
  const snapshot = { timeline, image };
  return { spotId: 'campolide', snapshot, isOffline: false, hiddenReportIds: [], ...overrides };
}

/** The data of each state that a widget can be in, with the longest form of each label. */
export function listWidgetScenarios() {
  const timelines = conditions.map((condition) =>
    createTimeline({ ...names, entries: [createEntry(condition)] }),
  );
  const image = { dataUri: 'data:image/jpeg;base64,/9j/', aspectRatio: 0.75 };
  return [
    ...timelines.map((timeline) => createData(timeline)),
    ...timelines.slice(0, 2).map((timeline) => createData(timeline, { isOffline: true })),
    createData(createPhotoTimeline(names), { image }),
    createData(createTimeline({ ...names, entries: [] })),
    createData(null),
    createData(null, { snapshot: null }),
    createData(null, { snapshot: null, spotId: null }),
  ];
}
