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

/** Returns one row for each site, those that the import changes first. */
export function listSiteRows(rows: readonly ImportRow[]): ImportRow[] {
  const { create, update, unchanged } = groupRows(rows);
  const rowsBySite = new Map<string, ImportRow>();
  for (const row of update.concat(unchanged)) {
    const { externalReference, name, address, lat, lng } = row.site;
    const key = [externalReference, name, address, lat, lng].join('\n');
    rowsBySite.set(key, rowsBySite.get(key) ?? row);
  }
  return [...create, ...rowsBySite.values()];
}
