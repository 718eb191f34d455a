import type { Translation } from '../translation';

export const sync: Translation<'sync'> = {
  errors: {
    network: 'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
    unexpected: 'Un problème est survenu. Réessayez.',
    missingPhoto: 'Une photo n’est plus sur ce téléphone et ne peut pas être envoyée.',
  },
  banner: {
    offline: 'Hors ligne · données enregistrées',
    offlinePending_one: 'Hors ligne · {{count, number}} en attente · enregistré sur ce téléphone',
    offlinePending_many: 'Hors ligne · {{count, number}} en attente · enregistrés sur ce téléphone',
    offlinePending_other:
      'Hors ligne · {{count, number}} en attente · enregistrés sur ce téléphone',
    syncing_one: 'Synchronisation · {{count, number}} en attente',
    syncing_many: 'Synchronisation · {{count, number}} en attente',
    syncing_other: 'Synchronisation · {{count, number}} en attente',
    rejected_one: '{{count, number}} élément n’a pas pu être synchronisé',
    rejected_many: '{{count, number}} éléments n’ont pas pu être synchronisés',
    rejected_other: '{{count, number}} éléments n’ont pas pu être synchronisés',
    hint: 'Ouvre la liste du travail en attente',
  },
  syncNow: 'Synchroniser',
  offlineNotice:
    'Vous êtes hors ligne. Votre travail est enregistré sur ce téléphone et sera envoyé au retour de la connexion, si Fulmara est ouvert.',
  emptyTitle: 'Tout est synchronisé',
  emptyMessage:
    'Le travail enregistré sans connexion attend ici jusqu’à sa réception par le serveur.',
  copy: {
    missing: 'Vos sites ne sont pas encore disponibles hors ligne.',
    ready_one: '{{count, number}} site disponible hors ligne · {{time}}',
    ready_many: '{{count, number}} sites disponibles hors ligne · {{time}}',
    ready_other: '{{count, number}} sites disponibles hors ligne · {{time}}',
  },
  items: {
    site: 'Site',
    installation: 'Installation',
    draftInspection: 'Brouillon de vérification',
    finalInspection: 'Vérification terminée',
    defect: 'Correction d’un défaut',
    photos: 'Photos',
    deletedInstallation: 'Suppression d’une installation',
    deletedDraft: 'Suppression d’un brouillon de vérification',
  },
  states: {
    pending: 'En attente',
    blocked: 'Suspendu',
    rejected: 'Refusé',
    conflict: 'Conflit',
  },
  photoCount_one: '{{count, number}} photo',
  photoCount_many: '{{count, number}} photos',
  photoCount_other: '{{count, number}} photos',
  blockedNotice: 'L’envoi se fera une fois son site ou son installation acceptés.',
  seePlans: 'Voir les offres',
  viewAnswers: 'Voir les réponses',
  saveAsNew: 'Enregistrer comme nouvelle vérification',
  discard: {
    action: 'Abandonner',
    title: 'Abandonner ce travail ?',
    confirm: 'Abandonner définitivement',
    record: 'Ce que le serveur n’a pas reçu sera supprimé de ce téléphone.',
    photos_one: '{{count, number}} photo refusée sera supprimée de ce téléphone.',
    photos_many: '{{count, number}} photos refusées seront supprimées de ce téléphone.',
    photos_other: '{{count, number}} photos refusées seront supprimées de ce téléphone.',
    dependents_one: '{{count, number}} élément en attente qui en dépend sera aussi supprimé.',
    dependents_many:
      '{{count, number}} éléments en attente qui en dépendent seront aussi supprimés.',
    dependents_other:
      '{{count, number}} éléments en attente qui en dépendent seront aussi supprimés.',
  },
  unreadable: {
    title: 'Votre travail non envoyé est illisible',
    message:
      'Il est toujours sur ce téléphone. Mettez Fulmara à jour, ce qui peut suffire à l’envoyer. Sinon, gardez-en une copie pour l’assistance avant de l’abandonner.',
    share: 'Enregistrer une copie',
    discard: 'Abandonner et continuer',
  },
  conflict: {
    title: 'Choisir les valeurs',
    summary: 'Cet élément a aussi été modifié sur un autre appareil.',
    compare: 'Comparer et choisir',
    instructions:
      'Cet élément a été modifié sur un autre appareil pendant votre saisie. Choisissez la valeur à conserver pour chaque différence.',
    identical:
      'Cet élément a été modifié sur un autre appareil, avec les mêmes valeurs que les vôtres. Enregistrez pour terminer.',
    local: 'Sur ce téléphone',
    server: 'Sur le serveur',
    bothChanged: 'Modifié des deux côtés',
    save: 'Enregistrer ces valeurs',
  },
};
