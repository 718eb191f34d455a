import { useState } from 'react';

import type { Schemas } from '../../api/types';
import type { LocalFile } from '../../services/files';
import { useApi, useTransfers } from '../useApi';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';

export type SiteDocument = Schemas['Document'];

export interface SiteDocuments extends PagedQueryResult<SiteDocument> {
  /** From 0 to 1 during an upload. */
  uploadProgress?: number;
  uploadDocument(file: LocalFile, fileName: string): Promise<void>;
  deleteDocument(id: string): Promise<void>;
}

export const MAX_DOCUMENT_BYTES = 25_000_000;
const MAX_NAME_LENGTH = 200;

function getDocumentName(fileName: string): string {
  const name = fileName.replace(/\.pdf$/i, '').trim() || fileName;
  return [...name].slice(0, MAX_NAME_LENGTH).join('');
}

export function useDocuments(siteId: string): SiteDocuments {
  const api = useApi();
  const transfers = useTransfers();
  const [uploadProgress, setUploadProgress] = useState<number>();
  const query = usePagedQuery({
    key: ['documents', siteId],
    siteId,
    fetchPage: (client, cursor) =>
      client.get('/documents', { params: { query: { siteId, cursor } } }),
  });

  return {
    ...query,
    uploadProgress,
    async uploadDocument(file, fileName) {
      const name = encodeURIComponent(getDocumentName(fileName));
      setUploadProgress(0);
      await transfers
        .upload(`/documents?siteId=${siteId}&name=${name}`, { file, onProgress: setUploadProgress })
        .finally(() => setUploadProgress(undefined));
      await query.refresh();
    },
    async deleteDocument(id) {
      await api.delete('/documents/{id}', { params: { path: { id } } });
      await query.refresh();
    },
  };
}
