import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';

import type { Schemas } from '../../../api/types';
import { useFormat, useZodForm, type ZodForm } from '../../../components';
import { type FormPhotos, useFormPhotos } from '../../../hooks/fieldwork/useFormPhotos';
import { useReportActions } from '../../../hooks/reports/useReportActions';
import type { Report } from '../../../hooks/reports/useReports';
import { useAction } from '../../../hooks/useAction';
import { createPhotoValues } from '../../../utils/fieldwork/photoFields';
import {
  getPreselectedPhotos,
  replaceSourcePhotos,
  reportSchema,
} from '../../../utils/reports/reportForm';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';

export interface ReportFormTarget {
  siteId: string;
  /** A draft to edit, or a published report to revise. */
  report?: Report;
  sourceDetail: Schemas['ReportSourceDetail'];
}

interface ReportFormState {
  form: ZodForm<typeof reportSchema>;
  errorMessage?: string;
  addPhoto: FormPhotos['addPhoto'];
  /** Saves the draft and opens its preview. */
  submitForm(): Promise<unknown>;
}

export function useReportForm({ siteId, report, sourceDetail }: ReportFormTarget): ReportFormState {
  const navigation = useNavigation();
  const { language } = useFormat();
  const { saveDraft } = useReportActions();
  const [editedDraft] = useState(report?.state === 'draft' ? report : undefined);
  const [draftId] = useState(() => editedDraft?.id ?? createUuid());
  const { addPhoto, retainPhotos, discardRemovedPhotos } = useFormPhotos(siteId, draftId);
  const form = useZodForm(reportSchema, {
    language: report?.language ?? language,
    conclusion: report?.conclusion ?? '',
    photos: report ? createPhotoValues(report.photos) : getPreselectedPhotos(sourceDetail.photos),
  });
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);

  const previousDetailRef = useRef(sourceDetail);
  useEffect(() => {
    const previousDetail = previousDetailRef.current;
    previousDetailRef.current = sourceDetail;
    if (previousDetail.source.id !== sourceDetail.source.id) {
      const photos = replaceSourcePhotos(
        form.getValues('photos'),
        previousDetail.photos,
        sourceDetail.photos,
      );
      form.setValue('photos', photos, { shouldDirty: true });
    }
  }, [form, sourceDetail]);

  const { run, errorMessage } = useAction(
    async (values: z.output<typeof reportSchema>) => {
      const origin = editedDraft ? { version: report?.version } : { previousId: report?.id };
      retainPhotos();
      await saveDraft(draftId, { ...values, ...origin, siteId, sourceId: sourceDetail.source.id });
      discardRemovedPhotos(values.photos);
      allowLeave();
      navigation.dispatch(
        editedDraft
          ? StackActions.pop()
          : StackActions.replace('ReportDetail', { reportId: draftId }),
      );
    },
    { form },
  );

  return { form, errorMessage, addPhoto, submitForm: form.handleSubmit((values) => run(values)) };
}
