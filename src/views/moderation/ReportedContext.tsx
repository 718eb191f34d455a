import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { createStyles, radius, spacing, Stack, useFormat } from '../../components';
import { joinDetails } from '../../utils/text';
import { MessageBody } from '../messaging/thread/MessageBody';
import { MessageColumn, MessageStatus } from '../messaging/thread/MessageLayout';

/** The reported message, highlighted among those around it. */
export function ReportedContext({
  report,
  messages,
}: Schemas['MessageReportDetail']): ReactElement {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormat();
  const styles = useStyles();
  return (
    <Stack>
      {messages.map((message) => {
        const isReported = message.id === report.messageId;
        return (
          <View key={message.id} style={isReported && styles.reported}>
            <MessageColumn isOwn={false}>
              <MessageStatus
                text={joinDetails([message.senderName, formatShortDateTime(message.sentAt)])}
              />
              <MessageBody message={message} isOwn={false} />
              {isReported && (
                <MessageStatus icon={Flag} color="alert" text={t('messaging.moderation.report')} />
              )}
            </MessageColumn>
          </View>
        );
      })}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  reported: {
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.alertContainer,
  },
}));
