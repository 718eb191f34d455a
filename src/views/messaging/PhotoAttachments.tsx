import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStyles, Icon, radius, spacing } from '../../components';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { useServices } from '../../hooks/useServices';
import type { LocalFile } from '../../services/files';

interface PhotoAttachmentsProps {
  photos: LocalFile[];
  onChange: (photos: LocalFile[]) => void;
}

/** The photos of a message that is being written. A press removes one and deletes its copy. */
export function PhotoAttachments({ photos, onChange }: PhotoAttachmentsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useServices();
  if (photos.length === 0) {
    return null;
  }

  function removePhoto(photo: LocalFile): void {
    onChange(photos.filter(({ path }) => path !== photo.path));
    void files.deleteFile(photo);
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => (
        <View key={photo.path}>
          <PhotoThumbnail
            image={{ source: { uri: files.getUri(photo) } }}
            label={t('photos.remove', { position: index + 1 })}
            onPress={() => removePhoto(photo)}
          />
          <View style={styles.removeMark}>
            <Icon icon={X} color="onInverse" size={14} />
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexGrow: 0 },
  content: { gap: spacing.sm },
  removeMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.inverse,
    pointerEvents: 'none',
  },
}));
