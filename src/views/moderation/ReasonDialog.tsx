import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Dialog, Notice, TextField, useZodForm } from '../../components';
import { useAction } from '../../hooks/useAction';
import { requiredText } from '../../utils/fieldSchemas';

const schema = z.object({ reason: requiredText(1000) });

interface ReasonDialogProps {
  isVisible: boolean;
  title: string;
  /** States the consequence. */
  message: string;
  /** A failure is shown in the dialog, which keeps the reason. */
  onConfirm: (reason: string) => Promise<unknown>;
  /** Called once the dialog has closed after a successful `onConfirm`. */
  onConfirmed: () => void;
  onClose: () => void;
}

/** Asks a moderator for the reason of a refusal. */
export function ReasonDialog({
  onConfirm,
  onConfirmed,
  ...dialogProps
}: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(schema, { reason: '' });
  const [isConfirmed, setIsConfirmed] = useState(false);
  const confirmation = useAction(
    async ({ reason }: z.output<typeof schema>) => {
      await onConfirm(reason);
      setIsConfirmed(true);
      dialogProps.onClose();
    },
    { form },
  );

  return (
    <Dialog
      {...dialogProps}
      onHidden={isConfirmed ? onConfirmed : undefined}
      actions={
        <>
          <Button
            variant="secondary"
            label={t('common.actions.cancel')}
            onPress={dialogProps.onClose}
          />
          <Button
            variant="danger"
            label={t('common.actions.confirm')}
            onPress={form.handleSubmit(confirmation.run)}
          />
        </>
      }
    >
      <TextField form={form} name="reason" kind="multiline" label={t('messaging.report.reason')} />
      {confirmation.errorMessage && <Notice tone="alert" message={confirmation.errorMessage} />}
    </Dialog>
  );
}
