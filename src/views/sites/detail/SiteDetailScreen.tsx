import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../../api/types';
import { IconButton } from '../../../components';
import { SiteTeamTab } from '../../accounts/SiteTeamTab';
import { SiteEventsTab } from '../../alerts/SiteEventsTab';
import type { ScreenProps } from '../../navigation/types';
import { SiteDocumentsTab } from '../../reports/SiteDocumentsTab';
import type { SiteTab } from '../routes';
import { SiteLoader } from '../SiteLoader';
import { OverviewTab } from './OverviewTab';
import { SiteTabBar } from './SiteTabBar';

const Tabs = createMaterialTopTabNavigator<Record<SiteTab, undefined>>();

interface SiteTabsProps {
  site: Site;
  initialTab: SiteTab;
  onRefresh: () => Promise<void>;
}

function SiteTabs({ site, initialTab, onRefresh }: SiteTabsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'SiteDetail'>['navigation']>();

  useLayoutEffect(() => {
    const shareButton = (
      <IconButton
        icon={Share2}
        label={t('sites.detail.share')}
        onPress={() => navigation.navigate('ShareSite', { siteId: site.id })}
      />
    );
    navigation.setOptions({
      title: site.name,
      headerRight: site.permissions.canManage ? () => shareButton : undefined,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, site, t]);

  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      backBehavior="none"
      screenOptions={{ lazy: true }}
      tabBar={(props) => <SiteTabBar {...props} />}
    >
      <Tabs.Screen name="overview">
        {() => <OverviewTab site={site} onRefresh={onRefresh} />}
      </Tabs.Screen>
      <Tabs.Screen name="events">{() => <SiteEventsTab siteId={site.id} />}</Tabs.Screen>
      <Tabs.Screen name="documents">{() => <SiteDocumentsTab siteId={site.id} />}</Tabs.Screen>
      <Tabs.Screen name="team">{() => <SiteTeamTab siteId={site.id} />}</Tabs.Screen>
    </Tabs.Navigator>
  );
}

export function SiteDetailScreen({ route }: ScreenProps<'SiteDetail'>): ReactElement {
  const { siteId, tab = 'overview' } = route.params;
  // A link can change the parameters of the open screen; the key then resets its tabs.
  return (
    <SiteLoader key={`${siteId}:${tab}`} siteId={siteId}>
      {(site, refresh) => <SiteTabs site={site} initialTab={tab} onRefresh={refresh} />}
    </SiteLoader>
  );
}
