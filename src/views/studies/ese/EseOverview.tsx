import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Satellite from 'lucide-react-native/icons/satellite';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Metric, Row, spacing, Stack, Text, useFormat } from '../../../components';
import type { EseLayout } from '../../../utils/studies/eseLayout';
import type { EseCalculation } from '../../../utils/studies/types';
import { previewStyles } from '../editor/PreviewArea';
import { NO_VALUE } from '../shared/studyTexts';
import { EseMap, type MapEditing } from './EseMap';
import { EsePlan } from './EsePlan';

interface EseOverviewProps {
  layout: EseLayout;
  calculation: EseCalculation | undefined;
  isUpdating?: boolean;
  editing?: MapEditing;
  /** Shown under the satellite map. */
  mapHint?: string;
}

export function EseOverview({
  layout,
  calculation,
  isUpdating,
  editing,
  mapHint,
}: EseOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const [isMapShown, setIsMapShown] = useState(false);
  const [firstMast] = layout.masts;
  return (
    <Card isPadded={false}>
      {isMapShown ? <EseMap layout={layout} editing={editing} /> : <EsePlan layout={layout} />}
      {layout.origin.isGeoreferenced && (
        <View style={styles.toggle}>
          <Chip
            icon={isMapShown ? DraftingCompass : Satellite}
            label={t(isMapShown ? 'studies.ese.plan' : 'studies.ese.map')}
            onPress={() => setIsMapShown(!isMapShown)}
          />
        </View>
      )}
      <Stack style={[styles.summary, isUpdating && previewStyles.updating]}>
        {isMapShown && mapHint ? (
          <Text variant="caption" color="textSecondary">
            {mapHint}
          </Text>
        ) : null}
        <Row isWrapping gap="md">
          <View style={styles.metric}>
            <Metric
              isLarge
              label={
                layout.masts.length > 1
                  ? t('studies.ese.radiusOf', { name: firstMast.name })
                  : t('studies.ese.radius')
              }
              value={calculation ? formatQuantity(calculation.rpM, 'm', 1) : NO_VALUE}
            />
          </View>
          {layout.points.length > 0 && (
            <View style={styles.metric}>
              <Metric
                isLarge
                label={t('studies.ese.pointsCovered')}
                value={
                  calculation
                    ? t('common.progress', {
                        current: calculation.coveredPointCount,
                        total: calculation.points.length,
                      })
                    : NO_VALUE
                }
              />
            </View>
          )}
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, flexShrink: 1 },
  toggle: { position: 'absolute', top: spacing.xs, right: spacing.sm },
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
