import type { PdfRequest } from '../../hooks/reports/usePdfFile';
import type { RouteDefinitions } from '../navigation/types';
import { ReportBuilderScreen } from './builder/ReportBuilderScreen';
import { ReportDetailScreen } from './detail/ReportDetailScreen';
import { DocumentViewerScreen } from './documents/DocumentViewerScreen';
import { LogbookScreen } from './documents/LogbookScreen';
import { ReportsScreen } from './ReportsScreen';

export type ReportsParams = {
  Reports: undefined;
  /** `reportId` names a draft to edit, or a published report to revise. */
  ReportBuilder: { siteId: string; sourceId?: string; reportId?: string };
  ReportDetail: { reportId: string };
  Logbook: { siteId: string };
  DocumentViewer: { title: string; request: PdfRequest };
};

export const reportsRoutes: RouteDefinitions<ReportsParams> = {
  Reports: { component: ReportsScreen, titleKey: 'reports.title' },
  ReportBuilder: { component: ReportBuilderScreen, titleKey: 'reports.builder.title' },
  ReportDetail: {
    component: ReportDetailScreen,
    titleKey: 'reports.detail.title',
    path: 'reports/:reportId',
  },
  Logbook: { component: LogbookScreen, titleKey: 'reports.logbook.title' },
  DocumentViewer: { component: DocumentViewerScreen, titleKey: 'reports.documents.title' },
};
