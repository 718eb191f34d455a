import type { Defect, Inspection, Installation, Schemas, Site } from '../../api/types';
import { defectDefinition } from './defectDefinition';
import type { RecordDefinition } from './definition';
import { inspectionDefinition, type InspectionFields } from './inspectionDefinition';
import { installationDefinition, type InstallationFields } from './installationDefinition';
import { siteDefinition, type SiteFields } from './siteDefinition';

interface RecordsByKind {
  site: Site;
  installation: Installation;
  inspection: Inspection;
  defect: Defect;
}

interface InputsByKind {
  site: SiteFields;
  installation: InstallationFields;
  inspection: InspectionFields;
  defect: Schemas['DefectFixInput'];
}

/** The records that are cached for offline use and written through the queue. */
export type RecordKind = keyof RecordsByKind;
export type RecordOf<Kind extends RecordKind> = RecordsByKind[Kind];
export type InputOf<Kind extends RecordKind> = InputsByKind[Kind];

export const recordDefinitions: {
  [Kind in RecordKind]: RecordDefinition<RecordOf<Kind>, InputOf<Kind>>;
} = {
  site: siteDefinition,
  installation: installationDefinition,
  inspection: inspectionDefinition,
  defect: defectDefinition,
};

export const RECORD_KINDS = Object.keys(recordDefinitions) as RecordKind[];

export function getSiteId(record: RecordOf<RecordKind>): string {
  return 'siteId' in record ? record.siteId : record.id;
}
