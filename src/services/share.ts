import type { LocalFile } from './files';

export type ShareResult = 'shared' | 'cancelled';

/** The system share sheet, which also offers to copy, print and save. */
export interface ShareService {
  shareFile(file: LocalFile, title: string): Promise<ShareResult>;
  shareText(text: string): Promise<ShareResult>;
}
