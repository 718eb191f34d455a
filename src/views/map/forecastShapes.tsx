import type { TFunction } from 'i18next';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Wind from 'lucide-react-native/icons/wind';

import { applyOpacity, IconTile, type Theme } from '../../components';
import type { ForecastArea } from '../../hooks/map/overlays';
import type { MapCircle, MapMarker } from '../../services/mapView';
import type { Formatter } from '../../utils/formatter';
import { applyOffset } from '../../utils/geo';
import { joinDetails } from '../../utils/text';

// Each kind has its own bearing on the rim, clear of the other kinds and of a site at the center.
const KINDS = {
  storm: { icon: CloudLightning, bearingRad: 0 },
  wind: { icon: Wind, bearingRad: 1 },
  hail: { icon: CloudHail, bearingRad: -1 },
};

export function createForecastCircle(area: ForecastArea, { colors }: Theme): MapCircle {
  return {
    id: `forecast:${area.id}`,
    center: { lat: area.lat, lng: area.lng },
    radiusM: area.radiusM,
    strokeColor: applyOpacity(colors.due, 0.5),
    fillColor: applyOpacity(colors.due, 0.1),
  };
}

export function describeForecast(area: ForecastArea, t: TFunction, formatter: Formatter): string {
  return joinDetails([
    t(`map.forecast.${area.kind}`),
    formatter.formatShortDateTime(area.startsAt),
    area.isSimulated && t('map.simulatedEvent'),
  ]);
}

export function createForecastMarker(
  area: ForecastArea,
  { colors }: Theme,
): Omit<MapMarker, 'accessibilityLabel'> {
  const { icon, bearingRad } = KINDS[area.kind];
  return {
    id: `forecast:${area.id}`,
    coordinate: applyOffset(area, {
      eastM: area.radiusM * Math.sin(bearingRad),
      northM: area.radiusM * Math.cos(bearingRad),
    }),
    content: <IconTile icon={icon} tone="due" size={32} />,
    appearanceKey: colors.due,
  };
}
