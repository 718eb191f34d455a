import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from './Icon';
import {
  type ColorName,
  createStyles,
  FLOATING_SHADOW,
  radius,
  TOUCH_TARGET,
  useTheme,
} from './theme';
import { Touchable } from './Touchable';
import type { Action } from './types';
import { usePendingAction } from './usePendingAction';

interface IconButtonProps extends Required<Action> {
  /** `raised` is for a button over a map or a photo. */
  variant?: 'plain' | 'primary' | 'raised';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPending, runAction } = usePendingAction(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={runAction}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      {isPending ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={22} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: colors.primary },
  raised: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
