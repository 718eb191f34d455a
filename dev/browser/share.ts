import type { ShareService } from '../../src/services/share';
import { getFileName } from '../../src/utils/filePath';
import { fileService } from './files';

/** A desktop browser has no share sheet: a file is downloaded, and a text is shown for copying. */
export const shareService: ShareService = {
  async shareFile(file) {
    const link = document.createElement('a');
    link.href = fileService.getUri(file);
    link.download = getFileName(file.path);
    link.click();
    return 'shared';
  },
  shareText: async (text) => (window.prompt('Share', text) === null ? 'cancelled' : 'shared'),
};
