import type { ApiClient } from '../../api/client';
import type { User } from '../../api/types';

/** A request body without the `id` and `version` that the queue adds. */
export type InputFields<Input> = Omit<Input, 'id' | 'version'>;

/** The `baseVersion` of a write that creates its record. */
export const NEW_RECORD_VERSION = 0;

export interface RecordWrite<Input> {
  /** Sent as the idempotency key. */
  id: string;
  recordId: string;
  siteId: string;
  /** Every editable field, not only the changed ones. */
  input: Input;
  /** The version that the user edited. */
  baseVersion: number;
  queuedAt: string;
}

/** How one kind of record is read, written and displayed while its write is pending. */
export interface RecordDefinition<Item, Input> {
  /** The fields that are compared after a version conflict. */
  editableFields: readonly (keyof Input & keyof Item & string)[];
  /** Fetches the records kept for offline use: those of one site, or of every visible site. */
  fetchList(api: ApiClient, siteId?: string): Promise<Item[]>;
  fetchRecord(api: ApiClient, id: string): Promise<Item>;
  sendWrite(api: ApiClient, write: RecordWrite<Input>): Promise<Item>;
  /** Absent when a deletion needs a connection. */
  sendDeletion?(api: ApiClient, id: string): Promise<unknown>;
  /** `record` is the last confirmed state; it is absent for a new record. */
  applyWrite(write: RecordWrite<Input>, record: Item | undefined, user: User): Item;
}

export function buildCreateRequest<Input>(write: RecordWrite<Input>): {
  body: Input & { id: string };
} {
  return { body: { ...write.input, id: write.recordId } };
}

export function buildUpdateRequest<Input>(write: RecordWrite<Input>): {
  params: { path: { id: string }; header: { 'Idempotency-Key': string } };
  body: Input & { version: number };
} {
  return {
    params: { path: { id: write.recordId }, header: { 'Idempotency-Key': write.id } },
    body: { ...write.input, version: write.baseVersion },
  };
}

/** Drops the fields that a write replaces, so that one absent from its input appears cleared. */
export function omitFields<Item extends object, Field extends keyof Item & string>(
  record: Item,
  fields: readonly Field[],
): Omit<Item, Field> {
  const remainder = { ...record };
  fields.forEach((field) => delete remainder[field]);
  return remainder;
}
