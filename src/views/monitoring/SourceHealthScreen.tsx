import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { ListGroup, ListRow, Notice, Screen, useFormat, ValueRow } from '../../components';
import { useSourceHealth } from '../../hooks/monitoring/useMonitoring';
import { SectionStatus } from './SectionStatus';
import { SourceRow } from './SourceRow';

const SOURCE_KINDS = ['lightning', 'forecast'] as const;

export function SourceHealthScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSourceHealth();
  const missingKinds = SOURCE_KINDS.filter((kind) =>
    query.data?.every(({ source }) => source.kind !== kind),
  );
  const isCurrent = !query.isOffline && !query.error;
  return (
    <Screen onRefresh={query.refresh}>
      <SectionStatus query={query} />
      {missingKinds.map((kind) => (
        <Notice
          key={kind}
          tone="due"
          title={t(`monitoring.health.missing.${kind}`)}
          message={t('monitoring.health.missing.message')}
        />
      ))}
      {query.data?.map((health) => (
        <SourceHealthGroup key={health.source.name} health={health} isCurrent={isCurrent} />
      ))}
    </Screen>
  );
}

interface SourceHealthGroupProps {
  health: Schemas['SourceHealth'];
  isCurrent: boolean;
}

function SourceHealthGroup({ health, isCurrent }: SourceHealthGroupProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatShortDateTime } = useFormat();
  const { source, failureReason, failedAt, expectedIntervalS, recentGaps } = health;
  return (
    <ListGroup>
      <SourceRow source={source} isCurrent={isCurrent} />
      {failureReason && (
        <ListRow
          isDestructive
          title={t(`monitoring.health.failures.${failureReason}`)}
          subtitle={failedAt && formatShortDateTime(failedAt)}
        />
      )}
      <ValueRow
        label={t('monitoring.health.expectedInterval')}
        value={formatQuantity(expectedIntervalS / 60, 'min', 1)}
      />
      {recentGaps.map(({ startedAt, endedAt }) => (
        <ValueRow
          key={endedAt}
          label={t('monitoring.health.gap')}
          value={`${formatShortDateTime(startedAt)} – ${formatShortDateTime(endedAt)}`}
        />
      ))}
    </ListGroup>
  );
}
