import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import {
  ChipRow,
  EmptyState,
  FloatingButton,
  QueryList,
  Screen,
  SelectSheet,
} from '../../components';
import { useSites } from '../../hooks/records/useSites';
import { useReports } from '../../hooks/reports/useReports';
import { useSavedReports } from '../../hooks/reports/useSavedReports';
import { useUser } from '../../hooks/useSession';
import type { ScreenProps } from '../navigation/types';
import { ReportRow } from './ReportRow';

type Filter = Schemas['ReportCategory'] | 'all' | 'saved';

const READER_FILTERS: Filter[] = ['all', 'saved'];
const AUTHOR_FILTERS: Filter[] = ['all', 'draft', 'published', 'received', 'saved'];

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  const isAuthor = useUser().companyId !== undefined;
  const [filter, setFilter] = useState<Filter>('all');
  const [isChoosingSite, setIsChoosingSite] = useState(false);
  const query = useReports({
    category: filter === 'all' || filter === 'saved' ? undefined : filter,
  });
  const { savedReports } = useSavedReports();
  const siteOptions = (useSites().data ?? [])
    .filter(({ permissions }) => permissions.canWork)
    .map(({ id, name, address }) => ({ value: id, label: name, description: address }));
  const emptyHint = isAuthor && filter !== 'received' ? 'author' : 'reader';

  return (
    <Screen isScrollable={false}>
      <QueryList
        query={filter === 'saved' ? { ...query, data: savedReports, hasMore: false } : query}
        getKey={({ id }) => id}
        renderItem={(report) => <ReportRow report={report} hasSiteName />}
        header={
          <ChipRow
            label={t('reports.title')}
            options={(isAuthor ? AUTHOR_FILTERS : READER_FILTERS).map((value) => ({
              value,
              label: t(`reports.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={
          <EmptyState
            icon={FileText}
            title={t('reports.empty.title')}
            message={t(`reports.empty.${filter === 'saved' ? filter : emptyHint}`)}
          />
        }
        hasFloatingButton={siteOptions.length > 0}
      />
      {siteOptions.length > 0 && (
        <FloatingButton
          icon={Plus}
          label={t('reports.create')}
          onPress={() => setIsChoosingSite(true)}
        />
      )}
      <SelectSheet
        isVisible={isChoosingSite}
        label={t('reports.chooseSite')}
        options={siteOptions}
        value={undefined}
        onChange={(siteId) => navigation.navigate('ReportBuilder', { siteId })}
        onClose={() => setIsChoosingSite(false)}
      />
    </Screen>
  );
}
