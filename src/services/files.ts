/** The system may purge `cache` at any time. `durable` is kept until the app deletes it. */
export type StorageArea = 'cache' | 'durable';

/** In `durable`: the photos that wait to be sent. */
export const PHOTO_DIRECTORY = 'photos';
/** In `cache`: the copies of picked documents. */
export const DOCUMENT_DIRECTORY = 'documents';
/** In `cache`: the copy of the file that was shared last. */
export const SHARE_DIRECTORY = 'shared';

/**
 * A file or directory in the app's storage. It is safe to persist, unlike an absolute URI, which
 * changes on iOS with each app update.
 */
export interface FileLocation {
  area: StorageArea;
  /** Relative to `area`. The last segment is the file name in uploads and in the share sheet. */
  path: string;
}

export interface LocalFile extends FileLocation {
  mimeType: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  destination: FileLocation;
}

export interface UploadRequest {
  url: string;
  method: 'POST' | 'PUT';
  headers: Record<string, string>;
  /** Sent as the multipart part named `file`, after `fields`. */
  file: LocalFile;
  fields?: Record<string, string>;
  /** Receives the sent share of the body, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface TransferResponse {
  /** The HTTP status code. */
  status: number;
  /** The response text. Empty after a successful download. */
  body: string;
}

/**
 * Like `fetch`, a transfer resolves for every HTTP status. It rejects when the connection fails or
 * stalls.
 */
export interface FileService {
  /** Writes `destination` and its parent directories only after a complete 200 response. */
  downloadFile(request: DownloadRequest): Promise<TransferResponse>;
  uploadFile(request: UploadRequest): Promise<TransferResponse>;
  /** Returns a URI for `<Image>`. Do not persist it. */
  getUri(file: FileLocation): string;
  readBase64(file: FileLocation): Promise<string>;
  hasFile(file: FileLocation): Promise<boolean>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deleteFile(location: FileLocation): Promise<void>;
}
