import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { Avatar, Badge, Row, Stack, Text } from '../../components';
import { useListingLogo } from '../../hooks/directory/useListingLogo';

interface CompanyHeadingProps {
  entry: Schemas['DirectoryEntry'];
  countryName: string;
  isLarge?: boolean;
}

/** A company's logo, name, country and verified mark. */
export function CompanyHeading({
  entry,
  countryName,
  isLarge = false,
}: CompanyHeadingProps): ReactElement {
  const { t } = useTranslation();
  const logo = useListingLogo(entry.hasLogo ? entry.listingId : undefined);
  return (
    <Row gap="md">
      <Avatar name={entry.name} source={logo.source} size={isLarge ? 64 : 48} />
      <Stack gap="xs" style={styles.texts}>
        <Text variant={isLarge ? 'heading' : 'bodyStrong'}>{entry.name}</Text>
        <Row isWrapping>
          <Text variant="caption" color="textSecondary">
            {countryName}
          </Text>
          {entry.verified && (
            <Badge tone="ok" icon={BadgeCheck} label={t('directory.profile.verified')} />
          )}
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
