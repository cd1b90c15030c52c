import { readdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createNodeLocalNetwork, LOOPBACK_ADDRESS } from '@retail/core/node';
import { runWrite, type Shop } from '@retail/core/services/framework';
import { switchToHostRole } from '@retail/core/services/sync';
import { SyncHost } from '@retail/core/sync';
import { readNewPassword, storeHostPassword, type PasswordOptions } from './backupPassword';
import { runWithDirectoryLock, runWithShop, type DataOptions } from './dataDirectory';
import { describeError, throwOptionError } from './describeError';
import { createBonjourDiscovery, getDefaultAddress } from './hostNetwork';
import { scheduleNightlyBackups } from './nightlyBackups';
import { startPairingConsole } from './pairingConsole';
import { printLine, type Terminal } from './terminal';

export interface StartOptions extends DataOptions, PasswordOptions {
  address?: string;
  backupDir?: string;
  port: number;
  discovery: boolean;
  yes?: boolean;
}

export async function runStart(terminal: Terminal, options: StartOptions): Promise<void> {
  const onError = (error: unknown): void => printLine(terminal.stderr, describeError(error));
  const password = await readNewPassword(terminal, options);
  const backupDirectory = options.backupDir && resolve(options.backupDir);
  if (backupDirectory) await readdir(backupDirectory).catch(throwOptionError('--backup-dir', backupDirectory));
  const address = options.address ?? getDefaultAddress();
  const isDiscoverable = options.discovery && address !== LOOPBACK_ADDRESS;
  const network = createNodeLocalNetwork(address, isDiscoverable ? createBonjourDiscovery(onError) : undefined);

  async function hostShop(shop: Shop): Promise<void> {
    if (password) await storeHostPassword(shop.platform, password);
    await runWrite(shop, switchToHostRole);
    const host = await SyncHost.start(shop, network, { port: options.port, onError }).catch(
      throwOptionError('address', `${address}:${options.port}`),
    );
    const shutdown = terminal.waitForShutdown();
    printLine(terminal.stdout, `Listening on ${address}:${host.port}`);
    const stopBackups = scheduleNightlyBackups(terminal, shop, backupDirectory);
    try {
      const closeConsole = await startPairingConsole(terminal, {
        shop,
        host,
        skipsConfirmation: options.yes ?? false,
        onError,
      });
      await shutdown;
      closeConsole();
    } finally {
      await Promise.all([host.stop(), stopBackups()]);
    }
  }

  await runWithDirectoryLock(options, (platform) => runWithShop(platform, hostShop));
}
