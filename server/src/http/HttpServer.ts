import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Longer than `SCAN_TIMEOUT_MS`, so that requests in progress can finish. */
const SHUTDOWN_TIMEOUT_MS = 70_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export class HttpServer {
  private readonly server = createServer();
  private readonly pendingRequests = new Set<Promise<void>>();

  /** Returns the bound port, which differs from `port` if that is 0. */
  async listen(host: string, port: number): Promise<number> {
    await once(this.server.listen(port, host), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  setRequestHandler(handleRequest: (request: IncomingMessage, response: ServerResponse) => Promise<void>): void {
    this.server.on('request', (request, response) => {
      const completion = handleRequest(request, response).finally(() => this.pendingRequests.delete(completion));
      this.pendingRequests.add(completion);
    });
  }

  /** Refuses new connections, and waits for the requests in progress. */
  async close(): Promise<void> {
    const timeout = setTimeout(() => this.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    // A keep-alive connection stays open after its last response.
    const idleCheck = setInterval(() => this.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await once(this.server.close(), 'close');
    clearTimeout(timeout);
    clearInterval(idleCheck);
    // The handler of an aborted request still needs the database, to refund its quota.
    await Promise.all(this.pendingRequests);
  }
}
