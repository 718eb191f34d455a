import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import type { Inspection, Installation } from '../../../../api/types';
import { useFormat, useZodForm } from '../../../../components';
import { useInspectionWriter } from '../../../../hooks/fieldwork/useInspectionWriter';
import {
  createFinalInspectionSchema,
  type InspectionAnswers,
  type InspectionRules,
} from '../../../../utils/fieldwork/inspectionForm';
import { createInspectionFormValues } from '../../../../utils/fieldwork/inspectionValues';
import { ChecklistStep } from './ChecklistStep';
import { ReviewStep } from './ReviewStep';

interface InspectionFormOptions {
  installation: Installation;
  rules: InspectionRules;
  /** Absent for a new inspection. */
  draft?: Inspection;
}

/** One form in two steps: the checklist, then the review that finishes it. */
export function InspectionForm({
  installation,
  rules,
  draft,
}: InspectionFormOptions): ReactElement {
  const navigation = useNavigation();
  const schema = useMemo(() => createFinalInspectionSchema(rules), [rules]);
  const form = useZodForm(
    schema,
    createInspectionFormValues(draft, installation, rules, useFormat()),
    'onTouched',
  );
  const writer = useInspectionWriter(form, installation, draft);
  const [reviewedAnswers, setReviewedAnswers] = useState<InspectionAnswers>();
  const formProps = { form, installation, rules, onAddPhoto: writer.addPhoto };

  // One answer can resolve the error of another field, which the form would not validate again.
  const { isSubmitted } = form.formState;
  useEffect(
    () =>
      isSubmitted
        ? form.subscribe({
            formState: { values: true },
            callback: ({ name }) => name && form.trigger(),
          })
        : undefined,
    [form, isSubmitted],
  );

  async function finishInspection(answers: InspectionAnswers): Promise<void> {
    await writer.finishInspection(answers);
    navigation.dispatch(
      StackActions.replace('InspectionDetail', { inspectionId: writer.inspectionId }),
    );
  }

  return reviewedAnswers ? (
    <ReviewStep
      {...formProps}
      answers={reviewedAnswers}
      onEdit={() => setReviewedAnswers(undefined)}
      onFinish={finishInspection}
    />
  ) : (
    <ChecklistStep {...formProps} writer={writer} onReview={setReviewedAnswers} />
  );
}
