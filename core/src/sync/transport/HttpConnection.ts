import { HTTPParser } from 'http-parser-js';
import type { Socket } from '../../platform';
import { AutoResetEvent } from '../AutoResetEvent';

export const HTTP_STATUS = {
  ok: 200,
  badRequest: 400,
  unauthorized: 401,
  notFound: 404,
  timeout: 408,
  tooLarge: 413,
  unavailable: 503,
} as const;

export interface HttpMessage {
  /** Set in a request. */
  path: string;
  /** Set in a response. */
  status: number;
  body: Uint8Array;
}

export interface ConnectionLimits {
  /** Headers included. */
  maxBytes: number;
  timeoutMs: number;
}

/** The connection is unusable. `status` is the HTTP status with which the host refuses, or refused, the request. */
export class TransportError extends Error {
  override name = 'TransportError';

  constructor(
    message: string,
    readonly status: number = HTTP_STATUS.badRequest,
    /** The body of the refusal. It is not encrypted. */
    readonly body = '',
  ) {
    super(message);
  }
}

function encodeMessage(headLines: string[], body: Uint8Array): Uint8Array {
  const lines = [...headLines, 'Content-Type: application/octet-stream', `Content-Length: ${body.length}`];
  return Buffer.concat([Buffer.from(`${lines.join('\r\n')}\r\n\r\n`), body]);
}

/** `headers` alternates names and values. */
function getContentLength(headers: string[]): number {
  const nameIndex = headers.findIndex((text, index) => index % 2 === 0 && text.toLowerCase() === 'content-length');
  return nameIndex < 0 ? 0 : Number(headers[nameIndex + 1]);
}

/** One side of a persistent HTTP/1.1 connection. It closes itself when the peer exceeds its limits. */
export class HttpConnection {
  /** Resolves when either side has closed the connection. */
  readonly closed: Promise<void>;
  private resolveClosed: (() => void) | undefined;
  private isClosed = false;
  private readonly parser: InstanceType<typeof HTTPParser>;
  private readonly messages: HttpMessage[] = [];
  private readonly stateChange = new AutoResetEvent();
  private remainingBytes = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly socket: Socket,
    private readonly side: 'client' | 'host',
  ) {
    this.closed = new Promise((resolve) => (this.resolveClosed = resolve));
    this.parser = this.createParser();
    socket.subscribe({ onData: (bytes) => this.receiveBytes(bytes), onClose: () => this.close() });
  }

  /** Replaces the previous limits. They apply from now to everything that the peer sends. */
  setLimits({ maxBytes, timeoutMs }: ConnectionLimits): void {
    if (this.isClosed) return;
    this.remainingBytes = maxBytes;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.close(HTTP_STATUS.timeout), timeoutMs);
  }

  writeRequest(path: string, body: Uint8Array): void {
    this.socket.write(encodeMessage([`POST ${path} HTTP/1.1`, 'Host: retail-sync'], body));
  }

  writeResponse(body: Uint8Array): void {
    if (!this.isClosed) this.socket.write(encodeMessage([`HTTP/1.1 ${HTTP_STATUS.ok} OK`], body));
  }

  async readMessage(): Promise<HttpMessage> {
    for (;;) {
      const message = this.messages.shift();
      if (message) return message;
      if (this.isClosed) throw new TransportError(`Connection closed: side=${this.side}`);
      await this.stateChange.wait();
    }
  }

  /** The host first answers with `refusalStatus`, if given. */
  close(refusalStatus?: number, refusalBody = ''): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearTimeout(this.timer);
    const headLines = [`HTTP/1.1 ${refusalStatus} Refused`, 'Connection: close'];
    const sendsRefusal = this.side === 'host' && refusalStatus !== undefined;
    this.socket.close(sendsRefusal ? encodeMessage(headLines, Buffer.from(refusalBody)) : undefined);
    this.stateChange.set();
    this.resolveClosed?.();
  }

  private receiveBytes(bytes: Uint8Array): void {
    if (this.isClosed) return;
    if (bytes.length > this.remainingBytes) return this.close(HTTP_STATUS.tooLarge);
    if (typeof this.parser.execute(Buffer.from(bytes)) !== 'number') this.close(HTTP_STATUS.badRequest);
    this.remainingBytes -= bytes.length;
  }

  private createParser(): InstanceType<typeof HTTPParser> {
    const parser = new HTTPParser(this.side === 'host' ? HTTPParser.REQUEST : HTTPParser.RESPONSE);
    let head = { path: '', status: 0 };
    const chunks: Uint8Array[] = [];
    parser[HTTPParser.kOnHeadersComplete] = ({ url, statusCode, headers }) => {
      head = { path: url, status: statusCode };
      if (getContentLength(headers) > this.remainingBytes) this.close(HTTP_STATUS.tooLarge);
    };
    parser[HTTPParser.kOnBody] = (chunk, offset, length) => chunks.push(chunk.subarray(offset, offset + length));
    parser[HTTPParser.kOnMessageComplete] = () => {
      this.messages.push({ ...head, body: Buffer.concat(chunks.splice(0)) });
      this.stateChange.set();
    };
    return parser;
  }
}
