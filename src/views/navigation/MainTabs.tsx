import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useMessageNotifications } from '../../hooks/messaging/useMessageNotifications';
import { AlertsScreen } from '../alerts/AlertsScreen';
import { MapScreen } from '../map/MapScreen';
import { ConversationsScreen } from '../messaging/ConversationsScreen';
import { MoreScreen } from '../more/MoreScreen';
import { HomeScreen } from '../sites/HomeScreen';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactElement {
  useMessageNotifications();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Alerts" component={AlertsScreen} />
      <Tabs.Screen name="Messages" component={ConversationsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
