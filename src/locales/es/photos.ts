import type { Translation } from '../translation';

export const photos: Translation<'photos'> = {
  title: 'Fotos',
  add: 'Añadir foto',
  take: 'Hacer una foto',
  choose: 'Elegir de la galería',
  position: 'Foto {{current, number}} de {{total, number}}',
  caption: 'Pie de la foto {{position, number}}',
  remove: 'Quitar la foto {{position, number}}',
  removeTitle: '¿Quitar esta foto?',
  removeMessage: 'Se quitarán la foto y su pie.',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  waiting: 'Pendiente de envío',
  uploading: 'Enviando',
  unavailable:
    'Esta foto aún no está disponible. Hace falta conexión o sigue en el teléfono que la hizo.',
  refusedTitle: 'El acceso está desactivado',
  refusedMessage:
    'Permita que Fulmara use la cámara y las fotos en los ajustes del teléfono, o continúe sin foto.',
  openSettings: 'Abrir ajustes',
  noCamera: 'Este dispositivo no tiene cámara.',
  failed: 'No se pudo guardar la foto. Compruebe el espacio libre del teléfono.',
};
