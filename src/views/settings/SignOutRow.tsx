import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, useOverlays } from '../../components';
import { usePendingCount } from '../../hooks/sync/useWriteQueue';
import { useSession } from '../../hooks/useSession';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useOverlays();
  const { signOut } = useSession();
  const pendingCount = usePendingCount();

  async function confirmSignOut(): Promise<void> {
    const hasUnsentWork = pendingCount > 0;
    const isConfirmed = await askConfirmation({
      title: t('settings.signOut.title'),
      message: hasUnsentWork
        ? t('settings.signOut.unsentWork', { count: pendingCount })
        : t('settings.signOut.message'),
      confirmLabel: t(hasUnsentWork ? 'settings.signOut.confirmAnyway' : 'common.actions.confirm'),
      isDestructive: hasUnsentWork,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <ListRow
      icon={LogOut}
      title={t('settings.signOut.action')}
      hasChevron={false}
      onPress={confirmSignOut}
    />
  );
}
