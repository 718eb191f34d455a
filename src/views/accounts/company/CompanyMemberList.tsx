import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Avatar, Badge, ListGroup, ListRow, Section } from '../../../components';
import { useUser } from '../../../hooks/useSession';

interface CompanyMemberListProps {
  members: Schemas['CompanyMember'][];
  isAdmin: boolean;
}

export function CompanyMemberList({ members, isAdmin }: CompanyMemberListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();

  return (
    <Section
      title={t('accounts.company.members')}
      action={{
        label: t('accounts.company.seats', { used: members.length, count: user.plan.maxUsers }),
        onPress: () => navigation.navigate('Subscription'),
      }}
    >
      <ListGroup>
        {members.map(({ id, displayName: name, role, isReadOnly }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={id === user.id ? t('accounts.ownName', { name }) : name}
            subtitle={t(`accounts.invitations.kinds.${role}`)}
            onPress={
              isAdmin && id !== user.id
                ? () => navigation.navigate('CompanyMember', { memberId: id })
                : undefined
            }
          >
            {isReadOnly && <Badge tone="due" icon={Lock} label={t('accounts.member.readOnly')} />}
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}
