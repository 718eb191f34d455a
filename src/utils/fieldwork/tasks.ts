import type { Defect, Inspection, Installation, Schemas } from '../../api/types';
import { countDaysBetween } from '../dates';

type Assignee = Schemas['Assignee'];

interface TaskBase {
  id: string;
  dueOn: string;
  assignees: readonly Assignee[];
}

export type Task = TaskBase &
  (
    | { kind: 'defect'; defect: Defect }
    | { kind: 'inspection'; installation: Installation; ongoingInspection?: Inspection }
  );

export type DuePeriod = 'overdue' | 'soon' | 'later';

/** The two values of an assignee filter that are not a user id. */
export const ANY_ASSIGNEE = 'any';
export const NO_ASSIGNEE = 'none';

// The longest month, so that a check after a strike is never listed as `later`.
const SOON_DAY_COUNT = 31;

function createDefectTask(defect: Defect): Task {
  const { id, dueOn, assigneeId, assigneeName } = defect;
  const assignees =
    assigneeId && assigneeName ? [{ id: assigneeId, displayName: assigneeName }] : [];
  return { kind: 'defect', id, dueOn, assignees, defect };
}

function createInspectionTask(installation: Installation, ongoingInspection?: Inspection): Task {
  const { id, nextInspectionOn, assignees } = installation;
  return {
    kind: 'inspection',
    id,
    dueOn: nextInspectionOn,
    assignees,
    installation,
    ongoingInspection,
  };
}

/** `YYYY-MM-DD` strings sort in date order. */
export function compareDueDates(
  first: { id: string; dueOn: string },
  second: { id: string; dueOn: string },
): number {
  const isEarlier =
    first.dueOn === second.dueOn ? first.id < second.id : first.dueOn < second.dueOn;
  return isEarlier ? -1 : 1;
}

/** Returns each open defect and the next inspection of each installation, earliest first. */
export function buildTasks(
  defects: readonly Defect[],
  installations: readonly Installation[],
  inspections: readonly Inspection[],
): Task[] {
  const openDefects = defects.filter(({ state }) => state === 'open');
  // Drafts and unsynced inspections are the ones without a verdict.
  const ongoingByInstallation = new Map(
    inspections
      .filter(({ verdict }) => !verdict)
      .map((inspection) => [inspection.installationId, inspection]),
  );
  const inspectionTasks = installations.map((installation) =>
    createInspectionTask(installation, ongoingByInstallation.get(installation.id)),
  );
  return [...openDefects.map(createDefectTask), ...inspectionTasks].sort(compareDueDates);
}

export function filterByAssignee(tasks: readonly Task[], filter: string): readonly Task[] {
  if (filter === ANY_ASSIGNEE) {
    return tasks;
  }
  return tasks.filter(({ assignees }) =>
    filter === NO_ASSIGNEE ? assignees.length === 0 : assignees.some(({ id }) => id === filter),
  );
}

export function listAssignees(tasks: readonly Task[]): Assignee[] {
  const assigneesById = new Map(
    tasks.flatMap(({ assignees }) => assignees).map((assignee) => [assignee.id, assignee]),
  );
  return [...assigneesById.values()].sort((first, second) =>
    first.displayName.localeCompare(second.displayName),
  );
}

export function getDuePeriod(dueOn: string, today: string): DuePeriod {
  if (dueOn < today) {
    return 'overdue';
  }
  return countDaysBetween(today, dueOn) <= SOON_DAY_COUNT ? 'soon' : 'later';
}
