import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { spacing, TOUCH_TARGET } from '../theme';
import { Touchable } from '../Touchable';
import { FieldFrame, type FocusableFieldTexts } from './FieldFrame';
import { useInputStyles } from './inputStyles';

interface PickerButtonProps extends FocusableFieldTexts {
  icon: LucideIcon;
  valueText: string | undefined;
  placeholder: string;
  isDisabled?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  icon,
  valueText,
  placeholder,
  isDisabled,
  onPress,
  onClear,
  ...fieldTexts
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const { label, hint, errorMessage } = fieldTexts;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...fieldTexts}>
      <View style={[inputStyles.box, Boolean(errorMessage) && inputStyles.invalid]}>
        <Touchable
          aria-label={label}
          aria-valuetext={valueText ?? placeholder}
          accessibilityHint={errorMessage ?? hint}
          disabled={isDisabled}
          onPress={openPicker}
          style={styles.button}
        >
          <Text color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
            {valueText ?? placeholder}
          </Text>
          <Icon icon={icon} color="textSecondary" />
        </Touchable>
        {onClear && valueText ? (
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('common.fields.clear', { label })}
            isDisabled={isDisabled}
            onPress={onClear}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
