import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, Icon, radius, spacing, Text, Touchable, useFormat } from '../../components';
import { useUnreadAlerts } from '../../hooks/alerts/useUnreadAlerts';
import { describeEvent } from '../../utils/alerts/describeEvent';
import { joinDetails } from '../../utils/text';
import { EVENT_ICONS } from './eventKinds';

/** The server stops counting here. */
const MAX_UNREAD_COUNT = 100;

export function UnreadAlertsCard(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const unread = useUnreadAlerts();
  if (!unread?.mostUrgent) {
    return null;
  }

  const { count, mostUrgent: alert } = unread;
  const { strike } = alert.details;
  const hasOnlyGroundStrikes = strike && strike.groundStrikeCount === strike.strikeCount;
  const details = hasOnlyGroundStrikes
    ? [
        t('alerts.card.nearestStrike', {
          distance: format.formatDistance(strike.nearestDistanceM),
        }),
        format.formatShortDateTime(strike.lastStrikeAt),
      ]
    : [describeEvent(alert.details, t, format).title, alert.siteName];

  return (
    <Touchable
      style={styles.card}
      onPress={() => navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true })}
    >
      <Icon icon={EVENT_ICONS[alert.kind].icon} color="accent" size={24} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color="onInverse">
          {t(count < MAX_UNREAD_COUNT ? 'alerts.card.unread' : 'alerts.card.unreadOverflow', {
            count,
          })}
        </Text>
        <Text variant="caption" color="onInverseSecondary">
          {joinDetails([...details, alert.isSimulated && t('alerts.simulated')])}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="onInverse" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
  },
  text: { flex: 1 },
}));
