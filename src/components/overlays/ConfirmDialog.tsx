import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Dialog } from './Dialog';

export interface ConfirmationOptions {
  title: string;
  /** For a destructive action, names what is lost. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmDialogProps extends ConfirmationOptions {
  /** Called once, after the dialog has closed. */
  onResult: (isConfirmed: boolean) => void;
}

/** Opens when mounted. Views reach it through `useOverlays().askConfirmation`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResult,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<'open' | 'confirmed' | 'cancelled'>('open');
  return (
    <Dialog
      title={title}
      message={message}
      isVisible={state === 'open'}
      onClose={() => setState('cancelled')}
      onHidden={() => onResult(state === 'confirmed')}
      actions={
        <>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.actions.cancel')}
            onPress={() => setState('cancelled')}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => setState('confirmed')}
          />
        </>
      }
    />
  );
}
