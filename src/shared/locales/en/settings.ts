export const settings = {
  general: 'General',
  language: 'Language',
  systemLanguage: 'Same as the phone',
  units: 'Units',
  unitSystems: {
    metric: 'Metric',
    imperial: 'Imperial',
  },
  unitExamples: {
    metric: '°C, km/h, mm, km',
    imperial: '°F, mph, in, mi',
  },
  about: 'About',
  data: 'On this phone',
  clearData: 'Clear local data',
  clearDataTitle: 'Clear local data?',
  clearDataMessage:
    'This erases your favourites, alerts, widget spots, settings and saved forecasts from this phone. Reports you already sent stay.',
  clearDataConfirm: 'Clear everything',
  clearDataDone: 'Local data cleared.',
  clearDataError: 'Couldn’t clear everything. Try again.',
  tagline: 'No accounts, no ads, no tracking.',
};
