import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, useFormat } from '../../../components';
import { countDaysBetween, getToday } from '../../../utils/dates';

interface DueLineProps {
  dueOn: string;
  assigneeName?: string;
}

export function DueLine({ dueOn, assigneeName }: DueLineProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const lateDayCount = countDaysBetween(dueOn, getToday());
  const isLate = lateDayCount > 0;
  const deadline = isLate
    ? t('tasks.daysLate', { count: lateDayCount })
    : t('tasks.dueOn', { date: formatShortDate(dueOn) });
  return (
    <Text variant="caption" color="textSecondary">
      <Text variant={isLate ? 'captionStrong' : 'caption'} color={isLate ? 'due' : 'text'}>
        {deadline}
      </Text>
      {assigneeName ? ` · ${assigneeName}` : null}
    </Text>
  );
}
