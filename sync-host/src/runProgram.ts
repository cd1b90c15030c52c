import { isIPv4 } from 'node:net';
import { REPORT_LANGUAGES, REPORT_NAMES, type ReportName } from '@retail/core/domain/reports';
import { REPORT_FORMATS } from '@retail/core/formats/reports';
import { JOURNAL_FORMATS } from '@retail/core/services/reports';
import { Argument, Command, CommanderError, InvalidArgumentError, Option } from 'commander';
import { runBackup, runRestore } from './backupCommands';
import type { PasswordOptions } from './backupPassword';
import {
  RESTORE_CHOICES,
  runListBranches,
  runReceiveChanges,
  runSendChanges,
  type ReceiveOptions,
  type SendOptions,
} from './changeFileCommands';
import { runConfirmDate } from './confirmDateCommand';
import type { DataOptions, OutputOptions } from './dataDirectory';
import { describeError } from './describeError';
import { runListDevices, runRevokeDevice } from './deviceCommands';
import { runExportJournal, runExportReport, type JournalOptions, type ReportOptions } from './exportCommands';
import { runStart, type StartOptions } from './startCommand';
import { printLine, type Terminal } from './terminal';
import { runVerifyLedger } from './verifyCommand';

const DEFAULT_PORT = 27480;
const MAX_PORT = 65535;

const outputOption = new Option('--output <file>', 'write the result to this file');
const passwordOption = new Option(
  '--password-file <file>',
  "holds a backup password or the shop's recovery code (default: $BACKUP_PASSWORD)",
);
const languageOption = new Option('--language <language>', 'of headings and names')
  .choices(REPORT_LANGUAGES)
  .default('en');

function createFormatOption(formats: readonly string[]): Option {
  return new Option('--format <format>').choices(formats).default('csv');
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) throw new InvalidArgumentError(`Expected 0 to ${MAX_PORT}.`);
  return Number(text);
}

function parseAddress(text: string): string {
  if (!isIPv4(text) || text === '0.0.0.0')
    throw new InvalidArgumentError("Expected this computer's IPv4 address, such as 192.168.1.20.");
  return text;
}

function createProgram(terminal: Terminal): Command {
  const program = new Command('sync-host')
    .description("Hosts sync for the shop's phones, and exports and backs up their data.")
    .configureOutput({
      writeOut: (text) => terminal.stdout.write(text),
      writeErr: (text) => terminal.stderr.write(text),
    })
    .exitOverride();
  const addCommand = (name: string, description: string): Command =>
    program
      .command(name)
      .description(description)
      .requiredOption('--data-dir <directory>', "holds the shop's data and keys");

  addCommand('start', 'host sync, print a pairing code, and make nightly backups')
    .option('--address <address>', "this computer's address on the shop's network (default: detected)", parseAddress)
    .option('--port <port>', '0 selects a free one', parsePort, DEFAULT_PORT)
    .option('--no-discovery', 'do not announce the host over mDNS')
    .option('--backup-dir <directory>', 'also copy each nightly backup there, such as to another disk')
    .option('--yes', 'admit a device that has the pairing code without asking')
    .addOption(passwordOption)
    .action((options: StartOptions) => runStart(terminal, options));

  addCommand('export-report', 'export a report')
    .addArgument(new Argument('<name>', 'the report').choices(REPORT_NAMES))
    .requiredOption('--from <date>', 'first day, as YYYY-MM-DD')
    .requiredOption('--to <date>', 'last day')
    .option('--branch <name>', 'only this branch: its name, or "main" (default: the whole shop)')
    .addOption(createFormatOption(REPORT_FORMATS))
    .addOption(languageOption)
    .addOption(outputOption)
    .action((name: ReportName, options: ReportOptions) => runExportReport(terminal, name, options));

  addCommand('export-journal', 'export the journal')
    .option('--from <date>', 'first day, as YYYY-MM-DD (default: the whole journal)')
    .option('--to <date>', 'last day')
    .addOption(createFormatOption(JOURNAL_FORMATS))
    .addOption(languageOption)
    .addOption(outputOption)
    .action((options: JournalOptions) => runExportJournal(terminal, options));

  addCommand('verify-ledger', 'check the accounting invariants')
    .addOption(outputOption)
    .action((options: OutputOptions) => runVerifyLedger(terminal, options));

  addCommand('backup', 'write an encrypted backup and print its path')
    .addOption(passwordOption)
    .addOption(outputOption)
    .action((options: OutputOptions & PasswordOptions) => runBackup(terminal, options));

  addCommand('restore', 'replace the data with a backup; every device then pairs again')
    .argument('<file>', 'a backup made by a phone or a computer')
    .addOption(passwordOption)
    .action((file: string, options: DataOptions & PasswordOptions) => runRestore(terminal, file, options));

  addCommand('list-devices', 'list the devices and when each last synced')
    .addOption(outputOption)
    .action((options: OutputOptions) => runListDevices(terminal, options));

  addCommand('revoke-device', 'stop a device from syncing')
    .argument('<code>', 'its device code')
    .action((code: string, options: DataOptions) => runRevokeDevice(terminal, code, options));

  addCommand('confirm-date', "confirm the computer's date after it was off for days")
    .argument('<date>', 'today, as YYYY-MM-DD')
    .action((date: string, options: DataOptions) => runConfirmDate(terminal, date, options));

  addCommand('list-branches', 'list the branches and vans, and the last files exchanged with each')
    .addOption(outputOption)
    .action((options: OutputOptions) => runListBranches(terminal, options));

  addCommand('send-changes', 'write a change file for a branch or van, and print its path')
    .argument('[name]', 'as list-branches prints it; optional if there is one')
    .option('--complete', 'include all data, so that a new phone can join from the file')
    .addOption(outputOption)
    .action((name: string | undefined, options: SendOptions) => runSendChanges(terminal, name, options));

  addCommand('receive-changes', 'merge a change file, and print what it brought')
    .argument('<file>', 'a change file of a branch or van')
    .option('--code-file <file>', 'holds the code of a branch that this computer does not know')
    .addOption(
      new Option('--after-restore <choice>', 'for records that were edited after the backup').choices(RESTORE_CHOICES),
    )
    .option('--yes', 'accept a new device in place of a removed one')
    .action((file: string, options: ReceiveOptions) => runReceiveChanges(terminal, file, options));

  return program;
}

/** Returns the exit code. */
export async function runProgram(commandLine: string[], terminal: Terminal): Promise<number> {
  try {
    await createProgram(terminal).parseAsync(commandLine, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has already printed its own errors.
    if (error instanceof CommanderError) return error.exitCode;
    printLine(terminal.stderr, `error: ${describeError(error)}`);
    return 1;
  }
}
