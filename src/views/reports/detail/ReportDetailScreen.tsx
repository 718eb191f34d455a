import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorState, LoadingState, OfflineNotice, Screen } from '../../../components';
import { usePdfFile } from '../../../hooks/reports/usePdfFile';
import type { Report } from '../../../hooks/reports/useReports';
import { buildReportPdfRequest, useReadableReport } from '../../../hooks/reports/useSavedReports';
import type { ScreenProps } from '../../navigation/types';
import { PdfReader, SharePdfButton } from '../PdfReader';
import { RecipientsSheet } from './RecipientsSheet';
import { ReportHeader } from './ReportHeader';

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>): ReactElement {
  const { data: report, isSaved, errorMessage, refresh } = useReadableReport(route.params.reportId);
  if (report) {
    return <ReportContent key={report.id} report={report} isSaved={isSaved} />;
  }
  return (
    <Screen>
      {errorMessage ? <ErrorState message={errorMessage} onRetry={refresh} /> : <LoadingState />}
    </Screen>
  );
}

function ReportContent({ report, isSaved }: { report: Report; isSaved: boolean }): ReactElement {
  const { id: reportId, siteId, title, canManage } = report;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pdf = usePdfFile(buildReportPdfRequest(report, isSaved));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDraft = report.state === 'draft';
  const openSheet = (): void => setIsSheetOpen(true);

  const actions =
    isDraft && siteId ? (
      <>
        <Button
          variant="secondary"
          label={t('common.actions.edit')}
          onPress={() => navigation.navigate('ReportBuilder', { siteId, reportId })}
        />
        <Button label={t('reports.publication.start')} onPress={openSheet} />
      </>
    ) : (
      <>
        {canManage && (
          <Button variant="secondary" label={t('reports.recipients.title')} onPress={openSheet} />
        )}
        <SharePdfButton pdf={pdf} title={title} />
      </>
    );

  return (
    <Screen
      isScrollable={false}
      footer={isDraft && pdf.isOffline && <OfflineNotice lastUpdatedAt={pdf.updatedAt} />}
      actions={actions}
    >
      <ReportHeader report={report} isSaved={isSaved} />
      <PdfReader pdf={pdf} title={title} isImmutable={!isDraft} />
      {canManage && (
        <RecipientsSheet
          report={report}
          isVisible={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
