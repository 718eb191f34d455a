import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Badge, Card, Row, Text, type Tone } from '../../components';
import { useCountries } from '../../hooks/useCountries';
import { CompanyHeading } from './CompanyHeading';
import { ContactDetails } from './ContactDetails';

function BadgeList({ labels, tone }: { labels: readonly string[]; tone?: Tone }): ReactElement {
  return (
    <Row isWrapping>
      {labels.map((label) => (
        <Badge key={label} label={label} tone={tone} />
      ))}
    </Row>
  );
}

/** A listing as customers see it. Moderators review the same view. */
export function CompanyProfile({ entry }: { entry: Schemas['DirectoryEntry'] }): ReactElement {
  const { t } = useTranslation();
  const { getCountryName } = useCountries();
  return (
    <>
      <Card>
        <CompanyHeading entry={entry} countryName={getCountryName(entry.country)} isLarge />
        <Text selectable>{entry.description}</Text>
      </Card>
      <Card title={t('directory.profile.skills')}>
        <BadgeList
          tone="primary"
          labels={entry.skills.map((skill) => t(`directory.skills.${skill}`))}
        />
      </Card>
      <Card title={t('directory.profile.regions')}>
        <BadgeList labels={entry.regions} />
      </Card>
      {entry.certifications.length > 0 && (
        <Card title={t('directory.profile.certifications')}>
          <BadgeList tone={entry.verified ? 'ok' : 'neutral'} labels={entry.certifications} />
          <Text variant="caption" color="textSecondary">
            {t(
              entry.verified
                ? 'directory.profile.verifiedHint'
                : 'directory.profile.unverifiedHint',
            )}
          </Text>
        </Card>
      )}
      <ContactDetails entry={entry} />
    </>
  );
}
