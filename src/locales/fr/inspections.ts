import type { Translation } from '../translation';

export const inspections: Translation<'inspections'> = {
  title: 'Vérification',
  historyTitle: 'Vérifications',
  historyEmpty: 'Aucune vérification n’a encore été enregistrée dans Fulmara.',
  start: 'Vérifier',
  resume: 'Reprendre',
  chooseInstallation: 'Quelle installation ?',
  saveDraft: 'Enregistrer',
  draftSaved: 'Brouillon enregistré',
  finish: 'Terminer',
  createReport: 'Créer un rapport',
  kind: {
    complete: 'Complète',
    visual: 'Visuelle',
    post_strike: 'Après impact',
    initial: 'Initiale',
  },
  verdict: {
    ok: 'OK',
    warn: 'Réserve',
    fail: 'Défaut',
    not_checked: 'Non vérifié',
  },
  result: {
    draft: 'Brouillon',
    pending: 'À synchroniser',
    pass: 'Conforme',
    partial: 'Partielle',
    fail: 'Non conforme',
  },
  item: {
    down_conductors: {
      title: 'Conducteurs de descente',
      hint: 'Continuité, fixations, gaines, joints de contrôle, corrosion',
    },
    shield: {
      title: 'Blindage et liaisons équipotentielles',
      hint: 'Joints des panneaux, portes, entrées de câbles, liaison à la terre',
    },
    earth_resistance: {
      title: 'Résistance de terre',
      hint: 'Mesurez chaque point, joint de contrôle ouvert',
    },
    counter: {
      title: 'Compteur de coups de foudre',
      hint: 'Affichage, boîtier et fixation',
    },
    rod_head: {
      title: 'Tête du paratonnerre',
      hint: 'Pointe, mât, haubans, aucun nouvel élément plus haut',
    },
    roofMesh: {
      title: 'Maillage de toiture',
      hint: 'Conducteurs, croisements, plots, nouveaux équipements',
    },
    spd: {
      title: 'Parafoudres',
      hint: 'Voyants d’état, fusibles, raccordements',
    },
  },
  fields: {
    kind: 'Type de vérification',
    date: 'Date de la visite',
    author: 'Vérificateur',
    instrument: 'Telluromètre et méthode',
    accompaniedBy: 'En présence de',
    generalNote: 'Observations générales',
    reading: 'Relevé',
    resistance: 'Résistance',
    note: 'Remarque',
    reason: 'Motif',
  },
  addNote: 'Ajouter une remarque',
  lastValue: 'préc. {{value}}',
  lastVerdict: 'Dernière fois : {{verdict}}',
  notMeasured: 'Non mesuré',
  earth: {
    aboveLimit_one: '{{names}} dépasse la limite de {{limit}}.',
    aboveLimit_many: '{{names}} dépassent la limite de {{limit}}.',
    aboveLimit_other: '{{names}} dépassent la limite de {{limit}}.',
    opensDefect: 'Terminer ouvrira un défaut.',
    notNeeded: 'Ce type de vérification n’exige pas de mesure',
    needsNote: 'Tout autre résultat que « Défaut » exige une remarque.',
  },
  counter: {
    increased_one:
      '{{count, number}} impact de plus qu’au dernier relevé. Recherchez des dommages sur tout le trajet jusqu’à la terre.',
    increased_many:
      '{{count, number}} impacts de plus qu’au dernier relevé. Recherchez des dommages sur tout le trajet jusqu’à la terre.',
    increased_other:
      '{{count, number}} impacts de plus qu’au dernier relevé. Recherchez des dommages sur tout le trajet jusqu’à la terre.',
    decreased:
      'Cette valeur est inférieure au dernier relevé. Ajoutez une remarque si le compteur a été remplacé ou remis à zéro.',
  },
  openDefect:
    'Un défaut est ouvert depuis le {{date}}. Il le reste tant qu’il n’est pas marqué comme corrigé.',
  defects: {
    title: 'Autres défauts',
    hint: 'Tout ce que la liste ne couvre pas, comme les liaisons équipotentielles ou une modification du bâtiment.',
    text: 'Défaut {{position, number}}',
    add: 'Ajouter un défaut',
    remove: 'Retirer le défaut {{position, number}}',
    removeMessage: 'Sa description et ses photos seront retirées de cette vérification.',
  },
  errors: {
    verdict: 'Choisissez un résultat.',
    reason: 'Indiquez pourquoi ce point n’a pas été vérifié.',
    overrideNote: 'Expliquez pourquoi une valeur au-delà de la limite n’est pas un défaut.',
    noMeasurement: 'Saisissez une mesure ou choisissez « Non vérifié ».',
    missingMeasurement: 'Mesurez chaque point ou indiquez pourquoi l’un d’eux ne l’a pas été.',
    incomplete: 'Certaines réponses manquent ou sont à corriger.',
    autosave:
      'Vos dernières réponses n’ont pas pu être enregistrées sur ce téléphone. Libérez de l’espace, puis enregistrez le brouillon.',
  },
  review: {
    title: 'Récapitulatif',
    edit: 'Modifier',
    confirm: 'Confirmer et terminer',
    answers: 'Points de contrôle',
    immutable: 'Une vérification terminée ne peut plus être modifiée.',
    noDefect: 'Aucun défaut constaté.',
    defects_one: '{{count, number}} défaut figurera dans les tâches.',
    defects_many: '{{count, number}} défauts figureront dans les tâches.',
    defects_other: '{{count, number}} défauts figureront dans les tâches.',
    pastDate:
      'La visite est datée du {{date}}. Les impacts survenus à partir de ce jour resteront à vérifier.',
  },
  partialNotice:
    'Cette vérification est partielle : un point n’a pas été vérifié, elle ne reporte donc aucune échéance.',
  pendingNotice:
    'Enregistrée sur ce téléphone. Ses défauts et la prochaine échéance suivront après la synchronisation.',
  missingPhotos_one: '{{count, number}} photo n’a pas encore été envoyée.',
  missingPhotos_many: '{{count, number}} photos n’ont pas encore été envoyées.',
  missingPhotos_other: '{{count, number}} photos n’ont pas encore été envoyées.',
  deletion: {
    action: 'Supprimer le brouillon',
    title: 'Supprimer ce brouillon ?',
    message: 'Ses réponses, relevés et photos seront supprimés.',
  },
};
