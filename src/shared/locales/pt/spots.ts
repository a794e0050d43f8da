import type { Translations } from '../types';

export const spots: Translations['spots'] = {
  areas: {
    city: 'Cidade',
    coast: 'Linha',
    southBank: 'Margem Sul',
  },
  surfaces: {
    concrete: 'Betão',
    asphalt: 'Alcatrão',
    wood: 'Madeira',
    tile: 'Lajes',
    mixed: 'Piso misto',
  },
  covers: {
    no: 'Ao ar livre',
    partial: 'Semicoberto',
    full: 'Coberto',
  },
  search: 'Procurar spots',
  nearestFirst: 'Mais perto primeiro',
  alphabetical: 'De A a Z',
  stripLegend: 'Barras: próximas 12 horas',
  emptyTitle: 'Ainda não há spots',
  emptyMessage: 'Conheces um bom? Sugere-o no mapa.',
  noMatchTitle: 'Nenhum spot encontrado',
  noMatchMessage: 'Experimenta uma pesquisa mais ampla.',
  showAll: 'Ver todos os spots',
  removedTitle: 'Spot não encontrado',
  removedMessage: 'Este spot já não está no mapa.',
  gettingThere: 'Como chegar',
  openDirections: 'Abrir direções',
  directionsError: 'Não foi possível abrir uma app de mapas.',
  nearby: 'Spots por perto',
};
