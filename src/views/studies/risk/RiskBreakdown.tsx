import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section, Text } from '../../../components';
import type { RiskCalculation } from '../../../utils/studies/types';
import { joinDetails } from '../../../utils/text';
import { RiskBar } from './RiskBar';

const COMPONENT_NAMES = ['ra', 'rb', 'rc', 'rm', 'ru', 'rv', 'rw', 'rz'] as const;

/** Each bar is a share of R1. */
export function RiskBreakdown({ calculation }: { calculation: RiskCalculation }): ReactElement {
  const { t } = useTranslation();
  const { components, zones, r1 } = calculation;
  return (
    <>
      <Section title={t('risk.components.title')}>
        <Card>
          {COMPONENT_NAMES.map((name) => (
            <RiskBar
              key={name}
              label={joinDetails([name.toUpperCase(), t(`risk.components.${name}`)])}
              risk={components[name]}
              fullScale={r1}
            />
          ))}
          <Text variant="caption" color="textSecondary">
            {t('risk.components.hint')}
          </Text>
        </Card>
      </Section>
      {zones.length > 1 && (
        <Section title={t('risk.result.byZone')}>
          <Card>
            {zones.map((zone, index) => (
              <RiskBar key={index} label={zone.name} risk={zone.r1} fullScale={r1} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
