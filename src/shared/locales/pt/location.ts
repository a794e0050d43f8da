import type { Translations } from '../types';

export const location: Translations['location'] = {
  useLocation: 'Usar a minha localização',
  reason: 'Mostra a distância a cada spot. Nunca sai do teu telemóvel.',
  denied: 'A localização está bloqueada para o Enxuto. Permite-a nas definições do telemóvel.',
  unavailable:
    'Não foi possível encontrar-te. Confirma que a localização do telemóvel está ligada.',
};
