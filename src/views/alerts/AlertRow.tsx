import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { createStyles, ListRow, radius, spacing, Text, useFormat } from '../../components';
import { describeEvent } from '../../utils/alerts/describeEvent';
import { joinDetails } from '../../utils/text';
import { EVENT_ICONS } from './eventKinds';
import { SimulatedBadge } from './SimulatedBadge';

interface AlertRowProps {
  alert: Schemas['Alert'];
  onPress: () => void;
}

export function AlertRow({ alert, onPress }: AlertRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { title, detail } = describeEvent(alert.details, t, format);
  const { icon, iconTone } = EVENT_ICONS[alert.kind];
  const time = format.formatTime(alert.occurredAt);
  const isUnread = alert.readAt === undefined;

  return (
    <ListRow
      icon={icon}
      iconTone={isUnread ? iconTone : 'neutral'}
      title={alert.siteName}
      detail={title}
      accessibilityLabel={joinDetails([
        alert.siteName,
        isUnread && t('alerts.list.unread'),
        alert.isSimulated && t('alerts.simulated'),
        title,
        detail,
        time,
      ])}
      trailing={
        <View style={styles.trailing}>
          <Text variant="small" color="textSecondary">
            {time}
          </Text>
          {isUnread && <View style={styles.unreadDot} />}
        </View>
      }
      onPress={onPress}
    >
      {detail ? (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {alert.isSimulated && <SimulatedBadge />}
    </ListRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  trailing: { alignItems: 'flex-end', gap: spacing.sm },
  unreadDot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
