import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, Row, Text, useFormat } from '../../components';
import type { Report } from '../../hooks/reports/useReports';
import { joinDetails } from '../../utils/text';

/** The number, revision and date of a report, with a badge unless it is a current one. */
export function ReportStatus({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Row gap="sm" isWrapping>
      {report.state === 'draft' && <Badge tone="neutral" label={t('reports.draft')} />}
      {report.supersededAt ? <Badge tone="due" label={t('reports.superseded')} /> : null}
      <Text variant="caption" color="textSecondary">
        {joinDetails([
          report.number && t('reports.number', { number: report.number }),
          report.revision > 1 && t('reports.revision', { revision: report.revision }),
          formatDate(report.publishedOn ?? report.createdAt),
        ])}
      </Text>
    </Row>
  );
}

export function ReportRow({
  report,
  hasSiteName = false,
}: {
  report: Report;
  hasSiteName?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const isDraft = report.state === 'draft';
  return (
    <ListRow
      icon={isDraft ? FilePen : FileCheck}
      iconTone={isDraft || report.supersededAt ? 'neutral' : 'primary'}
      title={report.title}
      subtitle={joinDetails([
        hasSiteName && report.siteName,
        !report.canManage && report.authorName,
      ])}
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
    >
      <ReportStatus report={report} />
    </ListRow>
  );
}
