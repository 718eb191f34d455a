import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  Button,
  MultiChipRow,
  ProgressBar,
  SearchField,
  SegmentedControl,
  SwitchRow,
} from '../../src/components';
import { renderComponent } from './renderComponent';

const OPTIONS = [
  { value: 'ok', label: 'OK' },
  { value: 'fail', label: 'Fail' },
];

test('a button ignores a second tap while its action is pending', () => {
  const save = jest.fn(() => new Promise(() => {}));
  renderComponent(<Button label="Save" onPress={save} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(save).toHaveBeenCalledTimes(1);
});

test('a button accepts another tap once its action has settled', async () => {
  const save = jest.fn(() => Promise.resolve());
  renderComponent(<Button label="Save" onPress={save} />);

  await act(async () => fireEvent.press(screen.getByRole('button')));
  await act(async () => fireEvent.press(screen.getByRole('button')));

  expect(save).toHaveBeenCalledTimes(2);
});

test.each(['isLoading', 'isDisabled'])('a button ignores taps with %s', (propName) => {
  const save = jest.fn();
  renderComponent(<Button label="Save" onPress={save} {...{ [propName]: true }} />);

  fireEvent.press(screen.getByRole('button'));

  expect(save).not.toHaveBeenCalled();
});

test('a segmented control marks only its value as checked', () => {
  renderComponent(<SegmentedControl label="Verdict" options={OPTIONS} value="fail" />);

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Fail');
});

test.each([
  ['adds', 'Fail', ['ok', 'fail']],
  ['removes', 'OK', []],
])('a multiple chip row %s the tapped value', (_verb, name, expectedValues) => {
  const onChange = jest.fn();
  renderComponent(
    <MultiChipRow label="Verdicts" options={OPTIONS} values={['ok']} onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('checkbox', { name }));

  expect(onChange).toHaveBeenCalledWith(expectedValues);
});

test('a switch row is a single control that toggles its value', () => {
  const onChange = jest.fn();
  renderComponent(<SwitchRow label="E-mail" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch'));

  expect(onChange).toHaveBeenCalledWith(true);
});

test('a search field can be cleared', () => {
  const onChange = jest.fn();
  renderComponent(<SearchField label="Search" value="lyon" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChange).toHaveBeenCalledWith('');
});

test('a progress bar clamps a ratio above 1', () => {
  renderComponent(<ProgressBar label="Sites" ratio={1.4} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
});
