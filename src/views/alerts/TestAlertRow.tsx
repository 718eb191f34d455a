import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Schemas } from '../../api/types';
import { ListRow, useOverlays } from '../../components';
import { useAlertSettingsActions } from '../../hooks/alerts/useAlertSettings';
import { useAction } from '../../hooks/useAction';

type UsedChannels = 'both' | 'push' | 'email' | 'none';

function getUsedChannels({ deviceCount, isEmailQueued }: Schemas['TestAlertResult']): UsedChannels {
  if (deviceCount > 0) {
    return isEmailQueued ? 'both' : 'push';
  }
  return isEmailQueued ? 'email' : 'none';
}

export function TestAlertRow(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { sendTestAlert } = useAlertSettingsActions();
  const { run, isPending } = useAction(
    async () => {
      const channels = getUsedChannels(await sendTestAlert());
      showToast(t(`alerts.test.results.${channels}`), channels === 'none' ? 'alert' : undefined);
    },
    { onError: (message) => showToast(message, 'alert') },
  );

  return (
    <ListRow
      icon={Send}
      title={t('alerts.test.send')}
      subtitle={t('alerts.test.hint')}
      trailing={isPending && <ActivityIndicator />}
      hasChevron={false}
      onPress={run}
    />
  );
}
