import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../../api/types';
import { ListGroup, ListRow, Section, Text } from '../../../components';
import { useSiteSharing } from '../../../hooks/accounts/useSiteSharing';
import { useSites } from '../../../hooks/records/useSites';
import { useUser } from '../../../hooks/useSession';
import { listContractors } from '../../../utils/accounts/siteTeam';
import { useCommand } from '../../shared/useCommand';

/** Offers the customer of a site without a company the three ways to appoint one. */
export function AppointCompanySection({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runCommand = useCommand();
  const { appointCompany } = useSiteSharing(site);
  const contractors = listContractors(useSites().data ?? [], useUser().id);

  function confirmAppointment(companyId: string, company: string): Promise<boolean> {
    return runCommand({
      confirmation: {
        title: t('accounts.appointment.appointTitle', { company }),
        message: t('accounts.appointment.appointMessage', { site: site.name }),
        confirmLabel: t('accounts.appointment.appointConfirm'),
      },
      execute: () => appointCompany(companyId),
    });
  }

  return (
    <Section title={t('accounts.team.company')}>
      <Text color="textSecondary">{t('accounts.appointment.none')}</Text>
      <ListGroup>
        {contractors.map(({ id, name }) => (
          <ListRow
            key={id}
            icon={Handshake}
            title={t('accounts.appointment.appoint', { company: name })}
            subtitle={t('accounts.appointment.knownCompany')}
            onPress={() => confirmAppointment(id, name)}
          />
        ))}
        <ListRow
          icon={Search}
          title={t('accounts.appointment.searchDirectory')}
          onPress={() => navigation.navigate('Directory', { siteId: site.id })}
        />
        <ListRow
          icon={MailPlus}
          title={t('accounts.appointment.inviteByEmail')}
          onPress={() =>
            navigation.navigate('ShareSite', { siteId: site.id, kind: 'site_company' })
          }
        />
      </ListGroup>
    </Section>
  );
}
