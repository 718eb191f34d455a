import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { optionalChoice, optionalText, requiredDate, withMessage } from '../fieldSchemas';
import { photosSchema } from './photoFields';
import { MAX_NOTE_LENGTH, resistanceSchema } from './sharedFields';

export const INSPECTION_KINDS = ['complete', 'visual', 'post_strike', 'initial'] as const;
export const ITEM_VERDICTS = ['ok', 'warn', 'fail', 'not_checked'] as const;
export const SEVERITIES = ['high', 'low'] as const;
export const MAX_DEFECT_COUNT = 50;
export const MAX_TEXT_LENGTHS = { instrument: 200, accompaniedBy: 120, note: 4000 };

export type InspectionRules = Schemas['InspectionRules'];

const itemSchema = z
  .object({
    key: z.custom<Schemas['InspectionItemKey']>(),
    verdict: optionalChoice(ITEM_VERDICTS),
    value: resistanceSchema,
    measurements: z.array(
      z.object({ testPointId: z.string(), name: z.string(), valueOhm: resistanceSchema }),
    ),
    note: optionalText(MAX_NOTE_LENGTH),
    severity: z.enum(SEVERITIES),
    photos: photosSchema,
  })
  .refine(({ key, value = 0 }) => key !== 'counter' || Number.isInteger(value), {
    path: ['value'],
    ...withMessage('common.validation.integer'),
  });

/** Accepts unanswered items, but no malformed number. */
export const inspectionDraftSchema = z.object({
  kind: z.enum(INSPECTION_KINDS),
  date: requiredDate(),
  items: z.array(itemSchema),
  defects: z.array(
    z.object({
      text: z.string().trim().max(MAX_NOTE_LENGTH),
      severity: z.enum(SEVERITIES),
      photos: photosSchema,
    }),
  ),
  instrument: optionalText(MAX_TEXT_LENGTHS.instrument),
  accompaniedBy: optionalText(MAX_TEXT_LENGTHS.accompaniedBy),
  note: optionalText(MAX_TEXT_LENGTHS.note),
});

export type InspectionFormValues = z.input<typeof inspectionDraftSchema>;
export type InspectionAnswers = z.output<typeof inspectionDraftSchema>;
export type ItemValues = InspectionFormValues['items'][number];
type ItemAnswer = InspectionAnswers['items'][number];

interface ItemIssue {
  path: (string | number)[];
  messageKey: ParseKeys;
}

/** Returns the value of each test point, or the item's single value when it has no test points. */
function listItemValues<Value>(item: {
  value: Value;
  measurements: readonly { valueOhm: Value }[];
}): Value[] {
  return item.measurements.length > 0
    ? item.measurements.map(({ valueOhm }) => valueOhm)
    : [item.value];
}

export function isCheckRequired(
  key: Schemas['InspectionItemKey'],
  kind: Schemas['InspectionKind'],
  rules: InspectionRules,
): boolean {
  return key !== 'earth_resistance' || rules.kindsWithEarthMeasurement.includes(kind);
}

function findEarthIssue(
  item: ItemAnswer,
  isRequired: boolean,
  limitOhm: number,
): ItemIssue | undefined {
  const values = listItemValues(item);
  const measuredValues = values.filter((value) => value !== undefined);
  if (!item.note && item.verdict !== 'fail' && measuredValues.some((value) => value > limitOhm)) {
    return { path: ['note'], messageKey: 'inspections.errors.overrideNote' };
  }
  if (!isRequired || item.verdict === 'not_checked' || measuredValues.length === values.length) {
    return undefined;
  }
  // A severed earth conductor fails without giving any reading.
  if (measuredValues.length === 0 && item.verdict !== 'fail') {
    const path = item.measurements.length > 0 ? ['measurements', 0, 'valueOhm'] : ['value'];
    return { path, messageKey: 'inspections.errors.noMeasurement' };
  }
  return item.note
    ? undefined
    : { path: ['note'], messageKey: 'inspections.errors.missingMeasurement' };
}

function findItemIssue(
  item: ItemAnswer,
  isRequired: boolean,
  limitOhm: number,
): ItemIssue | undefined {
  if (!item.verdict) {
    const hasReading = listItemValues(item).some((value) => value !== undefined);
    return isRequired || hasReading
      ? { path: ['verdict'], messageKey: 'inspections.errors.verdict' }
      : undefined;
  }
  if (isRequired && item.verdict === 'not_checked' && !item.note) {
    return { path: ['note'], messageKey: 'inspections.errors.reason' };
  }
  return item.key === 'earth_resistance' ? findEarthIssue(item, isRequired, limitOhm) : undefined;
}

/** Checks on the phone what the server checks, because a refusal could arrive days after the visit. */
export function createFinalInspectionSchema(rules: InspectionRules): typeof inspectionDraftSchema {
  return inspectionDraftSchema.superRefine(({ kind, items, defects }, context) => {
    items.forEach((item, index) => {
      const issue = findItemIssue(
        item,
        isCheckRequired(item.key, kind, rules),
        rules.earthLimitOhm,
      );
      if (issue) {
        context.addIssue({
          code: 'custom',
          path: ['items', index, ...issue.path],
          ...withMessage(issue.messageKey),
        });
      }
    });
    defects.forEach(({ text }, index) => {
      if (!text) {
        context.addIssue({
          code: 'custom',
          path: ['defects', index, 'text'],
          ...withMessage('common.validation.required'),
        });
      }
    });
  });
}
