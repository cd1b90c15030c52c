import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { createTestSchema } from '../testDatabase';
import { createAccountClient, type AccountClient } from './accountClient';
import { createActiveTokens } from './createActiveTokens';
import { startSlowModel } from './startSlowModel';

export interface ServerProcess {
  clients: AccountClient[];
  /** Peak resident memory, without the PDF processes. */
  getPeakMegabytes: () => Promise<number>;
}

function buildEnvironment(databaseUrl: string, modelHost: string) {
  return {
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: 'a'.repeat(32),
    PORT: '0',
    PUBLIC_URL: 'https://shop.example.com',
    MODEL_BASE_URL: `http://${modelHost}/v1`,
    MODEL_NAME: 'test-model',
    // Required, but no client requests a login code or a payment.
    SMTP_URL: `smtp://${modelHost}`,
    MAIL_FROM: 'login@example.com',
    PAYMENT_INSTRUCTIONS_AR: 'حوّل المبلغ',
    PAYMENT_INSTRUCTIONS_EN: 'Transfer the amount',
    PAYMENT_WEBHOOK_SECRET: 'b'.repeat(32),
  };
}

async function connectToServer(child: ChildProcess, tokens: string[]): Promise<ServerProcess> {
  const [startLine] = (await once(createInterface(child.stdout as Readable), 'line')) as [string];
  const { port } = JSON.parse(startLine) as { port: number };
  return {
    clients: tokens.map((token) => createAccountClient(`http://127.0.0.1:${port}`, token)),
    async getPeakMegabytes() {
      child.send('getPeakMemory');
      const [kilobytes] = (await once(child, 'message')) as [number];
      return Math.round(kilobytes / 1024);
    },
  };
}

/** Runs the production server with its default limits, on a schema of its own. Rejects if the server exits. */
export async function runWithServerProcess<Result>(
  options: { accountCount: number; modelDelayMs: number },
  callback: (server: ServerProcess) => Promise<Result>,
): Promise<Result> {
  const { databaseUrl, dropSchema } = await createTestSchema();
  const model = await startSlowModel(options.modelDelayMs);
  const env = buildEnvironment(databaseUrl, model.host);
  const tokens = await createActiveTokens(env, options.accountCount);
  const child = fork(new URL('./measuredMain.ts', import.meta.url), {
    env,
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');
  try {
    return await Promise.race([
      connectToServer(child, tokens).then(callback),
      exit.then(() => Promise.reject(new Error(`Server exited: exitCode=${child.exitCode}`))),
    ]);
  } finally {
    child.kill('SIGKILL');
    await exit;
    model.close();
    await dropSchema();
  }
}
