import type { Translations } from '../types';

export const privacy: Translations['privacy'] = {
  title: 'Privacidade',
  locationTitle: 'A tua localização',
  location:
    'É opcional, só é usada no teu telemóvel para encontrar spots por perto e nunca é enviada. Se a desligares, é apagada.',
  reportsTitle: 'Relatos e sugestões',
  reports:
    'Os relatos são públicos e não têm nome. Guardamo-los 30 dias e traduzimos as notas no nosso próprio servidor. Um spot sugerido segue para o curador com o pino que colocaste.',
  photosTitle: 'Fotos',
  photos:
    'As caras são desfocadas e os dados de localização são removidos no teu telemóvel antes do envio. As fotos são públicas e apagadas ao fim de 24 horas.',
  deviceTitle: 'Um ID aleatório',
  device:
    'O que envias leva um ID aleatório, usado só para limitar a frequência dos envios. O nosso servidor apaga-o ao fim de 25 horas e não regista o teu endereço IP.',
  localTitle: 'Favoritos, alertas e definições',
  local: 'Ficam no teu telemóvel. Um widget pede ao nosso servidor o spot que mostra.',
  maps: 'A Google desenha o mapa. Recebe o teu endereço IP, a zona no ecrã, identificadores do dispositivo e dados de utilização e de falhas. O Enxuto nunca centra o mapa em ti.',
  faceDetection:
    'Deteta caras no teu telemóvel. As fotos não são enviadas à Google, mas os dados de utilização e desempenho são, com um ID desta instalação.',
  googlePolicy: 'Política de privacidade da Google',
};
