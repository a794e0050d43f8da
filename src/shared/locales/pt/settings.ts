import type { Translations } from '../types';

export const settings: Translations['settings'] = {
  general: 'Geral',
  language: 'Idioma',
  systemLanguage: 'Igual ao do telemóvel',
  units: 'Unidades',
  unitSystems: {
    metric: 'Métricas',
    imperial: 'Imperiais',
  },
  unitExamples: {
    metric: '°C, km/h, mm, km',
    imperial: '°F, mph, pol., mi',
  },
  about: 'Sobre',
  data: 'Neste telemóvel',
  clearData: 'Apagar dados locais',
  clearDataTitle: 'Apagar dados locais?',
  clearDataMessage:
    'Isto apaga deste telemóvel os favoritos, alertas, spots dos widgets, definições e previsões guardadas. Os relatos já enviados mantêm-se.',
  clearDataConfirm: 'Apagar tudo',
  clearDataDone: 'Dados locais apagados.',
  clearDataError: 'Não foi possível apagar tudo. Tenta de novo.',
  tagline: 'Sem contas, sem anúncios, sem rastreio.',
};
