import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { createStyles, FLOATING_SHADOW, radius, spacing } from '../theme';

const TONE_ICONS = { ok: CircleCheck, neutral: Info, alert: TriangleAlert };
const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 70;

export interface ToastContent {
  message: string;
  tone: keyof typeof TONE_ICONS;
}

interface ToastProps {
  content: ToastContent;
  onTimeout: () => void;
}

/** Shown at the top, where neither the keyboard nor a bottom bar covers it. */
export function Toast({ content, onTimeout }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const durationMs = Math.max(
      MIN_DURATION_MS,
      content.message.length * DURATION_PER_CHARACTER_MS,
    );
    const timer = setTimeout(onTimeout, durationMs);
    return () => clearTimeout(timer);
  }, [content, onTimeout]);

  return (
    <View style={[styles.toast, { top: insets.top + spacing.sm }]}>
      <Icon
        icon={TONE_ICONS[content.tone]}
        color={content.tone === 'alert' ? 'accent' : 'onInverse'}
      />
      <Text variant="label" color="onInverse">
        {content.message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    // The sync banner under it has the same color.
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
}));
