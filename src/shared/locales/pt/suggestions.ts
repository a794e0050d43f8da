import type { Translations } from '../types';

export const suggestions: Translations['suggestions'] = {
  title: 'Sugerir um spot',
  pinHint: 'Toca no mapa ou arrasta o marcador.',
  position: 'Latitude, longitude',
  positionInvalid: 'Escreve dois números, como %{example}',
  outsideRegion: 'Isso fica fora da zona de Lisboa coberta pelos nossos dados meteorológicos.',
  nearbySpot: '%{name} já está no mapa, a %{distance} deste marcador.',
  name: 'Nome',
  surface: 'Piso',
  cover: 'Cobertura',
  note: 'Nota (opcional)',
  send: 'Enviar sugestão',
  sentTitle: 'Enviado para revisão',
  sentMessage: 'Obrigado! Aparece no mapa assim que for aprovado.',
  done: 'Concluir',
};
