import { createInterface } from 'node:readline';
import type { Shop } from '@retail/core/services/framework';
import { findOwnerSession } from '@retail/core/services/startup';
import type { PairingCandidate, SyncHost } from '@retail/core/sync';
import { renderUnicodeCompact } from 'uqr';
import { printLine, type Terminal } from './terminal';

interface PairingConsoleOptions {
  shop: Shop;
  host: SyncHost;
  skipsConfirmation: boolean;
  onError: (error: unknown) => void;
}

/** Prints a pairing code now and at each Enter, and asks before it pairs a device. Returns the function that ends it. */
export async function startPairingConsole(
  { stdin, stdout }: Terminal,
  { shop, host, skipsConfirmation, onError }: PairingConsoleOptions,
): Promise<() => void> {
  let resolveConfirmation: ((isAllowed: boolean) => void) | undefined;

  async function confirmDevice({ deviceCode, confirmationDigits }: PairingCandidate): Promise<boolean> {
    printLine(stdout, `Device ${deviceCode} asks to join. Its screen must show the number ${confirmationDigits}.`);
    if (skipsConfirmation) return true;
    printLine(stdout, "It gets all of the shop's data. Allow it? [y/N]");
    return new Promise((resolve) => (resolveConfirmation = resolve));
  }

  function reportOutcome(deviceCode: string | null): void {
    resolveConfirmation = undefined;
    printLine(
      stdout,
      `${deviceCode ? `Paired device ${deviceCode}` : 'No device was paired'}. Press Enter for a new code.`,
    );
  }

  async function printNewCode(): Promise<void> {
    const ownerId = (await findOwnerSession(shop))?.userId ?? null;
    const { code } = await host.offerPairing({ ownerId, confirmDevice, onFinish: reportOutcome });
    printLine(stdout, renderUnicodeCompact(code, { border: 4 }));
    printLine(stdout, `Pairing code: ${code}`);
    printLine(stdout, 'It works once, for five minutes. Press Enter for a new code.');
    if (!ownerId)
      printLine(stdout, 'No business yet. On the owner\'s phone, open Settings, Sync, "Connect to a main device".');
  }

  await printNewCode();
  const lines = createInterface({ input: stdin }).on('line', (line) => {
    if (resolveConfirmation) resolveConfirmation(/^y(es)?$/i.test(line.trim()));
    else printNewCode().catch(onError);
  });
  return () => lines.close();
}
