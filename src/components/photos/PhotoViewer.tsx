import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';
import { createStyles, spacing, useTheme } from '../theme';
import type { PhotoImage } from './PhotoThumbnail';
import { ZoomableImage } from './ZoomableImage';

interface PhotoViewerProps {
  /** The photo at `index`. */
  image: PhotoImage;
  caption?: string;
  index?: number;
  count?: number;
  onIndexChange?: (index: number) => void;
  onClose: () => void;
}

/** Shows one photo of a series on the whole screen, for as long as it is mounted. */
export function PhotoViewer({
  image,
  caption,
  index = 0,
  count = 1,
  onIndexChange,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  const position = t('photos.position', { current: index + 1, total: count });

  function moveIndex(step: number): void {
    onIndexChange?.((index + step + count) % count);
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.screen, padding]}>
        <Row style={styles.header}>
          <Text variant="bodyStrong" color="onInverse" role="heading" style={styles.fill}>
            {position}
          </Text>
          <IconButton
            icon={X}
            color="onInverse"
            label={t('common.actions.close')}
            onPress={onClose}
          />
        </Row>
        {image.source ? (
          <ZoomableImage
            key={index}
            source={image.source}
            label={caption || position}
            onSwipe={moveIndex}
          />
        ) : (
          <MissingImage hasFailed={image.hasFailed} />
        )}
        <Row style={styles.footer}>
          {count > 1 && (
            <IconButton
              icon={ChevronLeft}
              color="onInverse"
              label={t('photos.previous')}
              onPress={() => moveIndex(-1)}
            />
          )}
          <Text color="onInverse" isCentered style={styles.fill}>
            {caption}
          </Text>
          {count > 1 && (
            <IconButton
              icon={ChevronRight}
              color="onInverse"
              label={t('photos.next')}
              onPress={() => moveIndex(1)}
            />
          )}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

function MissingImage({ hasFailed }: PhotoImage): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.missingImage}>
      {hasFailed ? (
        <Text color="onInverseSecondary" isCentered>
          {t('photos.unavailable')}
        </Text>
      ) : (
        <ActivityIndicator
          size="large"
          color={colors.onInverse}
          aria-label={t('common.states.loading')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  header: { padding: spacing.xs, paddingLeft: spacing.lg },
  footer: { padding: spacing.sm, minHeight: 72 },
  missingImage: { flex: 1, justifyContent: 'center', padding: spacing.xxl },
}));
