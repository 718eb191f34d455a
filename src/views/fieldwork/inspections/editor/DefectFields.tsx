import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Divider,
  IconButton,
  Stack,
  Text,
  TextField,
  useOverlays,
} from '../../../../components';
import { MAX_DEFECT_COUNT } from '../../../../utils/fieldwork/inspectionForm';
import { MAX_NOTE_LENGTH } from '../../../../utils/fieldwork/sharedFields';
import { PhotosField } from '../../../photos/PhotosField';
import { SeverityField } from './SeverityField';
import type { InspectionFormProps } from './types';

/** The defects that belong to no checklist item. */
export function DefectFields({ form, onAddPhoto }: InspectionFormProps): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useOverlays();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'defects' });

  async function removeDefect(index: number): Promise<void> {
    const { text, photos } = form.getValues(`defects.${index}`);
    const isEmpty = text === '' && photos.length === 0;
    const confirmation = {
      title: t('inspections.defects.remove', { position: index + 1 }),
      message: t('inspections.defects.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    };
    if (isEmpty || (await askConfirmation(confirmation))) {
      remove(index);
    }
  }

  return (
    <Card title={t('inspections.defects.title')}>
      <Text variant="caption" color="textSecondary">
        {t('inspections.defects.hint')}
      </Text>
      {fields.map(({ id }, index) => (
        <Stack key={id}>
          <TextField
            form={form}
            name={`defects.${index}.text`}
            label={t('inspections.defects.text', { position: index + 1 })}
            multiline
            maxLength={MAX_NOTE_LENGTH}
            trailing={
              <IconButton
                icon={Trash}
                color="textSecondary"
                label={t('inspections.defects.remove', { position: index + 1 })}
                onPress={() => removeDefect(index)}
              />
            }
          />
          <SeverityField form={form} name={`defects.${index}.severity`} />
          <PhotosField
            control={form.control}
            name={`defects.${index}.photos`}
            onAddPhoto={onAddPhoto}
          />
          <Divider />
        </Stack>
      ))}
      {fields.length < MAX_DEFECT_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('inspections.defects.add')}
          onPress={() => append({ text: '', severity: 'high', photos: [] })}
        />
      )}
    </Card>
  );
}
