import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { joinDetails } from '../../utils/text';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { useInputStyles } from './inputStyles';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KIND_PROPS = {
  text: {},
  multiline: { multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, keyboardType: 'email-address', autoComplete: 'email' },
  phone: { keyboardType: 'phone-pad', autoComplete: 'tel' },
  url: { ...VERBATIM, keyboardType: 'url' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'one-time-code' },
  verbatim: VERBATIM,
} satisfies Record<string, TextInputProps>;

export interface InputProps
  extends FieldTexts, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> {
  value: string;
  onChange: (value: string) => void;
  /** Selects the keyboard, capitalization and autofill. */
  kind?: keyof typeof KIND_PROPS;
  unit?: string;
  trailing?: ReactNode;
  isDisabled?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hint,
  errorMessage,
  isOptional,
  kind = 'text',
  unit,
  trailing,
  isDisabled = false,
  onChange,
  onFocus,
  onBlur,
  ...textInputProps
}: InputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // The numeric pads of iOS have no return key; a toolbar button with this label replaces it.
  const returnLabel = t(
    textInputProps.enterKeyHint === 'next' ? 'common.actions.next' : 'common.actions.done',
  );
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage} isOptional={isOptional}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={joinDetails([unit, errorMessage ?? hint])}
          editable={!isDisabled}
          inputAccessoryViewButtonLabel={returnLabel}
          // A multiline field grows. While it can scroll itself, iOS leaves it under the keyboard.
          scrollEnabled={false}
          placeholderTextColor={colors.textSecondary}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, kind === 'multiline' && styles.multiline]}
          {...KIND_PROPS[kind]}
          {...textInputProps}
        />
        {unit ? (
          <Text color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}

export interface NumberInputProps extends Omit<InputProps, 'kind'> {
  isInteger?: boolean;
  /** Offers a minus key. */
  isSigned?: boolean;
}

// The numeric pads of iOS have no minus key.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberInput({
  isInteger,
  isSigned,
  ...inputProps
}: NumberInputProps): ReactElement {
  const unsignedKeyboard = isInteger ? 'number-pad' : 'decimal-pad';
  return (
    <Input
      kind="verbatim"
      keyboardType={isSigned ? SIGNED_KEYBOARD : unsignedKeyboard}
      {...inputProps}
    />
  );
}
