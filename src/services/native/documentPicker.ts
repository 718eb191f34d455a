import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { getFileName } from '../../utils/filePath';
import type { DocumentPickerService, DocumentResult, DocumentType } from '../documentPicker';
import { DOCUMENT_DIRECTORY, type LocalFile } from '../files';
import { convertUriToPath } from './filePaths';
import { storeFile } from './files';

const tabSeparatedType =
  Platform.OS === 'ios' ? 'public.tab-separated-values-text' : 'text/tab-separated-values';

const nativeTypes: Record<DocumentType, string | readonly string[]> = {
  // Excel gives a tab-separated file the extension .txt.
  csv: [types.csv, tabSeparatedType, types.plainText].flat(),
  xlsx: types.xlsx,
  pdf: types.pdf,
  image: types.images,
};

async function storeDocument(document: DocumentPickerResponse): Promise<DocumentResult> {
  // The name comes from another app and may contain directories.
  const name = getFileName(document.name ?? document.uri);
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`copy of document ${name} failed: ${copy.copyError}`);
  }
  const file: LocalFile = {
    area: 'cache',
    path: `${DOCUMENT_DIRECTORY}/${createUuid()}/${name}`,
    mimeType: document.type ?? 'application/octet-stream',
  };
  await storeFile(convertUriToPath(copy.localUri), file);
  return { status: 'picked', file, name, sizeBytes: document.size ?? 0 };
}

export const documentPickerService: DocumentPickerService = {
  async pickDocument(documentTypes) {
    try {
      const [document] = await pick({ type: documentTypes.flatMap((type) => nativeTypes[type]) });
      return await storeDocument(document);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return { status: 'cancelled' };
      }
      throw error;
    }
  },
};
