import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { ListGroup, ListRow, SwitchRow, useOverlays } from '../../components';
import { useAlertSettingsActions } from '../../hooks/alerts/useAlertSettings';
import { useAction } from '../../hooks/useAction';
import { EVENT_ICONS } from './eventKinds';

type AlertChannels = Schemas['AlertChannels'];

/** The switches of one alert kind. A switch moves at once, and moves back if saving fails. */
export function ChannelSwitches({ savedChannels }: { savedChannels: AlertChannels }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { updateChannels } = useAlertSettingsActions();
  const [requestedChannels, setRequestedChannels] = useState(savedChannels);
  const { run, isPending } = useAction(
    (change: Partial<AlertChannels>) => {
      setRequestedChannels({ ...savedChannels, ...change });
      return updateChannels({ ...savedChannels, ...change });
    },
    { onError: (message) => showToast(message, 'alert') },
  );
  const { kind, isPushEnabled, isEmailEnabled } = isPending ? requestedChannels : savedChannels;

  return (
    <ListGroup>
      <ListRow
        {...EVENT_ICONS[kind]}
        title={t(`alerts.kinds.${kind}`)}
        subtitle={t(`alerts.rules.${kind}`)}
      />
      <SwitchRow
        label={t('alerts.channels.push')}
        value={isPushEnabled}
        onChange={(isEnabled) => run({ isPushEnabled: isEnabled })}
      />
      <SwitchRow
        label={t('alerts.channels.email')}
        value={isEmailEnabled}
        onChange={(isEnabled) => run({ isEmailEnabled: isEnabled })}
      />
    </ListGroup>
  );
}
