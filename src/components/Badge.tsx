import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createStyles, radius, spacing, type Tone, useTheme } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

const MAX_COUNT = 99;

export function Badge({ label, tone = 'neutral', icon: Glyph }: BadgeProps): ReactElement {
  const styles = useStyles();
  const { color, backgroundColor } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {Glyph && (
        <View aria-hidden>
          <Glyph color={color} size={14} />
        </View>
      )}
      <Text variant="small" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count }: { count: number }): ReactElement {
  return (
    <View style={useStyles().count}>
      <Text variant="small" color="onPrimary" isCentered>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  count: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
