import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Input, Row, spacing, Stack, useOverlays } from '../../components';
import type { FormPhotos } from '../../hooks/fieldwork/useFormPhotos';
import {
  MAX_CAPTION_LENGTH,
  MAX_PHOTO_COUNT,
  type PhotoValues,
} from '../../utils/fieldwork/photoFields';
import { SitePhotoThumbnail, SitePhotoViewer } from './SitePhoto';
import { usePhotoPicker } from './usePhotoPicker';

interface PhotosFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, PhotoValues>;
  onAddPhoto: FormPhotos['addPhoto'];
  /** Other text buttons, shown beside "Add photo". */
  children?: ReactNode;
}

export function PhotosField<Values extends FieldValues, Output>({
  control,
  name,
  onAddPhoto,
  children,
}: PhotosFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useOverlays();
  const { field } = useController({ control, name });
  const photos: PhotoValues = field.value;
  const [openIndex, setOpenIndex] = useState<number>();
  const pickPhotos = usePhotoPicker((files) =>
    field.onChange([...photos, ...files.map((file) => ({ id: onAddPhoto(file), caption: '' }))]),
  );

  function setCaption(photoId: string, caption: string): void {
    field.onChange(photos.map((photo) => (photo.id === photoId ? { ...photo, caption } : photo)));
  }

  async function removePhoto(photoId: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('photos.removeTitle'),
      message: t('photos.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      field.onChange(photos.filter(({ id }) => id !== photoId));
    }
  }

  return (
    <Stack gap="sm">
      {photos.map(({ id, caption }, index) => (
        <Row key={id} style={styles.photo}>
          <SitePhotoThumbnail photos={photos} index={index} onOpen={setOpenIndex} />
          <View style={styles.caption}>
            <Input
              label={t('photos.caption', { position: index + 1 })}
              value={caption}
              maxLength={MAX_CAPTION_LENGTH}
              onChange={(text) => setCaption(id, text)}
              trailing={
                <IconButton
                  icon={Trash}
                  color="textSecondary"
                  label={t('photos.remove', { position: index + 1 })}
                  onPress={() => removePhoto(id)}
                />
              }
            />
          </View>
        </Row>
      ))}
      <View style={styles.actions}>
        {photos.length < MAX_PHOTO_COUNT && (
          <Button
            variant="text"
            icon={Camera}
            label={t('photos.add')}
            onPress={() => pickPhotos(MAX_PHOTO_COUNT - photos.length)}
          />
        )}
        {children}
      </View>
      {openIndex !== undefined && (
        <SitePhotoViewer photos={photos} index={openIndex} onOpen={setOpenIndex} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'flex-end' },
  caption: { flex: 1 },
  // The buttons' touch targets extend into the surrounding space.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
});
