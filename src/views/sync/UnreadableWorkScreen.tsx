import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, useOverlays } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { UnreadableWork } from '../../store/session/sessionStore';

/** Takes the place of the navigator until the app is updated, or the user decides. */
export function UnreadableWorkScreen({ work }: { work: UnreadableWork }): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation, showToast } = useOverlays();
  const { share } = useServices();
  const { signOut } = useSession();

  function shareCopy(): Promise<unknown> {
    return share
      .shareText(work.storedText)
      .catch(() => showToast(t('sync.errors.unexpected'), 'alert'));
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('sync.discard.title'),
      message: t('sync.discard.record'),
      confirmLabel: t('sync.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await work.discard();
    }
  }

  return (
    <Screen
      actions={
        <Button variant="danger" label={t('sync.unreadable.discard')} onPress={confirmDiscard} />
      }
    >
      <EmptyState
        icon={FileExclamationPoint}
        tone="alert"
        title={t('sync.unreadable.title')}
        message={t('sync.unreadable.message')}
        action={{ label: t('sync.unreadable.share'), onPress: shareCopy }}
        secondaryAction={{ label: t('settings.signOut.action'), onPress: signOut }}
      />
    </Screen>
  );
}
