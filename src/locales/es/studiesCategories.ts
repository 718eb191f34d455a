import type { Translation } from '../translation';

const spdLevels = {
  none: 'Ninguno',
  III_IV: 'Nivel III–IV',
  II: 'Nivel II',
  I: 'Nivel I',
  I_enhanced: 'Superior al nivel I (P = 0,005)',
  I_maximum: 'Superior al nivel I (P = 0,001)',
};

export const categories: Translation<'studies'>['categories'] = {
  structureMaterial: {
    label: 'Estructura',
    options: {
      metal: 'Metálica',
      ordinary: 'Hormigón o fábrica',
      combustible: 'Madera u otro combustible',
    },
  },
  roofMaterial: {
    label: 'Cubierta',
    options: {
      metal: 'Metálica',
      ordinary: 'Teja, pizarra u hormigón',
      combustible: 'Paja, madera u otro combustible',
    },
  },
  contents: {
    label: 'Contenido',
    options: {
      low_value: 'Sin valor, no inflamable',
      ordinary: 'Común',
      high_value: 'De gran valor o muy inflamable',
      irreplaceable: 'Irreemplazable o explosivo',
    },
  },
  occupancy: {
    label: 'Ocupación',
    options: {
      unoccupied: 'Desocupado',
      ordinary: 'Ocupado normalmente',
      difficult_evacuation: 'Evacuación difícil o riesgo de pánico',
    },
  },
  consequences: {
    label: 'Consecuencias de un impacto',
    options: {
      ordinary: 'El servicio puede interrumpirse',
      service_continuity: 'El servicio debe continuar',
      environmental: 'Daños al medio ambiente',
    },
  },
  separationMaterial: {
    label: 'Material de separación',
    options: {
      air: 'Aire',
      masonry: 'Hormigón o ladrillo',
    },
  },
  lpsClass: {
    label: 'Sistema de protección contra el rayo',
    options: {
      none: 'Ninguno',
      IV: 'Nivel IV',
      III: 'Nivel III',
      II: 'Nivel II',
      I: 'Nivel I',
      I_framework: 'Nivel I con armazón continuo de metal u hormigón armado',
      I_metal_roof: 'Nivel I con armazón continuo y cubierta metálica',
    },
  },
  entranceSpdLevel: {
    label: 'DPS a la entrada de las líneas',
    options: spdLevels,
  },
  coordinatedSpdLevel: {
    label: 'DPS coordinados en el interior',
    options: spdLevels,
  },
  kind: {
    label: 'Servicio',
    options: {
      power: 'Energía',
      telecom: 'Telecomunicaciones o datos',
    },
  },
  routing: {
    label: 'Tendido',
    options: {
      overhead: 'Aéreo',
      buried: 'Enterrado',
      buried_in_mesh: 'Enterrado dentro de una malla de tierra',
    },
  },
  environment: {
    label: 'Entorno',
    options: {
      rural: 'Rural',
      suburban: 'Suburbano',
      urban: 'Urbano',
      urban_tall: 'Urbano, con edificios de más de 20 m',
    },
  },
  shielding: {
    label: 'Pantalla de la línea',
    options: {
      unshielded: 'Sin pantalla',
      multi_grounded_neutral: 'Neutro puesto a tierra en varios puntos',
      unbonded: 'Pantalla sin unión equipotencial',
      bonded_high_resistance: 'Pantalla unida, de 5 a 20 Ω/km',
      bonded_medium_resistance: 'Pantalla unida, de 1 a 5 Ω/km',
      bonded_low_resistance: 'Pantalla unida, hasta 1 Ω/km',
      isolated: 'Tubo metálico unido, línea no metálica o interfaz aislante',
    },
  },
  internalWiring: {
    label: 'Cableado interior',
    options: {
      large_loops: 'Sin pantalla, bucles de unos 50 m²',
      medium_loops: 'Sin pantalla, bucles de unos 10 m²',
      small_loops: 'Sin pantalla, bucles de unos 0,5 m²',
      shielded: 'Apantallado o en tubo metálico',
    },
  },
  occupancyType: {
    label: 'Uso',
    options: {
      residential: 'Vivienda',
      commercial: 'Oficina o comercio',
      industrial: 'Industria',
      public: 'Hotel, escuela o edificio público',
      entertainment: 'Espectáculos, iglesia o museo',
      hospital: 'Hospital',
      intensive_care: 'Cuidados intensivos o quirófano',
      other: 'Otro',
    },
  },
  fireRisk: {
    label: 'Riesgo de incendio o explosión',
    options: {
      none: 'Ninguno',
      low: 'Bajo (menos de 400 MJ/m²)',
      ordinary: 'Normal (de 400 a 800 MJ/m²)',
      high: 'Alto (800 MJ/m² o más)',
      explosion_zone_2: 'Explosión, zona 2 o 22',
      explosion_zone_1: 'Explosión, zona 1 o 21',
      explosion_zone_0: 'Explosión, zona 0 o 20, o explosivos sólidos',
    },
  },
  fireProtection: {
    label: 'Protección contra incendios',
    options: {
      none: 'Ninguna',
      manual: 'Extintores, sectores de incendio o vías de evacuación',
      automatic: 'Extinción o alarma automática',
    },
  },
  panicLevel: {
    label: 'Riesgo de pánico',
    options: {
      none: 'Ninguno',
      low: 'Bajo (hasta 2 plantas y 100 personas)',
      average: 'Medio (de 100 a 1000 personas)',
      difficult_evacuation: 'Evacuación difícil',
      high: 'Alto (más de 1000 personas)',
    },
  },
  surfaceType: {
    label: 'Tipo de suelo',
    options: {
      concrete: 'Tierra u hormigón',
      ceramic: 'Mármol o cerámica',
      gravel: 'Grava o moqueta',
      asphalt: 'Asfalto, linóleo o madera',
    },
  },
  touchProtection: {
    label: 'Protección contra tensiones de contacto y de paso',
    options: {
      none: 'Ninguna',
      warning_signs: 'Carteles de aviso',
      insulation: 'Bajantes con aislamiento',
      equipotential_ground: 'Suelo equipotencial',
      barrier: 'Barreras, o armazón como bajante',
    },
  },
  lineTouchProtection: {
    label: 'Protección contra choques por las líneas',
    options: {
      none: 'Ninguna',
      warning_signs: 'Carteles de aviso',
      insulation: 'Aislamiento eléctrico',
      barrier: 'Barreras',
    },
  },
};
