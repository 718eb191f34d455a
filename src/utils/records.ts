/** False for a record created on this phone that the server has not confirmed yet. */
export function isSynced(record: { version: number }): boolean {
  return record.version > 0;
}
