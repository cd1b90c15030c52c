import { normalizeDigits, removeDirectionMarks } from '@retail/common/text';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { parseRecoveryCodes } from './recoveryCodeText';

const MIN_PASSWORD_LENGTH = 10;
// SQLCipher reads `x'…'` as a raw key and skips key derivation. The Node driver also does so after `raw:`.
const RAW_KEY_PREFIX = /^(x'|raw:)/i;

/** Normalizes digits and Unicode, so any keyboard gives the same key. An empty key would write plaintext. */
export const backupPasswordField = z
  .string('required')
  .transform((text) => normalizeDigits(removeDirectionMarks(text)).normalize('NFC').trim())
  .pipe(z.string().min(1, 'required').max(200, 'textTooLong'));

export const newBackupPasswordField = backupPasswordField.pipe(
  z
    .string()
    .min(MIN_PASSWORD_LENGTH, 'backupPasswordTooShort')
    .refine((password) => !RAW_KEY_PREFIX.test(password), 'backupPasswordReserved'),
);

/** What the user can have meant by `text`, which `backupPasswordField` has parsed. */
export function listPasswordCandidates(text: string): string[] {
  return uniq([...parseRecoveryCodes(text), text]);
}
