import type {
  FileLocation,
  FileService,
  StorageArea,
  TransferResponse,
  UploadRequest,
} from '../services/files';
import { createResponseError, hasStatus, NetworkError } from './errors';

export type UploadOptions = Pick<UploadRequest, 'file' | 'fields' | 'onProgress' | 'signal'> & {
  /** POST when absent. */
  method?: UploadRequest['method'];
};

/** Authorized file transfers. A `path` includes its query string. Failures are as in ApiClient. */
export interface TransferClient {
  /** Resolves with the JSON response body. */
  upload<Data>(path: string, options: UploadOptions): Promise<Data>;
  /** Downloads to `fileName` in the user's directory (of `cache` by default), erased at sign-out. */
  download(path: string, fileName: string, area?: StorageArea): Promise<FileLocation>;
  /** Like `download`, but reuses an existing file. For content that never changes. */
  downloadOnce(path: string, fileName: string, area?: StorageArea): Promise<FileLocation>;
  /** Deletes a downloaded file or directory from both storage areas. */
  deleteDownloads(name: string): Promise<void>;
}

interface TransferClientOptions {
  baseUrl: string;
  files: FileService;
  downloadDirectory: string;
  getHeaders(): Record<string, string>;
  onUnauthorized(): void;
}

export async function deleteFromAllAreas(files: FileService, path: string): Promise<void> {
  await files.deleteFile({ area: 'durable', path });
  await files.deleteFile({ area: 'cache', path });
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

  function getDestination(fileName: string, area: StorageArea = 'cache'): FileLocation {
    return { area, path: `${downloadDirectory}/${fileName}` };
  }

  async function download(
    path: string,
    fileName: string,
    area?: StorageArea,
  ): Promise<FileLocation> {
    const destination = getDestination(fileName, area);
    const key = `${destination.area}/${fileName}`;
    if (!activeDownloads.has(key)) {
      const request = { url: baseUrl + path, headers: getHeaders(), destination };
      const response = readResponse(path, files.downloadFile(request));
      activeDownloads.set(
        key,
        response.finally(() => activeDownloads.delete(key)),
      );
    }
    await activeDownloads.get(key);
    return destination;
  }

  return {
    upload<Data>(path: string, { method = 'POST', ...options }: UploadOptions) {
      const request = { ...options, method, url: baseUrl + path, headers: getHeaders() };
      return readResponse(path, files.uploadFile(request)) as Promise<Data>;
    },
    download,
    async downloadOnce(path, fileName, area) {
      const destination = getDestination(fileName, area);
      return (await files.hasFile(destination)) ? destination : download(path, fileName, area);
    },
    deleteDownloads: (name) => deleteFromAllAreas(files, `${downloadDirectory}/${name}`),
  };
}
