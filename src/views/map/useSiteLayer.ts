import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_ICONS, useOverlays, useTheme } from '../../components';
import type { MapRegion } from '../../services/mapView';
import { computeGridBounds, isWithinBounds } from '../../utils/mapViewport';
import { joinDetails } from '../../utils/text';
import { useOpenSite } from '../sites/useOpenSite';
import type { MapLayer } from './mapLayer';
import { createAlertRing, createSitePoint, type LocatedSite } from './siteShapes';
import { useClusteredMarkers } from './useClusteredMarkers';

/** More rings than this hide the map under them. The first sites in view keep theirs. */
const MAX_RING_COUNT = 50;
/** In points. A smaller ring would lie under its pin. */
const MIN_RING_RADIUS = 20;

/** The pins and alert rings of `sites`, which are memoized and ordered by urgency. */
export function useSiteLayer(
  sites: readonly LocatedSite[],
  region: MapRegion,
  metersPerPoint: number,
  onRegionChange: (region: MapRegion) => void,
): MapLayer {
  const { t } = useTranslation();
  const theme = useTheme();
  const { showActionSheet } = useOverlays();
  const openSite = useOpenSite();
  const points = useMemo(() => sites.map((site) => createSitePoint(site, t)), [sites, t]);

  // Sites that are geocoded to the same town share one position.
  function chooseSite(siteIds: string[]): void {
    if (siteIds.length === 1) {
      openSite(siteIds[0]);
      return;
    }
    showActionSheet({
      title: t('map.cluster', { count: siteIds.length }),
      actions: sites
        .filter((site) => siteIds.includes(site.id))
        .map((site) => ({
          label: site.name,
          description: joinDetails([t(`common.status.${site.status}`), site.address]),
          icon: STATUS_ICONS[site.status],
          iconTone: site.status,
          onPress: () => openSite(site.id),
        })),
    });
  }

  const markers = useClusteredMarkers({ points, region, onRegionChange, onPress: chooseSite });
  const bounds = computeGridBounds(region);
  const ringedSites = sites
    .filter((site) => isWithinBounds(site, bounds))
    .filter((site) => (site.alertRadiusKm * 1000) / metersPerPoint >= MIN_RING_RADIUS);
  return {
    markers,
    circles: ringedSites.slice(0, MAX_RING_COUNT).map((site) => createAlertRing(site, theme)),
  };
}
