import type { TFunction } from 'i18next';

import type { Site } from '../../api/types';
import { applyOpacity, STATUS_ICONS, type Theme } from '../../components';
import type { Coordinate, MapCircle } from '../../services/mapView';
import { getCoordinate } from '../../utils/geo';
import type { MapPoint } from './useClusteredMarkers';

export type LocatedSite = Site & Coordinate;

export function isLocated(site: Site): site is LocatedSite {
  return getCoordinate(site) !== undefined;
}

export function createSitePoint(site: LocatedSite, t: TFunction): MapPoint {
  // Reading its alert must not make a site look safe.
  const isCheckNeeded = site.status === 'ok' && site.labels.includes('check_after_strike');
  const caption = t(isCheckNeeded ? 'map.checkNeeded' : `common.status.${site.status}`);
  return {
    id: site.id,
    coordinate: { lat: site.lat, lng: site.lng },
    label: `${site.name}, ${caption}`,
    caption,
    icon: STATUS_ICONS[isCheckNeeded ? 'alert' : site.status],
    tone: isCheckNeeded ? 'due' : site.status,
  };
}

export function createAlertRing(site: LocatedSite, { colors }: Theme): MapCircle {
  return {
    id: `ring:${site.id}`,
    center: { lat: site.lat, lng: site.lng },
    radiusM: site.alertRadiusKm * 1000,
    strokeColor: colors.primary,
    fillColor: applyOpacity(colors.primary, 0.06),
    isDashed: true,
  };
}
