import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Metric, Notice, ProgressBar, Stack, Text, useFormat } from '../../../components';
import type { RiskCalculation } from '../../../utils/studies/types';
import { RiskBar } from './RiskBar';

export function RiskVerdict({ calculation }: { calculation: RiskCalculation }): ReactElement {
  const { t } = useTranslation();
  const { formatScientific, formatSignificant } = useFormat();
  const { r1, tolerableRisk, isTolerable } = calculation;
  const fullScale = Math.max(r1, tolerableRisk);
  const tone = isTolerable ? 'ok' : 'alert';
  return (
    <Card>
      <Stack gap="xs">
        <Metric isLarge label={t('risk.result.r1')} value={formatScientific(r1)} />
        <ProgressBar label={t('risk.result.r1')} ratio={r1 / fullScale} tone={tone} />
      </Stack>
      <RiskBar
        label={t('risk.result.limit')}
        risk={tolerableRisk}
        fullScale={fullScale}
        tone="neutral"
      />
      <Notice
        tone={tone}
        title={t(isTolerable ? 'risk.result.tolerable' : 'risk.result.tooHigh')}
        message={t('risk.result.ratio', { ratio: formatSignificant(r1 / tolerableRisk, 3) })}
      />
      <Text variant="caption" color="textSecondary">
        {t(`studies.method.${calculation.method}.name`)}
      </Text>
    </Card>
  );
}
