import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import type { FieldErrors, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { Button, Notice, Screen, useOverlays } from '../../../../components';
import type { InspectionWriter } from '../../../../hooks/fieldwork/useInspectionWriter';
import { useOpenDefects } from '../../../../hooks/fieldwork/useInstallationRecords';
import { useLastInspection } from '../../../../hooks/fieldwork/useLastInspection';
import { useAction } from '../../../../hooks/useAction';
import {
  type InspectionAnswers,
  inspectionDraftSchema,
  type InspectionFormValues,
} from '../../../../utils/fieldwork/inspectionForm';
import { useUnsavedChangesGuard } from '../../../navigation/useUnsavedChangesGuard';
import { ChecklistHeader, ChecklistProgress } from './ChecklistHeader';
import { DefectFields } from './DefectFields';
import { DeleteDraftButton } from './DeleteDraftButton';
import { ItemCard } from './ItemCard';
import type { InspectionFormProps } from './types';

interface ChecklistStepProps extends InspectionFormProps {
  writer: InspectionWriter;
  onReview: (answers: InspectionAnswers) => void;
}

export function ChecklistStep({
  writer,
  onReview,
  ...formProps
}: ChecklistStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const { form, installation, rules } = formProps;
  const lastInspection = useLastInspection(installation.id);
  const openDefects = useOpenDefects(installation.siteId, installation.id);
  const allowLeave = useUnsavedChangesGuard(writer.autosaveState !== 'saved');
  const scrollRef = useRef<ScrollView>(null);
  const cardOffsetsRef = useRef<number[]>([]);
  const keys = form.getValues('items').map(({ key }) => key);

  useLayoutEffect(
    () =>
      navigation.setOptions({
        title: t('inspections.title'),
        headerRight: () => <ChecklistProgress form={form} rules={rules} />,
      }),
    [navigation, t, form, rules],
  );

  function closeScreen(): void {
    allowLeave();
    navigation.goBack();
  }

  function showErrors(errors: FieldErrors<InspectionFormValues>): void {
    showToast(t('inspections.errors.incomplete'), 'alert');
    const index = keys.findIndex((_, itemIndex) => errors.items?.[itemIndex]);
    if (index >= 0) {
      scrollRef.current?.scrollTo({ y: cardOffsetsRef.current[index] });
    }
  }

  const draftSave = useAction(async () => {
    const { data: answers, error } = inspectionDraftSchema.safeParse(form.getValues());
    if (error) {
      const names = error.issues.map(
        ({ path }) => path.join('.') as FieldPath<InspectionFormValues>,
      );
      await form.trigger(names, { shouldFocus: true });
      return;
    }
    await writer.saveDraft(answers);
    showToast(t('inspections.draftSaved'));
    closeScreen();
  });
  const errorMessage =
    writer.autosaveState === 'failed' ? t('inspections.errors.autosave') : draftSave.errorMessage;

  return (
    <Screen
      scrollRef={scrollRef}
      footer={errorMessage ? <Notice tone="alert" message={errorMessage} /> : null}
      actions={
        <>
          <Button variant="secondary" label={t('inspections.saveDraft')} onPress={draftSave.run} />
          <Button
            label={t('inspections.finish')}
            onPress={() => form.handleSubmit((answers) => onReview(answers), showErrors)()}
          />
        </>
      }
    >
      <ChecklistHeader {...formProps} />
      {keys.map((key, index) => (
        <View
          key={key}
          onLayout={(event) => (cardOffsetsRef.current[index] = event.nativeEvent.layout.y)}
        >
          <ItemCard
            {...formProps}
            index={index}
            lastItem={lastInspection?.items.find((item) => item.key === key)}
            openDefect={openDefects.find(({ itemKey }) => itemKey === key)}
          />
        </View>
      ))}
      <DefectFields {...formProps} />
      <DeleteDraftButton inspectionId={writer.inspectionId} onClose={closeScreen} />
    </Screen>
  );
}
