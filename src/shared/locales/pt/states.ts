import type { Translations } from '../types';

export const states: Translations['states'] = {
  dry: 'Seco',
  damp: 'Húmido',
  puddles: 'Poças',
  soaked: 'Encharcado',
  unknown: 'Sem dados',
};
