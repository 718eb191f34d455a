import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import { applyOpacity, IconTile, useFormat, useOverlays, useTheme } from '../../components';
import type { ForecastArea } from '../../hooks/map/overlays';
import type { MapCircle, MapMarker } from '../../services/mapView';
import { applyOffset } from '../../utils/geo';
import { joinDetails } from '../../utils/text';
import type { MapLayer } from './mapLayer';

// Each kind has its own bearing on the rim, clear of the other kinds and of a site at the center.
const KINDS = {
  storm: { icon: CloudLightning, bearingRad: 0 },
  wind: { icon: Wind, bearingRad: 1 },
  hail: { icon: CloudHail, bearingRad: -1 },
};
const ICON_SIZE = 32;

/** Forecast areas. An area gets its icon once it is large enough on screen to carry one. */
export function useForecastLayer(areas: readonly ForecastArea[], metersPerPoint: number): MapLayer {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormat();
  const { showToast } = useOverlays();
  const { colors } = useTheme();

  function createCircle({ id, lat, lng, radiusM }: ForecastArea): MapCircle {
    return {
      id: `forecast:${id}`,
      center: { lat, lng },
      radiusM,
      strokeColor: applyOpacity(colors.due, 0.4),
      fillColor: applyOpacity(colors.due, 0.08),
    };
  }

  function createMarker(area: ForecastArea): MapMarker {
    const { icon, bearingRad } = KINDS[area.kind];
    const description = joinDetails([
      t(`map.forecast.${area.kind}`),
      formatShortDateTime(area.startsAt),
      area.isSimulated && t('map.simulatedEvent'),
    ]);
    return {
      id: `forecast:${area.id}`,
      coordinate: applyOffset(area, {
        eastM: area.radiusM * Math.sin(bearingRad),
        northM: area.radiusM * Math.cos(bearingRad),
      }),
      content: <IconTile icon={icon} tone="due" size={ICON_SIZE} />,
      appearanceKey: colors.due,
      accessibilityLabel: description,
      onPress: () => showToast(description, 'neutral'),
    };
  }

  return {
    circles: areas.map(createCircle),
    markers: areas.filter((area) => area.radiusM / metersPerPoint >= ICON_SIZE).map(createMarker),
  };
}
