import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Defect } from '../../../api/types';
import { Button, Card, Notice, Screen, Text, TextField, useZodForm } from '../../../components';
import { useFormPhotos } from '../../../hooks/fieldwork/useFormPhotos';
import { useCachedRecord, useRecord } from '../../../hooks/records/useRecord';
import { useRecordEditor } from '../../../hooks/records/useRecordEditor';
import { useAction } from '../../../hooks/useAction';
import { optionalText } from '../../../utils/fieldSchemas';
import { getDefectTitle } from '../../../utils/fieldwork/names';
import { createPhotoValues, photosSchema } from '../../../utils/fieldwork/photoFields';
import { MAX_NOTE_LENGTH } from '../../../utils/fieldwork/sharedFields';
import type { ScreenProps } from '../../navigation/types';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { PhotosField } from '../../photos/PhotosField';
import { QueryContent } from '../../shared/QueryContent';

const fixSchema = z.object({ note: optionalText(MAX_NOTE_LENGTH), photos: photosSchema });

export function DefectFixScreen({ route }: ScreenProps<'DefectFix'>): ReactElement {
  const query = useRecord('defect', route.params.defectId);
  return <QueryContent query={query}>{(defect) => <DefectFixForm defect={defect} />}</QueryContent>;
}

function DefectFixForm({ defect }: { defect: Defect }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const installation = useCachedRecord('installation', defect.installationId);
  // A fix that the server refused comes back with its note and photos.
  const form = useZodForm(fixSchema, {
    note: defect.fixNote ?? '',
    photos: createPhotoValues(defect.fixPhotos),
  });
  const { save } = useRecordEditor('defect', defect);
  const photos = useFormPhotos(defect.siteId, defect.id, defect.fixPhotos);
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);

  async function fixDefect(values: z.output<typeof fixSchema>): Promise<void> {
    photos.retainPhotos();
    await save({ ...values, fixedAt: new Date().toISOString() });
    photos.discardRemovedPhotos(values.photos);
    allowLeave();
    navigation.goBack();
  }

  const { run, errorMessage } = useAction(fixDefect, { form });
  return (
    <Screen
      footer={errorMessage ? <Notice tone="alert" message={errorMessage} /> : null}
      actions={<Button label={t('tasks.fix.confirm')} onPress={form.handleSubmit(run)} />}
    >
      <Notice
        tone="defect"
        title={getDefectTitle(defect, installation?.type, t)}
        message={defect.itemKey && defect.note}
      />
      <Card>
        <TextField
          form={form}
          name="note"
          kind="multiline"
          label={t('tasks.fix.note')}
          isOptional
        />
        <PhotosField control={form.control} name="photos" onAddPhoto={photos.addPhoto} />
      </Card>
      <Text variant="caption" color="textSecondary">
        {t('tasks.fix.hint')}
      </Text>
    </Screen>
  );
}
