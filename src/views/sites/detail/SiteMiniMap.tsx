import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, MapPin, spacing, useTheme } from '../../../components';
import { useStrikeOverlay } from '../../../hooks/alerts/useStrikeOverlay';
import { useServices } from '../../../hooks/useServices';
import { computeOffset } from '../../../utils/geo';
import { computeFittingRegion } from '../../../utils/mapRegion';
import { computeVisibleBounds } from '../../../utils/mapViewport';
import { createAlertRing, createSitePoint, type LocatedSite } from '../../map/siteShapes';
import { createStrikeCircles } from '../../map/strikeShapes';

const MAP_HEIGHT = 152;
const MAX_ASPECT_RATIO = 2.5;

/** The site, its alert radius and the strikes of the last 24 hours. */
export function SiteMiniMap({ site }: { site: LocatedSite }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { MapView } = useServices();
  const radiusM = site.alertRadiusKm * 1000;
  const region = computeFittingRegion([site], radiusM);
  const bounds = computeVisibleBounds({ ...region, lngDelta: region.lngDelta * MAX_ASPECT_RATIO });
  const { cells = [] } = useStrikeOverlay(bounds);
  const heightM = 2 * computeOffset(site, { lat: bounds.north, lng: site.lng }).northM;
  const simulatedOffsets = cells
    .filter((cell) => cell.isSimulated)
    .map((cell) => computeOffset(site, cell));
  // The summary under the map already labels simulated strikes within the radius.
  const needsSimulatedLabel =
    simulatedOffsets.length > 0 &&
    simulatedOffsets.every(({ eastM, northM }) => Math.hypot(eastM, northM) > radiusM);
  const { id, coordinate, label, icon, tone } = createSitePoint(site, t);

  return (
    <View>
      <MapView
        region={region}
        isInteractive={false}
        accessibilityLabel={t('sites.location.mapLabel')}
        circles={[
          createAlertRing(site, theme),
          ...createStrikeCircles(cells, heightM / MAP_HEIGHT, theme),
        ]}
        markers={[
          {
            id,
            coordinate,
            content: <MapPin icon={icon} tone={tone} />,
            appearanceKey: theme.tones[tone].color,
            accessibilityLabel: label,
          },
        ]}
        style={styles.map}
      />
      {needsSimulatedLabel && (
        <View style={styles.badge}>
          <Badge label={t('map.simulatedEvent')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
