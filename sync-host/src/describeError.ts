import { BusinessRuleError, InputValidationError, type ErrorCode } from '@retail/core/domain';
import { MAX_CHANGE_FILE_MEGABYTES } from '@retail/core/sync';

const MESSAGE_BY_CODE: Partial<Record<ErrorCode, string>> = {
  activationRequired: "Exports need an activated shop. Activate it on the owner's phone and let that phone sync",
  backupDamaged: 'The backup file is damaged',
  backupIncomplete: 'The backup file is truncated',
  backupTooNew: 'A newer version of the app wrote the backup. Update this program',
  backupDirectoryUnavailable: 'The backup was not copied to --backup-dir',
  backupInconsistent: 'The backup has no owner',
  backupNotDecrypted: 'The recovery code or password is wrong, or the file is not a backup',
  backupPasswordTooShort: 'The backup password needs at least ten characters',
  branchCodeMistyped: 'The branch code has a wrong or missing digit',
  branchCodeWrong: 'The branch code does not open this file',
  branchLinkRemoved: 'The owner has stopped exchanging files with this branch',
  changeFileAddresseeRevoked:
    "The branch's device was removed. Receive a file of another one first, or pass --complete",
  changeFileDamaged: 'The change file is damaged. Ask for a new one, which repeats its content',
  changeFileIncomplete: 'The file is truncated, or is not a change file',
  changeFileNewSender: "The branch's device was removed, and this file is from an unknown one. Pass --yes to accept it",
  changeFileOtherBranch: 'The file is for another branch, or was written on this side',
  changeFileOtherBusiness: 'The file belongs to another business',
  changeFileSenderRevoked: 'The file is from a removed device',
  changeFileTooLarge: `The change file is larger than ${MAX_CHANGE_FILE_MEGABYTES} MB. Sync that device over Wi-Fi`,
  changeFileTooNew: 'A newer version of the app wrote the change file. Update this program',
  changeFileUnknown: 'The file is of another business or an unknown branch (see --code-file), or is damaged',
  databaseDamaged: 'The database file is missing or damaged. Restore a backup',
  databaseKeyMissing: "The database's key is missing from the data directory. Restore a backup",
  databaseTooNew: 'A newer version of this program wrote the data. Update it',
  deviceDateImplausible: "The computer's date is far from its last use. Correct it, or run confirm-date if it is right",
  deviceNotRevocable: 'The host cannot revoke itself',
  invalidDate: 'Expected a date such as 2027-01-31',
  periodEndTooEarly: '--to is earlier than --from',
  recoveryCodeMistyped: 'The recovery code has a wrong or missing digit',
  storageFull: 'The disk is full. Free some space and repeat the command',
};

const MESSAGE_BY_SYSTEM_CODE: Record<string, string | undefined> = {
  EACCES: 'This user has no permission to use it',
  EADDRINUSE: 'Another program is using the port',
  EADDRNOTAVAIL: 'This computer does not have that address',
  EEXIST: 'Expected a directory, but found a file',
  EISDIR: 'Expected a file, but found a directory',
  ENOENT: 'No such file or directory',
  ENOSPC: 'The disk is full',
  ENOTDIR: 'Expected a directory, but found a file',
  EPERM: 'This user has no permission to use it',
  EROFS: 'The disk is read-only',
};

function describeCode(code: string): string {
  return `${MESSAGE_BY_CODE[code as ErrorCode] ?? 'The command was refused'}: code=${code}`;
}

/** Null unless `error` is a known error of the operating system. */
function describeSystemError(error: unknown): string | null {
  return MESSAGE_BY_SYSTEM_CODE[(error as NodeJS.ErrnoException | null)?.code ?? ''] ?? null;
}

/** Returns the handler that names the option whose path or address caused a system error. */
export function throwOptionError(optionName: string, value: string): (error: unknown) => never {
  return (cause) => {
    const message = describeSystemError(cause);
    throw message ? new Error(`${message}: ${optionName}=${value}`, { cause }) : cause;
  };
}

export function describeError(error: unknown): string {
  if (error instanceof BusinessRuleError)
    return describeCode(error.code) + (error.cause ? `. ${describeError(error.cause)}` : '');
  if (error instanceof InputValidationError)
    return error.issues.map(({ code, field }) => `${describeCode(code)}, field=${field}`).join('\n');
  const systemMessage = describeSystemError(error);
  const { path } = error as NodeJS.ErrnoException;
  if (systemMessage) return path ? `${systemMessage}: path=${path}` : systemMessage;
  return error instanceof Error ? error.message : String(error);
}
