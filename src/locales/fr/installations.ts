import type { Translation } from '../translation';

export const installations: Translation<'installations'> = {
  title: 'Installations',
  detailTitle: 'Installation',
  add: 'Ajouter une installation',
  newTitle: 'Nouvelle installation',
  editTitle: 'Modifier l’installation',
  emptyTitle: 'Enregistrez la première installation',
  emptyMessage: 'Paratonnerre, cage maillée ou parafoudre, de toute marque et de tout âge.',
  type: {
    single_rod: 'Paratonnerre à tige simple',
    franklin_rod: 'Pointe Franklin',
    mesh: 'Cage maillée',
    shielded_room: 'Local blindé',
    ese_rod: 'Paratonnerre PDA',
    surge_protector: 'Parafoudre',
  },
  standard: {
    iec_62305: 'IEC 62305',
    nf_c_17_102: 'NF C 17-102',
    other: 'Autre norme',
  },
  sections: {
    standard: 'Norme et niveau',
    equipment: 'Matériel',
    schedule: 'Calendrier des vérifications',
    description: 'Description',
  },
  fields: {
    name: 'Nom',
    nameExample: 'Par exemple : PDA, toiture nord',
    type: 'Type',
    standard: 'Norme',
    equivalentStandard: 'Norme équivalente',
    commonEquivalents: 'Équivalents courants',
    standardEdition: 'Édition',
    maker: 'Fabricant',
    model: 'Modèle',
    deltaTUs: 'Avance à l’amorçage ΔT',
    mastHeightM: 'Hauteur du mât',
    installedOn: 'Date d’installation',
    lastInspectionOn: 'Dernière vérification',
    lastInspectionHint:
      'La prochaine vérification est calculée à partir de cette date ou, à défaut, de la date d’installation.',
    inspectionIntervalMonths: 'Périodicité',
    hasCounter: 'Avec compteur de coups de foudre',
    counterReading: 'Relevé du compteur',
    hasSurgeProtector: 'Avec parafoudres',
    hasRadioactiveHead: 'Tête radioactive',
    radioactiveHint: 'Certains paratonnerres anciens contiennent une source radioactive.',
    note: 'Remarques',
  },
  intervalMonths: '{{months, number}} mois',
  optionalHint: 'Seuls le type et la norme sont obligatoires. Renseignez ce que vous savez.',
  errors: {
    intervalNeedsLevel: '24 mois exige le niveau de protection III ou IV.',
    duplicateTestPoint: 'Un autre point de mesure porte ce nom.',
    invalid: 'Certains champs sont à corriger.',
  },
  testPoints: {
    title: 'Points de mesure de terre',
    hint: 'Nommez chaque regard ou joint de contrôle pour suivre sa résistance au fil des ans.',
    name: 'Point de mesure {{position, number}}',
    add: 'Ajouter un point de mesure',
    remove: 'Retirer le point de mesure {{position, number}}',
  },
  components: {
    title: 'Composants',
    hint: 'Conducteurs, fixations, joints de contrôle, électrodes et autres pièces.',
    name: 'Composant {{position, number}}',
    quantity: 'Qté',
    add: 'Ajouter un composant',
    remove: 'Retirer le composant {{position, number}}',
  },
  summary: {
    counter: 'Compteur {{value, number}}',
    installed: 'Pose en {{year}}',
  },
  radioactive: {
    title: 'Tête radioactive : ne pas manipuler',
    message:
      'Ne pas la toucher, la démonter ni la jeter. Seule une entreprise autorisée pour les sources radioactives peut la déposer.',
  },
  schedule: {
    next: 'Prochaine vérification',
    never: 'Jamais vérifiée',
    afterSync: 'Connue après synchronisation',
    strikeTitle: 'Vérification requise après un impact',
    strikeMessage:
      'Un impact a été enregistré le {{strikeDate}}. Faites vérifier cette installation d’ici le {{dueDate}}.',
  },
  history: {
    earthChart: 'Évolution de la résistance de terre',
    limit: 'Limite {{limit}}',
    counter: 'Historique du compteur',
    source: {
      manual: 'Saisie manuelle',
      inspection: 'Vérification',
      sensor: 'Capteur',
    },
  },
  deletion: {
    action: 'Supprimer l’installation',
    title: 'Supprimer {{name}} ?',
    message:
      'Ses vérifications, relevés, défauts, photos et capteurs seront supprimés pour tous les membres du site. Les rapports publiés sont conservés.',
  },
};
