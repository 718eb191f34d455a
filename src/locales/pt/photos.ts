import type { Translation } from '../translation';

export const photos: Translation<'photos'> = {
  title: 'Fotografias',
  add: 'Adicionar foto',
  take: 'Tirar fotografia',
  choose: 'Escolher da galeria',
  position: 'Fotografia {{current, number}} de {{total, number}}',
  caption: 'Legenda da fotografia {{position, number}}',
  remove: 'Remover a fotografia {{position, number}}',
  removeTitle: 'Remover esta fotografia?',
  removeMessage: 'A fotografia e a sua legenda serão removidas.',
  previous: 'Fotografia anterior',
  next: 'Fotografia seguinte',
  waiting: 'A aguardar envio',
  uploading: 'A enviar',
  unavailable:
    'Esta fotografia ainda não está disponível. É preciso ligação, ou ainda está no telemóvel que a tirou.',
  refusedTitle: 'O acesso está desativado',
  refusedMessage:
    'Permita que a Fulmara use a câmara e as fotografias nas definições do telemóvel, ou continue sem fotografia.',
  openSettings: 'Abrir definições',
  noCamera: 'Este dispositivo não tem câmara.',
  failed: 'Não foi possível guardar a fotografia. Verifique o espaço livre do telemóvel.',
};
