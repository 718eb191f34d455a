import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  notifications: 'Canaux de notification',
  blockedUsers: 'Personnes bloquées',
  profile: {
    title: 'Profil',
    nameHint:
      'Les vérifications terminées et les rapports publiés gardent le nom sous lequel ils ont été signés.',
  },
  email: {
    title: 'Changer d’adresse e-mail',
    new: 'Nouvelle adresse e-mail',
    hint: 'Nous y envoyons un code. Votre adresse actuelle reste valable jusqu’à sa saisie.',
    codeSent: 'Un code a été envoyé à {{email}}. Il est valable 30 minutes.',
    changed: 'Adresse e-mail modifiée',
  },
  password: {
    title: 'Changer de mot de passe',
    current: 'Mot de passe actuel',
    new: 'Nouveau mot de passe',
    otherDevices: 'Vos autres appareils seront déconnectés.',
    changed: 'Mot de passe modifié',
  },
  recovery: {
    title: 'Mot de passe oublié',
    explanation:
      'Saisissez l’adresse e-mail de votre compte. Nous y envoyons un code pour choisir un nouveau mot de passe.',
    sendCode: 'Envoyer le code',
    hasCode: 'J’ai déjà un code',
    codeSent:
      'Si {{email}} correspond à un compte, un code y a été envoyé. Il est valable 30 minutes.',
    code: 'Code',
    resend: 'Envoyer un nouveau code',
    resent: 'Un nouveau code a été demandé',
    submit: 'Enregistrer et se connecter',
  },
  export: {
    title: 'Exporter mes données',
    description: 'Une copie de vos données personnelles',
    preparing: 'Préparation du fichier…',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message: 'Ce téléphone n’affichera plus vos alertes ni vos messages.',
    unsentWork_one:
      '{{count, number}} élément n’a pas encore été envoyé. Il reste sur ce téléphone et personne ne le recevra avant que vous vous y reconnectiez.',
    unsentWork_many:
      '{{count, number}} éléments n’ont pas encore été envoyés. Ils restent sur ce téléphone et personne ne les recevra avant que vous vous y reconnectiez.',
    unsentWork_other:
      '{{count, number}} éléments n’ont pas encore été envoyés. Ils restent sur ce téléphone et personne ne les recevra avant que vous vous y reconnectiez.',
    confirmAnyway: 'Se déconnecter quand même',
  },
  deletion: {
    title: 'Supprimer le compte',
    erases:
      'Votre compte {{email}} est fermé aussitôt. Sous 30 jours, nous effaçons votre profil, votre offre, vos messages, vos alertes et chacun de vos sites qu’aucune entreprise ne gère, avec son historique.',
    keeps:
      'Une entreprise garde les sites qu’elle gère. Vos vérifications et études sur les sites d’autrui restent, sous votre nom. Les destinataires gardent les rapports publiés.',
    submit: 'Supprimer mon compte',
    lastAdminTitle: 'Personne d’autre n’administre {{company}}',
    lastAdmin:
      'Transmettez ce rôle à un collègue ou supprimez l’entreprise. Vous pourrez ensuite supprimer votre compte.',
    onlyMember: 'Supprimez d’abord l’entreprise. Vous pourrez ensuite supprimer votre compte.',
    chooseAdmin: 'Choisir un collègue',
  },
  about: {
    title: 'À propos de Fulmara',
    version: 'Version',
    safety:
      'Fulmara aide à entretenir les installations. Ce n’est pas un service d’alerte pour la sécurité des personnes.',
    credits: 'Données et crédits',
    sourceNote:
      'Fulmara filtre et résume ces données. Chaque site indique les sources météo qui le couvrent.',
    uses: {
      places: 'Noms de lieux',
      forecasts: 'Prévisions météo',
      lightning: 'Données de foudre',
      typeface: 'Police de caractères',
      icons: 'Icônes',
    },
  },
};
