import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { type FieldPath, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat, useOverlays, useZodForm, type ZodForm } from '../../../components';
import { useStudyActions } from '../../../hooks/studies/useStudies';
import { useStudyDraft } from '../../../hooks/studies/useStudyDraft';
import { type StudyPreview, useStudyPreview } from '../../../hooks/studies/useStudyPreview';
import { useAction } from '../../../hooks/useAction';
import {
  createStudyValues,
  definitionSchema,
  type StudyContext,
  studySchema,
  type StudyValues,
} from '../../../utils/studies/studyForm';
import type { StudyDefinition } from '../../../utils/studies/types';
import { useDraftGuard } from './useDraftGuard';

type StudyForm = ZodForm<typeof studySchema>;

export interface StudyEditor extends StudyContext {
  preview: StudyPreview;
  isDraftRestored: boolean;
  saveErrorMessage?: string;
  /** Resolves with whether the study was stored. */
  save: () => Promise<boolean>;
}

export interface EditorProps {
  editor: StudyEditor;
}

/** The form of any kind of study, with its live preview, its draft and its saving. */
export function useStudyEditor(context: StudyContext): { form: StudyForm; editor: StudyEditor } {
  const { site, kind, source } = context;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const { createStudy } = useStudyActions();

  const draft = useStudyDraft({ siteId: site.id, kind, sourceStudyId: source?.id });
  const [restoredValues] = useState(draft.read);
  const [initialValues] = useState(() => restoredValues ?? createStudyValues(context, format, t));
  const form = useZodForm(studySchema, initialValues, 'onChange');
  const values = useWatch({ control: form.control }) as StudyValues;
  const isDraftRestored = restoredValues !== undefined;
  useDraftGuard(draft, values, form.formState.isDirty || isDraftRestored);

  const preview = useStudyPreview(useMemo(() => definitionSchema.safeParse(values).data, [values]));
  useFieldErrors(form, preview.fieldErrors);

  const { run, errorMessage, clearError } = useAction(
    async (fields: StudyDefinition & { name?: string }) => {
      const study = await createStudy({ ...fields, siteId: site.id });
      draft.remove();
      navigation.dispatch(StackActions.replace('StudyDetail', { studyId: study.id }));
    },
    { form },
  );
  useEffect(clearError, [clearError, values]);

  async function save(): Promise<boolean> {
    if (!(await form.trigger(undefined, { shouldFocus: true }))) {
      showToast(t('studies.editor.invalidFields'), 'alert');
      return false;
    }
    return run(studySchema.parse(form.getValues()));
  }

  return {
    form,
    editor: { ...context, preview, isDraftRestored, saveErrorMessage: errorMessage, save },
  };
}

/** Shows the preview's refusals under their fields, for as long as they hold. */
function useFieldErrors(
  { setError, clearErrors, getFieldState }: StudyForm,
  fieldErrors: StudyPreview['fieldErrors'],
): void {
  useEffect(() => {
    const entries = Object.entries(fieldErrors ?? {}) as [FieldPath<StudyValues>, string][];
    entries.forEach(([name, message]) => setError(name, { type: 'server', message }));
    return () =>
      entries
        .filter(([name]) => getFieldState(name).error?.type === 'server')
        .forEach(([name]) => clearErrors(name));
  }, [fieldErrors, setError, clearErrors, getFieldState]);
}
