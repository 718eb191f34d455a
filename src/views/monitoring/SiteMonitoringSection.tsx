import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Notice, Section } from '../../components';
import { useSiteMonitoring } from '../../hooks/monitoring/useMonitoring';
import { joinDetails } from '../../utils/text';
import { ForecastSection } from './ForecastSection';
import { SectionStatus } from './SectionStatus';
import { SourceRow } from './SourceRow';

export function SiteMonitoringSection({ siteId }: { siteId: string }): ReactElement | null {
  const { t } = useTranslation();
  const query = useSiteMonitoring(siteId);
  if (query.isNotFound) {
    return null;
  }
  const { sources = [], uncoveredHazards = [], forecast } = query.data ?? {};
  const isCurrent = !query.isOffline && !query.error;
  const uncoveredNames = uncoveredHazards.map((hazard) =>
    t(hazard === 'lightning' ? 'alerts.kinds.strike' : `alerts.storm.hazards.${hazard}`),
  );
  return (
    <>
      {forecast && isCurrent && (
        <ForecastSection forecast={forecast} uncoveredHazards={uncoveredHazards} />
      )}
      <Section title={t('monitoring.title')}>
        <SectionStatus query={query} />
        {sources.length > 0 && (
          <ListGroup>
            {sources.map((source) => (
              <SourceRow key={source.name} source={source} isCurrent={isCurrent} />
            ))}
          </ListGroup>
        )}
        {uncoveredNames.length > 0 && (
          <Notice
            tone="due"
            title={t('monitoring.sources.uncovered')}
            message={joinDetails(uncoveredNames)}
          />
        )}
      </Section>
    </>
  );
}
