import type { LocalFile } from './files';

export type DocumentType = 'csv' | 'xlsx' | 'pdf' | 'image';

export type DocumentResult =
  /** `file` is a copy in the cache that keeps the original `name`. */
  { status: 'picked'; file: LocalFile; name: string; sizeBytes: number } | { status: 'cancelled' };

export interface DocumentPickerService {
  /** Rejects when the document cannot be read. */
  pickDocument(types: DocumentType[]): Promise<DocumentResult>;
}
