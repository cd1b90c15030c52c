import { BusinessRuleError, InputValidationError, type ErrorCode } from '@retail/core/domain';

const MESSAGE_BY_CODE: Partial<Record<ErrorCode, string>> = {
  activationRequired: "Exports need an activated shop. Activate it on the owner's phone and let that phone sync",
  backupDamaged: 'The backup file is damaged',
  backupIncomplete: 'The backup file is truncated',
  backupTooNew: 'A newer version of the app wrote the backup. Update this program',
  backupInconsistent: 'The backup failed the ledger checks',
  backupNotDecrypted: 'The password is wrong, or the file is not a backup',
  backupPasswordRequired: 'A backup password is needed. Pass --password-file or set BACKUP_PASSWORD',
  backupPasswordTooShort: 'The backup password needs at least ten characters',
  databaseDamaged: 'The database file is missing or damaged. Restore a backup',
  databaseKeyMissing: "The database's key is missing from the data directory. Restore a backup",
  databaseTooNew: 'A newer version of this program wrote the data. Update it',
  deviceNotRevocable: 'The host cannot revoke itself',
  invalidDate: 'Expected a date such as 2027-01-31',
  periodEndTooEarly: '--to is earlier than --from',
  storageFull: 'The disk is full. Free some space and repeat the command',
};

function describeCode(code: string): string {
  return `${MESSAGE_BY_CODE[code as ErrorCode] ?? 'The command was refused'}: code=${code}`;
}

export function describeError(error: unknown): string {
  if (error instanceof BusinessRuleError) return describeCode(error.code);
  if (error instanceof InputValidationError)
    return error.issues.map(({ code, field }) => `${describeCode(code)}, field=${field}`).join('\n');
  return error instanceof Error ? error.message : String(error);
}
