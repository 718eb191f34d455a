import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { isAmbiguousDecimal, parseDecimal } from './decimal';

// A form holds text. These builders, named like zod's own, convert it to the API's values:
// an empty optional field becomes `undefined`, never `''` or 0.

export interface NumberRules {
  min?: number;
  max?: number;
  /** An exclusive minimum. */
  greaterThan?: number;
  isInteger?: boolean;
}

export interface IssueMessage {
  messageKey: ParseKeys;
  values?: Record<string, string | number>;
}

/** Options for `refine` or `addIssue` that name the translation of a custom issue. */
export function withMessage(
  messageKey: ParseKeys,
  values?: IssueMessage['values'],
): { params: IssueMessage } {
  return { params: { messageKey, values } };
}

export function requiredText(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

export function optionalText(maxLength: number): z.ZodType<string | undefined, string> {
  return z
    .string()
    .trim()
    .max(maxLength)
    .transform((text) => text || undefined);
}

const MAX_EMAIL_LENGTH = 254;

export function requiredEmail(): z.ZodType<string, string> {
  return requiredText(MAX_EMAIL_LENGTH).pipe(z.email());
}

export function optionalEmail(): z.ZodType<string | undefined, string> {
  return optionalText(MAX_EMAIL_LENGTH).pipe(z.email().optional());
}

export function requiredDate(): z.ZodType<string, string> {
  return z.string().min(1).pipe(z.iso.date());
}

export function optionalDate(): z.ZodType<string | undefined, string> {
  return z
    .string()
    .transform((text) => text || undefined)
    .pipe(z.iso.date().optional());
}

export function optionalChoice<const Value extends string | number>(
  values: readonly Value[],
): z.ZodType<Value | undefined, Value | ''> {
  return z.literal([...values, '']).transform((value) => (value === '' ? undefined : value));
}

function createDecimalParser(rules: NumberRules): z.ZodType<number | undefined, string> {
  const lowerBound = rules.min ?? rules.greaterThan ?? -Infinity;
  const maxMagnitude = Math.max(Math.abs(lowerBound), Math.abs(rules.max ?? Infinity));

  return z.string().transform((text, context) => {
    const value = parseDecimal(text, maxMagnitude);
    if (value === undefined && text.trim() !== '') {
      const message = isAmbiguousDecimal(text, maxMagnitude)
        ? withMessage('common.validation.ambiguousNumber', {
            integer: text.trim().replace(/[.,]/, ''),
            decimal: `${text.trim()}0`,
          })
        : withMessage('common.validation.number');
      context.addIssue({ code: 'custom', ...message });
    }
    return value;
  });
}

function createRangeSchema({ min, max, greaterThan, isInteger }: NumberRules): z.ZodNumber {
  let schema = z.number();
  if (min !== undefined) schema = schema.min(min);
  if (greaterThan !== undefined) schema = schema.gt(greaterThan);
  if (max !== undefined) schema = schema.max(max);
  return isInteger ? schema.int() : schema;
}

export function requiredNumber(rules: NumberRules = {}): z.ZodType<number, string> {
  return createDecimalParser(rules).pipe(createRangeSchema(rules));
}

export function optionalNumber(rules: NumberRules = {}): z.ZodType<number | undefined, string> {
  return createDecimalParser(rules).pipe(createRangeSchema(rules).optional());
}
