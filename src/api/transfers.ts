import type { FileLocation, FileService, TransferResponse, UploadRequest } from '../services/files';
import { createResponseError, hasStatus, NetworkError } from './errors';

export type UploadOptions = Pick<UploadRequest, 'file' | 'fields' | 'onProgress' | 'signal'> & {
  /** POST when absent. */
  method?: UploadRequest['method'];
};

/** Authorized file transfers. A `path` includes its query string. Failures are as in ApiClient. */
export interface TransferClient {
  /** Resolves with the JSON response body. */
  upload<Data>(path: string, options: UploadOptions): Promise<Data>;
  /** Downloads to `fileName` in the user's cache directory, which is erased at sign-out. */
  download(path: string, fileName: string): Promise<FileLocation>;
  /** Like `download`, but reuses an existing file. For content that never changes. */
  downloadOnce(path: string, fileName: string): Promise<FileLocation>;
}

interface TransferClientOptions {
  baseUrl: string;
  files: FileService;
  downloadDirectory: FileLocation;
  getHeaders(): Record<string, string>;
  onUnauthorized(): void;
}

function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

export function createTransferClient({
  baseUrl,
  files,
  downloadDirectory,
  getHeaders,
  onUnauthorized,
}: TransferClientOptions): TransferClient {
  const activeDownloads = new Map<string, Promise<unknown>>();

  async function readResponse(path: string, transfer: Promise<TransferResponse>): Promise<unknown> {
    const { status, body } = await transfer.catch((cause: unknown) => {
      throw new NetworkError(`transfer of ${path} failed`, { cause });
    });
    if (status >= 200 && status < 300) {
      return parseBody(body);
    }
    const error = createResponseError(status, parseBody(body));
    if (hasStatus(error, 401)) {
      onUnauthorized();
    }
    throw error;
  }

  function getDestination(fileName: string): FileLocation {
    return { ...downloadDirectory, path: `${downloadDirectory.path}/${fileName}` };
  }

  async function download(path: string, fileName: string): Promise<FileLocation> {
    const destination = getDestination(fileName);
    if (!activeDownloads.has(fileName)) {
      const request = { url: baseUrl + path, headers: getHeaders(), destination };
      const response = readResponse(path, files.downloadFile(request));
      activeDownloads.set(
        fileName,
        response.finally(() => activeDownloads.delete(fileName)),
      );
    }
    await activeDownloads.get(fileName);
    return destination;
  }

  return {
    upload<Data>(path: string, { method = 'POST', ...options }: UploadOptions) {
      const request = { ...options, method, url: baseUrl + path, headers: getHeaders() };
      return readResponse(path, files.uploadFile(request)) as Promise<Data>;
    },
    download,
    async downloadOnce(path, fileName) {
      const destination = getDestination(fileName);
      return (await files.hasFile(destination)) ? destination : download(path, fileName);
    },
  };
}
