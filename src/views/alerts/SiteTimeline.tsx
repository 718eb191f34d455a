import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { EmptyState, ListRow, QueryList, Text, useFormat } from '../../components';
import { useSiteEvents } from '../../hooks/alerts/useSiteHistory';
import { describeEvent } from '../../utils/alerts/describeEvent';
import { formatDayTitle } from '../../utils/dayTitle';
import { SourceCredits } from '../monitoring/SourceCredit';
import { EVENT_ICONS } from './eventKinds';
import { SimulatedBadge } from './SimulatedBadge';

interface SiteTimelineProps {
  siteId: string;
  header: ReactNode;
}

export function SiteTimeline({ siteId, header }: SiteTimelineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function renderEvent(event: Schemas['SiteEvent']): ReactElement {
    const { title, detail } = describeEvent(event.details, t, format);
    const time = (
      <Text variant="small" color="textSecondary">
        {format.formatTime(event.occurredAt)}
      </Text>
    );
    return (
      <ListRow {...EVENT_ICONS[event.kind]} title={title} subtitle={detail} trailing={time}>
        {event.isSimulated && <SimulatedBadge />}
      </ListRow>
    );
  }

  return (
    <QueryList
      query={useSiteEvents(siteId)}
      getKey={(event) => event.id}
      getSectionTitle={(event) => formatDayTitle(event.occurredAt, t, format)}
      renderItem={renderEvent}
      header={header}
      footer={<SourceCredits />}
      empty={
        <EmptyState
          icon={CloudLightning}
          title={t('alerts.history.emptyTimelineTitle')}
          message={t('alerts.history.emptyTimelineMessage')}
        />
      }
    />
  );
}
