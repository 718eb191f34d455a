import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { ActivityIndicator, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { type ColorName, createStyles, radius, spacing, TOUCH_TARGET, useTheme } from './theme';
import { Touchable } from './Touchable';
import type { Action } from './types';
import { usePendingAction } from './usePendingAction';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a `label` that needs its surroundings to be understood. */
  accessibilityLabel?: string;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'alert',
  text: 'primary',
};
const MIN_WIDTH_IN_ROW = 132;

// A context also reaches buttons that are nested in fragments or in other components.
const RowItemStyleContext = createContext<ViewStyle | undefined>(undefined);

/** While a promise returned by `onPress` is pending, the button shows progress and ignores taps. */
export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const rowItemStyle = useContext(RowItemStyleContext);
  const { isPending, runAction } = usePendingAction(isLoading ? undefined : onPress);
  const isBusy = isLoading || isPending;
  const color = LABEL_COLORS[variant];
  const isFilled = variant !== 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={runAction}
      style={[styles.button, isFilled && styles.filled, styles[variant], rowItemStyle]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon icon={icon} color={color} />}
      <Text variant={isFilled ? 'bodyStrong' : 'captionStrong'} color={color} isCentered={isFilled}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Gives its buttons equal widths, and stacks them when they do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const itemStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_WIDTH_IN_ROW * fontScale };
  return (
    <View style={styles.row}>
      <RowItemStyleContext value={itemStyle}>{children}</RowItemStyleContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
  },
  filled: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryContainer },
  danger: { backgroundColor: colors.alertContainer },
  text: { alignSelf: 'flex-start', maxWidth: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
}));
