import type { FileLocation, FileService } from '../../src/services/files';
import { sendMultipart } from '../../src/services/native/multipart';
import { getFileName } from '../../src/utils/filePath';

// Cache Storage keeps the files across reloads. Their object URLs make `getUri` synchronous.
const CACHE_NAME = 'files';
const objectUrlsByKey = new Map<string, string>();

function getKey({ area, path }: FileLocation): string {
  return `${location.origin}/${area}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

export async function loadStoredFiles(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    objectUrlsByKey.set(request.url, URL.createObjectURL(await response!.blob()));
  }
}

export async function writeFile(file: FileLocation, contents: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getKey(file), new Response(contents));
  objectUrlsByKey.set(getKey(file), URL.createObjectURL(contents));
}

async function readFile(file: FileLocation): Promise<Blob> {
  const response = await caches.match(getKey(file));
  if (!response) {
    throw new Error(`file ${file.area}/${file.path} does not exist`);
  }
  return response.blob();
}

export const fileService: FileService = {
  async downloadFile({ url, headers, destination }) {
    const response = await fetch(url, { headers });
    if (response.status === 200) {
      await writeFile(destination, await response.blob());
    }
    return { status: response.status, body: response.bodyUsed ? '' : await response.text() };
  },
  async uploadFile(request) {
    const { path, mimeType } = request.file;
    const contents = await readFile(request.file);
    return sendMultipart(request, new File([contents], getFileName(path), { type: mimeType }));
  },
  getUri: (file) => objectUrlsByKey.get(getKey(file)) ?? getKey(file),
  async readBase64(file) {
    const bytes = new Uint8Array(await (await readFile(file)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  hasFile: async (file) => objectUrlsByKey.has(getKey(file)),
  async deleteFile(deletedLocation) {
    const cache = await caches.open(CACHE_NAME);
    for (const key of objectUrlsByKey.keys()) {
      if (`${key}/`.startsWith(`${getKey(deletedLocation)}/`)) {
        objectUrlsByKey.delete(key);
        await cache.delete(key);
      }
    }
  },
};
