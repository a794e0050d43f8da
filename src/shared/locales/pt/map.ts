import type { Translations } from '../types';

export const map: Translations['map'] = {
  dryCount: '%{dryCount} de %{spotCount} secos',
  reported: 'Com relato',
  suggestSpot: 'Sugerir spot',
  overlappingSpots: 'Spots nesta zona',
  forecastTime: 'Hora da previsão',
  driestNow: 'Agora é a melhor altura',
  driestAt: 'Mais spots secos às %{time}',
  noneDrySoon: 'Nenhum seco nas próximas 12 h',
  nearestDry: 'Seco mais perto',
  driesFirst: 'Nenhum seco. Seca primeiro',
  distanceFrom: 'a %{distance} de %{name}',
  noDrySpot: 'Nenhum spot seco encontrado',
  noneDries: 'Nenhum seca até ao fim da previsão.',
  locationReason:
    'A tua localização serve para encontrar o spot seco mais próximo. Nunca sai do teu telemóvel.',
  locationOff: 'A localização está desligada. Podes ligá-la nas Definições.',
  pickStartSpot: 'Escolher spot de partida',
};
