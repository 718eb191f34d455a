const spdLevels = {
  none: 'None',
  III_IV: 'Level III–IV',
  II: 'Level II',
  I: 'Level I',
  I_enhanced: 'Above level I (P = 0.005)',
  I_maximum: 'Above level I (P = 0.001)',
} as const;

export const categories = {
  structureMaterial: {
    label: 'Structure',
    options: {
      metal: 'Metal',
      ordinary: 'Concrete or masonry',
      combustible: 'Timber or other combustible',
    },
  },
  roofMaterial: {
    label: 'Roof',
    options: {
      metal: 'Metal',
      ordinary: 'Tiles, slate or concrete',
      combustible: 'Thatch, timber or other combustible',
    },
  },
  contents: {
    label: 'Contents',
    options: {
      low_value: 'No value, not flammable',
      ordinary: 'Ordinary',
      high_value: 'High value or very flammable',
      irreplaceable: 'Irreplaceable or explosive',
    },
  },
  occupancy: {
    label: 'Occupancy',
    options: {
      unoccupied: 'Unoccupied',
      ordinary: 'Normally occupied',
      difficult_evacuation: 'Difficult evacuation or risk of panic',
    },
  },
  consequences: {
    label: 'Consequences of a strike',
    options: {
      ordinary: 'Service can be interrupted',
      service_continuity: 'Service must continue',
      environmental: 'Harm to the environment',
    },
  },
  separationMaterial: {
    label: 'Material in the gap',
    options: {
      air: 'Air',
      masonry: 'Concrete or brick',
    },
  },
  lpsClass: {
    label: 'Lightning protection system',
    options: {
      none: 'None',
      IV: 'Level IV',
      III: 'Level III',
      II: 'Level II',
      I: 'Level I',
      I_framework: 'Level I with a continuous metal or reinforced frame',
      I_metal_roof: 'Level I with a continuous frame and a metal roof',
    },
  },
  entranceSpdLevel: {
    label: 'Surge protectors at line entrances',
    options: spdLevels,
  },
  coordinatedSpdLevel: {
    label: 'Coordinated surge protectors inside',
    options: spdLevels,
  },
  kind: {
    label: 'Service',
    options: {
      power: 'Power',
      telecom: 'Telecom or data',
    },
  },
  routing: {
    label: 'Routing',
    options: {
      overhead: 'Overhead',
      buried: 'Buried',
      buried_in_mesh: 'Buried inside a meshed earth termination',
    },
  },
  environment: {
    label: 'Surroundings',
    options: {
      rural: 'Rural',
      suburban: 'Suburban',
      urban: 'Urban',
      urban_tall: 'Urban, with buildings over 20 m',
    },
  },
  shielding: {
    label: 'Line shield',
    options: {
      unshielded: 'Unshielded',
      multi_grounded_neutral: 'Neutral earthed at several points',
      unbonded: 'Shield not bonded',
      bonded_high_resistance: 'Bonded shield, 5 to 20 Ω/km',
      bonded_medium_resistance: 'Bonded shield, 1 to 5 Ω/km',
      bonded_low_resistance: 'Bonded shield, up to 1 Ω/km',
      isolated: 'Bonded metal conduit, non-metallic line or isolating interface',
    },
  },
  internalWiring: {
    label: 'Wiring inside the building',
    options: {
      large_loops: 'Unshielded, loops of about 50 m²',
      medium_loops: 'Unshielded, loops of about 10 m²',
      small_loops: 'Unshielded, loops of about 0.5 m²',
      shielded: 'Shielded or in metal conduit',
    },
  },
  occupancyType: {
    label: 'Use',
    options: {
      residential: 'Dwelling',
      commercial: 'Office or shop',
      industrial: 'Industry',
      public: 'Hotel, school or civic building',
      entertainment: 'Entertainment, church or museum',
      hospital: 'Hospital',
      intensive_care: 'Intensive care or operating theatre',
      other: 'Other',
    },
  },
  fireRisk: {
    label: 'Risk of fire or explosion',
    options: {
      none: 'None',
      low: 'Low (under 400 MJ/m²)',
      ordinary: 'Ordinary (400 to 800 MJ/m²)',
      high: 'High (800 MJ/m² or more)',
      explosion_zone_2: 'Explosion, zone 2 or 22',
      explosion_zone_1: 'Explosion, zone 1 or 21',
      explosion_zone_0: 'Explosion, zone 0 or 20, or solid explosives',
    },
  },
  fireProtection: {
    label: 'Fire protection',
    options: {
      none: 'None',
      manual: 'Extinguishers, fire compartments or escape routes',
      automatic: 'Automatic extinguishing or alarm',
    },
  },
  panicLevel: {
    label: 'Risk of panic',
    options: {
      none: 'None',
      low: 'Low (up to 2 floors and 100 people)',
      average: 'Average (100 to 1,000 people)',
      difficult_evacuation: 'Difficult evacuation',
      high: 'High (over 1,000 people)',
    },
  },
  surfaceType: {
    label: 'Floor or ground',
    options: {
      concrete: 'Soil or concrete',
      ceramic: 'Marble or ceramic',
      gravel: 'Gravel or carpet',
      asphalt: 'Asphalt, linoleum or wood',
    },
  },
  touchProtection: {
    label: 'Protection from touch and step voltages',
    options: {
      none: 'None',
      warning_signs: 'Warning signs',
      insulation: 'Insulated down conductors',
      equipotential_ground: 'Equipotential ground',
      barrier: 'Barriers, or the frame as down conductor',
    },
  },
  lineTouchProtection: {
    label: 'Protection from shocks through lines',
    options: {
      none: 'None',
      warning_signs: 'Warning signs',
      insulation: 'Electrical insulation',
      barrier: 'Barriers',
    },
  },
} as const;
