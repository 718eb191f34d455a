import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent, ListGroup, ListRow, Notice, Screen, Section } from '../../components';
import { useAlertChannels } from '../../hooks/alerts/useAlertSettings';
import { useSites } from '../../hooks/records/useSites';
import { canChangeRadius } from '../../utils/alerts/radiusForm';
import type { ScreenProps } from '../navigation/types';
import { DeliveryNotices } from './DeliveryNotices';
import { RadiusForm } from './RadiusForm';
import { TestAlertRow } from './TestAlertRow';

export function AlertSettingsScreen({
  route,
  navigation,
}: ScreenProps<'AlertSettings'>): ReactElement {
  const { t } = useTranslation();
  const sites = useSites();
  const isIncludedInPlan = useAlertChannels().data?.isIncludedInPlan ?? true;

  const userSettings = (
    <>
      <Notice title={t('alerts.settings.safetyTitle')} message={t('alerts.settings.safety')} />
      <DeliveryNotices isIncludedInPlan={isIncludedInPlan} />
      <Section title={t('alerts.settings.delivery')}>
        <ListGroup>
          <ListRow
            icon={BellRing}
            title={t('alerts.channels.title')}
            subtitle={t('alerts.settings.channelsHint')}
            onPress={() => navigation.navigate('NotificationChannels')}
          />
          <TestAlertRow />
        </ListGroup>
      </Section>
    </>
  );

  return (
    <AsyncContent
      data={sites.data?.filter(canChangeRadius)}
      errorMessage={sites.errorMessage}
      onRetry={sites.refresh}
      empty={<Screen>{userSettings}</Screen>}
    >
      {(editableSites) => (
        <RadiusForm
          sites={editableSites}
          initialSiteId={route.params?.siteId}
          footer={userSettings}
        />
      )}
    </AsyncContent>
  );
}
