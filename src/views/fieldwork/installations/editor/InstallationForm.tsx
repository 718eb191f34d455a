import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { Installation } from '../../../../api/types';
import {
  Button,
  Card,
  Notice,
  Screen,
  Text,
  TextField,
  useFormat,
  useOverlays,
  useZodForm,
} from '../../../../components';
import { useFormPhotos } from '../../../../hooks/fieldwork/useFormPhotos';
import { useRecordEditor } from '../../../../hooks/records/useRecordEditor';
import { useAction } from '../../../../hooks/useAction';
import {
  buildInstallationInput,
  createInstallationFormValues,
  type InstallationFormOutput,
  installationFormSchema,
  type InstallationFormValues,
} from '../../../../utils/fieldwork/installationForm';
import { useUnsavedChangesGuard } from '../../../navigation/useUnsavedChangesGuard';
import { PhotosField } from '../../../photos/PhotosField';
import { EquipmentFields } from './EquipmentFields';
import { IdentityFields, ScheduleFields, StandardFields } from './GeneralFields';
import { ComponentFields, TestPointFields } from './ListFields';

interface InstallationFormProps {
  siteId: string;
  /** Absent for a new installation. */
  installation?: Installation;
}

export function InstallationForm({ siteId, installation }: InstallationFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const scrollRef = useRef<ScrollView>(null);
  const [original] = useState(installation);
  const form = useZodForm(
    installationFormSchema,
    createInstallationFormValues(original, useFormat()),
  );
  const { recordId, save } = useRecordEditor('installation', original);
  const photos = useFormPhotos(siteId, recordId, original?.photos);
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);

  async function saveInstallation(values: InstallationFormOutput): Promise<void> {
    photos.retainPhotos();
    await save(buildInstallationInput(values, siteId, original));
    photos.discardRemovedPhotos(values.photos);
    allowLeave();
    navigation.goBack();
  }

  function showErrors(errors: FieldErrors<InstallationFormValues>): void {
    showToast(t('installations.errors.invalid'), 'alert');
    // These two cannot take the focus, which brings the other fields into view.
    if (errors.type || errors.standard) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  const { run, errorMessage } = useAction(saveInstallation, { form });

  return (
    <Screen
      scrollRef={scrollRef}
      footer={errorMessage ? <Notice tone="alert" message={errorMessage} /> : null}
      actions={
        <Button
          label={t('common.actions.save')}
          onPress={() => form.handleSubmit(run, showErrors)()}
        />
      }
    >
      <Text variant="caption" color="textSecondary">
        {t('installations.optionalHint')}
      </Text>
      <IdentityFields form={form} />
      <StandardFields form={form} />
      <EquipmentFields form={form} />
      <ScheduleFields form={form} />
      <TestPointFields form={form} />
      <ComponentFields form={form} />
      <Card title={t('photos.title')}>
        <PhotosField control={form.control} name="photos" onAddPhoto={photos.addPhoto} />
      </Card>
      <TextField form={form} name="note" kind="multiline" label={t('installations.fields.note')} />
    </Screen>
  );
}
