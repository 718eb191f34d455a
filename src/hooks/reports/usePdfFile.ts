import type { LocalFile, StorageArea } from '../../services/files';
import { useTransfers } from '../useApi';
import { type QueryResult, useQuery } from '../useQuery';

export interface PdfRequest {
  /** The API path, with its query string. */
  path: string;
  /** The file's path among the user's downloads. */
  downloadName: string;
  area?: StorageArea;
  /** A file that never changes is downloaded once, and then opens offline. */
  isImmutable: boolean;
  /** The site whose changes make the file stale. */
  siteId?: string;
}

export function usePdfFile(request: PdfRequest): QueryResult<LocalFile> {
  const { path, downloadName, area, isImmutable, siteId } = request;
  const { download, downloadOnce } = useTransfers();
  const downloadFile = isImmutable ? downloadOnce : download;
  return useQuery({
    key: ['pdf', path, downloadName, area],
    siteId,
    isPersisted: false,
    fetch: async () => ({
      ...(await downloadFile(path, downloadName, area)),
      mimeType: 'application/pdf',
    }),
  });
}
