import { ApiError, MAX_SCAN_UPLOAD_BYTES, SCAN_FILE_FIELD, SCAN_LIMITS } from '@retail/common/api';
import busboy from 'busboy';
import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';

/** Allows for the boundaries and headers of the parts. `createInvoiceSource` checks the exact limit. */
const MAX_BODY_BYTES = MAX_SCAN_UPLOAD_BYTES + 64 * 1024;
const IDLE_TIMEOUT_MS = 30_000;

/** Reads the files of a `multipart/form-data` body into memory, and stops at the first exceeded limit. */
export async function readUploadedFiles(request: IncomingMessage): Promise<Buffer[]> {
  // Without a timeout, a stalled upload would hold its semaphore permit indefinitely.
  request.socket.setTimeout(IDLE_TIMEOUT_MS);
  try {
    return await parseMultipartBody(request);
  } catch (error) {
    // Discard the rest instead of closing: Android reads the response only after it has sent the whole body.
    request.unpipe().removeAllListeners('data').resume();
    throw error instanceof ApiError ? error : new ApiError('invalidRequest', { field: SCAN_FILE_FIELD });
  } finally {
    request.socket.setTimeout(0);
  }
}

function parseMultipartBody(request: IncomingMessage): Promise<Buffer[]> {
  return new Promise((resolve, reject) => {
    const sizeError = new ApiError('uploadTooLarge', { limit: SCAN_LIMITS.uploadMegabytes });
    if (Number(request.headers['content-length']) > MAX_BODY_BYTES) throw sizeError;

    const chunksByFile: Buffer[][] = [];
    const parser = busboy({ headers: request.headers, limits: { files: SCAN_LIMITS.pageCount, fields: 0 } });
    parser.on('file', (_fieldName, stream) => {
      const chunks: Buffer[] = [];
      chunksByFile.push(chunks);
      stream.on('data', (chunk: Buffer) => chunks.push(chunk)).on('error', reject);
    });
    parser.on('filesLimit', () => reject(new ApiError('tooManyPages', { limit: SCAN_LIMITS.pageCount })));
    parser.on('error', reject);
    parser.on('close', () => resolve(chunksByFile.map((chunks) => Buffer.concat(chunks))));

    let byteCount = 0;
    request.on('data', (chunk: Buffer) => {
      byteCount += chunk.length;
      if (byteCount > MAX_BODY_BYTES) reject(sizeError);
    });
    finished(request, (error) => {
      if (error) reject(error);
    });
    request.pipe(parser);
  });
}
