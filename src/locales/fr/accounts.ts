import type { Translation } from '../translation';

export const accounts: Translation<'accounts'> = {
  ownName: '{{name}} (vous)',
  sendMessage: 'Envoyer un message',
  codeHint: '8 lettres et chiffres, indiqués dans l’e-mail.',
  company: {
    noneTitle: 'Vous n’avez pas d’entreprise',
    noneMessage: 'Créez la vôtre, ou rejoignez-en une avec le code envoyé par son administrateur.',
    create: 'Créer une entreprise',
    editorTitle: 'Profil de l’entreprise',
    edit: 'Profil et logo',
    editDescription: 'Imprimés sur vos rapports',
    verified: 'Vérifiée',
    listing: 'Fiche dans l’annuaire',
    listed: 'Approuvée',
    notListed: 'Aidez les clients à vous trouver',
    members: 'Membres',
    seats_one: '{{used, number}} sur {{count, number}} place',
    seats_many: '{{used, number}} sur {{count, number}} places',
    seats_other: '{{used, number}} sur {{count, number}} places',
    invite: 'Inviter un collègue',
    leave: 'Quitter l’entreprise',
    leaveTitle: 'Quitter {{company}} ?',
    leaveMessage:
      'Vous perdez l’accès à ses sites, alertes et rapports. Votre travail reste à l’entreprise, sous votre nom.',
    delete: 'Supprimer l’entreprise',
    deleted: 'L’entreprise a été supprimée',
    deletionErases:
      '{{company}}, son offre, sa fiche dans l’annuaire et chaque site sans compte client, avec ses installations, études, vérifications et photos.',
    deletionKeeps:
      'Les clients qui ont un compte gardent leurs sites et leur historique. Les destinataires gardent les rapports publiés. Vous et vos collègues gardez vos comptes.',
  },
  fields: {
    name: 'Nom de l’entreprise',
    registrationNumber: 'Numéro d’immatriculation',
    address: 'Adresse',
    country: 'Pays',
    phone: 'Téléphone',
    website: 'Site web',
  },
  logo: {
    hint: 'Votre logo figure en tête de vos rapports. Choisissez un JPEG ou un PNG lisible sur fond blanc.',
    add: 'Ajouter un logo',
    replace: 'Changer de logo',
    remove: 'Retirer le logo',
    removeTitle: 'Retirer le logo ?',
    removeMessage: 'Les rapports publiés le conservent.',
  },
  member: {
    title: 'Membre',
    joined: 'Membre depuis le',
    missing: 'Cette personne n’est plus membre',
    readOnly: 'Lecture seule',
    readOnlyMessage:
      'Ce membre est en lecture seule, car l’entreprise a plus d’utilisateurs que son offre n’en permet.',
    seePlans: 'Voir les offres',
  },
  roleChange: {
    company_admin: {
      action: 'Nommer administrateur',
      title: 'Donner le rôle d’administrateur à {{name}} ?',
    },
    technician: {
      action: 'Passer en technicien',
      title: 'Donner le rôle de technicien à {{name}} ?',
    },
  },
  handover: {
    action: 'Transmettre mon rôle d’administrateur',
    description: 'Vous devenez technicien',
    title: 'Transmettre à {{name}} ?',
    message:
      'Vous devenez technicien et ne voyez plus que les sites qui vous sont affectés. Les invitations que vous avez envoyées sont annulées. Seul un administrateur peut vous rendre ce rôle.',
    confirm: 'Transmettre',
  },
  removal: {
    action: 'Retirer de l’entreprise',
    explanation:
      '{{name}} perd aussitôt l’accès aux sites et aux alertes de l’entreprise, et sa session est fermée. Ses vérifications, études et rapports restent, sous son nom.',
    unsentWork:
      'Demandez-lui de synchroniser d’abord : le travail resté sur son téléphone ne pourra plus être envoyé.',
    successor: 'Confier ses sites et défauts ouverts à',
    nobody: 'Personne pour l’instant',
    nobodyDescription: 'Les administrateurs voient toujours tous les sites.',
    submit: 'Retirer {{name}}',
    done: '{{name}} n’est plus membre',
  },
  assignments: {
    title: 'Sites affectés',
    siteCount_one: '{{count, number}} site',
    siteCount_many: '{{count, number}} sites',
    siteCount_other: '{{count, number}} sites',
    allSites: 'Tous les sites',
    allSitesDescription: 'Un administrateur n’a pas besoin d’affectation.',
    selectAll: 'Tout cocher',
    selectNone: 'Tout décocher',
    noSitesTitle: 'L’entreprise n’a pas encore de site',
    noSitesMessage: 'Ajoutez un site depuis l’accueil, puis affectez-le ici.',
    assignTechnicians: 'Affecter des techniciens',
    explanation: 'Un technicien affecté voit ce site, y intervient et reçoit ses alertes.',
    noTechniciansTitle: 'Pas encore de technicien',
    noTechniciansMessage: 'Invitez un collègue dans l’entreprise, puis affectez-le ici.',
  },
  team: {
    invite: 'Inviter quelqu’un',
    shareTitle: 'Partager le site',
    company: 'Entreprise en charge',
    guests: 'Invités',
    noCustomer: 'Aucun client indiqué',
    noAccount: 'Aucun compte lié',
    inviteCustomer: 'Inviter le client',
    unsyncedTitle: 'Ce site n’est que sur ce téléphone',
    unsyncedMessage: 'Vous pourrez le partager après sa synchronisation.',
    roles: {
      admin: 'Administrateur',
      technician: 'Technicien affecté',
      professional: 'Professionnel externe',
      viewer: 'Lecteur',
    },
    remove: {
      action: 'Retirer de ce site',
      title: 'Retirer {{name}} de {{site}} ?',
      message: 'Son accès et ses alertes cessent aussitôt. Son travail reste, sous son nom.',
      confirm: 'Retirer',
    },
    leave: {
      action: 'Quitter ce site',
      title: 'Quitter {{site}} ?',
      message: 'Vous ne verrez plus ce site et ne recevrez plus ses alertes.',
      confirm: 'Quitter',
    },
  },
  appointment: {
    none: 'Aucune entreprise ne s’occupe encore de ce site.',
    appoint: 'Missionner {{company}}',
    knownCompany: 'Gère déjà l’un de vos sites',
    appointTitle: 'Missionner {{company}} ?',
    appointMessage:
      'L’entreprise verra {{site}} et son historique, y interviendra et en gérera les membres. Vous pourrez mettre fin à la mission à tout moment.',
    appointConfirm: 'Missionner',
    searchDirectory: 'Chercher dans l’annuaire',
    inviteByEmail: 'Inviter par e-mail',
    end: 'Mettre fin à la mission',
    endTitle: 'Mettre fin à la mission de {{company}} ?',
    endMessage:
      '{{company}} et ses techniciens perdent aussitôt l’accès et ne gardent que les rapports qu’ils ont publiés. Le site et son historique vous restent et comptent dans votre offre.',
    endsAlerts:
      'Avec votre offre, ses alertes ne s’affichent que dans l’application, sans notification ni e-mail.',
    endConfirm: 'Y mettre fin',
  },
  invitations: {
    role: 'Rôle',
    language: 'Langue de l’invitation',
    emailHint: 'Seul un compte à cette adresse peut utiliser le code, pendant 7 jours.',
    send: 'Envoyer l’invitation',
    sent: 'Invitation envoyée à {{email}}',
    pending: 'Invitations en attente',
    expiry: 'Expire le {{date}}',
    expired: 'Expirée',
    resend: 'Renvoyer',
    resendDescription: 'Un nouveau code remplace le précédent.',
    cancel: 'Annuler l’invitation',
    cancelDescription: 'Son code ne fonctionnera plus.',
    cancelled: 'Invitation annulée',
    kinds: {
      technician: 'Technicien',
      company_admin: 'Administrateur',
      site_customer: 'Client',
      site_company: 'Entreprise en charge',
      site_professional: 'Professionnel externe',
      site_viewer: 'Lecteur',
    },
    rights: {
      technician: 'Voit les sites qui lui sont affectés et y intervient.',
      company_admin: 'Voit tous les sites et gère les membres et l’offre.',
      site_customer:
        'Détient le site : le modifie, gère ses membres et peut changer d’entreprise. Ne peut pas être retiré.',
      site_company: 'S’occupe du site, y affecte ses techniciens et gère ses membres.',
      site_professional: 'Modifie le site et réalise études, vérifications et rapports.',
      site_viewer: 'Consulte le site et reçoit ses alertes, comme un assureur ou un locataire.',
    },
  },
  acceptance: {
    explanation: 'Pour rejoindre une entreprise ou un site, saisissez le code envoyé à {{email}}.',
    summary: 'Invitation de {{inviter}}.\n\nRôle : {{role}}. {{rights}}',
    accept: 'Accepter',
  },
  siteDeletion: {
    removal: {
      button: 'Supprimer le site',
      title: 'Supprimer {{site}} ?',
      message:
        'Ses installations, études, vérifications, photos, alertes, conversations et brouillons de rapport sont effacés pour tous. Les rapports publiés restent. Cette action est définitive.',
      confirm: 'Supprimer',
    },
    customerExit: {
      button: 'Retirer de mon compte',
      title: 'Retirer {{site}} de votre compte ?',
      message:
        'Vous perdez le site et ses alertes, et gardez les rapports partagés avec vous. {{company}} garde le site et son historique.',
      confirm: 'Retirer',
    },
    companyExit: {
      button: 'Ne plus gérer ce site',
      title: 'Ne plus gérer {{site}} ?',
      message:
        'Votre entreprise perd le site et ses alertes, et garde les rapports qu’elle a publiés. {{customer}} garde le site et son historique.',
      confirm: 'Ne plus gérer',
    },
  },
  deletion: {
    irreversible: 'Cette action est définitive.',
    erased: 'Ce qui est effacé',
    kept: 'Ce qui reste',
    password: 'Votre mot de passe',
    unsentWork_one:
      '{{count, number}} élément de ce téléphone n’a pas été envoyé. Synchronisez d’abord, sinon il ne le sera jamais.',
    unsentWork_many:
      '{{count, number}} éléments de ce téléphone n’ont pas été envoyés. Synchronisez d’abord, sinon ils ne le seront jamais.',
    unsentWork_other:
      '{{count, number}} éléments de ce téléphone n’ont pas été envoyés. Synchronisez d’abord, sinon ils ne le seront jamais.',
  },
};
