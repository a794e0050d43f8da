import type { Translations } from '../types';

export const favourites: Translations['favourites'] = {
  add: 'Adicionar aos favoritos',
  remove: 'Remover dos favoritos',
  emptyTitle: 'Os teus spots, num relance',
  emptyMessage: 'Toca no coração de um spot para veres aqui quando está seco.',
  browse: 'Explorar spots',
};
