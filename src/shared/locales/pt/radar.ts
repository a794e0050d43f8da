import type { Translations } from '../types';

export const radar: Translations['radar'] = {
  show: 'Mostrar radar de chuva',
  hide: 'Ocultar radar de chuva',
  play: 'Reproduzir radar',
  pause: 'Pausar radar',
  lightRain: 'Fraca',
  heavyRain: 'Forte',
  noRain: 'Sem chuva no radar',
  noRecentFrame: 'Sem imagem de radar recente',
  loadError: 'Não foi possível carregar o radar',
};
