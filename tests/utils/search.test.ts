import { filterBySearch } from '../../src/utils/search';

const NAMES = ['École Saint-Étienne', 'Château d’eau', 'Sacré-Cœur', 'Armazém São João'];

test.each([
  ['ECOLE', 'École Saint-Étienne'],
  ['etienne saint', 'École Saint-Étienne'],
  ["chateau d'eau", 'Château d’eau'],
  ['coeur', 'Sacré-Cœur'],
  ['joão', 'Armazém São João'],
])('"%s" finds only "%s"', (query, expectedName) => {
  expect(filterBySearch(NAMES, query, String)).toEqual([expectedName]);
});

test('returns every item for a blank query', () => {
  expect(filterBySearch(NAMES, '  ', String)).toEqual(NAMES);
});

test('treats regular expression characters as text', () => {
  expect(filterBySearch(NAMES, '.*', String)).toEqual([]);
});
