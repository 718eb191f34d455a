import { useTranslation } from 'react-i18next';
import type { Schemas, Site } from '../../api/types';
import { useConversationActions } from '../../hooks/messaging/useConversationActions';
import { useUser } from '../../hooks/useSession';
import { useCommand } from '../shared/useCommand';

interface Appointment {
  canAppoint(site: Site): boolean;
  /** Asks for confirmation, then appoints the conversation's company to the site. */
  appointToSite(site: Site): Promise<boolean>;
}

export function useAppointment({ companyId, title }: Schemas['Conversation']): Appointment {
  const { t } = useTranslation();
  const user = useUser();
  const runCommand = useCommand();
  const { appointCompany } = useConversationActions();

  function appointToSite(site: Site): Promise<boolean> {
    const names = { company: title, site: site.name };
    return runCommand({
      confirmation: {
        title: t('messaging.appoint.title', names),
        message: t('messaging.appoint.message', names),
        confirmLabel: t('messaging.appoint.confirm'),
      },
      execute: () => appointCompany(site.id, companyId!),
      successMessage: t('messaging.appoint.done', names),
    });
  }

  const isOtherCompany = companyId !== undefined && companyId !== user.companyId;
  return {
    canAppoint: (site) => isOtherCompany && site.ownerId === user.id && !site.companyId,
    appointToSite,
  };
}
