import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import {
  createStyles,
  radius,
  spacing,
  type Tone,
  TOUCH_TARGET,
  typography,
  useTheme,
} from './theme';

interface MapPinProps {
  icon: LucideIcon;
  tone: Tone;
  /** Short text beside the icon, such as a cluster's count. */
  label?: string;
  /** A word under the pin, such as its status. */
  caption?: string;
}

/** The content of a map marker. Its transparent margin enlarges the marker's touch target. */
export function MapPin({ icon, tone, label, caption }: MapPinProps): ReactElement {
  const styles = useStyles();
  const { color, backgroundColor } = useTheme().tones[tone];
  return (
    <View collapsable={false} style={[styles.target, Boolean(caption) && styles.withCaption]}>
      <View style={[styles.pin, { backgroundColor: color }]}>
        <Icon icon={icon} color="onPrimary" size={16} />
        {label ? (
          <Text variant="captionStrong" color="onPrimary" allowFontScaling={false}>
            {label}
          </Text>
        ) : null}
      </View>
      {caption ? (
        <Text
          variant="small"
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.caption, { color, backgroundColor }]}
        >
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
  // Balances the caption, so that the pin stays centered on its coordinate.
  withCaption: { paddingTop: typography.small.lineHeight },
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: 34,
    paddingHorizontal: 7,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill,
  },
  caption: { overflow: 'hidden', paddingHorizontal: 6, borderRadius: radius.control },
}));
