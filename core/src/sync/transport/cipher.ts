import type { WebCrypto } from '../../platform';
import { HTTP_STATUS, TransportError } from './HttpConnection';

const IV_LENGTH = 12;
const KEY_BIT_COUNT = 256;

/** The additional authenticated data of a message. It is not sent: each side counts the requests itself. */
export interface MessageContext {
  direction: 'request' | 'response';
  path: string;
  counter: number;
}

/** AES-256-GCM over JSON. A message is a random IV followed by the ciphertext and its tag. */
export interface Cipher {
  encrypt(context: MessageContext, value: unknown): Promise<Uint8Array>;
  /** Throws a `TransportError` unless the message was encrypted with this key and `context`. */
  decrypt(context: MessageContext, message: Uint8Array): Promise<unknown>;
}

export interface KeyDerivation {
  secret: Uint8Array;
  /** Keys for different purposes are independent. */
  purpose: 'pairing' | 'confirmation' | 'device' | 'handshake' | 'connection';
  salt?: Uint8Array;
}

export function createRandomBytes(crypto: WebCrypto, length: number): Uint8Array<ArrayBuffer> {
  return crypto.getRandomValues(new Uint8Array(length));
}

/** HKDF-SHA-256. */
export async function deriveKey(
  { subtle }: WebCrypto,
  { secret, purpose, salt }: KeyDerivation,
): Promise<Uint8Array<ArrayBuffer>> {
  const material = await subtle.importKey('raw', new Uint8Array(secret), 'HKDF', false, ['deriveBits']);
  const info = new TextEncoder().encode(`retail-sync v1 ${purpose}`);
  // RFC 5869 defines the default salt as zeros of the hash length.
  const algorithm = { name: 'HKDF', hash: 'SHA-256', salt: salt ? new Uint8Array(salt) : new Uint8Array(32), info };
  return new Uint8Array(await subtle.deriveBits(algorithm, material, KEY_BIT_COUNT));
}

function buildAlgorithm({ direction, path, counter }: MessageContext, iv: Uint8Array) {
  return {
    name: 'AES-GCM',
    iv: new Uint8Array(iv),
    additionalData: new TextEncoder().encode(`${direction} ${path} ${counter}`),
  };
}

export async function createCipher(crypto: WebCrypto, derivation: KeyDerivation): Promise<Cipher> {
  const { subtle } = crypto;
  const key = await subtle.importKey('raw', await deriveKey(crypto, derivation), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  return {
    async encrypt(context, value) {
      const iv = createRandomBytes(crypto, IV_LENGTH);
      const ciphertext = await subtle.encrypt(
        buildAlgorithm(context, iv),
        key,
        new TextEncoder().encode(JSON.stringify(value)),
      );
      return Buffer.concat([iv, new Uint8Array(ciphertext)]);
    },
    async decrypt(context, message) {
      try {
        const algorithm = buildAlgorithm(context, message.subarray(0, IV_LENGTH));
        const plaintext = await subtle.decrypt(algorithm, key, new Uint8Array(message.subarray(IV_LENGTH)));
        return JSON.parse(new TextDecoder().decode(plaintext)) as unknown;
      } catch {
        const status = context.direction === 'request' ? HTTP_STATUS.unauthorized : HTTP_STATUS.badRequest;
        throw new TransportError(`Authentication failed: context=${JSON.stringify(context)}`, status);
      }
    },
  };
}
