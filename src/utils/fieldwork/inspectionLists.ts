import type { Inspection } from '../../api/types';
import { toEpochMs } from '../dates';

export type InspectionResult = 'draft' | 'pending' | 'pass' | 'partial' | 'fail';

/** A final inspection has no verdict until the server has received it. */
export function getInspectionResult({ state, verdict, isPartial }: Inspection): InspectionResult {
  if (state === 'draft') {
    return 'draft';
  }
  return verdict === 'pass' && isPartial ? 'partial' : (verdict ?? 'pending');
}

export function sortLatestFirst(inspections: readonly Inspection[]): Inspection[] {
  return [...inspections].sort(
    (first, second) =>
      second.date.localeCompare(first.date) ||
      toEpochMs(second.updatedAt) - toEpochMs(first.updatedAt),
  );
}

export function findOwnDraft(
  inspections: readonly Inspection[],
  installationId: string,
  userId: string,
): Inspection | undefined {
  return sortLatestFirst(inspections).find(
    (inspection) =>
      inspection.state === 'draft' &&
      inspection.installationId === installationId &&
      inspection.authorId === userId,
  );
}
