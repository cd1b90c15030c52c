import { z } from 'zod';

// op-sqlite reports SQLite's primary and extended result codes as numbers, and the Node driver the extended name.
// Opening a database on a full disk fails with SQLITE_IOERR_SHMSIZE, when SQLite allocates its WAL index.
const FULL_CODES = [13, 'SQLITE_FULL', 4874, 'SQLITE_IOERR_SHMSIZE', 'ENOSPC'];
const CORRUPT_CODES = [11, 'SQLITE_CORRUPT', 'SQLITE_CORRUPT_INDEX', 'SQLITE_CORRUPT_SEQUENCE'];
const NOT_A_DATABASE_CODES = [26, 'SQLITE_NOTADB'];
// react-native-keychain on Android, when an entry does not decrypt. The codes do not say whether that is permanent.
const KEYCHAIN_CODES = ['E_INTERNAL_ERROR', 'E_STORAGE_ACCESS_ERROR', 'E_AUTH_INVALIDATED'];

function hasCode(error: unknown, codes: (string | number)[]): boolean {
  const code = z.literal(codes);
  return z.union([z.object({ code }), z.object({ extendedCode: code })]).safeParse(error).success;
}

/** True if the first page did not decrypt: the key is wrong, or that page is damaged. */
export function isDecryptionError(error: unknown): boolean {
  return hasCode(error, NOT_A_DATABASE_CODES);
}

/** Classifies an error of the SQL driver, the file system or secure storage. */
export function findStorageErrorCode(error: unknown): 'storageFull' | 'databaseDamaged' | 'databaseKeyMissing' | null {
  if (hasCode(error, FULL_CODES)) return 'storageFull';
  if (hasCode(error, [...KEYCHAIN_CODES, 'databaseKeyMissing'])) return 'databaseKeyMissing';
  return hasCode(error, [...CORRUPT_CODES, 'databaseDamaged']) || isDecryptionError(error) ? 'databaseDamaged' : null;
}

/** True for the failures that a restore resolves. */
export function isDatabaseUnreadable(error: unknown): boolean {
  const code = findStorageErrorCode(error);
  return code === 'databaseDamaged' || code === 'databaseKeyMissing';
}
