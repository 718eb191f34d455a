import Info from 'lucide-react-native/icons/info';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Site } from '../../api/types';
import { Card, IconButton, spacing, Text } from '../../components';
import type { ForecastOverlay, StrikeOverlay } from '../../hooks/map/overlays';
import type { MapRegion } from '../../services/mapView';
import { computeVisibleBounds, isWithinBounds } from '../../utils/mapViewport';
import { summarizeMonitoring } from '../../utils/sites/monitoringSummary';
import { SourceCredits } from '../monitoring/SourceCredit';
import { MapLegend } from './MapLegend';
import { isLocated } from './siteShapes';

interface StrikeSummaryCardProps {
  region: MapRegion;
  strikes: StrikeOverlay;
  forecasts: ForecastOverlay;
  sites: readonly Site[];
}

export function StrikeSummaryCard({
  region,
  strikes,
  forecasts,
  sites,
}: StrikeSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const [isLegendVisible, setIsLegendVisible] = useState(false);
  const bounds = computeVisibleBounds(region);
  const visibleCells = strikes.cells?.filter((cell) => isWithinBounds(cell, bounds)) ?? [];
  const count = visibleCells.reduce((sum, cell) => sum + cell.count, 0);
  const locatedSites = sites.filter(isLocated);
  const unlocatedSiteCount = sites.length - locatedSites.length;
  const monitoring = summarizeMonitoring(
    locatedSites.filter((site) => isWithinBounds(site, bounds)),
  );
  const hasFailed = strikes.errorMessage !== undefined && !strikes.isOffline;

  // An empty map is reported as "no strike" only when the sites in view show that it is covered.
  function getHeadline(): string {
    if (hasFailed) return t('map.strikes.failed');
    if (strikes.isOffline) return t('map.strikes.unknown');
    if (!strikes.cells || strikes.isPreviousArea) return t('map.strikes.loading');
    if (count > 0) return t('map.strikes.count', { count });
    return t(monitoring?.state === 'live' ? 'map.strikes.none' : 'map.strikes.unknown');
  }

  const notes = [
    [...visibleCells, ...forecasts.areas].some((event) => event.isSimulated) && t('map.simulated'),
    unlocatedSiteCount > 0 && t('map.unlocated', { count: unlocatedSiteCount }),
  ].filter(Boolean);

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.text}>
        <Text variant="captionStrong" color={hasFailed ? 'alert' : 'text'}>
          {getHeadline()}
        </Text>
        {notes.map((note, index) => (
          <Text key={index} variant="caption" color="textSecondary">
            {note}
          </Text>
        ))}
        <SourceCredits />
      </View>
      {hasFailed && (
        <IconButton icon={RotateCw} label={t('common.actions.retry')} onPress={strikes.refresh} />
      )}
      <IconButton
        icon={Info}
        color="primary"
        label={t('map.legend.title')}
        onPress={() => setIsLegendVisible(true)}
      />
      <MapLegend isVisible={isLegendVisible} onClose={() => setIsLegendVisible(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  text: { flex: 1, paddingVertical: spacing.sm },
});
