import type { Schemas } from '../../../src/api/types';

export interface Firm {
  adminName: string;
  domain: string;
  company: Pick<
    Schemas['CompanyInput'],
    'name' | 'country' | 'address' | 'phone' | 'registrationNumber'
  >;
  logoColor?: number;
  listing: Schemas['ListingInput'];
  /** Absent while the listing waits for review. */
  decision?: Schemas['ListingDecision'];
}

/** Fictional firms. Each writes its listing in its own language. */
export const FIRMS = {
  alpes: {
    adminName: 'Julien Favre',
    domain: 'cimes-paratonnerres.example',
    company: {
      name: 'Cimes Paratonnerres',
      country: 'FR',
      address: '4 rue des Berges, 38000 Grenoble',
      phone: '+33 4 65 71 38 12',
    },
    logoColor: 0x0f766e,
    listing: {
      description:
        'Cordistes et électriciens depuis 1998. Nous vérifions et remettons en état les installations des clochers, des exploitations agricoles et des remontées mécaniques.',
      regions: ['Auvergne-Rhône-Alpes', 'Provence-Alpes-Côte d’Azur'],
      skills: ['inspection', 'repair', 'conventional_installation', 'rope_access'],
      certifications: ['Qualifoudre', 'CQP Cordiste'],
    },
    decision: 'verify',
  },
  express: {
    adminName: 'Kevin Marchal',
    domain: 'eclair-express.example',
    company: { name: 'Éclair Express', country: 'FR' },
    listing: {
      description: 'Pose de parafoudres et reprise de prises de terre, partout en Île-de-France.',
      regions: ['Île-de-France'],
      skills: ['surge_protection', 'earthing'],
      certifications: [],
    },
    decision: 'approve',
  },
  levante: {
    adminName: 'Marta Ibáñez',
    domain: 'pararrayos-albufera.example',
    company: {
      name: 'Pararrayos Albufera',
      country: 'ES',
      address: 'Calle de la Safor 21, 46015 Valencia',
    },
    logoColor: 0xc2410c,
    listing: {
      description:
        'Cálculo de riesgo, instalación de pararrayos PDC y revisiones anuales para industria y plantas fotovoltaicas.',
      regions: ['Comunidad Valenciana', 'Región de Murcia', 'Aragón'],
      skills: ['risk_assessment', 'ese_installation', 'inspection', 'repair'],
      certifications: ['ISO 9001'],
    },
    decision: 'verify',
  },
  douro: {
    adminName: 'Rui Gonçalves',
    domain: 'terra-douro.example',
    company: {
      name: 'Terra Douro Proteção',
      country: 'PT',
      address: 'Rua do Freixo 310, 4300-209 Porto',
    },
    logoColor: 0x6d28d9,
    listing: {
      description:
        'Projeto e manutenção de SPDA e de redes de terras, de adegas a parques eólicos.',
      regions: ['Norte', 'Centro'],
      skills: ['design_study', 'earthing', 'inspection'],
      certifications: ['ISO 45001'],
    },
    decision: 'approve',
  },
  pennine: {
    adminName: 'Olivia Hartley',
    domain: 'hartley-steeplejacks.example',
    company: { name: 'Hartley Steeplejacks', country: 'GB', address: '7 Canal Wharf, Leeds' },
    listing: {
      description: 'Testing and repair to BS EN 62305 on churches, chimneys and listed buildings.',
      regions: ['Yorkshire', 'North West England'],
      skills: ['inspection', 'repair', 'rope_access'],
      certifications: ['IRATA'],
    },
    decision: 'approve',
  },
  armor: {
    adminName: 'Maëlle Le Goff',
    domain: 'armor-foudre.example',
    company: {
      name: 'Armor Foudre Conseil',
      country: 'FR',
      address: '12 quai Duguay-Trouin, 35000 Rennes',
      registrationNumber: 'RCS Rennes 000 731 904',
    },
    listing: {
      description:
        'Bureau d’études : analyses du risque foudre et études techniques pour les sites classés.',
      regions: ['Bretagne', 'Pays de la Loire'],
      skills: ['risk_assessment', 'design_study'],
      certifications: ['F2C'],
    },
  },
} satisfies Record<string, Firm>;
