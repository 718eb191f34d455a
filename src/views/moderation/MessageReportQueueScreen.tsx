import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, QueryList, Screen, useFormat } from '../../components';
import { useMessageReports } from '../../hooks/moderation/useModeration';
import { joinDetails } from '../../utils/text';
import type { ScreenProps } from '../navigation/types';

export function MessageReportQueueScreen({
  navigation,
}: ScreenProps<'MessageReportQueue'>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  return (
    <Screen isScrollable={false}>
      <QueryList
        query={useMessageReports()}
        getKey={({ id }) => id}
        renderItem={(report) => (
          <ListRow
            icon={Flag}
            iconTone="alert"
            title={report.senderName}
            subtitle={t('messaging.moderation.reportedBy', { name: report.reporterName })}
            detail={joinDetails([
              t(`messaging.report.reasons.${report.reason}`),
              formatRelativeTime(report.createdAt),
            ])}
            onPress={() => navigation.navigate('MessageReportReview', { reportId: report.id })}
          />
        )}
        empty={
          <EmptyState
            icon={Flag}
            title={t('messaging.moderation.noReportsTitle')}
            message={t('messaging.moderation.noReportsMessage')}
          />
        }
      />
    </Screen>
  );
}
