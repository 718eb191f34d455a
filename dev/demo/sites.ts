import type { ApiClient } from '../../src/api/client';
import type { components } from '../../src/api/schema.gen';

type SiteInput = components['schemas']['SiteInput'];

// The towns are real. The buildings and their owners are fictional.
const firmSites = {
  warehouse: {
    name: 'Corbas warehouse',
    address: 'Rue du Mont-Blanc, 69960 Corbas',
    lat: 45.6769,
    lng: 4.9246,
    lengthM: 96,
    widthM: 48,
    heightM: 12,
    locationFactor: 1,
    customerName: 'Logistique Garnier',
  },
  waterTower: {
    name: 'Feyzin water tower',
    address: 'Chemin de Beauregard, 69320 Feyzin',
    lat: 45.6694,
    lng: 4.8702,
    lengthM: 14,
    widthM: 14,
    heightM: 38,
    locationFactor: 2,
    customerName: 'Syndicat des eaux du Sud lyonnais',
  },
  school: {
    name: 'Saint-Priest school',
    address: 'Rue Diderot, 69800 Saint-Priest',
    lat: 45.6952,
    lng: 4.9385,
    lengthM: 58,
    widthM: 18,
    heightM: 11,
    locationFactor: 0.5,
    customerName: 'Association scolaire Les Tilleuls',
  },
  silo: {
    name: 'Vienne grain silo',
    address: 'Quai Riondet, 38200 Vienne',
    lat: 45.5196,
    lng: 4.8657,
    lengthM: 42,
    widthM: 16,
    heightM: 44,
    locationFactor: 1,
    customerName: 'Coopérative céréalière du Viennois',
  },
  coldStore: {
    name: 'Genas cold store',
    address: 'Rue des Frères Montgolfier, 69740 Genas',
    lat: 45.7276,
    lng: 4.9853,
    lengthM: 72,
    widthM: 40,
    heightM: 16,
    locationFactor: 0.5,
    customerName: 'Logistique Garnier',
  },
  clinic: {
    name: 'Écully clinic',
    address: 'Chemin du Petit Bois, 69130 Écully',
    lat: 45.7826,
    lng: 4.7711,
    lengthM: 64,
    widthM: 32,
    heightM: 21,
    locationFactor: 0.5,
    customerName: 'Clinique des Cèdres Bleus',
  },
  church: {
    name: 'Oingt church',
    address: 'Montée de l’Église, 69620 Val d’Oingt',
    lat: 45.9478,
    lng: 4.5824,
    lengthM: 28,
    widthM: 12,
    heightM: 27,
    locationFactor: 2,
    customerName: 'Amis du patrimoine des Pierres Dorées',
  },
  dataCenter: {
    name: 'Limonest data centre',
    address: 'Allée des Hêtres, 69760 Limonest',
    lat: 45.8181,
    lng: 4.7738,
    lengthM: 55,
    widthM: 35,
    heightM: 9,
    locationFactor: 0.5,
    customerName: 'Monts d’Or Hébergement',
  },
  chemicalPlant: {
    name: 'Saint-Fons solvent depot',
    address: 'Avenue Ramboz, 69190 Saint-Fons',
    lat: 45.7003,
    lng: 4.8462,
    lengthM: 48,
    widthM: 30,
    heightM: 14,
    locationFactor: 0.5,
    customerName: 'Solvants du Couloir Rhodanien',
  },
  sportsHall: {
    name: 'Meyzieu sports hall',
    address: 'Rue Joseph Desbois, 69330 Meyzieu',
    lat: 45.7716,
    lng: 5.0012,
    lengthM: 46,
    widthM: 28,
    heightM: 13,
    locationFactor: 1,
    customerName: 'Meyzieu Omnisports',
  },
  officeTower: {
    name: 'Gerland office block',
    address: 'Avenue Jean Jaurès, 69007 Lyon',
    lat: 45.7332,
    lng: 4.8351,
    lengthM: 36,
    widthM: 24,
    heightM: 47,
    locationFactor: 0.25,
    customerName: 'Foncière des Deux Rives',
  },
  winery: {
    name: 'Villefranche winery',
    address: 'Route de Riottier, 69400 Villefranche-sur-Saône',
    lat: 45.9807,
    lng: 4.7392,
    lengthM: 52,
    widthM: 22,
    heightM: 10,
    locationFactor: 1,
    customerName: 'Domaine Perrachon-Vial',
  },
} satisfies Record<string, SiteInput>;

const customerSite: SiteInput = {
  name: 'Mornant farmhouse',
  address: 'Route de Chaussan, 69440 Mornant',
  lat: 45.6231,
  lng: 4.6612,
};

const FLASH_DENSITY = 2;

export type DemoSites = Record<keyof typeof firmSites | 'farm', components['schemas']['Site']>;

export async function seedSites(firmApi: ApiClient, customerApi: ApiClient): Promise<DemoSites> {
  const entries = [['farm', await customerApi.post('/sites', { body: customerSite })]];
  for (const [key, site] of Object.entries(firmSites)) {
    const body = { ...site, flashDensity: FLASH_DENSITY };
    entries.push([key, await firmApi.post('/sites', { body })]);
  }
  return Object.fromEntries(entries);
}
