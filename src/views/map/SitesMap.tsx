import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Site } from '../../api/types';
import {
  createStyles,
  IconButton,
  OfflineNotice,
  radius,
  spacing,
  Stack,
  useTheme,
} from '../../components';
import { useStrikeOverlay } from '../../hooks/alerts/useStrikeOverlay';
import { useInitialLocation } from '../../hooks/map/useInitialLocation';
import { useForecastOverlay } from '../../hooks/monitoring/useForecastOverlay';
import { useServices } from '../../hooks/useServices';
import type { Coordinate, MapRegion } from '../../services/mapView';
import { computeFittingRegion } from '../../utils/mapRegion';
import { computeGridBounds, computeMetersPerPoint, DEFAULT_REGION } from '../../utils/mapViewport';
import type { MonitoringSummary } from '../../utils/sites/monitoringSummary';
import { sortSitesByUrgency } from '../../utils/sites/siteList';
import { StaleMonitoringNotice } from '../sites/StaleMonitoringNotice';
import { isLocated } from './siteShapes';
import { createStrikeCircles } from './strikeShapes';
import { StrikeSummaryCard } from './StrikeSummaryCard';
import { useForecastLayer } from './useForecastLayer';
import { useLocationRequest } from './useLocationRequest';
import { useSiteLayer } from './useSiteLayer';

interface SitesMapProps {
  sites: readonly Site[];
  monitoring: MonitoringSummary | undefined;
}

const VIEW_RADIUS_M = 8000;
const SITE_MARGIN_M = 5000;

function computeRegionAround(center: Coordinate | undefined): MapRegion {
  return center ? computeFittingRegion([center], VIEW_RADIUS_M) : DEFAULT_REGION;
}

export function SitesMap({ sites, monitoring }: SitesMapProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { MapView } = useServices();
  const requestLocation = useLocationRequest();
  const locatedSites = useMemo(() => sortSitesByUrgency(sites).filter(isLocated), [sites]);
  const [region, setRegion] = useState(computeRegionAround(locatedSites.at(0)));
  const [userCoordinate, setUserCoordinate] = useState<Coordinate>();

  const bounds = computeGridBounds(region);
  const metersPerPoint = computeMetersPerPoint(region, width);
  const strikes = useStrikeOverlay(bounds);
  const forecasts = useForecastOverlay(bounds);
  const siteLayer = useSiteLayer(locatedSites, region, metersPerPoint, setRegion);
  const forecastLayer = useForecastLayer(forecasts.areas, metersPerPoint);
  const strikeCircles = createStrikeCircles(strikes.cells ?? [], metersPerPoint, theme);
  const userMarker = userCoordinate && {
    id: 'user',
    coordinate: userCoordinate,
    content: <View style={styles.userDot} />,
    appearanceKey: theme.colors.primary,
    accessibilityLabel: t('map.userMarker'),
  };

  function centerOnUser(coordinate: Coordinate): void {
    setUserCoordinate(coordinate);
    setRegion(computeRegionAround(coordinate));
  }

  async function locateUser(): Promise<void> {
    const result = await requestLocation();
    if (result.status === 'located') {
      centerOnUser(result.coordinate);
    }
  }

  useInitialLocation(centerOnUser);

  return (
    <View style={styles.container}>
      <MapView
        region={region}
        accessibilityLabel={t('map.mapLabel')}
        circles={[...forecastLayer.circles, ...siteLayer.circles, ...strikeCircles]}
        markers={[...forecastLayer.markers, ...siteLayer.markers].concat(userMarker ?? [])}
        onRegionChange={setRegion}
        style={StyleSheet.absoluteFill}
      />
      <Stack gap="sm" style={styles.overlay}>
        {strikes.isOffline && <OfflineNotice lastUpdatedAt={strikes.lastUpdatedAt} />}
        <StaleMonitoringNotice summary={monitoring} />
      </Stack>
      <Stack style={styles.overlay}>
        <Stack style={styles.buttons}>
          {locatedSites.length > 0 && (
            <IconButton
              variant="raised"
              icon={Maximize}
              label={t('sites.home.showAll')}
              onPress={() => setRegion(computeFittingRegion(locatedSites, SITE_MARGIN_M))}
            />
          )}
          <IconButton
            variant="raised"
            icon={LocateFixed}
            label={t('map.myLocation')}
            onPress={locateUser}
          />
        </Stack>
        <StrikeSummaryCard region={region} strikes={strikes} forecasts={forecasts} sites={sites} />
      </Stack>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The bottom padding leaves the map provider's logo and legal link uncovered, as its terms require.
  container: {
    flex: 1,
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    padding: spacing.lg,
    paddingBottom: 36,
  },
  overlay: { pointerEvents: 'box-none' },
  buttons: { alignSelf: 'flex-end' },
  userDot: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
