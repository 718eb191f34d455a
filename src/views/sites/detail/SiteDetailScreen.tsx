import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';

import type { Site } from '../../../api/types';
import { SiteTeamTab } from '../../accounts/SiteTeamTab';
import { SiteEventsTab } from '../../alerts/SiteEventsTab';
import type { ScreenProps } from '../../navigation/types';
import { SiteDocumentsTab } from '../../reports/SiteDocumentsTab';
import type { SiteTab } from '../routes';
import { SiteLoader } from '../SiteLoader';
import { OverviewTab } from './OverviewTab';
import { SiteHeaderButtons } from './SiteHeaderButtons';
import { SiteTabBar } from './SiteTabBar';

const Tabs = createMaterialTopTabNavigator<Record<SiteTab, undefined>>();

interface SiteTabsProps {
  site: Site;
  initialTab: SiteTab;
  onRefresh: () => Promise<void>;
}

function SiteTabs({ site, initialTab, onRefresh }: SiteTabsProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'SiteDetail'>['navigation']>();

  useLayoutEffect(() => {
    navigation.setOptions({
      title: site.name,
      headerRight: () => <SiteHeaderButtons site={site} />,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, site]);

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
