import { sortSitesByUrgency } from '../../../src/utils/sites/siteList';
import { buildSite } from '../../support/builders';

function listSortedNames(siteOverrides) {
  return sortSitesByUrgency(siteOverrides.map(buildSite)).map(({ name }) => name);
}

test('orders sites from the most urgent status to the least', () => {
  const names = listSortedNames(
    ['ok', 'due', 'alert', 'defect'].map((status, index) => ({
      status,
      name: `${index} ${status}`,
    })),
  );

  expect(names).toEqual(['2 alert', '3 defect', '1 due', '0 ok']);
});

test('orders sites of one status by name, ignoring accents', () => {
  expect(listSortedNames([{ name: 'Feyzin' }, { name: 'Écully' }, { name: 'corbas' }])).toEqual([
    'corbas',
    'Écully',
    'Feyzin',
  ]);
});

test('orders the numbers in names by value', () => {
  expect(listSortedNames([{ name: 'Mast 10' }, { name: 'Mast 2' }])).toEqual(['Mast 2', 'Mast 10']);
});

test('keeps a site that needs a check after a strike first once its alert is read', () => {
  const names = listSortedNames([
    { name: 'School', status: 'defect' },
    { name: 'Tower', labels: ['check_after_strike'] },
  ]);

  expect(names).toEqual(['Tower', 'School']);
});
