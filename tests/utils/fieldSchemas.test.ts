import { z } from 'zod';

import { createI18n } from '../../src/locales/createI18n';
import {
  optionalDate,
  optionalEmail,
  optionalNumber,
  optionalText,
  requiredDate,
  requiredEmail,
  requiredNumber,
  requiredText,
  withMessage,
} from '../../src/utils/fieldSchemas';
import { translateIssue } from '../../src/utils/translateIssue';

function getErrorMessage(schema, input, language = 'en') {
  const { t } = createI18n(language);
  const result = schema.safeParse(input, { error: (issue) => translateIssue(issue, t) });
  return result.error?.issues[0].message;
}

test.each([
  ['text', optionalText(10)],
  ['e-mail', optionalEmail()],
  ['number', optionalNumber({ min: 1 })],
  ['date', optionalDate()],
])('an empty optional %s is undefined', (_kind, schema) => {
  expect(schema.parse('')).toBeUndefined();
});

test.each([
  ['text', requiredText(10)],
  ['e-mail', requiredEmail()],
  ['number', requiredNumber()],
  ['date', requiredDate()],
])('an empty required %s is refused', (_kind, schema) => {
  expect(getErrorMessage(schema, '')).toBe('Fill in this field.');
});

test('reads a decimal comma', () => {
  expect(requiredNumber().parse('10,8')).toBe(10.8);
});

test('accepts three decimals when the range rules out thousands', () => {
  expect(requiredNumber({ min: -90, max: 90 }).parse('45,764')).toBe(45.764);
});

test.each([
  ['1,250', 'This can be read two ways. Type 1250 or 1,2500.', requiredNumber()],
  ['ten', 'Enter a number such as 10.8.', optionalNumber()],
  ['0', 'Enter more than 0.', requiredNumber({ greaterThan: 0 })],
  ['301', 'Enter 300 or less.', requiredNumber({ max: 300 })],
  ['2.5', 'Enter a whole number.', requiredNumber({ isInteger: true })],
  ['abcd', 'Use at most 3 characters.', requiredText(3)],
  ['anna@', 'Enter an e-mail address such as name@example.com.', optionalEmail()],
  [undefined, 'Choose an option.', z.enum(['I', 'II'])],
])('refuses %j with "%s"', (input, expectedMessage, schema) => {
  expect(getErrorMessage(schema, input)).toBe(expectedMessage);
});

test('formats the limit in the language of the message', () => {
  expect(getErrorMessage(requiredNumber({ min: 0.1 }), '0', 'fr')).toBe('Saisissez 0,1 ou plus.');
});

test('translates the message of a refinement', () => {
  const schema = z.string().refine(() => false, withMessage('common.validation.max', { limit: 5 }));

  expect(getErrorMessage(schema, '6', 'es')).toBe('Escriba 5 o menos.');
});
