import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookUser from 'lucide-react-native/icons/book-user';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Badge, ListGroup, ListRow, Row, spacing, Stack, Text } from '../../../components';
import { CompanyAvatar } from './CompanyAvatar';

interface CompanyProfileCardProps {
  company: Schemas['Company'];
  isAdmin: boolean;
}

export function CompanyProfileCard({ company, isAdmin }: CompanyProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { address, phone, email, website, registrationNumber } = company;
  const contactLines = [address, phone, email, website, registrationNumber].filter(Boolean);

  return (
    <ListGroup>
      <Stack style={styles.identity}>
        <Row gap="md">
          <CompanyAvatar company={company} size={56} />
          <Stack gap="xs" style={styles.name}>
            <Text variant="heading">{company.name}</Text>
            {company.verified && (
              <Badge tone="ok" icon={BadgeCheck} label={t('accounts.company.verified')} />
            )}
          </Stack>
        </Row>
        {contactLines.length > 0 && (
          <Text variant="caption" color="textSecondary" selectable>
            {contactLines.join('\n')}
          </Text>
        )}
      </Stack>
      {isAdmin && (
        <ListRow
          icon={Pencil}
          title={t('accounts.company.edit')}
          subtitle={t('accounts.company.editDescription')}
          onPress={() => navigation.navigate('CompanyEditor', { companyId: company.id })}
        />
      )}
      {isAdmin && (
        <ListRow
          icon={BookUser}
          title={t('accounts.company.listing')}
          subtitle={t(company.listed ? 'accounts.company.listed' : 'accounts.company.notListed')}
          onPress={() => navigation.navigate('ListingEditor')}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ identity: { padding: spacing.lg }, name: { flex: 1 } });
