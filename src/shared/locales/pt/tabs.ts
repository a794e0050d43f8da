import type { Translations } from '../types';

export const tabs: Translations['tabs'] = {
  map: 'Mapa',
  spots: 'Spots',
  favourites: 'Favoritos',
  settings: 'Definições',
};
