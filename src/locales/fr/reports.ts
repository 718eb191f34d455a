import type { Translation } from '../translation';

export const reports: Translation<'reports'> = {
  title: 'Rapports',
  create: 'Nouveau rapport',
  chooseSite: 'Quel site ?',
  draft: 'Brouillon',
  superseded: 'Remplacé',
  number: 'N° {{number}}',
  revision: 'Rév. {{revision, number}}',
  language: 'Langue du PDF',
  showOlder: 'Afficher les plus anciens',
  unreadable:
    'Ce PDF ne peut pas être affiché ici. Il est peut-être endommagé ou protégé par un mot de passe.',
  filters: {
    all: 'Tous',
    draft: 'Brouillons',
    published: 'Publiés',
    received: 'Reçus',
    saved: 'Sur ce téléphone',
  },
  empty: {
    title: 'Aucun rapport ici',
    author: 'Enregistrez une étude ou terminez une vérification, puis faites-en un rapport.',
    reader: 'Les rapports apparaissent ici lorsqu’un professionnel les partage avec vous.',
    saved:
      'Pour lire un rapport sans connexion, ouvrez son menu et choisissez « Garder sur ce téléphone ».',
  },
  builder: {
    title: 'Rédiger un rapport',
    planRequired: 'Les rapports font partie des offres professionnelles.',
    source: 'Étude ou vérification',
    noSource: 'Ce site n’a encore ni étude ni vérification terminée. Lancez-en une depuis sa page.',
    sourceMissing:
      'Cette étude ou vérification a été supprimée ou n’est pas encore synchronisée. Vous pouvez en choisir une autre.',
    revisionHint:
      'Vous créez une nouvelle révision du rapport {{number}}. L’actuelle reste valable jusqu’à sa publication.',
    conclusion: 'Conclusion',
    conclusionHint:
      'Vos conseils au client, imprimés sous le résultat. Vos textes ne sont pas traduits.',
    unusedPhotos: 'Hors du rapport. Touchez une photo pour l’inclure.',
    missingPhotosHint:
      'La publication attend toutes les photos. Si l’une est perdue, continuez sans elle : le PDF liste les photos manquantes d’une vérification.',
    excludeMissingPhotos: 'Ne plus attendre',
    preview: 'Enregistrer et voir',
  },
  detail: {
    title: 'Rapport',
    superseded: 'Une révision plus récente remplace ce rapport.',
    supersededUnshared:
      'Une révision plus récente remplace ce rapport. Demandez-la à son émetteur.',
    openNext: 'Ouvrir la révision suivante',
    openPrevious: 'Ouvrir la révision précédente',
    revise: 'Modifier dans une nouvelle révision',
    save: 'Garder sur ce téléphone',
    saved: 'Ce rapport s’ouvre désormais sans connexion.',
    unsave: 'Ne plus garder sur ce téléphone',
    shareVerification: 'Partager le lien d’authentification',
    deleteMessage:
      'Sa conclusion et son choix de photos seront supprimés. L’étude ou la vérification est conservée.',
  },
  publication: {
    start: 'Publier',
    title: 'Publier ce rapport',
    explanation:
      'Il sera numéroté et émis en votre nom. Ensuite, seule une nouvelle révision pourra le modifier.',
    confirm: 'Confirmer et publier',
    done: 'Rapport publié',
  },
  recipients: {
    title: 'Destinataires',
    hint: 'Seuls vous et les personnes cochées pouvez l’ouvrir dans Fulmara. Les nouveaux destinataires sont prévenus par e-mail.',
    empty:
      'Il n’y a encore personne à choisir. Invitez votre client depuis l’onglet Équipe du site, ou envoyez-lui le PDF publié avec Partager.',
    saved: 'Destinataires enregistrés',
    roles: {
      admin: 'Administrateur de l’entreprise',
      customer: 'Client',
      professional: 'Professionnel',
      viewer: 'Lecteur',
    },
  },
  documents: {
    title: 'Autres documents',
    attach: 'Joindre un PDF',
    hint: 'Joignez un ancien rapport, un plan ou un certificat. Tous les membres du site pourront le lire.',
    empty: 'Aucun document n’a été joint à ce site.',
    tooLarge: 'Ce fichier dépasse la limite de {{limit}}.',
    deleteTitle: 'Supprimer « {{name}} » ?',
    deleteMessage: 'Le document sera supprimé pour tous les membres du site.',
    unsyncedSite: 'Les documents seront disponibles une fois ce site synchronisé.',
  },
  logbook: {
    title: 'Carnet de bord',
    fileName: 'carnet-de-bord',
    summary: 'L’historique du site en un PDF',
    explanation:
      'Un seul PDF pour un assureur ou un contrôleur, avec les installations, les vérifications, les défauts, les corrections et la foudre à proximité du site.',
    from: 'Du',
    to: 'Au',
    invertedPeriod: 'Cette date précède le début de la période.',
    open: 'Créer le PDF',
  },
};
