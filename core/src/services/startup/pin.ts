import { normalizeDigits } from '@retail/common/text';
import { hex } from '@scure/base';
import { z } from 'zod';
import { getPinCredentialId, type PinCredential } from '../../domain';
import type { WebCrypto } from '../../platform';
import { saveMasterRecord, type WriteContext } from '../framework';

export const PIN_LENGTH = { min: 4, max: 6 };
const PBKDF2_ITERATION_COUNT = 210_000;

export const pinField = z
  .string()
  .transform(normalizeDigits)
  .pipe(z.string().regex(/^\d{4,6}$/, 'invalidPin'));

export async function hashPin(
  crypto: WebCrypto,
  pin: string,
  { salt, iterationCount }: Pick<PinCredential, 'salt' | 'iterationCount'>,
): Promise<string> {
  const key = await crypto.subtle.importKey('raw', new TextEncoder().encode(pin), 'PBKDF2', false, ['deriveBits']);
  const algorithm = {
    name: 'PBKDF2',
    hash: 'SHA-256',
    salt: Uint8Array.from(hex.decode(salt)),
    iterations: iterationCount,
  };
  return hex.encode(new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256)));
}

/** Stores a salted hash of `pin`, which `pinField` has parsed. */
export async function savePin(context: WriteContext, userId: string, pin: string): Promise<void> {
  const { crypto } = context.platform;
  const parameters = {
    salt: hex.encode(crypto.getRandomValues(new Uint8Array(16))),
    iterationCount: PBKDF2_ITERATION_COUNT,
  };
  const hash = await hashPin(crypto, pin, parameters);
  await saveMasterRecord(context, 'pinCredential', { id: getPinCredentialId(userId), ...parameters, hash });
}
