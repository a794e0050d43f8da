import type { Translations } from '../types';

export const alerts: Translations['alerts'] = {
  title: 'Alertas de piso seco',
  create: 'Avisa-me quando secar',
  cancel: 'Cancelar alerta',
  scheduled: 'Avisamos-te por volta das %{time}',
  waiting: 'À espera de duas horas secas na previsão',
  error: 'Não foi possível criar o alerta. Tenta de novo.',
  deniedTitle: 'As notificações estão desligadas',
  deniedMessage:
    'Para saberes quando um spot seca, permite as notificações do Enxuto nas definições do telemóvel.',
  messageTitle: '%{name}: o piso já deve estar seco',
  messageDryUntil: 'A previsão dá piso seco até cerca das %{time}.',
  messageStaysDry: 'A previsão é que se mantenha seco.',
};
