import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas, Site } from '../../../api/types';
import { ListGroup, ListRow, Section } from '../../../components';
import { useCompany } from '../../../hooks/accounts/useCompany';
import { useSiteSharing } from '../../../hooks/accounts/useSiteSharing';
import { useUser } from '../../../hooks/useSession';
import { useCommand } from '../../shared/useCommand';
import { CompanyAvatar } from '../company/CompanyAvatar';
import { SiteMemberRow } from './SiteMemberRow';

interface TeamCompanySectionProps {
  site: Site;
  companyId: string;
  staff: Schemas['SiteMember'][];
}

export function TeamCompanySection({
  site,
  companyId,
  staff,
}: TeamCompanySectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runCommand = useCommand();
  const { data: company } = useCompany(companyId);
  const { endAppointment } = useSiteSharing(site);
  const { plan } = useUser();

  function confirmEnd(): Promise<boolean> {
    const names = { company: site.companyName ?? '' };
    const message = t('accounts.appointment.endMessage', names);
    return runCommand({
      confirmation: {
        title: t('accounts.appointment.endTitle', names),
        message: plan.alerts ? message : `${message}\n\n${t('accounts.appointment.endsAlerts')}`,
        confirmLabel: t('accounts.appointment.endConfirm'),
        isDestructive: true,
      },
      execute: endAppointment,
    });
  }

  return (
    <Section title={t('accounts.team.company')}>
      <ListGroup>
        {company && (
          <ListRow
            leading={<CompanyAvatar company={company} />}
            title={company.name}
            subtitle={company.phone ?? company.email}
          />
        )}
        {staff.map((member) => (
          <SiteMemberRow key={member.userId} site={site} member={member} />
        ))}
        {site.role === 'admin' && (
          <ListRow
            icon={HardHat}
            title={t('accounts.assignments.assignTechnicians')}
            onPress={() => navigation.navigate('SiteTechnicians', { siteId: site.id })}
          />
        )}
        {site.role === 'customer' && (
          <ListRow
            isDestructive
            icon={Unlink}
            title={t('accounts.appointment.end')}
            onPress={confirmEnd}
          />
        )}
      </ListGroup>
    </Section>
  );
}
