import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDatePicker } from '../../../src/services/native/NativeDatePicker';

jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal');

test('opens on local midnight of the value', () => {
  render(<NativeDatePicker isVisible value="2027-03-01" />);

  expect(screen.root.props.date).toEqual(new Date(2027, 2, 1));
});

test.each([0, 23])('confirms the local day when the picker returns hour %i', (hour) => {
  const onConfirm = jest.fn();
  render(<NativeDatePicker isVisible onConfirm={onConfirm} />);

  fireEvent(screen.root, 'confirm', new Date(2027, 2, 1, hour));

  expect(onConfirm).toHaveBeenCalledWith('2027-03-01');
});

test('reports a cancellation', () => {
  const onCancel = jest.fn();
  render(<NativeDatePicker isVisible onCancel={onCancel} />);

  screen.root.props.onCancel();

  expect(onCancel).toHaveBeenCalled();
});
