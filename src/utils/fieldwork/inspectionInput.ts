import type { Schemas } from '../../api/types';
import { toIsoDate } from '../dates';
import {
  type InspectionAnswers,
  inspectionDraftSchema,
  type InspectionFormValues,
  type ItemValues,
} from './inspectionForm';
import type { PhotoReference } from './photoFields';
import { counterReadingSchema, resistanceSchema } from './sharedFields';

type InspectionInput = Schemas['InspectionInput'];

function clearMalformedNumbers(item: ItemValues): ItemValues {
  const schema = item.key === 'counter' ? counterReadingSchema : resistanceSchema;
  const keepValidText = (text: string): string => (schema.safeParse(text).success ? text : '');
  return {
    ...item,
    value: keepValidText(item.value),
    measurements: item.measurements.map((measurement) => ({
      ...measurement,
      valueOhm: keepValidText(measurement.valueOhm),
    })),
  };
}

/** Returns every answer that a draft can hold, so that one mistyped number blocks no autosave. */
export function parseValidAnswers(values: InspectionFormValues): InspectionAnswers {
  return inspectionDraftSchema.parse({ ...values, items: values.items.map(clearMalformedNumbers) });
}

export function buildDraftInput(
  answers: InspectionAnswers,
  installationId: string,
): InspectionInput {
  const items = answers.items.map((item) => ({
    ...item,
    measurements: item.measurements.length > 0 ? item.measurements : undefined,
    severity: item.verdict === 'fail' ? item.severity : undefined,
  }));
  return { ...answers, items, installationId, state: 'draft' };
}

/**
 * `finishedAt` is sent only on the day of the visit. For an earlier date the server takes the start
 * of that day, so that a visit typed in afterwards clears no strike that followed it.
 */
export function buildFinalInput(
  answers: InspectionAnswers,
  installationId: string,
  finishedAt: string,
): InspectionInput {
  const draft = buildDraftInput(answers, installationId);
  return {
    ...draft,
    state: 'final',
    items: draft.items.map((item) => ({ ...item, verdict: item.verdict ?? 'not_checked' })),
    finishedAt: toIsoDate(finishedAt) === answers.date ? finishedAt : undefined,
  };
}

export function listInspectionPhotos({ items, defects = [] }: InspectionInput): PhotoReference[] {
  return [...items, ...defects].flatMap(({ photos = [] }) => photos);
}
