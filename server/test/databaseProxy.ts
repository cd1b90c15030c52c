import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { noop } from 'es-toolkit';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to the PostgreSQL server of `targetUrl`. */
export async function startDatabaseProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let isOutage = false;
  let outageStatement = null;

  function startOutage() {
    isOutage = true;
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer((socket) => {
    if (isOutage) return socket.destroy();
    sockets.add(socket);
    socket.on('data', (bytes) => {
      if (outageStatement && bytes.includes(outageStatement)) startOutage();
    });
    pipeline(socket, connect(Number(port || 5432), hostname), socket, noop);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  return {
    databaseUrl: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    /** Closes every connection, and refuses new ones. */
    startOutage,
    /** Starts the outage when a client sends a statement that contains `text`. */
    scheduleOutage(text: string) {
      outageStatement = text;
    },
    endOutage() {
      isOutage = false;
      outageStatement = null;
    },
  };
}
