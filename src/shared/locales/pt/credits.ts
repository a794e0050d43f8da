import type { Translations } from '../types';

export const credits: Translations['credits'] = {
  title: 'Créditos',
  weather: 'Meteorologia',
  design: 'Design',
  weatherSummary:
    'O Enxuto calcula a secagem a partir das estações e do radar do IPMA e das previsões do Open-Meteo.',
  ipma: 'Leituras das estações e radar do Instituto Português do Mar e da Atmosfera',
  openMeteo: 'Previsões do ECMWF, DWD, NOAA e UK Met Office',
  forecastLicence: 'Licença das previsões, que o Enxuto transforma em estimativas de secagem',
  openStreetMap: 'Posições dos spots © contribuidores do OpenStreetMap, ODbL',
  trucksAndFins: 'Posições de spots do seu diretório de skateparks',
  carris: 'Posições das estações nas notas de acesso, ODbL',
  fraunces: 'Tipo de letra, SIL Open Font License',
  lucide: 'Ícones, licença ISC',
};
