import type { HttpClient, HttpClientRequest, HttpClientResponse, UploadedFile } from '@retail/core/platform';
import { debounce } from 'es-toolkit';

function sendBody(request: HttpClientRequest, body: string | FormData | null): Promise<HttpClientResponse> {
  const { method, url, headers, idleTimeoutMs, signal, onUploadProgress } = request;
  return new Promise((resolve, reject) => {
    const rejectRequest = (): void => reject(new Error(`Request failed or was aborted: method=${method}, url=${url}`));
    if (signal?.aborted) return rejectRequest();

    const xhr = new XMLHttpRequest();
    const abortRequest = (): void => xhr.abort();
    const restartTimeout = debounce(abortRequest, idleTimeoutMs);
    xhr.open(method, url);
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = ({ loaded, total }) => {
      restartTimeout();
      if (total > 0) onUploadProgress?.(loaded / total);
    };
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = rejectRequest;
    xhr.onabort = rejectRequest;
    xhr.ontimeout = rejectRequest;
    xhr.onloadend = () => {
      restartTimeout.cancel();
      signal?.removeEventListener('abort', abortRequest);
    };
    signal?.addEventListener('abort', abortRequest);
    restartTimeout();
    xhr.send(body);
  });
}

/** Uses `XMLHttpRequest`, because `fetch` reports no upload progress. */
export function createHttpClient(appendFile: (form: FormData, file: UploadedFile) => Promise<void>): HttpClient {
  return {
    async sendRequest(request) {
      if (!Array.isArray(request.body)) return sendBody(request, request.body);
      const form = new FormData();
      for (const file of request.body) await appendFile(form, file);
      return sendBody(request, form);
    },
  };
}
