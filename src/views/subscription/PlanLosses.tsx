import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Icon, Notice, Row, Section, Text } from '../../components';

/** Lists what a plan change takes away. An upgrade shows nothing. */
export function PlanLosses({
  preview,
}: {
  preview: Schemas['PlanChangePreview'];
}): ReactElement | null {
  const { t } = useTranslation();
  const { readOnlySiteCount, readOnlySiteNames, readOnlyUserNames, lostFeatures } = preview;
  const areSiteNamesTruncated = readOnlySiteNames.length < readOnlySiteCount;

  if (readOnlySiteCount + readOnlyUserNames.length + lostFeatures.length === 0) {
    return null;
  }
  return (
    <Section title={t('subscription.losses.title')}>
      {readOnlySiteCount > 0 && (
        <Notice
          tone="due"
          icon={Lock}
          title={t('subscription.losses.sites', { count: readOnlySiteCount })}
          message={readOnlySiteNames.join(', ') + (areSiteNamesTruncated ? '…' : '')}
        />
      )}
      {readOnlyUserNames.length > 0 && (
        <Notice
          tone="due"
          icon={Lock}
          title={t('subscription.losses.users', { count: readOnlyUserNames.length })}
          message={readOnlyUserNames.join(', ')}
        />
      )}
      {lostFeatures.map((feature) => (
        <Row key={feature}>
          <Icon icon={CircleMinus} color="due" />
          <Text>{t(`subscription.losses.features.${feature}`)}</Text>
        </Row>
      ))}
      <Text variant="caption" color="textSecondary">
        {t('subscription.losses.nothingDeleted')}
      </Text>
    </Section>
  );
}
