import { applyOpacity, type Theme } from '../../components';
import type { StrikeCell } from '../../hooks/map/overlays';
import type { MapCircle } from '../../services/mapView';

/** How a strike fades. The legend lists the same bands. */
export const STRIKE_AGE_BANDS = [
  { maxAgeHours: 1, opacity: 1 },
  { maxAgeHours: 6, opacity: 0.6 },
  { maxAgeHours: 24, opacity: 0.3 },
];

const MS_PER_HOUR = 3_600_000;
const MIN_DOT_RADIUS = 4.5;
const MAX_DOT_RADIUS = 11;

export function getStrikeColors(
  opacity: number,
  { colors }: Theme,
): Pick<MapCircle, 'fillColor' | 'strokeColor'> {
  return {
    fillColor: applyOpacity(colors.accent, opacity),
    strokeColor: applyOpacity(colors.text, opacity),
  };
}

/**
 * Returns dots of a constant size on screen. They are circles because hundreds of markers would
 * slow the map. Cells older than the last band, which an offline cache can hold, are omitted.
 */
export function createStrikeCircles(
  cells: readonly StrikeCell[],
  metersPerPoint: number,
  theme: Theme,
): MapCircle[] {
  return cells.flatMap(({ lat, lng, count, latestAt, isSimulated }) => {
    const ageHours = (Date.now() - Date.parse(latestAt)) / MS_PER_HOUR;
    const band = STRIKE_AGE_BANDS.find(({ maxAgeHours }) => ageHours <= maxAgeHours);
    if (!band) {
      return [];
    }
    const dotRadius = Math.min(MIN_DOT_RADIUS + 2.5 * Math.log10(count), MAX_DOT_RADIUS);
    return {
      id: `strike:${lat}:${lng}:${isSimulated}`,
      center: { lat, lng },
      radiusM: dotRadius * metersPerPoint,
      ...getStrikeColors(band.opacity, theme),
    };
  });
}
