import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, EmptyState, OfflineNotice, PagedList, Screen } from '../../../components';
import { useTasks } from '../../../hooks/fieldwork/useTasks';
import { useUser } from '../../../hooks/useSession';
import { getToday } from '../../../utils/dates';
import {
  ANY_ASSIGNEE,
  filterByAssignee,
  getDuePeriod,
  listAssignees,
  NO_ASSIGNEE,
  type Task,
} from '../../../utils/fieldwork/tasks';
import { StormChecksSection } from '../../monitoring/StormChecksSection';
import { QueryContent } from '../../shared/QueryContent';
import { DefectRow } from '../defects/DefectRow';
import { InspectionTaskRow } from './InspectionTaskRow';

function renderTask(task: Task): ReactElement {
  return task.kind === 'defect' ? (
    <DefectRow defect={task.defect} hasSiteName />
  ) : (
    <InspectionTaskRow
      installation={task.installation}
      ongoingInspection={task.ongoingInspection}
    />
  );
}

export function TasksScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const query = useTasks();
  const [filter, setFilter] = useState(ANY_ASSIGNEE);
  const assignees = useMemo(() => listAssignees(query.data ?? []), [query.data]);
  const filterOptions = [
    { value: ANY_ASSIGNEE, label: t('tasks.filter.all') },
    { value: user.id, label: t('tasks.filter.mine') },
    ...assignees
      .filter(({ id }) => id !== user.id)
      .map(({ id, displayName }) => ({ value: id, label: displayName })),
    { value: NO_ASSIGNEE, label: t('tasks.unassigned') },
  ];
  const today = getToday();

  return (
    <Screen isScrollable={false}>
      <QueryContent query={query}>
        {(tasks) => (
          <PagedList
            items={filterByAssignee(tasks, filter)}
            getKey={({ id }) => id}
            getSectionTitle={({ dueOn }) => t(`tasks.period.${getDuePeriod(dueOn, today)}`)}
            renderItem={renderTask}
            onRefresh={query.refresh}
            header={
              <>
                {query.isOffline && <OfflineNotice lastUpdatedAt={query.updatedAt} />}
                <StormChecksSection />
                {user.companyId && tasks.length > 0 ? (
                  <ChipRow
                    label={t('tasks.filter.label')}
                    options={filterOptions}
                    value={filter}
                    onChange={setFilter}
                  />
                ) : null}
              </>
            }
            empty={
              <EmptyState
                icon={ListChecks}
                title={t('tasks.emptyTitle')}
                message={t(tasks.length > 0 ? 'tasks.emptyFilterMessage' : 'tasks.emptyMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
