import type { Schemas } from '../../api/types';
import type { Coordinate } from '../../services/mapView';

export type ImportRow = Schemas['ImportRow'];

export const ROW_FILTERS = ['all', 'invalid', 'warning', 'create', 'update', 'unchanged'] as const;
export type RowFilter = (typeof ROW_FILTERS)[number];

/** Returns the rows of each filter in file order, except that `all` has errors and warnings first. */
export function groupRows(rows: readonly ImportRow[]): Record<RowFilter, ImportRow[]> {
  const invalid = rows.filter((row) => row.action === 'invalid');
  const warning = rows.filter((row) => row.warnings.length > 0);
  const others = rows.filter((row) => row.action !== 'invalid' && row.warnings.length === 0);
  return {
    all: invalid.concat(warning, others),
    invalid,
    warning,
    create: rows.filter((row) => row.action === 'create'),
    update: rows.filter((row) => row.action === 'update'),
    unchanged: rows.filter((row) => row.action === 'unchanged'),
  };
}

/** Returns where the row's site will be. An invalid row places no site. */
export function getCoordinate({ action, site: { lat, lng } }: ImportRow): Coordinate | undefined {
  return action === 'invalid' || lat === undefined || lng === undefined ? undefined : { lat, lng };
}
