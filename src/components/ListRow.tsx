import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { spacing, type Tone } from './theme';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A third line, in the main text color. */
  detail?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the text. */
  children?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row with no `trailing`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Truncates `subtitle`. */
  subtitleLineCount?: number;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  detail,
  icon,
  leading,
  trailing,
  children,
  onPress,
  isDestructive = false,
  iconTone = isDestructive ? 'alert' : 'primary',
  hasChevron = Boolean(onPress) && !trailing && !isDestructive,
  subtitleLineCount,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const isCompact = useIsCompact();
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      {leading}
      <View style={rowStyles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'alert' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {children}
        {trailing && isCompact ? <View style={rowStyles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {trailing && !isCompact ? <View style={rowStyles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );

  if (!onPress) {
    return <View style={rowStyles.row}>{content}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={rowStyles.row}>
      {content}
    </Touchable>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, paddingVertical: 2 },
  trailing: { maxWidth: '50%' },
  stackedTrailing: { alignItems: 'flex-start', marginTop: spacing.sm },
});
