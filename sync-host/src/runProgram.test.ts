import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { ensureRecoveryCode, inspectBackup, listLocalBackups } from '@retail/core/services/backup';
import { pairWithHost } from '@retail/core/sync';
import { createBranchShop } from '@retail/core/test/branchFixtures';
import { createShopWithVan, receiveTestFile, writeTestFile } from '@retail/core/test/changeFileFixtures';
import { createTemporaryDirectory, registerCleanup } from '@retail/core/test/cleanup';
import { addItem, addSale } from '@retail/core/test/fixtures';
import { activateTestShop } from '@retail/core/test/licenseFixtures';
import { loopbackNetwork, startTestHost, syncDevices } from '@retail/core/test/syncFixtures';
import { createTestSession } from '@retail/core/test/testShop';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { getDefaultAddress } from './hostNetwork';
import { scheduleNightlyBackups } from './nightlyBackups';
import { runProgram } from './runProgram';

const START = 'start --address 127.0.0.1 --port 0 --no-discovery';
const EXPORT_PROFIT = 'export-report profit-and-loss --from 2027-04-01 --to 2027-04-30';
const PASSWORD_ENVIRONMENT = { BACKUP_PASSWORD: 'correct horse' };

// The program reads the system's clock, which must agree with those of the test phones.
beforeEach(() => {
  vi.setSystemTime('2027-04-15T12:00+03:00');
  return () => vi.useRealTimers();
});

function createPath(name = 'data') {
  return path.join(createTemporaryDirectory(), name);
}

function launchCommand(command: string | string[], dataDirectory: string, environment = {}) {
  const output = { stdout: '', stderr: '' };
  const captureStream = (name) => new PassThrough().on('data', (chunk) => (output[name] += chunk));
  const stdin = new PassThrough();
  const shutdown = new Promise((resolve) => stdin.on('close', resolve));
  const terminal = {
    stdin,
    stdout: captureStream('stdout'),
    stderr: captureStream('stderr'),
    environment,
    waitForShutdown: () => shutdown,
  };
  const commandLine = [...(Array.isArray(command) ? command : command.split(' ')), '--data-dir', dataDirectory];
  const result = runProgram(commandLine, terminal).then((exitCode) => ({ exitCode, ...output }));
  registerCleanup(() => stdin.destroy() && result);

  async function waitForOutput(pattern: RegExp) {
    await expect.poll(() => output.stdout + output.stderr, { timeout: 30_000 }).toMatch(pattern);
    return pattern.exec(output.stdout)?.[1];
  }
  return { stdin, result, waitForOutput };
}

function runCommand(...parameters: Parameters<typeof launchCommand>) {
  return launchCommand(...parameters).result;
}

/** An activated shop with one sale of 1,000. */
async function createPhone() {
  const phone = await createTestSession();
  await addSale(phone, [{ itemId: (await addItem(phone, { isService: true })).id, quantity: '1' }]);
  await activateTestShop(phone, { verifiedAt: Date.now(), expiresAt: '2999-01-01T00:00:00.000Z' });
  return phone;
}

/** Starts an empty host, and answers its question about a phone with `answer`. */
async function startAndPair(answer = 'y', dataDirectory = createPath()) {
  let confirmationDigits;
  const phone = await createPhone();
  const host = launchCommand(START, dataDirectory);
  const pairingCode = await host.waitForOutput(/Pairing code: (\S+)/);
  await Promise.all([
    pairWithHost(phone, loopbackNetwork, {
      pairingCode,
      onConfirmationDigits: (digits) => (confirmationDigits = digits),
    }),
    host.waitForOutput(/Device M asks to join/).then(() => host.stdin.write(`${answer}\n`)),
  ]);
  await syncDevices(phone);
  return { dataDirectory, phone, host, confirmationDigits };
}

describe('start', () => {
  it('declines a device unless the answer is yes', async () => {
    await expect(startAndPair('')).rejects.toMatchObject({ code: 'pairingDeclined' });
  });

  it.skipIf(process.platform === 'win32')('makes the data directory readable by its user only', async () => {
    const dataDirectory = createPath();

    await launchCommand(START, dataDirectory).waitForOutput(/Listening on 127\.0\.0\.1:\d+/);

    expect(statSync(dataDirectory).mode & 0o777).toBe(0o700);
  });

  it("encrypts its backups with the shop's recovery code when it has no password", async () => {
    const phone = await createPhone();
    const { code } = await ensureRecoveryCode(phone);

    const path = await launchCommand(START, phone.platform.dataDirectory).waitForOutput(/Backup written: (.+)/);

    expect(await inspectBackup(phone.platform, { path, password: code })).toMatchObject({ saleCount: 1 });
  });

  it('makes its first backup as soon as it has received the business', async () => {
    const { host } = await startAndPair();

    expect(await host.waitForOutput(/Backup written: .+\/(Al Noor)-/)).toBe('Al Noor');
  });

  it('keeps the password of a run that had no business yet', async () => {
    const dataDirectory = createPath();
    const firstRun = launchCommand(START, dataDirectory, PASSWORD_ENVIRONMENT);
    firstRun.stdin.destroy();
    await firstRun.result;
    const { host } = await startAndPair('y', dataDirectory);

    const path = await host.waitForOutput(/Backup written: (.+)/);

    expect(await runCommand(['restore', path], createPath(), PASSWORD_ENVIRONMENT)).toMatchObject({ exitCode: 0 });
  });

  it('copies each backup to --backup-dir', async () => {
    const backupDirectory = createTemporaryDirectory();
    const host = launchCommand(
      `${START} --backup-dir ${backupDirectory}`,
      (await createPhone()).platform.dataDirectory,
    );

    host.stdin.destroy();
    await host.result;

    expect(readdirSync(backupDirectory)).toEqual([expect.stringMatching(/^Al Noor-.+\.retailbackup$/)]);
  });

  it('prints the number that the phone shows', async () => {
    const { host, confirmationDigits } = await startAndPair();

    expect(await host.waitForOutput(/must show the number (\d{6})/)).toBe(confirmationDigits);
  });

  it('makes one backup per day', async () => {
    const shop = await startTestHost(await createPhone());
    const terminal = { stdout: new PassThrough(), stderr: process.stderr };
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    registerCleanup(() => vi.useRealTimers());
    const stopBackups = scheduleNightlyBackups(terminal, shop);
    await new Promise((resolve) => terminal.stdout.once('data', resolve));

    shop.platform.clock.setLocalTime('2027-04-16T00:30');
    vi.advanceTimersByTime(3 * 3_600_000);
    await stopBackups();

    expect(await listLocalBackups(shop)).toMatchObject([{ date: '2027-04-16' }, { date: '2027-04-15' }]);
  });

  it('never chooses a public address', () => {
    expect(() => getDefaultAddress({ eth0: [{ address: '203.0.113.5' }] })).toThrow('pass --address');
  });
});

describe('after a month without use', () => {
  async function createIdleDirectory() {
    const { platform } = await createPhone();
    vi.setSystemTime('2027-05-15T12:00');
    return platform.dataDirectory;
  }

  it('refuses a backup, and names confirm-date', async () => {
    const result = await runCommand('backup', await createIdleDirectory());

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('confirm-date') });
  });

  it('makes a backup after confirm-date', async () => {
    const dataDirectory = await createIdleDirectory();

    await runCommand('confirm-date 2027-05-15', dataDirectory);

    expect(await runCommand('backup', dataDirectory)).toMatchObject({ exitCode: 0 });
  });
});

describe('while start is running', () => {
  it.each([
    [EXPORT_PROFIT, 'Net profit,1000'],
    ['export-journal --format ledger', '2027-04-15 (M-S-1) Sale'],
    ['verify-ledger', 'The ledger is consistent.'],
    ['list-devices', 'M\tactive\t2'],
  ])('%s reads the business of the paired phone', async (command, expectedText) => {
    const { dataDirectory } = await startAndPair();

    expect(await runCommand(command, dataDirectory)).toEqual({
      exitCode: 0,
      stdout: expect.stringContaining(expectedText),
      stderr: '',
    });
  });

  it('revoke-device applies at once', async () => {
    const { dataDirectory, phone } = await startAndPair();

    await runCommand('revoke-device m', dataDirectory);

    await expect(syncDevices(phone)).rejects.toMatchObject({ code: 'deviceRevoked' });
  });

  it.each([START, 'restore missing.backup'])('refuses %s', async (command) => {
    const { dataDirectory } = await startAndPair();

    expect(await runCommand(command, dataDirectory, PASSWORD_ENVIRONMENT)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Another start or restore'),
    });
  });
});

describe('restore', () => {
  async function createBackupFile() {
    const backupPath = createPath('shop.backup');
    await runCommand(['backup', '--output', backupPath], (await startAndPair()).dataDirectory, PASSWORD_ENVIRONMENT);
    return backupPath;
  }

  it("fills a new directory from a running host's backup", async () => {
    const dataDirectory = createPath();

    await runCommand(['restore', await createBackupFile()], dataDirectory, PASSWORD_ENVIRONMENT);

    expect((await runCommand(EXPORT_PROFIT, dataDirectory)).stdout).toContain('Net profit,1000');
  });

  it('names a backup file that does not exist', async () => {
    expect((await runCommand('restore missing.backup', createPath(), PASSWORD_ENVIRONMENT)).stderr).toBe(
      'error: No such file or directory: file=missing.backup\n',
    );
  });

  it('reports a wrong password', async () => {
    const result = await runCommand(['restore', await createBackupFile()], createPath(), {
      BACKUP_PASSWORD: 'wrong password',
    });

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('password is wrong') });
  });
});

it('exports the report of one branch', async () => {
  const { owner, vanId, itemId } = await createBranchShop();
  await addSale(owner, [{ itemId, quantity: '1' }]);
  await addSale(owner, [{ itemId, quantity: '2' }], { warehouseId: vanId });
  await activateTestShop(owner, { verifiedAt: Date.now(), expiresAt: '2999-01-01T00:00:00.000Z' });

  const { stdout } = await runCommand(`${EXPORT_PROFIT} --branch van --format json`, owner.platform.dataDirectory);

  const { report, rows } = JSON.parse(stdout);
  expect([report.branchName, rows[0].amount]).toEqual(['Van', '2000']);
});

describe('errors', () => {
  it.each([
    ['export-report profit --from 2027-04-01 --to 2027-04-30', 'Allowed choices are'],
    ['export-report tax --from 2027-02-30 --to 2027-04-30', 'Expected a date'],
    ['export-report tax --from 2027-04-30 --to 2027-04-01', '--to is earlier than --from'],
    ['restore shop.backup', 'The recovery code or backup password is needed'],
    ['backup --password-file missing.txt', 'error: No such file or directory: --password-file=missing.txt'],
    ['backup --password-file .', 'error: Expected a file, but found a directory: --password-file=.'],
    ['backup --output .', 'error: Expected a file, but found a directory: --output=.'],
    ['list-devices --output missing/list.txt', 'error: No such file or directory: --output=missing/list.txt'],
    [`${START} --backup-dir missing`, 'error: No such file or directory: --backup-dir='],
    [`${EXPORT_PROFIT} --branch Van`, 'The shop has one branch'],
    ['export-report tax --from 2027-04-01 --to 2027-04-30 --branch Van', 'The report covers the whole shop'],
    ['revoke-device Z', 'No such device: code=Z'],
    [`${START} --port 70000`, 'Expected 0 to 65535'],
  ])('reports the cause for %s', async (command, expectedText) => {
    const { dataDirectory } = (await createPhone()).platform;

    expect(await runCommand(command, dataDirectory)).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining(expectedText),
    });
  });

  it('does not create a mistyped data directory', async () => {
    const dataDirectory = createPath();

    expect((await runCommand('verify-ledger', dataDirectory)).stderr).toContain('Not a data directory');
    expect(existsSync(dataDirectory)).toBe(false);
  });

  it('keeps an existing output file when an export is refused during the trial', async () => {
    const outputPath = createPath('journal.csv');
    writeFileSync(outputPath, 'previous');

    const result = await runCommand(
      ['export-journal', '--output', outputPath],
      (await createTestSession()).platform.dataDirectory,
    );

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('activationRequired') });
    expect(readFileSync(outputPath, 'utf8')).toBe('previous');
  });

  it('fails verify-ledger for an altered projection', async () => {
    const phone = await createPhone();
    await phone.database.runTransaction(({ db }) =>
      db.updateTable('daily_account_totals').set({ baseAmount: 5 }).execute(),
    );

    expect(await runCommand('verify-ledger', phone.platform.dataDirectory)).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining('name=rebuiltProjections'),
    });
  });
});

describe('change files', () => {
  it("receives a van's sale", async () => {
    const { home, van, sellItem } = await createShopWithVan();
    await sellItem(van);

    const result = await runCommand(['receive-changes', await writeTestFile(van)], home.platform.dataDirectory);

    expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('\nsale\t1\n') });
  });

  it('writes a file that the van receives', async () => {
    const { home, van, sellItem } = await createShopWithVan();
    await sellItem(home);
    const outputPath = createPath('for-van');

    await runCommand(['send-changes', 'van', '--output', outputPath], home.platform.dataDirectory);

    expect(await receiveTestFile(van, outputPath)).toMatchObject({ documentCounts: [{ type: 'sale', count: 1 }] });
  });

  it('names the branches after an unknown name', async () => {
    const { home } = await createShopWithVan();

    expect(await runCommand('send-changes Basra', home.platform.dataDirectory)).toMatchObject({
      exitCode: 1,
      stderr: 'error: Expected the name of one branch: names=Van\n',
    });
  });
});
