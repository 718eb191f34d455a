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
import { useFinishReview } from './useFinishReview';

function MessageReportReview({ report, messages }: Schemas['MessageReportDetail']): ReactElement {
  const { t } = useTranslation();
  const finishReview = useFinishReview();
  const { askConfirmation } = useOverlays();
  const { decideReport } = useModerationActions();
  const [isUpholding, setIsUpholding] = useState(false);
  const names = { sender: report.senderName, reporter: report.reporterName };

  const dismissal = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('messaging.moderation.dismissTitle'),
      message: t('messaging.moderation.dismissMessage', names),
      confirmLabel: t('common.actions.confirm'),
    });
    if (isConfirmed) {
      await decideReport(report.id, { decision: 'dismiss' });
      finishReview();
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
        onConfirm={(reason) => decideReport(report.id, { decision: 'uphold', reason })}
        onConfirmed={finishReview}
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
