import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Card, Notice, PasswordField, Text, useZodForm } from '../../components';
import { usePendingCount } from '../../hooks/sync/useWriteQueue';
import { useAction } from '../../hooks/useAction';
import { passwordConfirmationSchema } from '../../utils/accounts/schemas';
import { FormScreen } from '../shared/FormScreen';

interface DeletionFormProps {
  /** Describes what is erased. */
  erasedText: string;
  /** Describes what other people keep. */
  keptText: string;
  submitLabel: string;
  onDelete: (confirmation: Schemas['PasswordConfirmation']) => Promise<void>;
}

/** Confirms an irreversible deletion with the user's password. */
export function DeletionForm({
  erasedText,
  keptText,
  submitLabel,
  onDelete,
}: DeletionFormProps): ReactElement {
  const { t } = useTranslation();
  const pendingCount = usePendingCount();
  const form = useZodForm(passwordConfirmationSchema, { password: '' });
  const submission = useAction(onDelete, { form });

  return (
    <FormScreen
      isDestructive
      submission={submission}
      submitLabel={submitLabel}
      onSubmit={form.handleSubmit((confirmation) => submission.run(confirmation))}
    >
      <Notice tone="alert" title={t('accounts.deletion.irreversible')} />
      {pendingCount > 0 && (
        <Notice tone="due" message={t('accounts.deletion.unsentWork', { count: pendingCount })} />
      )}
      <Card title={t('accounts.deletion.erased')}>
        <Text color="textSecondary">{erasedText}</Text>
      </Card>
      <Card title={t('accounts.deletion.kept')}>
        <Text color="textSecondary">{keptText}</Text>
      </Card>
      <PasswordField form={form} name="password" label={t('accounts.deletion.password')} />
    </FormScreen>
  );
}
