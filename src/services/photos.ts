import type { LocalFile } from './files';

export type PhotoResult =
  /** `files` are resized copies in durable storage. Remove them with `FileService.deleteFile`. */
  | { status: 'picked'; files: LocalFile[] }
  | { status: 'cancelled' }
  | { status: 'refused' }
  /** The device has no camera. */
  | { status: 'unavailable' };

/** Both methods reject when an image cannot be read or stored. */
export interface PhotoService {
  takePhoto(): Promise<PhotoResult>;
  pickPhotos(maxCount: number): Promise<PhotoResult>;
}
