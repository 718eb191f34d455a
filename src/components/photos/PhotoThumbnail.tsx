import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { joinDetails } from '../../utils/text';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { createStyles, radius, spacing } from '../theme';
import { Touchable } from '../Touchable';

/** With neither field set, the image is still loading. */
export interface PhotoImage {
  source?: { uri: string };
  hasFailed?: boolean;
}

interface PhotoThumbnailProps {
  image: PhotoImage;
  /** The accessible name. */
  label: string;
  size?: number;
  /** Present until the server has the photo. `progress` runs from 0 to 1 during the transfer. */
  upload?: { progress?: number };
  onPress: () => void;
  onLongPress?: () => void;
}

export function PhotoThumbnail({
  image,
  label,
  size = 72,
  upload,
  onPress,
  onLongPress,
}: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={joinDetails([label, upload && t('photos.waiting')])}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.frame, { width: size, height: size }]}
    >
      {image.source ? (
        <Image source={image.source} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={image.hasFailed ? ImageOff : ImageIcon} color="textSecondary" />
      )}
      {upload && (
        <View style={styles.uploadBadge}>
          <Icon icon={CloudUpload} color="onInverse" size={14} />
        </View>
      )}
      {upload?.progress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label={t('photos.uploading')} ratio={upload.progress} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.border,
  },
  uploadBadge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.inverse,
  },
  progress: { position: 'absolute', left: spacing.xs, right: spacing.xs, bottom: spacing.xs },
}));
