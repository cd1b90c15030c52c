import { execFileSync } from 'node:child_process';
import { chmodSync, existsSync, mkdirSync, readdirSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';
import { createNodePlatform } from '@retail/core/node';
import type { CorePlatform } from '@retail/core/platform';
import type { Session, Shop } from '@retail/core/services/framework';
import { findOwnerSession, openShop } from '@retail/core/services/startup';

export interface DataOptions {
  dataDir: string;
}

export interface OutputOptions extends DataOptions {
  output?: string;
}

/** An empty database that serves as a lock between processes. The system releases it even if its process is killed. */
const LOCK_FILE = { fileName: 'host.lock', key: `x'${'0'.repeat(64)}'` };

function isDataDirectory(dataDirectory: string): boolean {
  return existsSync(path.join(dataDirectory, 'secure-storage'));
}

function restrictToCurrentUser(directory: string): void {
  if (process.platform !== 'win32') return chmodSync(directory, 0o700);
  execFileSync('icacls', [directory, '/inheritance:r', '/grant:r', `${userInfo().username}:(OI)(CI)F`]);
}

export async function runWithShop(platform: CorePlatform, run: (shop: Shop) => Promise<void>): Promise<void> {
  const shop = await openShop(platform);
  await run(shop).finally(() => shop.database.close());
}

/** Runs a command as the owner of an existing business. It works while another process hosts the directory. */
export async function runWithOwnerSession(
  { dataDir }: DataOptions,
  run: (session: Session) => Promise<void>,
): Promise<void> {
  if (!isDataDirectory(dataDir)) throw new Error(`Not a data directory: --data-dir=${dataDir}`);
  await runWithShop(createNodePlatform(dataDir), async (shop) => {
    const session = await findOwnerSession(shop);
    if (!session) throw new Error(`No business yet. Pair the owner's phone or restore a backup: --data-dir=${dataDir}`);
    await run(session);
  });
}

/** Creates the directory if needed, and locks it against another `start` or `restore` during `run`. */
export async function runWithDirectoryLock(
  { dataDir }: DataOptions,
  run: (platform: CorePlatform) => Promise<void>,
): Promise<void> {
  mkdirSync(dataDir, { recursive: true });
  if (!isDataDirectory(dataDir) && readdirSync(dataDir).length > 0)
    throw new Error(`Expected a data directory or an empty one: --data-dir=${dataDir}`);
  restrictToCurrentUser(dataDir);

  const platform = createNodePlatform(dataDir);
  const lock = await platform.sql.openConnection(LOCK_FILE);
  try {
    await lock.execute('PRAGMA busy_timeout = 0');
    await lock.execute('BEGIN EXCLUSIVE').catch((cause: unknown) => {
      throw new Error(`Another start or restore is using the directory: --data-dir=${dataDir}`, { cause });
    });
    await run(platform);
  } finally {
    await lock.close();
  }
}
