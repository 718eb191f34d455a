import type { Translation } from '../translation';

const spdLevels = {
  none: 'Aucun',
  III_IV: 'Niveau III–IV',
  II: 'Niveau II',
  I: 'Niveau I',
  I_enhanced: 'Au-delà du niveau I (P = 0,005)',
  I_maximum: 'Au-delà du niveau I (P = 0,001)',
};

export const categories: Translation<'studies'>['categories'] = {
  structureMaterial: {
    label: 'Structure',
    options: {
      metal: 'Métallique',
      ordinary: 'Béton ou maçonnerie',
      combustible: 'Bois ou autre combustible',
    },
  },
  roofMaterial: {
    label: 'Toiture',
    options: {
      metal: 'Métallique',
      ordinary: 'Tuiles, ardoise ou béton',
      combustible: 'Chaume, bois ou autre combustible',
    },
  },
  contents: {
    label: 'Contenu',
    options: {
      low_value: 'Sans valeur, ininflammable',
      ordinary: 'Ordinaire',
      high_value: 'De grande valeur ou très inflammable',
      irreplaceable: 'Irremplaçable ou explosif',
    },
  },
  occupancy: {
    label: 'Occupation',
    options: {
      unoccupied: 'Inoccupé',
      ordinary: 'Normalement occupé',
      difficult_evacuation: 'Évacuation difficile ou risque de panique',
    },
  },
  consequences: {
    label: 'Conséquences d’un impact',
    options: {
      ordinary: 'Le service peut être interrompu',
      service_continuity: 'Continuité de service requise',
      environmental: 'Atteinte à l’environnement',
    },
  },
  separationMaterial: {
    label: 'Matériau de séparation',
    options: {
      air: 'Air',
      masonry: 'Béton ou brique',
    },
  },
  lpsClass: {
    label: 'Système de protection contre la foudre',
    options: {
      none: 'Aucun',
      IV: 'Niveau IV',
      III: 'Niveau III',
      II: 'Niveau II',
      I: 'Niveau I',
      I_framework: 'Niveau I avec ossature continue en métal ou béton armé',
      I_metal_roof: 'Niveau I avec ossature continue et toiture métallique',
    },
  },
  entranceSpdLevel: {
    label: 'Parafoudres à l’entrée des lignes',
    options: spdLevels,
  },
  coordinatedSpdLevel: {
    label: 'Parafoudres coordonnés à l’intérieur',
    options: spdLevels,
  },
  kind: {
    label: 'Service',
    options: {
      power: 'Énergie',
      telecom: 'Télécom ou données',
    },
  },
  routing: {
    label: 'Cheminement',
    options: {
      overhead: 'Aérien',
      buried: 'Enterré',
      buried_in_mesh: 'Enterré dans un réseau de terre maillé',
    },
  },
  environment: {
    label: 'Environnement',
    options: {
      rural: 'Rural',
      suburban: 'Périurbain',
      urban: 'Urbain',
      urban_tall: 'Urbain, bâtiments de plus de 20 m',
    },
  },
  shielding: {
    label: 'Blindage de la ligne',
    options: {
      unshielded: 'Sans blindage',
      multi_grounded_neutral: 'Neutre mis à la terre en plusieurs points',
      unbonded: 'Blindage non relié à l’équipotentialité',
      bonded_high_resistance: 'Blindage relié, 5 à 20 Ω/km',
      bonded_medium_resistance: 'Blindage relié, 1 à 5 Ω/km',
      bonded_low_resistance: 'Blindage relié, jusqu’à 1 Ω/km',
      isolated: 'Conduit métallique relié, ligne non métallique ou interface isolante',
    },
  },
  internalWiring: {
    label: 'Câblage intérieur',
    options: {
      large_loops: 'Non blindé, boucles d’environ 50 m²',
      medium_loops: 'Non blindé, boucles d’environ 10 m²',
      small_loops: 'Non blindé, boucles d’environ 0,5 m²',
      shielded: 'Blindé ou sous conduit métallique',
    },
  },
  occupancyType: {
    label: 'Usage',
    options: {
      residential: 'Habitation',
      commercial: 'Bureaux ou commerce',
      industrial: 'Industrie',
      public: 'Hôtel, école ou bâtiment public',
      entertainment: 'Spectacle, église ou musée',
      hospital: 'Hôpital',
      intensive_care: 'Soins intensifs ou bloc opératoire',
      other: 'Autre',
    },
  },
  fireRisk: {
    label: 'Risque d’incendie ou d’explosion',
    options: {
      none: 'Aucun',
      low: 'Faible (moins de 400 MJ/m²)',
      ordinary: 'Ordinaire (400 à 800 MJ/m²)',
      high: 'Élevé (800 MJ/m² ou plus)',
      explosion_zone_2: 'Explosion, zone 2 ou 22',
      explosion_zone_1: 'Explosion, zone 1 ou 21',
      explosion_zone_0: 'Explosion, zone 0 ou 20, ou explosifs solides',
    },
  },
  fireProtection: {
    label: 'Protection incendie',
    options: {
      none: 'Aucune',
      manual: 'Extincteurs, compartimentage ou voies d’évacuation',
      automatic: 'Extinction ou alarme automatique',
    },
  },
  panicLevel: {
    label: 'Risque de panique',
    options: {
      none: 'Aucun',
      low: 'Faible (jusqu’à 2 étages et 100 personnes)',
      average: 'Moyen (100 à 1 000 personnes)',
      difficult_evacuation: 'Évacuation difficile',
      high: 'Élevé (plus de 1 000 personnes)',
    },
  },
  surfaceType: {
    label: 'Type de sol',
    options: {
      concrete: 'Terre ou béton',
      ceramic: 'Marbre ou céramique',
      gravel: 'Gravier ou moquette',
      asphalt: 'Asphalte, linoléum ou bois',
    },
  },
  touchProtection: {
    label: 'Protection contre les tensions de contact et de pas',
    options: {
      none: 'Aucune',
      warning_signs: 'Panneaux d’avertissement',
      insulation: 'Descentes isolées électriquement',
      equipotential_ground: 'Sol équipotentiel',
      barrier: 'Barrières, ou ossature servant de descente',
    },
  },
  lineTouchProtection: {
    label: 'Protection contre les chocs dus aux lignes',
    options: {
      none: 'Aucune',
      warning_signs: 'Panneaux d’avertissement',
      insulation: 'Isolation électrique',
      barrier: 'Barrières',
    },
  },
};
