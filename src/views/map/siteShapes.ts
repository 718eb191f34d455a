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
  return {
    id: site.id,
    coordinate: { lat: site.lat, lng: site.lng },
    label: `${site.name}, ${t(`common.status.${site.status}`)}`,
    icon: STATUS_ICONS[site.status],
    tone: site.status,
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
