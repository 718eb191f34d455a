import type { Coordinate } from '../../services/mapView';
import type { Timestamp } from '../../utils/dates';

/** One strike, or several that the server aggregated. */
export interface StrikeCell extends Coordinate {
  count: number;
  latestAt: string;
  isSimulated: boolean;
}

export interface StrikeOverlay {
  /** The last 24 hours; `undefined` until the first load succeeds. */
  cells: readonly StrikeCell[] | undefined;
  /** True while `cells` are still those of the previous bounds. */
  isPreviousArea?: boolean;
  lastUpdatedAt?: Timestamp;
  isOffline: boolean;
  /** Present when the last load failed. */
  errorMessage?: string;
  refresh: () => Promise<unknown>;
}

/** A hazard that is forecast around a position. */
export interface ForecastArea extends Coordinate {
  id: string;
  kind: 'storm' | 'wind' | 'hail';
  radiusM: number;
  startsAt: string;
  isSimulated: boolean;
}

export interface ForecastOverlay {
  areas: readonly ForecastArea[];
}
