import { useNavigation } from '@react-navigation/native';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas, Site } from '../../../api/types';
import { ListGroup, ListRow, Section } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { SiteMemberRow } from './SiteMemberRow';

interface TeamCustomerSectionProps {
  site: Site;
  /** Absent when the site's customer has no account. */
  customer?: Schemas['SiteMember'];
}

export function TeamCustomerSection({ site, customer }: TeamCustomerSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('common.roles.customer')}>
      <ListGroup>
        {customer ? (
          <SiteMemberRow site={site} member={customer} />
        ) : (
          <ListRow
            icon={UserRound}
            iconTone="neutral"
            title={site.customerName ?? t('accounts.team.noCustomer')}
            subtitle={joinDetails([
              t('accounts.team.noAccount'),
              site.customerEmail,
              site.customerPhone,
            ])}
          />
        )}
        {!customer && site.permissions.canManage && (
          <ListRow
            icon={MailPlus}
            title={t('accounts.team.inviteCustomer')}
            onPress={() =>
              navigation.navigate('ShareSite', { siteId: site.id, kind: 'site_customer' })
            }
          />
        )}
      </ListGroup>
    </Section>
  );
}
