import type { Schemas } from '../../api/types';

export type Study = Schemas['Study'];
export type StudyKind = Schemas['StudyKind'];
export type StudyCalculation = Schemas['StudyCalculation'];
export type StudyDefinition = Schemas['StudyPreviewInput'];
export type ProtectionLevel = Schemas['ProtectionLevel'];

export type LevelCalculation = Schemas['LevelCalculation'];
export type EseCalculation = Schemas['EseCalculation'];
export type ConventionalCalculation = Schemas['ConventionalCalculation'];
export type RiskCalculation = Schemas['RiskCalculation'];

/** Identifies a study that is being written. */
export interface StudyTarget {
  siteId: string;
  kind: StudyKind;
  /** The study that it duplicates. */
  sourceStudyId?: string;
}
