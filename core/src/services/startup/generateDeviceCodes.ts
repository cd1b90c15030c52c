import { range } from 'es-toolkit';
import { z } from 'zod';
import { findLocalValue, saveLocalValue, type ServiceContext, type WriteContext } from '../framework';

const ORIGINAL_DATABASE_ID = 'isOriginalDatabase';
/** Without I and O, which read as digits in an invoice number. */
const SINGLE_LETTER_CODES = [...'ABCDEFGHJKLMNPQRSTUVWXYZ'];
/** No vowels, so that a random code cannot be a word. */
const RANDOM_CODE_LETTERS = 'BCDFGHJKLMNPQRSTVWXZ';
const RANDOM_CODE_LENGTH = 3;
const RANDOM_CANDIDATE_COUNT = 20;

export function createRandomDeviceCode({ platform }: Pick<ServiceContext, 'platform'>): string {
  const bytes = platform.crypto.getRandomValues(new Uint8Array(RANDOM_CODE_LENGTH));
  return Array.from(bytes, (byte) => RANDOM_CODE_LETTERS[byte % RANDOM_CODE_LETTERS.length]).join('');
}

/** Marks the database in which the business was created. Neither sync nor a restore copies the mark. */
export function markOriginalDatabase(context: WriteContext): Promise<void> {
  return saveLocalValue(context, ORIGINAL_DATABASE_ID, true);
}

/**
 * Candidates for a new device's code, in order of preference. Only the original database assigns letters in sequence:
 * any other may not yet have synced the record of a device that has the next letter.
 */
export async function generateDeviceCodes(context: Pick<ServiceContext, 'db' | 'platform'>): Promise<string[]> {
  const randomCodes = range(RANDOM_CANDIDATE_COUNT).map(() => createRandomDeviceCode(context));
  const isOriginal = await findLocalValue(context.db, ORIGINAL_DATABASE_ID, z.boolean());
  return isOriginal ? [...SINGLE_LETTER_CODES, ...randomCodes] : randomCodes;
}
