import type { Schemas } from '../../api/types';

export type ImportField = Schemas['ImportField'];

/** With one of these, a row can update a site without naming or locating it. */
const KEY_FIELDS: ImportField[] = ['siteId', 'externalReference'];
const LOCATION_FIELDS: ImportField[] = ['address', 'postcode', 'town', 'lat', 'coordinates'];

/** Gives `field` to the column at `columnIndex`, and takes it from the column that had it. */
export function assignField(
  fields: readonly ImportField[],
  columnIndex: number,
  field: ImportField,
): ImportField[] {
  const assignedFields = fields.map((other) => (other === field ? 'ignored' : other));
  assignedFields[columnIndex] = field;
  return assignedFields;
}

/** Returns what every row would be refused for lacking. */
export function findMissingColumn(fields: readonly ImportField[]): 'name' | 'location' | undefined {
  if (fields.some((field) => KEY_FIELDS.includes(field))) {
    return undefined;
  }
  if (!fields.includes('name')) {
    return 'name';
  }
  return fields.some((field) => LOCATION_FIELDS.includes(field)) ? undefined : 'location';
}
