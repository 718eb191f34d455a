import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { EmptyState, ListRow, QueryList, Sheet } from '../../../components';
import { useReports } from '../../../hooks/reports/useReports';
import { ReportStatus } from '../../reports/ReportRow';

function PublishedReports({
  onPress,
}: {
  onPress: (report: Schemas['Report']) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryList
      query={useReports({ category: 'published' })}
      getKey={({ id }) => id}
      renderItem={(report) => (
        <ListRow
          icon={FileText}
          title={report.title}
          subtitle={report.siteName}
          hasChevron={false}
          onPress={() => onPress(report)}
        >
          <ReportStatus report={report} />
        </ListRow>
      )}
      empty={
        <EmptyState
          icon={FileText}
          title={t('messaging.composer.noReportsTitle')}
          message={t('messaging.composer.noReportsMessage')}
        />
      }
    />
  );
}

interface ReportPickerProps {
  isVisible: boolean;
  onPick: (report: Schemas['AttachedReport']) => void;
  onClose: () => void;
}

export function ReportPicker({ onPick, ...sheetProps }: ReportPickerProps): ReactElement {
  const { t } = useTranslation();

  function pickReport({ id, title, number = '' }: Schemas['Report']): void {
    onPick({ id, title, number });
    sheetProps.onClose();
  }

  return (
    <Sheet title={t('messaging.composer.attachReport')} isScrollable={false} {...sheetProps}>
      <PublishedReports onPress={pickReport} />
    </Sheet>
  );
}
