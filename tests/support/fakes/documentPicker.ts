import { randomUUID } from 'node:crypto';

import type { DocumentPickerService, DocumentResult } from '../../../src/services/documentPicker';
import type { LocalFile } from '../../../src/services/files';
import type { FakeFileService } from './files';

/** Picks `document`, or cancels when it is undefined. */
export class FakeDocumentPickerService implements DocumentPickerService {
  document?: { name: string; mimeType: string; contents: Buffer | string };

  constructor(private readonly files: FakeFileService) {}

  pickDocument = async (): Promise<DocumentResult> => {
    if (!this.document) {
      return { status: 'cancelled' };
    }
    const { name, mimeType, contents } = this.document;
    const file: LocalFile = { area: 'cache', path: `documents/${randomUUID()}/${name}`, mimeType };
    this.files.writeFile(file, contents);
    return { status: 'picked', file, name, sizeBytes: Buffer.byteLength(contents) };
  };
}
