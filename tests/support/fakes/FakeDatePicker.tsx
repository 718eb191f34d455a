import { Button, TextInput, View } from 'react-native';

import type { DatePickerProps } from '../../../src/services/datePicker';

/** Confirms the date that `fireEvent.changeText` sends to the `date-picker` test id. */
export function FakeDatePicker(props: DatePickerProps) {
  if (!props.isVisible) {
    return null;
  }
  return (
    <View>
      <TextInput testID="date-picker" value={props.value} onChangeText={props.onConfirm} />
      <Button title={props.cancelLabel} onPress={props.onCancel} />
    </View>
  );
}
