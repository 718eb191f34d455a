import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { translateIssue } from '../../utils/translateIssue';

/** The type that `useZodForm` returns for `Schema`, for a component that takes the form as a prop. */
export type ZodForm<Schema extends z.ZodType<unknown, FieldValues>> = UseFormReturn<
  z.input<Schema>,
  unknown,
  z.output<Schema>
>;

/** A react-hook-form form that `schema` validates, with errors in the user's language. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  mode: UseFormProps['mode'] = 'onSubmit',
): UseFormReturn<Values, unknown, Output> {
  const { t } = useTranslation();
  return useForm<Values, unknown, Output>({
    defaultValues,
    mode,
    resolver: zodResolver(schema, { error: (issue) => translateIssue(issue, t) }),
  });
}
