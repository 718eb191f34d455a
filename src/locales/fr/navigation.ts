import type { Translation } from '../translation';

export const navigation: Translation<'navigation'> = {
  tabs: {
    Home: 'Accueil',
    Map: 'Carte',
    Alerts: 'Alertes',
    Messages: 'Messages',
    More: 'Plus',
  },
  unreadTab_one: '{{label}}, {{count, number}} à lire',
  unreadTab_many: '{{label}}, {{count, number}} à lire',
  unreadTab_other: '{{label}}, {{count, number}} à lire',
  menu: {
    Tasks: 'Tâches',
    Reports: 'Rapports',
    Directory: 'Annuaire',
    Company: 'Entreprise',
    Subscription: 'Abonnement',
    AcceptInvitation: 'Accepter une invitation',
    Settings: 'Réglages',
    BackOffice: 'Administration',
    Sync: 'Synchronisation',
    SiteImport: 'Importer des sites',
    DataExport: 'Exporter les données',
  },
  unsavedChanges: {
    title: 'Abandonner vos modifications ?',
    message: 'Ce que vous avez saisi sur cet écran n’a pas été enregistré.',
    discard: 'Abandonner',
    keepEditing: 'Continuer la saisie',
  },
  crash: {
    title: 'Un problème est survenu',
    message:
      'Votre travail enregistré est toujours sur ce téléphone. Si cela se reproduit, mettez Fulmara à jour.',
    restart: 'Relancer Fulmara',
  },
};
