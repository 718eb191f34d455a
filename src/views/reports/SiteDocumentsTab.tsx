import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Notice, OfflineNotice, Screen, Section } from '../../components';
import { useCachedRecord } from '../../hooks/records/useRecord';
import { useDocuments } from '../../hooks/reports/useDocuments';
import { useReports } from '../../hooks/reports/useReports';
import { isSynced } from '../../utils/records';
import { AttachmentsSection } from './documents/AttachmentsSection';
import { PagedRows } from './PagedRows';
import { ReportRow } from './ReportRow';

export function SiteDocumentsTab({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useCachedRecord('site', siteId);
  const reports = useReports({ siteId });
  const documents = useDocuments(siteId);
  const { canWork = false, canEdit = false } = site?.permissions ?? {};
  const createAction = {
    label: t('reports.create'),
    onPress: () => navigation.navigate('ReportBuilder', { siteId }),
  };

  if (site && !isSynced(site)) {
    return (
      <Screen>
        <Notice message={t('reports.documents.unsyncedSite')} />
      </Screen>
    );
  }
  return (
    <Screen onRefresh={() => Promise.all([reports.refresh(), documents.refresh()])}>
      {reports.isOffline && <OfflineNotice lastUpdatedAt={reports.updatedAt} />}
      <ListGroup>
        <ListRow
          icon={BookOpen}
          title={t('reports.logbook.title')}
          subtitle={t('reports.logbook.summary')}
          onPress={() => navigation.navigate('Logbook', { siteId })}
        />
      </ListGroup>
      <Section title={t('reports.title')} action={canWork ? createAction : undefined}>
        <PagedRows
          query={reports}
          emptyText={t(canWork ? 'reports.empty.author' : 'reports.empty.reader')}
          renderRow={(report) => <ReportRow key={report.id} report={report} />}
        />
      </Section>
      <AttachmentsSection documents={documents} canAttach={canEdit} />
    </Screen>
  );
}
