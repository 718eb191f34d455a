import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Badge, Button } from '../../../components';
import { useCachedRecord } from '../../../hooks/records/useRecord';
import { useAppointment } from '../useAppointment';

interface AppointButtonProps {
  conversation: Schemas['Conversation'];
  siteId: string;
}

export function AppointButton({ conversation, siteId }: AppointButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const site = useCachedRecord('site', siteId);
  const { canAppoint, appointToSite } = useAppointment(conversation);
  if (site && canAppoint(site)) {
    return (
      <Button
        variant="secondary"
        label={t('messaging.appoint.action')}
        onPress={() => appointToSite(site)}
      />
    );
  }
  const isAppointed = site?.companyId !== undefined && site.companyId === conversation.companyId;
  return isAppointed ? (
    <Badge tone="ok" icon={CircleCheck} label={t('messaging.appoint.appointed')} />
  ) : null;
}
