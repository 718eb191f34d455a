import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Installation, Schemas } from '../../../api/types';
import {
  Card,
  LineChart,
  ListGroup,
  Notice,
  OfflineNotice,
  Section,
  useFormat,
  ValueRow,
} from '../../../components';
import { useInstallationHistory } from '../../../hooks/fieldwork/useInstallationRecords';
import { useInspectionRules } from '../../../hooks/records/useInspectionRules';
import { buildEarthSeries, listCounterChanges } from '../../../utils/fieldwork/readings';
import { joinDetails } from '../../../utils/text';

const COLLAPSED_READING_COUNT = 4;

export function ReadingSections({ installation }: { installation: Installation }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const history = useInstallationHistory(installation);
  const { data: rules } = useInspectionRules();
  // The latest readings are on the phone even when the history was never loaded.
  const earthReadings = history.data?.earthReadings ?? installation.lastEarthReadings;
  const series = buildEarthSeries(
    earthReadings,
    installation.earthTestPoints,
    t('inspections.fields.resistance'),
  );
  const limit = rules && {
    value: rules.earthLimitOhm,
    label: t('installations.history.limit', { limit: formatQuantity(rules.earthLimitOhm, 'Ω') }),
  };
  return (
    <>
      {history.errorMessage && !history.isOffline ? (
        <Notice
          tone="alert"
          message={history.errorMessage}
          action={{ label: t('common.actions.retry'), onPress: history.refresh }}
        />
      ) : null}
      {series.length > 0 && (
        <Section title={t('installations.history.earthChart')}>
          <Card>
            <LineChart
              label={t('installations.history.earthChart')}
              unit="Ω"
              series={series}
              limit={limit}
            />
            {history.isOffline && history.updatedAt !== undefined && (
              <OfflineNotice lastUpdatedAt={history.updatedAt} />
            )}
          </Card>
        </Section>
      )}
      <CounterHistory readings={history.data?.counterReadings ?? []} />
    </>
  );
}

function CounterHistory({
  readings,
}: {
  readings: readonly Schemas['CounterReading'][];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_READING_COUNT);
  const changes = listCounterChanges(readings);
  if (changes.length === 0) {
    return null;
  }
  const showAll = { label: t('common.actions.seeAll'), onPress: () => setVisibleCount(Infinity) };
  return (
    <Section
      title={t('installations.history.counter')}
      action={changes.length > visibleCount ? showAll : undefined}
    >
      <ListGroup>
        {changes.slice(0, visibleCount).map(({ date, readAt, value, source }) => (
          <ValueRow
            key={`${readAt}/${value}`}
            label={joinDetails([formatDate(date), t(`installations.history.source.${source}`)])}
            value={formatNumber(value)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
