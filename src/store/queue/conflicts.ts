import { dequal } from 'dequal';
import type { Schemas } from '../../api/types';
import { type InputOf, recordDefinitions, type RecordKind, type RecordOf } from '../records/kinds';

export type ConflictSide = 'local' | 'server';

export interface Conflict<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  input: InputOf<Kind>;
  /** The record before either side changed it, when the phone has it. */
  base?: RecordOf<Kind>;
  local: RecordOf<Kind>;
  server: RecordOf<Kind>;
}

export interface FieldDifference {
  /** A field name, or the key of a checklist item. */
  name: string;
  /** The server's value when only the server changed the field; otherwise the user's. */
  defaultSide: ConflictSide;
  isChangedOnBothSides: boolean;
}

type Fields = Record<string, unknown> & { items?: Schemas['InspectionItem'][] };

/** Fields that only make sense together are chosen together, under the first one's name. */
const FIELD_GROUPS = [
  ['lat', 'lng', 'locationPrecision'],
  ['counterReading', 'counterReadAt'],
];

function getFieldGroup(name: string): string[] {
  return FIELD_GROUPS.find((group) => group.includes(name)) ?? [name];
}

function listItemKeys({ local, server }: Conflict): string[] {
  const items = [local, server].flatMap((record: Fields) => record.items ?? []);
  return [...new Set(items.map((item) => item.key))];
}

function readField(record: Fields, name: string): unknown[] {
  const item = record.items?.find(({ key }) => key === name);
  return item ? [item] : getFieldGroup(name).map((field) => record[field]);
}

export function listDifferences(conflict: Conflict): FieldDifference[] {
  const { kind, base, local, server } = conflict;
  const names = recordDefinitions[kind].editableFields.flatMap((field) =>
    field === 'items' ? listItemKeys(conflict) : getFieldGroup(field)[0],
  );
  const isDifferent = (first: Fields | undefined, second: Fields, name: string): boolean =>
    !first || !dequal(readField(first, name), readField(second, name));

  return [...new Set(names)]
    .filter((name) => isDifferent(local, server, name))
    .map((name) => ({
      name,
      defaultSide: isDifferent(base, local, name) ? 'local' : 'server',
      isChangedOnBothSides: isDifferent(base, local, name) && isDifferent(base, server, name),
    }));
}

/** Returns the user's input, with the server's value for each difference in `serverNames`. */
export function mergeConflict<Kind extends RecordKind>(
  conflict: Conflict<Kind>,
  serverNames: readonly string[],
): InputOf<Kind> {
  const input: Fields = conflict.input;
  const server: Fields = conflict.server;
  const itemKeys = listItemKeys(conflict);
  const serverFields = serverNames
    .filter((name) => !itemKeys.includes(name))
    .flatMap(getFieldGroup);
  const changes: Fields = Object.fromEntries(serverFields.map((field) => [field, server[field]]));
  if (input.items) {
    changes.items = itemKeys.flatMap(
      (key) =>
        (serverNames.includes(key) ? server : input).items?.find((item) => item.key === key) ?? [],
    );
  }
  return { ...conflict.input, ...changes };
}
