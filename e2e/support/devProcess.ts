import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { createTestSchema } from '../../server/test/testDatabase';

const START_TIMEOUT_MS = 120_000;

export interface DevProcess {
  /** Resolves to the first group of `pattern` once the process has printed a match. */
  waitForOutput: (pattern: RegExp) => Promise<string>;
}

/** Runs the script of `npm run dev` on free ports, with a temporary data directory and database schema. */
export const test = base.extend<object, { devProcess: DevProcess }>({
  devProcess: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use, { config }) => {
      const { databaseUrl, dropSchema } = await createTestSchema();
      const dataDirectory = await mkdtemp(path.join(tmpdir(), 'retail-e2e-'));
      const child = spawn(process.execPath, ['--import', 'tsx', 'tools/dev/main.ts'], {
        cwd: path.dirname(config.rootDir),
        env: { ...process.env, PORT: '0', SERVER_PORT: '0', DATA_DIR: dataDirectory, DATABASE_URL: databaseUrl },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const exit = once(child, 'exit');
      let output = '';
      child.stdout.on('data', (chunk) => (output += chunk));

      await use({
        async waitForOutput(pattern) {
          await expect.poll(() => output, { timeout: START_TIMEOUT_MS }).toMatch(pattern);
          return pattern.exec(output)[1];
        },
      });

      child.kill();
      await exit;
      await dropSchema();
      await rm(dataDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  baseURL: async ({ devProcess }, use) => use(await devProcess.waitForOutput(/Preview: (\S+)\n/)),
});
