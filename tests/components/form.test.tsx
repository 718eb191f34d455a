import { act, fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';

import {
  Button,
  DateField,
  NumberField,
  PasswordField,
  SelectField,
  useZodForm,
} from '../../src/components';
import { ScrollToViewContext } from '../../src/components/ScrollArea';
import { optionalChoice, optionalDate, requiredNumber } from '../../src/utils/fieldSchemas';
import { FakeDatePicker } from '../support/fakes/FakeDatePicker';
import { renderComponent } from './renderComponent';

jest.useFakeTimers();

const TOWNS = ['Braga', 'Évora', 'Faro', 'Lille', 'Lyon', 'Madrid', 'Nice', 'Porto', 'Vigo'];
const TOWN_OPTIONS = TOWNS.map((town) => ({ value: town, label: town }));

function SingleFieldForm({ Field, schema, defaultValue = '', onSubmit, ...fieldProps }) {
  const form = useZodForm(z.object({ answer: schema }), { answer: defaultValue });
  return (
    <>
      <Field form={form} name="answer" label="Answer" {...fieldProps} />
      <Button label="Save" onPress={form.handleSubmit(({ answer }) => onSubmit(answer))} />
    </>
  );
}

function renderField(props, language) {
  const onSubmit = jest.fn();
  renderComponent(<SingleFieldForm onSubmit={onSubmit} {...props} />, language);
  return onSubmit;
}

async function submitForm() {
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

test('a number field submits a decimal comma as a number', async () => {
  const onSubmit = renderField({ Field: NumberField, schema: requiredNumber() });

  fireEvent.changeText(screen.getByLabelText('Answer'), '10,8');
  await submitForm();

  expect(onSubmit).toHaveBeenCalledWith(10.8);
});

test('an invalid field shows its error in the current language', async () => {
  renderField({ Field: NumberField, schema: requiredNumber() }, 'fr');

  await submitForm();

  expect(screen.getByRole('alert')).toHaveTextContent('Renseignez ce champ.');
});

test('an invalid select is scrolled into view', async () => {
  const scrollToView = jest.fn();
  renderComponent(
    <ScrollToViewContext value={scrollToView}>
      <SingleFieldForm Field={SelectField} schema={z.enum(TOWNS)} options={TOWN_OPTIONS} />
    </ScrollToViewContext>,
  );

  await submitForm();
  act(() => jest.runOnlyPendingTimers());

  expect(scrollToView).toHaveBeenCalled();
});

test('a signed number field opens a keyboard with a minus key on iOS', () => {
  renderField({ Field: NumberField, schema: requiredNumber(), isSigned: true });

  expect(screen.getByLabelText('Answer')).toHaveProp('keyboardType', 'numbers-and-punctuation');
});

test('a password can be revealed', () => {
  renderField({ Field: PasswordField, schema: z.string() });

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Answer')).toHaveProp('secureTextEntry', false);
});

test('a long select submits the option found by a search without accents', async () => {
  const onSubmit = renderField({
    Field: SelectField,
    schema: z.enum(TOWNS),
    options: TOWN_OPTIONS,
  });

  fireEvent.press(screen.getByRole('button', { name: 'Answer' }));
  fireEvent.changeText(screen.getByLabelText('Search'), 'evo');
  fireEvent.press(screen.getByRole('radio'));
  await submitForm();

  expect(onSubmit).toHaveBeenCalledWith('Évora');
});

test('a cleared optional select submits no value', async () => {
  const onSubmit = renderField({
    Field: SelectField,
    schema: optionalChoice(TOWNS),
    options: TOWN_OPTIONS,
    defaultValue: 'Lyon',
    isOptional: true,
  });

  fireEvent.press(screen.getByRole('button', { name: 'Clear Answer' }));
  await submitForm();

  expect(onSubmit).toHaveBeenCalledWith(undefined);
});

test('a date field submits the picked day', async () => {
  const onSubmit = renderField({
    Field: DateField,
    schema: optionalDate(),
    DatePicker: FakeDatePicker,
  });

  fireEvent.press(screen.getByRole('button', { name: 'Answer' }));
  fireEvent.changeText(screen.getByTestId('date-picker'), '2027-02-08');
  await submitForm();

  expect(onSubmit).toHaveBeenCalledWith('2027-02-08');
});
