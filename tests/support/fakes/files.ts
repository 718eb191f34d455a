import type {
  DownloadRequest,
  FileLocation,
  FileService,
  UploadRequest,
} from '../../../src/services/files';
import { getFileName } from '../../../src/utils/filePath';
import type { FakeNetworkService } from './network';

/** Keeps files in memory and transfers them with `fetch`. */
export class FakeFileService implements FileService {
  readonly contentsByUri = new Map<string, Buffer>();

  constructor(private readonly network: FakeNetworkService) {}

  getUri = ({ area, path }: FileLocation) => `file:///${area}/${path}`;
  hasFile = async (file: FileLocation) => this.contentsByUri.has(this.getUri(file));
  readBase64 = async (file: FileLocation) => this.readFile(file).toString('base64');

  deleteFile = async (location: FileLocation) => {
    const deletedUri = this.getUri(location);
    for (const uri of this.contentsByUri.keys()) {
      if (uri === deletedUri || uri.startsWith(`${deletedUri}/`)) {
        this.contentsByUri.delete(uri);
      }
    }
  };

  downloadFile = async ({ url, headers, destination }: DownloadRequest) => {
    const response = await this.sendRequest(url, { headers });
    if (response.status !== 200) {
      return { status: response.status, body: await response.text() };
    }
    this.writeFile(destination, Buffer.from(await response.arrayBuffer()));
    return { status: response.status, body: '' };
  };

  uploadFile = async ({ url, file, fields = {}, onProgress, ...options }: UploadRequest) => {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    const blob = new Blob([this.readFile(file)], { type: file.mimeType });
    body.append('file', blob, getFileName(file.path));
    const response = await this.sendRequest(url, { ...options, body });
    onProgress?.(1);
    return { status: response.status, body: await response.text() };
  };

  writeFile(file: FileLocation, contents: Buffer | string) {
    this.contentsByUri.set(this.getUri(file), Buffer.from(contents));
  }

  readFile(file: FileLocation) {
    const contents = this.contentsByUri.get(this.getUri(file));
    if (!contents) {
      throw new Error(`file ${this.getUri(file)} does not exist`);
    }
    return contents;
  }

  private async sendRequest(url: string, options: RequestInit) {
    if (!this.network.isConnected) {
      throw new TypeError('Network request failed');
    }
    return fetch(new Request(url, options));
  }
}
