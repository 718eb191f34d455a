import type { ReactElement } from 'react';
import { listSiteInvitationKinds } from '../../../utils/accounts/siteTeam';
import type { ScreenProps } from '../../navigation/types';
import { SyncedSiteLoader } from '../team/SyncedSiteLoader';
import { InvitationForm } from './InvitationForm';

export function ShareSiteScreen({ route }: ScreenProps<'ShareSite'>): ReactElement {
  const { siteId, kind } = route.params;
  return (
    <SyncedSiteLoader siteId={siteId}>
      {(site) => (
        <InvitationForm
          site={site}
          kinds={listSiteInvitationKinds(site)}
          initialKind={kind}
          initialEmail={kind === 'site_customer' ? site.customerEmail : undefined}
        />
      )}
    </SyncedSiteLoader>
  );
}
