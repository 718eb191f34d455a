import type { TFunction } from 'i18next';
import type { z } from 'zod';

import type { IssueMessage } from './fieldSchemas';

type RawIssue<Code> = Extract<z.core.$ZodRawIssue, { code: Code }>;

function translateTooSmall(issue: RawIssue<'too_small'>, t: TFunction): string {
  const limit = Number(issue.minimum);
  switch (issue.origin) {
    case 'string':
      return issue.input === ''
        ? t('common.validation.required')
        : t('common.validation.minLength', { limit });
    case 'array':
      return t('common.validation.minItems', { limit });
    default:
      return issue.inclusive
        ? t('common.validation.min', { limit })
        : t('common.validation.greaterThan', { limit });
  }
}

function translateTooBig(issue: RawIssue<'too_big'>, t: TFunction): string {
  const limit = Number(issue.maximum);
  switch (issue.origin) {
    case 'string':
      return t('common.validation.maxLength', { limit });
    case 'array':
      return t('common.validation.maxItems', { limit });
    default:
      return t('common.validation.max', { limit });
  }
}

function translateCustom(issue: RawIssue<'custom'>, t: TFunction): string {
  const { messageKey, values }: Partial<IssueMessage> = issue.params ?? {};
  return t(messageKey ?? 'common.validation.invalid', { replace: values, defaultValue: '' });
}

/** A zod error map that words each issue for the user. */
export function translateIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  switch (issue.code) {
    case 'too_small':
      return translateTooSmall(issue, t);
    case 'too_big':
      return translateTooBig(issue, t);
    case 'custom':
      return translateCustom(issue, t);
    case 'invalid_type':
      return issue.expected === 'int'
        ? t('common.validation.integer')
        : t('common.validation.required');
    case 'invalid_format':
      return issue.format === 'email'
        ? t('common.validation.email')
        : t('common.validation.invalid');
    case 'invalid_value':
    case 'invalid_union':
      return t('common.validation.choice');
    default:
      return t('common.validation.invalid');
  }
}
