import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { ListGroup, ListRow, Section, useFormat } from '../../components';
import { joinDetails } from '../../utils/text';

const HAZARDS = [
  { hazard: 'thunder', icon: CloudLightning },
  { hazard: 'wind', icon: Wind },
  { hazard: 'hail', icon: CloudHail },
] as const;

interface ForecastSectionProps {
  forecast: Schemas['SiteForecast'];
  uncoveredHazards: Schemas['MonitoredHazard'][];
}

/** One row for each hazard, so that "not covered" is never read as "not expected". */
export function ForecastSection({
  forecast,
  uncoveredHazards,
}: ForecastSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatShortDateTime } = useFormat();

  function describePeriod({ startsAt, endsAt, gustKmh }: Schemas['ForecastHazard']): string {
    return joinDetails([
      t('monitoring.forecast.expected', {
        start: formatShortDateTime(startsAt),
        end: formatShortDateTime(endsAt),
      }),
      gustKmh !== undefined && t('alerts.storm.gusts', { speed: formatQuantity(gustKmh, 'km/h') }),
    ]);
  }

  function renderHazard({ hazard, icon }: (typeof HAZARDS)[number]): ReactElement {
    const period = forecast.hazards.find((candidate) => candidate.hazard === hazard);
    const absence = uncoveredHazards.includes(hazard) ? 'notCovered' : 'notExpected';
    return (
      <ListRow
        key={hazard}
        icon={icon}
        iconTone={period ? 'due' : 'neutral'}
        title={t(`alerts.storm.hazards.${hazard}`)}
        subtitle={period ? undefined : t(`monitoring.forecast.${absence}`)}
        detail={period && describePeriod(period)}
      />
    );
  }

  return (
    <Section
      title={joinDetails([
        t('monitoring.forecast.title'),
        forecast.isSimulated && t('alerts.simulated'),
      ])}
    >
      <ListGroup>{HAZARDS.map(renderHazard)}</ListGroup>
    </Section>
  );
}
