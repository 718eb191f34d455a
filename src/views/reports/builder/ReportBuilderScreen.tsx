import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  Screen,
  Section,
  Sheet,
} from '../../../components';
import { useReport, useReportSource } from '../../../hooks/reports/useReports';
import { useUser } from '../../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { ReportForm } from './ReportForm';
import { SourceList } from './SourceList';

export function ReportBuilderScreen({
  route,
  navigation,
}: ScreenProps<'ReportBuilder'>): ReactElement {
  const { siteId, reportId } = route.params;
  const { t } = useTranslation();
  const { plan } = useUser();
  const report = useReport(reportId);
  const [chosenSourceId, setChosenSourceId] = useState(route.params.sourceId);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const sourceId = chosenSourceId ?? report.data?.sourceId;
  const source = useReportSource(siteId, sourceId);
  const isReportPending = reportId !== undefined && !report.data;

  function chooseSource(id: string): void {
    setChosenSourceId(id);
    setIsChoosingSource(false);
  }

  if (!plan.reports) {
    const reason = t('reports.builder.planRequired');
    return (
      <Screen>
        <EmptyState
          icon={FileText}
          title={reason}
          action={{
            label: t('studies.new.seePlans'),
            onPress: () => navigation.navigate('Subscription', { reason }),
          }}
        />
      </Screen>
    );
  }
  if (source.data && !isReportPending) {
    return (
      <>
        <ReportForm
          siteId={siteId}
          report={report.data}
          sourceDetail={source.data}
          sourceErrorMessage={source.errorMessage}
          onChangeSource={() => setIsChoosingSource(true)}
        />
        <Sheet
          isVisible={isChoosingSource}
          title={t('reports.builder.source')}
          onClose={() => setIsChoosingSource(false)}
        >
          <SourceList siteId={siteId} onChoose={chooseSource} />
        </Sheet>
      </>
    );
  }
  if (isReportPending || (sourceId && !source.isNotFound)) {
    const { errorMessage, refresh } = isReportPending ? report : source;
    return (
      <Screen>
        {errorMessage ? <ErrorState message={errorMessage} onRetry={refresh} /> : <LoadingState />}
      </Screen>
    );
  }
  return (
    <Screen>
      {source.isNotFound && <Notice tone="due" message={t('reports.builder.sourceMissing')} />}
      <Section title={t('reports.builder.source')}>
        <SourceList siteId={siteId} onChoose={chooseSource} />
      </Section>
    </Screen>
  );
}
