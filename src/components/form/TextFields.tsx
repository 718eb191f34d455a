import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { Input, type InputProps, NumberInput, type NumberInputProps } from './Input';
import { type FieldBinding, type UnboundProps, useField } from './useField';

interface TextBinding<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  /** The field that the keyboard's return key moves to. */
  nextName?: FieldPath<Values>;
}

function useInputBinding<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
}: TextBinding<Values, Output>): Omit<InputProps, 'label'> {
  const { ref, value, onChange, onBlur, errorMessage } = useField({ form, name });
  const inputProps = { ref, value: value ?? '', onChange, onBlur, errorMessage };
  if (!nextName) {
    return inputProps;
  }
  return {
    ...inputProps,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...inputProps
}: TextBinding<Values, Output> & UnboundProps<InputProps>): ReactElement {
  const binding = useInputBinding({ form, name, nextName });
  return <Input {...binding} {...inputProps} />;
}

/** Holds text. Its schema, `requiredNumber` or `optionalNumber`, converts it. */
export function NumberField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...inputProps
}: TextBinding<Values, Output> & UnboundProps<NumberInputProps>): ReactElement {
  const binding = useInputBinding({ form, name, nextName });
  return <NumberInput {...binding} {...inputProps} />;
}

interface PasswordProps extends UnboundProps<InputProps> {
  /** Lets the password manager propose a password. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...fieldProps
}: TextBinding<Values, Output> & PasswordProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      kind="verbatim"
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          color="textSecondary"
          label={t(isRevealed ? 'common.fields.hidePassword' : 'common.fields.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
