export const credits = {
  title: 'Credits',
  weather: 'Weather',
  design: 'Design',
  weatherSummary:
    'Enxuto computes dryness from IPMA’s stations and radar and from Open-Meteo’s forecasts.',
  ipma: 'Station readings and radar from Instituto Português do Mar e da Atmosfera',
  openMeteo: 'Forecasts from ECMWF, DWD, NOAA and the UK Met Office',
  forecastLicence: 'Licence of the forecasts, which Enxuto turns into drying estimates',
  openStreetMap: 'Spot positions © OpenStreetMap contributors, ODbL',
  trucksAndFins: 'Spot positions from its skatepark directory',
  carris: 'Station positions for the access notes, ODbL',
  fraunces: 'Typeface, SIL Open Font License',
  lucide: 'Icons, ISC License',
};
