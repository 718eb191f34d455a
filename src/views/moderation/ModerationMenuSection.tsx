import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListGroup, ListRow, Section } from '../../components';
import { useListings, useMessageReports } from '../../hooks/moderation/useModeration';
import type { PagedQueryResult } from '../../hooks/usePagedQuery';

function renderQueueLength({ data = [], hasMore }: PagedQueryResult<unknown>): ReactNode {
  return data.length > 0 && <Badge tone="due" label={`${data.length}${hasMore ? '+' : ''}`} />;
}

export function ModerationMenuSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingListings = useListings('pending', '');
  const openReports = useMessageReports();
  return (
    <Section title={t('messaging.moderation.title')}>
      <ListGroup>
        <ListRow
          icon={BadgeCheck}
          title={t('directory.review.listTitle')}
          trailing={renderQueueLength(pendingListings)}
          hasChevron
          onPress={() => navigation.navigate('ListingQueue')}
        />
        <ListRow
          icon={Flag}
          title={t('messaging.moderation.reports')}
          trailing={renderQueueLength(openReports)}
          hasChevron
          onPress={() => navigation.navigate('MessageReportQueue')}
        />
        <ListRow
          icon={Ban}
          title={t('messaging.moderation.suspensions')}
          onPress={() => navigation.navigate('Suspensions')}
        />
        <ListRow
          icon={ScrollText}
          title={t('messaging.moderation.log')}
          onPress={() => navigation.navigate('ModerationLog')}
        />
      </ListGroup>
    </Section>
  );
}
