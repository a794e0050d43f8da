import type { Translations } from '../types';

export const photos: Translations['photos'] = {
  title: 'Fotos · %{number} de %{total}',
  position: 'Foto %{number} de %{total}',
  previous: 'Foto anterior',
  next: 'Foto seguinte',
  expired: 'Foto expirada',
  camera: 'Câmara',
  library: 'Galeria',
  privacy: 'As caras são desfocadas no teu telemóvel. As fotos são apagadas ao fim de 24 horas.',
  progress: 'A desfocar caras na foto %{number} de %{total}',
  limit: 'Um relato leva até 10 fotos.',
  rejected: {
    one: 'Não foi possível desfocar %{count} foto, por isso ficou de fora.',
    other: 'Não foi possível desfocar %{count} fotos, por isso ficaram de fora.',
  },
  pickerError: 'Não foi possível obter a foto. Tenta de novo.',
  cameraDenied:
    'O Enxuto não pode usar a câmara. Permite-a nas definições do telemóvel ou usa a galeria.',
  reviewHint: 'Toca em quem ainda não está desfocado.',
  undo: 'Anular desfoque',
  remove: 'Remover foto',
  done: 'Concluir',
};
