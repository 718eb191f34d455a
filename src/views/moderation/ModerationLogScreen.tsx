import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, QueryList, Screen, useFormat } from '../../components';
import { useModerationLog } from '../../hooks/moderation/useModeration';
import { joinDetails } from '../../utils/text';

export function ModerationLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <Screen isScrollable={false}>
      <QueryList
        query={useModerationLog()}
        getKey={({ id }) => id}
        renderItem={(entry) => (
          <ListRow
            title={t(`messaging.moderation.actions.${entry.action}`)}
            subtitle={joinDetails([entry.moderatorName, formatDateTime(entry.createdAt)])}
            detail={joinDetails([entry.subjectName, entry.reason])}
          />
        )}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('messaging.moderation.noLogTitle')}
            message={t('messaging.moderation.noLogMessage')}
          />
        }
      />
    </Screen>
  );
}
