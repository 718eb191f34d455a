import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Input, Row, Stack, useOverlays } from '../../components';
import { MAX_CAPTION_LENGTH } from '../../utils/fieldwork/photoFields';
import { SitePhotoThumbnail, SitePhotoViewer } from './SitePhoto';
import type { PhotosFieldState } from './usePhotosField';

/** The photos of a form, each with its caption field and a remove button. */
export function PhotoCaptionList({ photos, onChange }: PhotosFieldState): ReactElement | null {
  const { t } = useTranslation();
  const { askConfirmation } = useOverlays();
  const [openIndex, setOpenIndex] = useState<number>();
  if (photos.length === 0) {
    return null;
  }

  function setCaption(photoId: string, caption: string): void {
    onChange(photos.map((photo) => (photo.id === photoId ? { ...photo, caption } : photo)));
  }

  async function removePhoto(photoId: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('photos.removeTitle'),
      message: t('photos.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onChange(photos.filter(({ id }) => id !== photoId));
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
      {openIndex !== undefined && (
        <SitePhotoViewer photos={photos} index={openIndex} onOpen={setOpenIndex} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'flex-end' },
  caption: { flex: 1 },
});
