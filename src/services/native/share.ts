import { copyFile } from '@dr.pogodin/react-native-fs';
import Share, { type ShareOptions } from 'react-native-share';

import { getFileName } from '../../utils/filePath';
import { type FileLocation, SHARE_DIRECTORY } from '../files';
import type { ShareResult, ShareService } from '../share';
import { createParentDirectory, getAbsolutePath, getFileUri } from './filePaths';
import { fileService } from './files';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

export const shareService: ShareService = {
  async shareFile(file, title) {
    // The library's Android file provider exposes only the cache. The receiving app may read the
    // copy after the sheet closes, so it is kept until the next share.
    const copy: FileLocation = {
      area: 'cache',
      path: `${SHARE_DIRECTORY}/${getFileName(file.path)}`,
    };
    await fileService.deleteFile({ area: 'cache', path: SHARE_DIRECTORY });
    await createParentDirectory(copy);
    await copyFile(getAbsolutePath(file), getAbsolutePath(copy));
    return openShareSheet({ url: getFileUri(copy), type: file.mimeType, title, subject: title });
  },
  shareText: (text) => openShareSheet({ message: text }),
};
