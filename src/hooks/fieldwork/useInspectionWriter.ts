import { dequal } from 'dequal';
import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { Inspection, Installation, Schemas } from '../../api/types';
import {
  type InspectionAnswers,
  inspectionDraftSchema,
  type InspectionFormValues,
} from '../../utils/fieldwork/inspectionForm';
import {
  buildDraftInput,
  buildFinalInput,
  listInspectionPhotos,
  parseValidAnswers,
} from '../../utils/fieldwork/inspectionInput';
import { useRecordEditor } from '../records/useRecordEditor';
import { useStableCallback } from '../useStableCallback';
import { type FormPhotos, useFormPhotos } from './useFormPhotos';

/** `malformed`: everything is stored but a mistyped number. `failed`: the phone's storage failed. */
export type AutosaveState = 'saved' | 'malformed' | 'failed';

export interface InspectionWriter {
  inspectionId: string;
  autosaveState: AutosaveState;
  addPhoto: FormPhotos['addPhoto'];
  saveDraft(answers: InspectionAnswers): Promise<void>;
  finishInspection(answers: InspectionAnswers): Promise<void>;
}

/** Stores each change of `form` in the queue before the next one can happen. */
export function useInspectionWriter(
  form: UseFormReturn<InspectionFormValues, unknown, InspectionAnswers>,
  installation: Installation,
  draft: Inspection | undefined,
): InspectionWriter {
  const { recordId, save, autosave } = useRecordEditor('inspection', draft);
  const photos = useFormPhotos(installation.siteId, recordId, draft && listInspectionPhotos(draft));
  const [autosaveState, setAutosaveState] = useState<AutosaveState>('saved');
  // An inspection that the server refused keeps its time: a strike may have come since.
  const [originalFinishedAt] = useState(draft?.finishedAt);
  const [initialAnswers] = useState(() => parseValidAnswers(form.getValues()));
  const savedAnswersRef = useRef(initialAnswers);
  const isFinishingRef = useRef(false);

  const storeChanges = useStableCallback(() => {
    // A draft queued behind the final inspection would be refused.
    if (isFinishingRef.current) {
      return;
    }
    const values = form.getValues();
    try {
      const answers = parseValidAnswers(values);
      if (!dequal(answers, savedAnswersRef.current)) {
        const input = buildDraftInput(answers, installation.id);
        photos.retainPhotos();
        autosave(input);
        photos.discardRemovedPhotos(listInspectionPhotos(input));
        savedAnswersRef.current = answers;
      }
      setAutosaveState(inspectionDraftSchema.safeParse(values).success ? 'saved' : 'malformed');
    } catch {
      setAutosaveState('failed');
    }
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: storeChanges }),
    [form, storeChanges],
  );

  async function submitInput(input: Schemas['InspectionInput']): Promise<void> {
    isFinishingRef.current = input.state === 'final';
    try {
      await save(input);
    } catch (error) {
      isFinishingRef.current = false;
      throw error;
    }
  }

  return {
    inspectionId: recordId,
    autosaveState,
    addPhoto: photos.addPhoto,
    saveDraft: (answers) => submitInput(buildDraftInput(answers, installation.id)),
    finishInspection: (answers) =>
      submitInput(
        buildFinalInput(answers, installation.id, originalFinishedAt ?? new Date().toISOString()),
      ),
  };
}
