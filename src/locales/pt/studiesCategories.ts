import type { Translation } from '../translation';

const spdLevels = {
  none: 'Nenhum',
  III_IV: 'Nível III–IV',
  II: 'Nível II',
  I: 'Nível I',
  I_enhanced: 'Acima do nível I (P = 0,005)',
  I_maximum: 'Acima do nível I (P = 0,001)',
};

export const categories: Translation<'studies'>['categories'] = {
  structureMaterial: {
    label: 'Estrutura',
    options: {
      metal: 'Metálica',
      ordinary: 'Betão ou alvenaria',
      combustible: 'Madeira ou outro combustível',
    },
  },
  roofMaterial: {
    label: 'Cobertura',
    options: {
      metal: 'Metálica',
      ordinary: 'Telha, ardósia ou betão',
      combustible: 'Colmo, madeira ou outro combustível',
    },
  },
  contents: {
    label: 'Conteúdo',
    options: {
      low_value: 'Sem valor, não inflamável',
      ordinary: 'Comum',
      high_value: 'De valor elevado ou muito inflamável',
      irreplaceable: 'Insubstituível ou explosivo',
    },
  },
  occupancy: {
    label: 'Ocupação',
    options: {
      unoccupied: 'Desocupado',
      ordinary: 'Normalmente ocupado',
      difficult_evacuation: 'Evacuação difícil ou risco de pânico',
    },
  },
  consequences: {
    label: 'Consequências de uma descarga',
    options: {
      ordinary: 'O serviço pode ser interrompido',
      service_continuity: 'O serviço tem de continuar',
      environmental: 'Danos para o ambiente',
    },
  },
  separationMaterial: {
    label: 'Material de separação',
    options: {
      air: 'Ar',
      masonry: 'Betão ou tijolo',
    },
  },
  lpsClass: {
    label: 'Sistema de proteção contra descargas',
    options: {
      none: 'Nenhum',
      IV: 'Nível IV',
      III: 'Nível III',
      II: 'Nível II',
      I: 'Nível I',
      I_framework: 'Nível I com estrutura contínua de metal ou betão armado',
      I_metal_roof: 'Nível I com estrutura contínua e cobertura metálica',
    },
  },
  entranceSpdLevel: {
    label: 'Descarregadores à entrada das linhas',
    options: spdLevels,
  },
  coordinatedSpdLevel: {
    label: 'Descarregadores coordenados no interior',
    options: spdLevels,
  },
  kind: {
    label: 'Serviço',
    options: {
      power: 'Energia',
      telecom: 'Telecomunicações ou dados',
    },
  },
  routing: {
    label: 'Traçado',
    options: {
      overhead: 'Aéreo',
      buried: 'Enterrado',
      buried_in_mesh: 'Enterrado numa rede de terras em malha',
    },
  },
  environment: {
    label: 'Envolvente',
    options: {
      rural: 'Rural',
      suburban: 'Suburbana',
      urban: 'Urbana',
      urban_tall: 'Urbana, com edifícios acima de 20 m',
    },
  },
  shielding: {
    label: 'Blindagem da linha',
    options: {
      unshielded: 'Sem blindagem',
      multi_grounded_neutral: 'Neutro ligado à terra em vários pontos',
      unbonded: 'Blindagem sem ligação equipotencial',
      bonded_high_resistance: 'Blindagem ligada, 5 a 20 Ω/km',
      bonded_medium_resistance: 'Blindagem ligada, 1 a 5 Ω/km',
      bonded_low_resistance: 'Blindagem ligada, até 1 Ω/km',
      isolated: 'Conduta metálica ligada, linha não metálica ou interface isolante',
    },
  },
  internalWiring: {
    label: 'Cablagem interior',
    options: {
      large_loops: 'Sem blindagem, laços de cerca de 50 m²',
      medium_loops: 'Sem blindagem, laços de cerca de 10 m²',
      small_loops: 'Sem blindagem, laços de cerca de 0,5 m²',
      shielded: 'Blindada ou em conduta metálica',
    },
  },
  occupancyType: {
    label: 'Uso',
    options: {
      residential: 'Habitação',
      commercial: 'Escritório ou comércio',
      industrial: 'Indústria',
      public: 'Hotel, escola ou edifício público',
      entertainment: 'Espetáculos, igreja ou museu',
      hospital: 'Hospital',
      intensive_care: 'Cuidados intensivos ou bloco operatório',
      other: 'Outro',
    },
  },
  fireRisk: {
    label: 'Risco de incêndio ou explosão',
    options: {
      none: 'Nenhum',
      low: 'Baixo (menos de 400 MJ/m²)',
      ordinary: 'Normal (400 a 800 MJ/m²)',
      high: 'Elevado (800 MJ/m² ou mais)',
      explosion_zone_2: 'Explosão, zona 2 ou 22',
      explosion_zone_1: 'Explosão, zona 1 ou 21',
      explosion_zone_0: 'Explosão, zona 0 ou 20, ou explosivos sólidos',
    },
  },
  fireProtection: {
    label: 'Proteção contra incêndio',
    options: {
      none: 'Nenhuma',
      manual: 'Extintores, compartimentação ou vias de evacuação',
      automatic: 'Extinção ou alarme automático',
    },
  },
  panicLevel: {
    label: 'Risco de pânico',
    options: {
      none: 'Nenhum',
      low: 'Baixo (até 2 pisos e 100 pessoas)',
      average: 'Médio (100 a 1000 pessoas)',
      difficult_evacuation: 'Evacuação difícil',
      high: 'Elevado (mais de 1000 pessoas)',
    },
  },
  surfaceType: {
    label: 'Tipo de piso',
    options: {
      concrete: 'Terra ou betão',
      ceramic: 'Mármore ou cerâmica',
      gravel: 'Gravilha ou alcatifa',
      asphalt: 'Asfalto, linóleo ou madeira',
    },
  },
  touchProtection: {
    label: 'Proteção contra tensões de contacto e de passo',
    options: {
      none: 'Nenhuma',
      warning_signs: 'Sinais de aviso',
      insulation: 'Baixadas com isolamento',
      equipotential_ground: 'Solo equipotencial',
      barrier: 'Barreiras, ou estrutura como baixada',
    },
  },
  lineTouchProtection: {
    label: 'Proteção contra choques pelas linhas',
    options: {
      none: 'Nenhuma',
      warning_signs: 'Sinais de aviso',
      insulation: 'Isolamento elétrico',
      barrier: 'Barreiras',
    },
  },
};
