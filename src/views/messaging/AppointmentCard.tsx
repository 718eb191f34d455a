import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button, Card, Select } from '../../components';
import { useSyncedSites } from '../../hooks/messaging/useSyncedSites';
import { useAppointment } from './useAppointment';

/** Lets a customer appoint the conversation's company to one of their sites that has none. */
export function AppointmentCard({
  conversation,
}: {
  conversation: Schemas['Conversation'];
}): ReactElement | null {
  const { t } = useTranslation();
  const { canAppoint, appointToSite } = useAppointment(conversation);
  const sites = useSyncedSites().filter(canAppoint);
  const [siteId, setSiteId] = useState<string>();
  const selectedSite = sites.find(({ id }) => id === siteId) ?? sites.at(0);
  if (!selectedSite) {
    return null;
  }
  return (
    <Card title={t('messaging.appoint.chooseSite')}>
      <Select
        label={t('messaging.quote.site')}
        options={sites.map(({ id, name, address }) => ({
          value: id,
          label: name,
          description: address,
        }))}
        value={selectedSite.id}
        onChange={setSiteId}
      />
      <Button
        variant="secondary"
        label={t('messaging.appoint.action')}
        onPress={() => appointToSite(selectedSite)}
      />
    </Card>
  );
}
