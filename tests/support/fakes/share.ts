import type { LocalFile } from '../../../src/services/files';
import type { ShareResult, ShareService } from '../../../src/services/share';

export class FakeShareService implements ShareService {
  result: ShareResult = 'shared';
  readonly sharedFiles: LocalFile[] = [];
  readonly sharedTexts: string[] = [];

  shareFile = async (file: LocalFile) => {
    this.sharedFiles.push(file);
    return this.result;
  };

  shareText = async (text: string) => {
    this.sharedTexts.push(text);
    return this.result;
  };
}
