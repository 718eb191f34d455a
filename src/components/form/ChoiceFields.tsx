import type { ComponentType, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { MultiChipRow } from '../Chips';
import { RadioGroup, SwitchRow, type ToggleRowProps } from '../ChoiceRows';
import { SegmentedControl } from '../SegmentedControl';
import type { ChoiceProps, Option, OptionValue } from '../types';
import { DateInput, type DateInputProps } from './DateInput';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { Select, type SelectProps } from './Select';
import { type FieldBinding, type UnboundProps, useField } from './useField';

interface ChoiceFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output>, UnboundProps<FieldTexts> {
  options: readonly Option<OptionValue>[];
}

function SingleChoiceField<Values extends FieldValues, Output>({
  Control,
  form,
  name,
  options,
  ...fieldTexts
}: ChoiceFieldProps<Values, Output> & {
  Control: ComponentType<ChoiceProps<OptionValue>>;
}): ReactElement {
  const { ref, value, onChange, errorMessage } = useField({ form, name });
  return (
    <FieldFrame {...fieldTexts} errorMessage={errorMessage} focusRef={ref}>
      <Control label={fieldTexts.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function SegmentedField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
): ReactElement {
  return <SingleChoiceField Control={SegmentedControl} {...props} />;
}

export function RadioField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
): ReactElement {
  return <SingleChoiceField Control={RadioGroup} {...props} />;
}

/** Holds an array of option values. */
export function ChipsField<Values extends FieldValues, Output>({
  form,
  name,
  options,
  ...fieldTexts
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { ref, value, onChange, errorMessage } = useField({ form, name });
  return (
    <FieldFrame {...fieldTexts} errorMessage={errorMessage} focusRef={ref}>
      <MultiChipRow
        label={fieldTexts.label}
        options={options}
        values={value ?? []}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

/** With `isOptional` it can be cleared to `''`, which the schema `optionalChoice` accepts. */
export function SelectField<Values extends FieldValues, Output>({
  form,
  name,
  ...selectProps
}: FieldBinding<Values, Output> & UnboundProps<SelectProps<OptionValue>>): ReactElement {
  const { ref, value, onChange, errorMessage } = useField({ form, name });
  return (
    <Select
      value={value}
      onChange={onChange}
      onClear={selectProps.isOptional ? () => onChange('') : undefined}
      errorMessage={errorMessage}
      focusRef={ref}
      {...selectProps}
    />
  );
}

export function DateField<Values extends FieldValues, Output>({
  form,
  name,
  ...inputProps
}: FieldBinding<Values, Output> & UnboundProps<DateInputProps>): ReactElement {
  const { ref, value, onChange, errorMessage } = useField({ form, name });
  return (
    <DateInput
      value={value ?? ''}
      onChange={onChange}
      errorMessage={errorMessage}
      focusRef={ref}
      {...inputProps}
    />
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  form,
  name,
  ...rowProps
}: FieldBinding<Values, Output> & UnboundProps<ToggleRowProps>): ReactElement {
  const { value, onChange } = useField({ form, name });
  return <SwitchRow value={Boolean(value)} onChange={onChange} {...rowProps} />;
}
