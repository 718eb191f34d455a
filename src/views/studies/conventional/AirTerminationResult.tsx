import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Columns, Metric, Notice, Section, spacing, useFormat } from '../../../components';
import type { ConventionalCalculation } from '../../../utils/studies/types';
import { SideView } from './SideView';

export function AirTerminationResult({
  calculation,
}: {
  calculation: ConventionalCalculation;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormat();
  const { protectionAngleDeg, protectionRadiusM, meshSizeM } = calculation;
  const sphereRadius = formatQuantity(calculation.sphereRadiusM, 'm');
  const distance = formatQuantity(calculation.roofCornerDistanceM, 'm', 1);
  const notApplicable = t('studies.conventional.notApplicable');

  function renderVerdict(): ReactElement {
    if (!calculation.isAngleMethodApplicable) {
      return (
        <Notice
          tone="due"
          title={t('studies.conventional.angleInvalidTitle')}
          message={t('studies.conventional.angleInvalid', { radius: sphereRadius })}
        />
      );
    }
    return calculation.isRoofCovered ? (
      <Notice tone="ok" message={t('studies.conventional.roofCovered', { distance })} />
    ) : (
      <Notice tone="due" message={t('studies.conventional.roofUncovered', { distance })} />
    );
  }

  return (
    <Section title={t('studies.conventional.airTermination')}>
      <Card isPadded={false}>
        <SideView calculation={calculation} />
        <View style={styles.metrics}>
          <Columns minColumnWidth={120}>
            <Metric
              label={t('studies.conventional.angle')}
              value={
                protectionAngleDeg === undefined
                  ? notApplicable
                  : `${formatNumber(protectionAngleDeg, 1)}°`
              }
            />
            <Metric
              label={t('studies.conventional.radius')}
              value={
                protectionRadiusM === undefined
                  ? notApplicable
                  : formatQuantity(protectionRadiusM, 'm', 1)
              }
            />
            <Metric label={t('studies.conventional.sphere')} value={sphereRadius} />
            <Metric
              label={t('studies.conventional.mesh')}
              value={`${formatNumber(meshSizeM)} × ${formatQuantity(meshSizeM, 'm')}`}
            />
          </Columns>
        </View>
      </Card>
      {renderVerdict()}
      {calculation.needsSideProtection && (
        <Notice tone="due" message={t('studies.conventional.sideProtection')} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ metrics: { padding: spacing.lg } });
