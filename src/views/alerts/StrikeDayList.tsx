import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { EmptyState, ListRow, QueryList, Text, useFormat } from '../../components';
import { useStrikeDays } from '../../hooks/alerts/useSiteHistory';
import { describeStrikes } from '../../utils/alerts/describeEvent';
import { SourceCredits } from '../monitoring/SourceCredit';
import { SimulatedBadge } from './SimulatedBadge';

interface StrikeDayListProps {
  siteId: string;
  header: ReactNode;
}

export function StrikeDayList({ siteId, header }: StrikeDayListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function renderDay(strikeDay: Schemas['StrikeDay']): ReactElement {
    const { title, detail } = describeStrikes(strikeDay, t, format);
    return (
      <ListRow title={title} detail={detail}>
        <Text variant="caption" color="textSecondary">
          {t('alerts.history.source', { source: strikeDay.sourceLabel ?? strikeDay.source })}
        </Text>
        {strikeDay.isSimulated && <SimulatedBadge />}
      </ListRow>
    );
  }

  return (
    <QueryList
      query={useStrikeDays(siteId)}
      getKey={({ day, source, isSimulated }) => `${day}/${source}/${isSimulated}`}
      getSectionTitle={({ day }) => format.formatDate(day)}
      renderItem={renderDay}
      header={header}
      footer={<SourceCredits />}
      empty={
        <EmptyState
          icon={CalendarDays}
          title={t('alerts.history.emptyDaysTitle')}
          message={t('alerts.history.emptyDaysMessage')}
        />
      }
    />
  );
}
