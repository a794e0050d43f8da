import type { Translations } from '../types';

export const forms: Translations['forms'] = {
  required: 'Preenche este campo.',
  choiceRequired: 'Escolhe uma opção.',
  tooShort: {
    one: 'Usa pelo menos %{count} carácter.',
    other: 'Usa pelo menos %{count} caracteres.',
  },
  tooLong: {
    one: 'Usa no máximo %{count} carácter.',
    other: 'Usa no máximo %{count} caracteres.',
  },
  invalid: 'Este valor não foi aceite. Verifica-o.',
  checkFields: 'Verifica os campos assinalados.',
  sendError: 'Não foi possível enviar. Verifica a ligação e tenta de novo.',
  rateLimited: 'Chegaste ao limite por agora. Tenta de novo depois de %{time}.',
};
