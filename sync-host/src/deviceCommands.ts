import { getSyncOverview, revokeDevice, type SyncDevice } from '@retail/core/services/sync';
import { runWithOwnerSession, type DataOptions, type OutputOptions } from './dataDirectory';
import { formatTime, printLine, writeLines, type Terminal } from './terminal';

function getDeviceState({ isCurrent, isRevoked }: SyncDevice): string {
  if (isRevoked) return 'revoked';
  return isCurrent ? 'host' : 'active';
}

export function runListDevices(terminal: Terminal, options: OutputOptions): Promise<void> {
  return runWithOwnerSession(options, async (session) => {
    const { devices } = await getSyncOverview(session);
    const rows = devices.map((device) =>
      [device.code, getDeviceState(device), formatTime(device.lastSyncAt)].join('\t'),
    );
    await writeLines(terminal, options.output, ['CODE\tSTATE\tLAST SYNC', ...rows.sort()]);
  });
}

export function runRevokeDevice(terminal: Terminal, code: string, options: DataOptions): Promise<void> {
  return runWithOwnerSession(options, async (session) => {
    const { devices } = await getSyncOverview(session);
    const device = devices.find((candidate) => candidate.code === code.toUpperCase());
    if (!device) throw new Error(`No such device: code=${code}`);
    await revokeDevice(session, { deviceId: device.id });
    printLine(terminal.stdout, `Revoked device ${device.code}.`);
  });
}
