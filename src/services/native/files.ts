import * as fs from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

import { getFileName } from '../../utils/filePath';
import type { DownloadRequest, FileLocation, FileService } from '../files';
import { createParentDirectory, getAbsolutePath, getFileUri } from './filePaths';
import { sendMultipart, STALL_TIMEOUT_MS } from './multipart';

async function deleteFile(location: FileLocation): Promise<void> {
  const path = getAbsolutePath(location);
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Moves the file at `sourcePath` into the app's storage, replacing `destination`. */
export async function storeFile(sourcePath: string, destination: FileLocation): Promise<void> {
  await createParentDirectory(destination);
  await deleteFile(destination);
  await fs.moveFile(sourcePath, getAbsolutePath(destination));
}

function downloadToPath(request: DownloadRequest, path: string): Promise<fs.DownloadResultT> {
  return new Promise((resolve, reject) => {
    fs.downloadFile({
      fromUrl: request.url,
      toFile: path,
      headers: request.headers,
      cacheable: false,
      connectionTimeout: STALL_TIMEOUT_MS,
      readTimeout: STALL_TIMEOUT_MS,
      // iOS reports an interrupted download only here, and leaves its promise pending.
      resumable: () => reject(new Error(`download of ${request.url} was interrupted`)),
    }).promise.then(resolve, reject);
  });
}

export const fileService: FileService = {
  async downloadFile(request) {
    const partialFile: FileLocation = { area: 'cache', path: `downloads/${createUuid()}` };
    await createParentDirectory(partialFile);
    try {
      const { statusCode, body } = await downloadToPath(request, getAbsolutePath(partialFile));
      if (statusCode === 200) {
        await storeFile(getAbsolutePath(partialFile), request.destination);
      }
      return { status: statusCode, body: body ?? '' };
    } finally {
      await deleteFile(partialFile);
    }
  },
  uploadFile(request) {
    const { file } = request;
    // React Native's FormData takes this object in place of a Blob, and streams the file.
    const filePart = { uri: getFileUri(file), name: getFileName(file.path), type: file.mimeType };
    return sendMultipart(request, filePart as unknown as Blob);
  },
  getUri: getFileUri,
  readBase64: (file) => fs.readFile(getAbsolutePath(file), 'base64'),
  hasFile: (file) => fs.exists(getAbsolutePath(file)),
  deleteFile,
};
