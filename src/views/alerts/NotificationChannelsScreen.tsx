import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent, ListGroup, ListRow, OfflineNotice, Screen, Section } from '../../components';
import { useAlertChannels } from '../../hooks/alerts/useAlertSettings';
import { useUser } from '../../hooks/useSession';
import { ChannelSwitches } from './ChannelSwitches';
import { DeliveryNotices } from './DeliveryNotices';
import { TestAlertRow } from './TestAlertRow';

export function NotificationChannelsScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useUser();
  const { data, errorMessage, isOffline, updatedAt, refresh } = useAlertChannels();

  return (
    <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
      {({ channels, deviceNames, isIncludedInPlan }) => (
        <Screen onRefresh={refresh}>
          {isOffline && <OfflineNotice lastUpdatedAt={updatedAt} />}
          <DeliveryNotices isIncludedInPlan={isIncludedInPlan} />
          {channels.map((savedChannels) => (
            <ChannelSwitches key={savedChannels.kind} savedChannels={savedChannels} />
          ))}
          <Section title={t('alerts.settings.delivery')}>
            <ListGroup>
              <ListRow
                icon={Smartphone}
                title={[...new Set(deviceNames)].join(', ') || t('alerts.channels.noDevice')}
                subtitle={t('alerts.channels.pushRule')}
              />
              <ListRow icon={Mail} title={email} subtitle={t('alerts.channels.emailRule')} />
              <TestAlertRow />
            </ListGroup>
          </Section>
        </Screen>
      )}
    </AsyncContent>
  );
}
