import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Menu from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createStyles,
  fonts,
  Icon,
  radius,
  spacing,
  Text,
  TOUCH_TARGET,
  Touchable,
} from '../../components';
import { useUnreadAlertCount } from '../../hooks/alerts/useUnreadAlertCount';
import { useUnreadMessageCount } from '../../hooks/messaging/useUnreadMessageCount';
import { SyncBanner } from '../sync/SyncBanner';
import type { TabParams } from './types';

type TabName = keyof TabParams;

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Home: House,
  Map: MapIcon,
  Alerts: Bell,
  Messages: MessageCircle,
  More: Menu,
};
const MAX_BADGE_COUNT = 99;
/** Five labels must fit 320 points. iOS shows a larger one on a long press. */
const MAX_FONT_SCALE = 1.15;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  unreadCount?: number;
  onPress: () => void;
}

function TabButton({ name, isSelected, unreadCount = 0, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`navigation.tabs.${name}`);
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        unreadCount > 0 ? t('navigation.unreadTab', { label, count: unreadCount }) : label
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon icon={TAB_ICONS[name]} color={color} size={22} />
        {unreadCount > 0 && (
          <View style={styles.badgeAnchor}>
            <View style={styles.badge}>
              <Text color="surface" allowFontScaling={false} style={styles.badgeText} isCentered>
                {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
              </Text>
            </View>
          </View>
        )}
      </View>
      <Text
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const unreadCounts: Partial<Record<TabName, number>> = {
    Alerts: useUnreadAlertCount(),
    Messages: useUnreadMessageCount(),
  };
  const padding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View>
      <SyncBanner />
      <View role="tablist" style={[styles.bar, padding]}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as TabName}
            isSelected={index === state.index}
            unreadCount={unreadCounts[name as TabName]}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: TOUCH_TARGET,
    minHeight: 56,
  },
  label: {
    minWidth: TOUCH_TARGET,
    textAlign: 'center',
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
  },
  selectedLabel: { fontFamily: fonts.semiBold },
  badgeAnchor: { position: 'absolute', top: -spacing.xs, left: 14, width: 36 },
  badge: {
    alignSelf: 'flex-start',
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.alert,
  },
  badgeText: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 18 },
}));
