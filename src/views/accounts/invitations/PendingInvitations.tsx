import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import {
  ListGroup,
  ListRow,
  Notice,
  Section,
  type SheetAction,
  useFormat,
  useOverlays,
} from '../../../components';
import { useInvitationActions, useInvitations } from '../../../hooks/accounts/useInvitations';
import { useCommand } from '../../shared/useCommand';

function InvitationRow({ invitation }: { invitation: Schemas['Invitation'] }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { showActionSheet } = useOverlays();
  const runCommand = useCommand();
  const { resendInvitation, cancelInvitation } = useInvitationActions();
  const { id, email, kind, isExpired, expiresAt } = invitation;

  const actions: SheetAction[] = [
    {
      label: t('accounts.invitations.resend'),
      description: t('accounts.invitations.resendDescription'),
      icon: Send,
      onPress: () =>
        runCommand({
          execute: () => resendInvitation(id),
          successMessage: t('accounts.invitations.sent', { email }),
        }),
    },
    {
      label: t('accounts.invitations.cancel'),
      description: t('accounts.invitations.cancelDescription'),
      icon: MailX,
      isDestructive: true,
      onPress: () =>
        runCommand({
          execute: () => cancelInvitation(id),
          successMessage: t('accounts.invitations.cancelled'),
        }),
    },
  ];

  return (
    <ListRow
      icon={isExpired ? MailWarning : Mail}
      iconTone={isExpired ? 'due' : 'neutral'}
      title={t(`accounts.invitations.kinds.${kind}`)}
      subtitle={email}
      detail={
        isExpired
          ? t('accounts.invitations.expired')
          : t('accounts.invitations.expiry', { date: formatShortDate(expiresAt) })
      }
      onPress={() => showActionSheet({ title: email, actions })}
    />
  );
}

/** The invitations to a site or, without `siteId`, to the user's company. Hidden when there are none. */
export function PendingInvitations({ siteId }: { siteId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: invitations = [], errorMessage, isOffline, refresh } = useInvitations(siteId);
  const hasFailed = errorMessage !== undefined && !isOffline;

  if (invitations.length === 0 && !hasFailed) {
    return null;
  }
  return (
    <Section title={t('accounts.invitations.pending')}>
      {hasFailed && (
        <Notice
          tone="alert"
          message={errorMessage}
          action={{ label: t('common.actions.retry'), onPress: refresh }}
        />
      )}
      <ListGroup>
        {invitations.map((invitation) => (
          <InvitationRow key={invitation.id} invitation={invitation} />
        ))}
      </ListGroup>
    </Section>
  );
}
