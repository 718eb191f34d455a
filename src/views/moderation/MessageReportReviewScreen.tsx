import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import {
  AsyncContent,
  Button,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  useOverlays,
} from '../../components';
import { useMessageReport, useModerationActions } from '../../hooks/moderation/useModeration';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../navigation/types';
import { ReasonDialog } from './ReasonDialog';
import { ReportedContext } from './ReportedContext';

function MessageReportReview({ report, messages }: Schemas['MessageReportDetail']): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation, showToast } = useOverlays();
  const { decideReport } = useModerationActions();
  const [isUpholding, setIsUpholding] = useState(false);
  const names = { sender: report.senderName, reporter: report.reporterName };

  async function submitDecision(input: Schemas['MessageReportDecisionInput']): Promise<void> {
    await decideReport(report.id, input);
    showToast(t('messaging.moderation.decided'));
    navigation.goBack();
  }

  const dismissal = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('messaging.moderation.dismissTitle'),
      message: t('messaging.moderation.dismissMessage', names),
      confirmLabel: t('common.actions.confirm'),
    });
    if (isConfirmed) {
      await submitDecision({ decision: 'dismiss' });
    }
  });

  return (
    <Screen
      footer={dismissal.errorMessage && <Notice tone="alert" message={dismissal.errorMessage} />}
      actions={
        <>
          <Button
            variant="secondary"
            label={t('messaging.moderation.dismiss')}
            onPress={dismissal.run}
          />
          <Button
            variant="danger"
            label={t('messaging.moderation.uphold')}
            onPress={() => setIsUpholding(true)}
          />
        </>
      }
    >
      <ListGroup>
        <ListRow
          icon={Flag}
          iconTone="alert"
          title={t(`messaging.report.reasons.${report.reason}`)}
          subtitle={t('messaging.moderation.reportedBy', { name: report.reporterName })}
          detail={report.comment}
        />
      </ListGroup>
      <ReportedContext report={report} messages={messages} />
      <Notice tone="neutral" message={t('messaging.moderation.contextHint')} />
      <ReasonDialog
        isVisible={isUpholding}
        title={t('messaging.moderation.uphold')}
        message={t('messaging.moderation.upholdMessage', names)}
        onConfirm={(reason) => submitDecision({ decision: 'uphold', reason })}
        onClose={() => setIsUpholding(false)}
      />
    </Screen>
  );
}

export function MessageReportReviewScreen({
  route,
}: ScreenProps<'MessageReportReview'>): ReactElement {
  const { data, errorMessage, refresh } = useMessageReport(route.params.reportId);
  return (
    <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
      {(detail) => <MessageReportReview {...detail} />}
    </AsyncContent>
  );
}
