import dayjs from 'dayjs';
import { type ReactElement, useMemo } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DatePickerProps } from '../datePicker';

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { value, minimumDate, maximumDate, onConfirm } = props;
  // dayjs parses a date in the local time zone, in which the picker works; `new Date` would use UTC.
  const date = useMemo(() => dayjs(value).toDate(), [value]);

  return (
    <DateTimePickerModal
      mode="date"
      isVisible={props.isVisible}
      date={date}
      minimumDate={minimumDate ? dayjs(minimumDate).toDate() : undefined}
      maximumDate={maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined}
      locale={props.locale}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      onConfirm={(selectedDate) => onConfirm(dayjs(selectedDate).format('YYYY-MM-DD'))}
      onCancel={() => props.onCancel()}
    />
  );
}
