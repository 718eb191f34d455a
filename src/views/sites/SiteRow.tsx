import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../api/types';
import { ListRow, StatusBadge, Text, useFormat } from '../../components';
import { useSyncState } from '../../hooks/sync/useWriteQueue';
import { SiteConditions } from './SiteConditions';

interface SiteRowProps {
  site: Site;
  /** Must keep its identity, or every row renders again when one site changes. */
  onPress: (siteId: string) => void;
}

export const SiteRow = memo(function SiteRow({ site, onPress }: SiteRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { isPending, rejection } = useSyncState(site.id);
  const isRoutine = site.status === 'ok' && !site.strikeDueOn;
  const nextInspection =
    isRoutine && site.nextInspectionOn
      ? t('sites.facts.nextInspection', { date: formatShortDate(site.nextInspectionOn) })
      : undefined;
  return (
    <ListRow
      title={site.name}
      subtitle={site.address}
      subtitleLineCount={1}
      detail={nextInspection}
      trailing={<StatusBadge status={site.status} />}
      onPress={() => onPress(site.id)}
    >
      <SiteConditions site={site} />
      {isPending && (
        <Text variant="caption" color={rejection ? 'alert' : 'textSecondary'}>
          {t(rejection ? 'sites.facts.syncRefused' : 'sites.facts.syncPending')}
        </Text>
      )}
    </ListRow>
  );
});
