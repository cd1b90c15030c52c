import { once } from 'node:events';
import { Agent, request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';

/** Shorter than the server's keep-alive timeout, so that no request is sent on a connection that it is closing. */
const IDLE_TIMEOUT_MS = 1000;
const BOUNDARY = 'page-boundary-5f0c9a7e';
const PART_HEADER = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="page"\r\n\r\n`;

/** One activated account. Each method resolves to the response's error code, or to `completed`. */
export interface AccountClient {
  getLicense(): Promise<string>;
  askQuestion(question: string): Promise<string>;
  scanFiles(files: Buffer[]): Promise<string>;
}

/** `fetch` copies each upload, which would make 200 clients slower than the server that they measure. */
export function createAccountClient(url: string, token: string): AccountClient {
  const agent = new Agent({ keepAlive: true, timeout: IDLE_TIMEOUT_MS });
  async function sendRequest(path: string, chunks: (string | Buffer)[], contentType = 'application/json') {
    const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
    const clientRequest = request(url + path, { method: chunks.length > 0 ? 'POST' : 'GET', headers, agent });
    for (const chunk of chunks) clientRequest.write(chunk);
    const [response] = (await once(clientRequest.end(), 'response')) as [IncomingMessage];
    const [body] = await Promise.all([json(response), finished(clientRequest)]);
    return (body as { error?: string }).error ?? 'completed';
  }
  return {
    getLicense: () => sendRequest('/license', []),
    askQuestion: (question) => sendRequest('/assist', [JSON.stringify({ question })]),
    scanFiles(files) {
      const chunks = [...files.flatMap((file) => [PART_HEADER, file, '\r\n']), `--${BOUNDARY}--`];
      return sendRequest('/scan', chunks, `multipart/form-data; boundary=${BOUNDARY}`);
    },
  };
}
