import type { Site } from '../../api/types';
import type { RecordDefinition } from './definition';
import { siteDefinition, type SiteFields } from './siteDefinition';

interface RecordsByKind {
  site: Site;
}

interface InputsByKind {
  site: SiteFields;
}

/** The records that are cached for offline use and written through the queue. */
export type RecordKind = keyof RecordsByKind;
export type RecordOf<Kind extends RecordKind> = RecordsByKind[Kind];
export type InputOf<Kind extends RecordKind> = InputsByKind[Kind];

export const recordDefinitions: {
  [Kind in RecordKind]: RecordDefinition<RecordOf<Kind>, InputOf<Kind>>;
} = {
  site: siteDefinition,
};

export const RECORD_KINDS = Object.keys(recordDefinitions) as RecordKind[];
