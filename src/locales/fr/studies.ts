import type { Translation } from '../translation';
import { categories } from './studiesCategories';
import { ese } from './studiesEse';

export const studies: Translation<'studies'> = {
  building: 'Bâtiment',
  dimensions: 'Longueur × largeur × hauteur',
  result: 'Résultat',
  working: 'Détail du calcul',
  downConductors: 'Conducteurs de descente',
  downConductorCount_one: '{{count, number}} descente',
  downConductorCount_many: '{{count, number}} descentes',
  downConductorCount_other: '{{count, number}} descentes',
  earthResistance: 'Résistance de la prise de terre',
  kinds: {
    level: 'Niveau de protection',
    risk: 'Analyse du risque foudre',
    ese: 'Implantation de PDA',
    conventional: 'Protection conventionnelle',
  },
  list: {
    title: 'Études',
    empty:
      'Aucune étude pour l’instant. Touchez « Nouvelle étude » pour déterminer le niveau requis ou concevoir la protection.',
    older: 'Afficher les études précédentes',
  },
  new: {
    title: 'Nouvelle étude',
    assess: 'Évaluer le besoin',
    design: 'Concevoir la protection',
    planRequired: 'Les études font partie des offres professionnelles.',
    seePlans: 'Voir les offres',
    descriptions: {
      level: 'Méthode simplifiée. Le niveau requis, selon la taille et l’usage du bâtiment.',
      risk: 'IEC 62305-2:2010. Le risque pour la vie humaine et les mesures minimales qui le rendent tolérable.',
      ese: 'NF C 17-102:2011. Placez des paratonnerres à dispositif d’amorçage et vérifiez leur couverture.',
      conventional:
        'IEC 62305-3. Sphère fictive, maillage, angle de protection, descentes et prises de terre.',
    },
  },
  editor: {
    save: 'Enregistrer',
    name: 'Nom de l’étude',
    itemName: 'Nom',
    invalidItem: 'À corriger',
    computing: 'Calcul en cours…',
    incomplete: 'Complétez les champs pour voir le résultat.',
    offline: 'Le résultat nécessite une connexion. Votre saisie est conservée sur ce téléphone.',
    latestLevel: 'Les études du site demandent le niveau {{level}}.',
    noLatestLevel: 'Aucune étude de ce site ne fixe encore le niveau.',
    invalidFields: 'Certains champs sont vides ou à corriger.',
  },
  draft: {
    badge: 'Brouillon',
    restored: 'Vous reprenez un brouillon conservé sur ce téléphone.',
    leaveTitle: 'Cette étude n’est pas enregistrée',
    keep: 'Garder un brouillon sur ce téléphone',
    discard: 'Abandonner la saisie',
  },
  detail: {
    title: 'Étude',
    inputs: 'Données',
    duplicate: 'Dupliquer',
    createReport: 'Créer un rapport',
    delete: 'Supprimer l’étude',
    deleteTitle: 'Supprimer « {{name}} » ?',
    deleteMessage:
      'Ses données, ses résultats et ses brouillons de rapport sont supprimés pour tous. Les rapports publiés et les installations sont conservés.',
  },
  siteChanged: {
    badge: 'Dimensions modifiées',
    title: 'Les dimensions du site ont changé depuis cette étude.',
    message: 'Dupliquez-la et saisissez les nouvelles pour vérifier son résultat.',
  },
  installations: {
    title: 'De l’étude à l’entretien',
    hint: 'Une fois les travaux réalisés, ajoutez cette protection aux installations du site pour planifier ses vérifications.',
    type: 'Type d’installation',
    create_one: 'Créer {{count, number}} installation',
    create_many: 'Créer {{count, number}} installations',
    create_other: 'Créer {{count, number}} installations',
    created_one: 'Le site compte {{count, number}} installation issue de cette étude.',
    created_many: 'Le site compte {{count, number}} installations issues de cette étude.',
    created_other: 'Le site compte {{count, number}} installations issues de cette étude.',
    deletedEarlier:
      'Une installation de cette étude a été supprimée. Ajoutez-la de nouveau depuis le site.',
  },
  flashDensity: {
    title: 'Activité orageuse',
    origin: 'Valeur connue',
    typed: 'Densité Ng',
    days: 'Jours d’orage',
    daysPerYear: 'Jours d’orage par an',
    daysHint: 'Ng est estimé à 0,1 × ce nombre.',
    fromDays_one: '0,1 × {{count, number}} jour d’orage',
    fromDays_many: '0,1 × {{count, number}} jours d’orage',
    fromDays_other: '0,1 × {{count, number}} jours d’orage',
    source: 'Source de la valeur',
    sourceHint: 'La carte, le service ou le document consulté.',
    sourceRequired: 'Indiquez d’où provient ce Ng.',
  },
  level: {
    useTitle: 'Construction et usage',
    useHint: 'Un bâtiment plus sensible que l’ordinaire peut exiger un niveau plus sévère.',
    required: 'Protection requise',
    noneRequired: 'Non requise',
    ordinaryBuilding: 'Selon la méthode simplifiée, pour un bâtiment ordinaire.',
    stricterGoverns:
      'Ce bâtiment est plus sensible que l’ordinaire. Deux méthodes s’appliquent et le niveau le plus sévère est retenu.',
    additionalMeasures:
      'Le niveau I seul ne suffit pas : des mesures complémentaires sont nécessaires. Une analyse du risque foudre les précise.',
    ae: 'Surface équivalente d’exposition',
    nd: 'Impacts attendus par an',
    nc: 'Impacts tolérables par an',
    c: 'Sensibilité du bâtiment',
    conclusion: 'Protection selon cette méthode',
    efficiency: 'Efficacité E = 1 − Nc / Nd = {{value}}',
    coefficientMethod: 'Méthode des coefficients',
  },
  conventional: {
    rodHeight: 'Hauteur de la tige au-dessus du toit',
    conditions: 'Sol et séparation',
    soilResistivity: 'Résistivité du sol',
    separation: 'Distance de séparation',
    conductorLength: 'Longueur de conducteur ℓ',
    conductorLengthHint:
      'Du point à vérifier à la liaison équipotentielle la plus proche. Par défaut, la hauteur du bâtiment.',
    unevenEarth: 'Résistances de terre inégales',
    unevenEarthHint: 'Une prise de terre a plus du double de la résistance de sa voisine.',
    airTermination: 'Dispositif de capture',
    sideView: 'Coupe selon la diagonale du toit',
    angle: 'Angle de protection',
    radius: 'Rayon protégé sur le toit',
    sphere: 'Sphère fictive (rayon)',
    mesh: 'Dimension des mailles',
    notApplicable: 'Sans objet',
    notComputed: 'Non calculée',
    angleInvalidTitle: 'La méthode de l’angle ne s’applique pas.',
    angleInvalid:
      'La tige dépasse le rayon de la sphère ({{radius}}). Utilisez la sphère fictive ou un maillage.',
    roofCovered: 'Une tige au centre couvre le toit jusqu’aux angles, situés à {{distance}}.',
    roofUncovered:
      'Une tige au centre n’atteint pas les angles, situés à {{distance}}. Prévoyez un maillage, d’autres tiges ou une tige plus haute.',
    sideProtection:
      'Le bâtiment dépasse 60 m : les 20 % supérieurs des façades doivent aussi être protégés.',
    conductorCount: 'Nombre',
    perimeter: 'Sur un périmètre de {{length}}.',
    spacing: 'Espacement',
    maxSpacing: 'Au plus {{length}} à ce niveau.',
    earthTermination: 'Prise de terre',
    electrode: 'Longueur d’électrode (type A)',
    electrodeVertical: 'À l’horizontale, ou {{length}} à la verticale, pour chaque descente.',
    resistivityNeeded: 'Les niveaux I et II nécessitent la résistivité du sol.',
    ring: 'Rayon de la boucle (type B)',
    ringExtension: 'Ajoutez {{length}} d’électrode horizontale à chaque descente.',
    ringSufficient: 'Une boucle autour du bâtiment suffit à elle seule.',
  },
  method: {
    title: 'Méthode et limites',
    secondarySources:
      'Les formules proviennent de sources secondaires et n’ont pas été vérifiées dans le texte des normes. Un ingénieur qualifié doit confirmer le résultat.',
    simplified: {
      name: 'Méthode simplifiée',
      scope:
        'Une première estimation pour un bâtiment rectangulaire. Elle ne remplace pas une analyse du risque foudre. Les coefficients sont ceux de la NF C 17-102 antérieure à 2011.',
      notAssessed:
        'Non évalués : les impacts à proximité du bâtiment et les surtensions sur les lignes entrantes.',
    },
    nf_c_17_102_2011: {
      name: 'NF C 17-102:2011',
      scope:
        'Les normes UNE 21186:2011 et NP 4426:2013 utilisent le même rayon. Il n’a pas d’équivalent dans les normes IEC.',
      notAssessed:
        'Non évalués : les surfaces entre les points listés, les impacts latéraux, la distance de séparation et les parafoudres.',
    },
    iec_62305_3_2010: {
      name: 'IEC 62305-3:2010',
      scope:
        'Système non isolé sur un toit plat rectangulaire. La norme donne l’angle sous forme de courbe ; d’autres lectures sont inférieures de 2,5° au plus.',
      notAssessed:
        'Non évalués : les équipements en toiture, les impacts latéraux, la section des conducteurs et les parafoudres.',
    },
    iec_62305_2_2010: {
      name: 'IEC 62305-2:2010',
      scope:
        'Le risque de perte de vie humaine, R1. Il existe une édition 2024 de cette norme, qui donne d’autres valeurs. Les versions nationales peuvent aussi différer.',
      notAssessed:
        'Non évalués : la perte de service public (R2), de patrimoine culturel (R3) et de valeur économique (R4), ainsi que les dommages au voisinage.',
    },
  },
  ese,
  categories,
};
