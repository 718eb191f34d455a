import Calculator from 'lucide-react-native/icons/calculator';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { ListRow, useFormat } from '../../../components';
import { useReportSources } from '../../../hooks/reports/useReports';
import { joinDetails } from '../../../utils/text';
import { PagedRows } from '../PagedRows';

export function SourceRow({
  source,
  onPress,
}: {
  source: Schemas['ReportSource'];
  onPress: () => void;
}): ReactElement {
  const { formatDate } = useFormat();
  return (
    <ListRow
      icon={source.kind === 'inspection' ? ClipboardCheck : Calculator}
      title={source.title}
      subtitle={joinDetails([formatDate(source.date), source.authorName])}
      onPress={onPress}
    />
  );
}

export function SourceList({
  siteId,
  onChoose,
}: {
  siteId: string;
  onChoose: (sourceId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedRows
      query={useReportSources(siteId)}
      emptyText={t('reports.builder.noSource')}
      renderRow={(source) => (
        <SourceRow key={source.id} source={source} onPress={() => onChoose(source.id)} />
      )}
    />
  );
}
