import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, radius, spacing, type Tone, TOUCH_TARGET, useTheme } from './theme';

interface MapPinProps {
  icon: LucideIcon;
  tone: Tone;
  /** Short text beside the icon, such as a cluster's count. */
  label?: string;
}

/** The content of a map marker. Its transparent margin enlarges the marker's touch target. */
export function MapPin({ icon, tone, label }: MapPinProps): ReactElement {
  const styles = useStyles();
  const { color } = useTheme().tones[tone];
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.pin, { backgroundColor: color }]}>
        <Icon icon={icon} color="onPrimary" size={16} />
        {label ? (
          <Text variant="captionStrong" color="onPrimary" allowFontScaling={false}>
            {label}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
  },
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
}));
