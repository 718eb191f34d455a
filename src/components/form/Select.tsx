import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SelectSheet } from '../overlays/SelectSheet';
import type { ChoiceProps, OptionValue } from '../types';
import type { FocusableFieldTexts } from './FieldFrame';
import { PickerButton } from './PickerButton';

export interface SelectProps<Value extends OptionValue>
  extends FocusableFieldTexts, ChoiceProps<Value> {
  placeholder?: string;
  isDisabled?: boolean;
  /** Adds a button that removes the selection. */
  onClear?: () => void;
}

export function Select<Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder,
  ...buttonProps
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <PickerButton
        icon={ChevronDown}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('common.fields.choose')}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <SelectSheet
        label={buttonProps.label}
        options={options}
        value={value}
        onChange={onChange}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
