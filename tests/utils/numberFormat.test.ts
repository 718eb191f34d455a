import { createNumberFormatter } from '../../src/utils/numberFormat';

test.each([
  ['en', 'formatNumber', [4827.43, 0], '4,827'],
  ['fr', 'formatNumber', [4827.43, 1], '4 827,4'],
  ['es', 'formatNumber', [14827.5], '14.827,5'],
  ['pt', 'formatNumber', [14827.5], '14 827,5'],
  ['en', 'formatSignificant', [0.009654], '0.0097'],
  ['fr', 'formatScientific', [0.0000251], '2,51 × 10⁻⁵'],
  ['en', 'formatScientific', [0.000009999], '1 × 10⁻⁵'],
  ['en', 'formatScientific', [0], '0'],
  ['en', 'formatQuantity', [-34, 'kA'], '−34 kA'],
  ['en', 'formatQuantity', [10.04, 'Ω'], '10.04 Ω'],
  ['en', 'formatDistance', [850.4], '850 m'],
  ['en', 'formatDistance', [999.7], '1 km'],
  ['fr', 'formatDistance', [1234], '1,2 km'],
  ['pt', 'formatCoordinate', [{ lat: 41.149, lng: -8.611 }], '41,149° · −8,611°'],
  ['fr', 'formatPercent', [0.95], '95 %'],
  ['en', 'formatPrice', [29, 'EUR'], '€29.00'],
  ['en', 'formatFileSize', [200], '1 kB'],
  ['fr', 'formatFileSize', [2_400_000], '2,4 Mo'],
])('%s %s(%j) returns "%s"', (language, functionName, parameters, expectedText) => {
  const text = createNumberFormatter(language)[functionName](...parameters);

  expect(text.replace(/\s/g, ' ')).toBe(expectedText);
});

test('joins a value and its unit with a no-break space', () => {
  expect(createNumberFormatter('en').formatQuantity(5, 'm')).toBe('5\u00A0m');
});
