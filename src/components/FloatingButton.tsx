import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, FLOATING_SHADOW, radius, spacing } from './theme';
import { Touchable } from './Touchable';
import type { Action } from './types';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/** The main action of a list, over the bottom right corner of its parent. */
export function FloatingButton({ icon, label, onPress }: Required<Action>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom: insets.bottom + spacing.lg }]}
    >
      <Icon icon={icon} color="onPrimary" />
      <Text variant="bodyStrong" color="onPrimary">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    maxWidth: '90%',
    paddingHorizontal: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
}));
