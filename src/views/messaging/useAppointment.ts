import { useTranslation } from 'react-i18next';
import type { Schemas, Site } from '../../api/types';
import { useOverlays } from '../../components';
import { useConversationActions } from '../../hooks/messaging/useConversationActions';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useSession';

interface Appointment {
  canAppoint(site: Site): boolean;
  /** Asks for confirmation, then appoints the conversation's company to the site. */
  appointToSite(site: Site): Promise<boolean>;
}

export function useAppointment({ companyId, title }: Schemas['Conversation']): Appointment {
  const { t } = useTranslation();
  const user = useUser();
  const { askConfirmation, showToast } = useOverlays();
  const { appointCompany } = useConversationActions();

  const appointment = useAction(
    async (site: Site) => {
      const names = { company: title, site: site.name };
      const isConfirmed = await askConfirmation({
        title: t('messaging.appoint.title', names),
        message: t('messaging.appoint.message', names),
        confirmLabel: t('messaging.appoint.confirm'),
      });
      if (isConfirmed && companyId) {
        await appointCompany(site.id, companyId);
        showToast(t('messaging.appoint.done', names));
      }
    },
    { onError: (message) => showToast(message, 'alert') },
  );

  const isOtherCompany = companyId !== undefined && companyId !== user.companyId;
  return {
    canAppoint: (site) => isOtherCompany && site.ownerId === user.id && !site.companyId,
    appointToSite: appointment.run,
  };
}
