import type { ReactElement, ReactNode } from 'react';
import { Button, Notice, Screen } from '../../components';
import type { AsyncAction } from '../../hooks/useAction';

interface FormScreenProps {
  submission: Pick<AsyncAction<[]>, 'isPending' | 'errorMessage'>;
  submitLabel: string;
  onSubmit: () => unknown;
  isDestructive?: boolean;
  isScrollable?: boolean;
  children: ReactNode;
}

/** A screen whose bottom bar holds one button and the error of its last press. */
export function FormScreen({
  submission: { isPending, errorMessage },
  submitLabel,
  onSubmit,
  isDestructive,
  ...screenProps
}: FormScreenProps): ReactElement {
  return (
    <Screen
      footer={errorMessage && <Notice tone="alert" message={errorMessage} />}
      actions={
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={submitLabel}
          isLoading={isPending}
          onPress={onSubmit}
        />
      }
      {...screenProps}
    />
  );
}
