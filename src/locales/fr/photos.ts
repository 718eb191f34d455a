import type { Translation } from '../translation';

export const photos: Translation<'photos'> = {
  title: 'Photos',
  add: 'Ajouter une photo',
  take: 'Prendre une photo',
  choose: 'Choisir dans la galerie',
  position: 'Photo {{current, number}} sur {{total, number}}',
  caption: 'Légende de la photo {{position, number}}',
  remove: 'Retirer la photo {{position, number}}',
  removeTitle: 'Retirer cette photo ?',
  removeMessage: 'La photo et sa légende seront retirées.',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  waiting: 'En attente d’envoi',
  uploading: 'Envoi en cours',
  unavailable:
    'Cette photo n’est pas encore disponible. Il faut une connexion, ou elle est encore sur le téléphone qui l’a prise.',
  refusedTitle: 'L’accès est désactivé',
  refusedMessage:
    'Autorisez Fulmara à utiliser l’appareil photo et la galerie dans les réglages du téléphone, ou continuez sans photo.',
  openSettings: 'Ouvrir les réglages',
  noCamera: 'Cet appareil n’a pas d’appareil photo.',
  failed: 'La photo n’a pas pu être enregistrée. Vérifiez l’espace libre du téléphone.',
};
