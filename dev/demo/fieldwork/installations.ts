import type { Schemas } from '../../../src/api/types';
import type { DemoSites } from '../sites';

export interface DemoInstallation {
  site: keyof DemoSites;
  fields: Omit<Schemas['InstallationInput'], 'siteId'>;
  /** Days from today to the next inspection; negative when it is late. */
  dueInDays: number;
  /** The yearly readings of each test point in ohms, oldest first. */
  earthOhms: Record<string, number[]>;
  /** The yearly counter readings, oldest first. Absent when there is no counter. */
  counterValues?: number[];
}

// The makers and models are fictional.
export const demoInstallations = {
  warehouseRod: {
    site: 'warehouse',
    fields: {
      name: 'ESE rod, north roof',
      type: 'ese_rod',
      standard: 'nf_c_17_102',
      standardEdition: '2011',
      level: 'II',
      maker: 'Keraunis',
      model: 'K30',
      deltaTUs: 30,
      mastHeightM: 5,
      components: [
        { name: 'Tinned copper tape 30 × 2 mm', quantity: 2 },
        { name: 'Test joint', quantity: 2 },
        { name: 'Copper-bonded earth rod, 2 m', quantity: 6 },
      ],
      note: 'Roof access by the north stairs. The key is at reception.',
    },
    dueInDays: 126,
    earthOhms: {
      'North pit': [4.8, 5.1, 5, 5.6, 5.9, 6.1],
      'South pit': [5.9, 6.3, 7.1, 7.4, 8.2, 8.9],
    },
    counterValues: [0, 0, 1, 1, 2, 3],
  },
  warehousePanel: {
    site: 'warehouse',
    fields: {
      name: 'Surge protector, main panel',
      type: 'surge_protector',
      standard: 'iec_62305',
      maker: 'Ohmega',
      model: 'T1+2 25 kA',
    },
    dueInDays: 126,
    earthOhms: { 'Main earth bar': [3.1, 3.3] },
  },
  waterTower: {
    site: 'waterTower',
    fields: {
      name: 'Rod on the tank dome',
      type: 'single_rod',
      standard: 'iec_62305',
      level: 'III',
      mastHeightM: 3,
    },
    dueInDays: 204,
    earthOhms: { 'East pit': [7.2, 7.6, 7.4] },
    counterValues: [4, 6, 7],
  },
  school: {
    site: 'school',
    fields: {
      name: 'ESE rod, main building',
      type: 'ese_rod',
      standard: 'nf_c_17_102',
      level: 'II',
      maker: 'Keraunis',
      model: 'K45',
      deltaTUs: 45,
      mastHeightM: 4,
    },
    dueInDays: -5,
    earthOhms: { 'Playground pit': [7.9, 8.8, 9.6], 'Car park pit': [6.2, 6.5, 6.4] },
    counterValues: [1, 1, 1],
  },
  silo: {
    site: 'silo',
    fields: {
      name: 'Rod on the elevator tower',
      type: 'franklin_rod',
      standard: 'iec_62305',
      level: 'I',
      mastHeightM: 6,
    },
    dueInDays: -12,
    earthOhms: { 'Quay pit': [3.4, 3.9, 3.7], 'Road pit': [5.2, 5.5, 6] },
    counterValues: [9, 11, 14],
  },
  coldStore: {
    site: 'coldStore',
    fields: {
      name: 'Roof mesh',
      type: 'mesh',
      standard: 'iec_62305',
      standardEdition: '2010',
      level: 'III',
    },
    dueInDays: 47,
    earthOhms: { 'North corner': [2.9, 3.1, 3], 'South corner': [3.4, 3.3, 3.8] },
  },
  clinic: {
    site: 'clinic',
    fields: { name: 'Mesh, surgical wing', type: 'mesh', standard: 'iec_62305', level: 'I' },
    dueInDays: 288,
    earthOhms: { 'Ring electrode': [1.8, 1.9] },
  },
  church: {
    site: 'church',
    fields: {
      name: 'Rod on the bell tower',
      type: 'single_rod',
      standard: 'other',
      installedOn: '1974-06-01',
      hasRadioactiveHead: true,
      hasSurgeProtector: false,
    },
    dueInDays: 19,
    earthOhms: { 'Apse pit': [9.1, 9.4] },
  },
  dataCenter: {
    site: 'dataCenter',
    fields: {
      name: 'Server room shield',
      type: 'shielded_room',
      standard: 'iec_62305',
      level: 'I',
    },
    dueInDays: 163,
    earthOhms: { 'Bonding bar': [0.9, 1.1] },
  },
  chemicalPlant: {
    site: 'chemicalPlant',
    fields: {
      name: 'ESE rod, tank farm',
      type: 'ese_rod',
      standard: 'nf_c_17_102',
      level: 'I',
      deltaTUs: 60,
      mastHeightM: 6,
    },
    dueInDays: 75,
    earthOhms: { 'Bund pit': [4.1, 4.4] },
    counterValues: [2, 2],
  },
  sportsHall: {
    site: 'sportsHall',
    fields: {
      name: 'ESE rod, ridge',
      type: 'ese_rod',
      standard: 'nf_c_17_102',
      level: 'IV',
      deltaTUs: 25,
      mastHeightM: 3,
    },
    dueInDays: 241,
    earthOhms: { 'West pit': [6.7] },
  },
  officeTower: {
    site: 'officeTower',
    fields: { name: 'Terrace mesh', type: 'mesh', standard: 'iec_62305', level: 'II' },
    dueInDays: 320,
    earthOhms: { 'Foundation electrode': [1.4] },
    counterValues: [5],
  },
} satisfies Record<string, DemoInstallation>;
