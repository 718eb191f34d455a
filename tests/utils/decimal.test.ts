import { formatDecimalInput, parseDecimal } from '../../src/utils/decimal';

test.each([
  ['10,8', 10.8],
  ['10.8', 10.8],
  [' 7 ', 7],
  ['0', 0],
  [',5', 0.5],
  ['5.', 5],
  ['-3,2', -3.2],
  ['−34', -34],
  ['0,125', 0.125],
  ['1 250,5', 1250.5],
  ['1250.500', 1250.5],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each([
  '',
  '  ',
  '-',
  ',',
  'abc',
  '1e3',
  '0x10',
  'Infinity',
  '1,2,3',
  '1.250,5',
  '10 8',
  '5 m',
])('returns undefined for "%s"', (text) => {
  expect(parseDecimal(text)).toBeUndefined();
});

test.each(['1,250', '12.500'])('refuses "%s", whose separator could mark thousands', (text) => {
  expect(parseDecimal(text)).toBeUndefined();
});

test('reads three decimals when the thousands reading exceeds maxMagnitude', () => {
  expect(parseDecimal('45.764', 90)).toBe(45.764);
});

test.each([0, 100, 10.8, 1.234, -4.835659, 1250, 0.0000001])(
  'reads the input text of %d back unchanged',
  (value) => {
    expect(parseDecimal(formatDecimalInput(value, 'fr'))).toBe(value);
  },
);

test('writes a decimal comma in French', () => {
  expect(formatDecimalInput(10.8, 'fr')).toBe('10,8');
});

test('writes empty text for a missing value', () => {
  expect(formatDecimalInput(undefined, 'en')).toBe('');
});
