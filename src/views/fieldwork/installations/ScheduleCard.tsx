import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Installation } from '../../../api/types';
import { Card, Columns, Metric, Notice, useFormat } from '../../../components';
import { useCachedRecord } from '../../../hooks/records/useRecord';
import { countDaysBetween, getToday } from '../../../utils/dates';
import { isSynced } from '../../../utils/records';

export function ScheduleCard({ installation }: { installation: Installation }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const site = useCachedRecord('site', installation.siteId);
  const { lastInspectionOn, nextInspectionOn, uninspectedStrikeAt, strikeDueOn } = installation;
  const hasDueDate = isSynced(installation);
  const lateDayCount = hasDueDate ? countDaysBetween(nextInspectionOn, getToday()) : 0;
  return (
    <Card title={site?.name}>
      <Columns minColumnWidth={110}>
        <Metric
          label={t('installations.fields.lastInspectionOn')}
          value={
            lastInspectionOn ? formatDate(lastInspectionOn) : t('installations.schedule.never')
          }
        />
        <Metric
          label={t('installations.schedule.next')}
          value={hasDueDate ? formatDate(nextInspectionOn) : t('installations.schedule.afterSync')}
        />
      </Columns>
      {lateDayCount > 0 && (
        <Notice tone="due" title={t('tasks.daysLate', { count: lateDayCount })} />
      )}
      {uninspectedStrikeAt && strikeDueOn ? (
        <Notice
          tone="due"
          icon={Zap}
          title={t('installations.schedule.strikeTitle')}
          message={t('installations.schedule.strikeMessage', {
            strikeDate: formatDate(uninspectedStrikeAt),
            dueDate: formatDate(strikeDueOn),
          })}
        />
      ) : null}
    </Card>
  );
}
