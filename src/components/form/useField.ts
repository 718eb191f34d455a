import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerReturn,
  type UseFormReturn,
} from 'react-hook-form';

export interface FieldBinding<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The props of a control, less those that the form supplies. */
export type UnboundProps<Props> = Omit<
  Props,
  'value' | 'onChange' | 'onBlur' | 'errorMessage' | 'ref'
>;

type Field<Values extends FieldValues> = UseControllerReturn<Values>['field'] & {
  errorMessage?: string;
};

export function useField<Values extends FieldValues, Output>({
  form,
  name,
}: FieldBinding<Values, Output>): Field<Values> {
  const { field, fieldState } = useController({ control: form.control, name });
  return { ...field, errorMessage: fieldState.error?.message };
}
