import type { TransferResponse, UploadRequest } from '../files';

export const STALL_TIMEOUT_MS = 30_000;

/**
 * Sends the `fields` of `request` and `filePart`. It uses XMLHttpRequest because `fetch` reports no
 * progress, and rejects after STALL_TIMEOUT_MS without any.
 */
export function sendMultipart(request: UploadRequest, filePart: Blob): Promise<TransferResponse> {
  const { url, method, headers, fields = {}, onProgress, signal } = request;
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('file', filePart);

  const xhr = new XMLHttpRequest();
  const abortRequest = (): void => xhr.abort();
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  xhr.upload.onprogress = ({ loaded, total }) => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
    onProgress?.(loaded / total);
  };

  return new Promise<TransferResponse>((resolve, reject) => {
    if (signal?.aborted) {
      throw new Error(`upload to ${url} was aborted`);
    }
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onabort = () => reject(new Error(`upload to ${url} stalled or was aborted`));
    xhr.onerror = () => reject(new Error(`upload to ${url} failed`));
    xhr.ontimeout = xhr.onerror;
    xhr.open(method, url);
    Object.entries(headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    xhr.send(body);
  }).finally(() => {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortRequest);
  });
}
