import { useEffect } from 'react';

import { type QueryResult, useQuery } from '../useQuery';
import { useStableCallback } from '../useStableCallback';
import { useUserStores } from '../useStores';
import type { PdfRequest } from './usePdfFile';
import { type Report, useReport } from './useReports';

const STORAGE_KEY = 'savedReports';
const QUERY_KEY = ['reports', 'saved'];

interface SavedReports {
  savedReports: Report[];
  saveReport(report: Report): Promise<void>;
  /** Also deletes the copy that opening the report has cached. */
  removeReport(reportId: string): Promise<void>;
}

export function buildReportPdfRequest(report: Report, isSaved: boolean): PdfRequest {
  const isImmutable = report.state === 'published';
  return {
    path: `/reports/${report.id}/pdf`,
    downloadName: `reports/${report.id}/${report.version}/${report.fileName}`,
    area: isSaved ? 'durable' : 'cache',
    isImmutable,
    siteId: isImmutable ? undefined : report.siteId,
  };
}

/** The reports kept for offline reading. Neither the query cache nor the system evicts them. */
export function useSavedReports(): SavedReports {
  const { storage, transfers, queries } = useUserStores();
  const readReports = (): Report[] => storage.read<Report[]>(STORAGE_KEY) ?? [];
  const { data } = useQuery({
    key: QUERY_KEY,
    isPersisted: false,
    fetch: async () => readReports(),
  });

  function replaceReport(reportId: string, replacements: Report[]): void {
    storage.write(STORAGE_KEY, [
      ...replacements,
      ...readReports().filter(({ id }) => id !== reportId),
    ]);
    queries.invalidate(QUERY_KEY);
  }

  const saveReport = useStableCallback(async (report: Report) => {
    const { path, downloadName, area } = buildReportPdfRequest(report, true);
    await transfers.downloadOnce(path, downloadName, area);
    replaceReport(report.id, [report]);
  });

  const removeReport = useStableCallback(async (reportId: string) => {
    await transfers.deleteDownloads(`reports/${reportId}`);
    replaceReport(reportId, []);
  });

  return { savedReports: data ?? readReports(), saveReport, removeReport };
}

/** Like `useReport`, but falls back to the saved copy and keeps that copy in line with the server. */
export function useReadableReport(reportId: string): QueryResult<Report> & { isSaved: boolean } {
  const query = useReport(reportId);
  const { savedReports, saveReport, removeReport } = useSavedReports();
  const savedReport = savedReports.find(({ id }) => id === reportId);
  const { data: report, isNotFound } = query;
  const isSavedCopyStale = Boolean(
    savedReport && !savedReport.supersededAt && report?.supersededAt,
  );

  useEffect(() => {
    if (isNotFound) {
      removeReport(reportId).catch(console.error);
    } else if (report && isSavedCopyStale) {
      saveReport(report).catch(console.error);
    }
  }, [isNotFound, isSavedCopyStale, report, reportId, saveReport, removeReport]);

  return { ...query, data: report ?? savedReport, isSaved: savedReport !== undefined };
}
