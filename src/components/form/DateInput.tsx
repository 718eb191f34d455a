import Calendar from 'lucide-react-native/icons/calendar';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DatePickerProps } from '../../services/datePicker';
import { useFormat } from '../useFormat';
import type { FocusableFieldTexts } from './FieldFrame';
import { PickerButton } from './PickerButton';

export interface DateInputProps extends FocusableFieldTexts {
  DatePicker: ComponentType<DatePickerProps>;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  isDisabled?: boolean;
}

export function DateInput({
  DatePicker,
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...buttonProps
}: DateInputProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date: string): void {
    // Android reopens the dialog if the parent renders again while it is still visible.
    setIsOpen(false);
    onChange(date);
  }

  return (
    <View>
      <PickerButton
        icon={Calendar}
        valueText={value ? formatDate(value) : undefined}
        placeholder={t('common.fields.chooseDate')}
        onPress={() => setIsOpen(true)}
        onClear={buttonProps.isOptional ? () => onChange('') : undefined}
        {...buttonProps}
      />
      <DatePicker
        isVisible={isOpen}
        value={value || undefined}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={i18n.language}
        confirmLabel={t('common.actions.confirm')}
        cancelLabel={t('common.actions.cancel')}
        onConfirm={confirmDate}
        onCancel={() => setIsOpen(false)}
      />
    </View>
  );
}
