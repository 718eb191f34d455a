import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountBadge, ListGroup, ListRow, Section } from '../../components';
import { useSiteUnreadCount } from '../../hooks/messaging/useUnreadMessageCount';
import { useCachedRecord } from '../../hooks/records/useRecord';
import { isSynced } from '../../utils/records';

export function SiteContactSection({ siteId }: { siteId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useCachedRecord('site', siteId);
  const unreadCount = useSiteUnreadCount(siteId);
  if (!site || !isSynced(site)) {
    return null;
  }
  const hasDefects = site.openDefectCount > 0;

  return (
    <Section title={t('messaging.contact.title')}>
      <ListGroup>
        <ListRow
          icon={MessageCircle}
          title={t('messaging.contact.siteConversation')}
          subtitle={t('messaging.contact.siteConversationHint')}
          trailing={unreadCount > 0 && <CountBadge count={unreadCount} />}
          hasChevron
          onPress={() => navigation.navigate('SiteConversation', { siteId })}
        />
        {site.permissions.canEdit && !site.permissions.canWork && (
          <ListRow
            icon={Search}
            iconTone={hasDefects ? 'defect' : 'primary'}
            title={t('messaging.contact.findProfessional')}
            subtitle={t(
              hasDefects
                ? 'messaging.contact.repairHint'
                : 'messaging.contact.findProfessionalHint',
            )}
            onPress={() =>
              navigation.navigate('Directory', { siteId, skill: hasDefects ? 'repair' : undefined })
            }
          />
        )}
      </ListGroup>
    </Section>
  );
}
