import { normalizeDigits } from '@retail/common/text';
import { base32crockford } from '@scure/base';
import { chunk } from 'es-toolkit';
import { BusinessRuleError } from '../../domain';
import type { SocketAddress } from '../../platform';

// A code is 17 bytes in Crockford's base32: IPv4 address (4), port (2), secret (10) and checksum (1).

export const PAIRING_SECRET_LENGTH = 10;
const SECRET_OFFSET = 6;
const GROUP_LENGTH = 4;
/** The last of the 28 characters holds one bit. The decoder reads O as 0, and I and L as 1. */
const CODE_PATTERN = /^[0-9A-TV-Z]{27}[0OG]$/;

export interface PairingCode {
  address: SocketAddress;
  secret: Uint8Array;
}

/** The remainder modulo a prime, so that a mistyped code is refused before any address is contacted. */
function calculateChecksum(bytes: Uint8Array): number {
  return bytes.reduce((remainder, byte) => (remainder * 256 + byte) % 251, 0);
}

export function formatPairingCode({ address: { host, port }, secret }: PairingCode): string {
  const payload = Uint8Array.of(...host.split('.').map(Number), Math.floor(port / 256), port % 256, ...secret);
  const characters = [...base32crockford.encode(Uint8Array.of(...payload, calculateChecksum(payload)))];
  return chunk(characters, GROUP_LENGTH)
    .map((group) => group.join(''))
    .join('-');
}

function createInvalidCodeError(): BusinessRuleError {
  return new BusinessRuleError('invalidPairingCode', {}, 'pairingCode');
}

export function parsePairingCode(text: string): PairingCode {
  const characters = normalizeDigits(text)
    .toUpperCase()
    .replace(/[\s\p{Cf}-]/gu, '');
  if (!CODE_PATTERN.test(characters)) throw createInvalidCodeError();
  const bytes = base32crockford.decode(characters);
  const payload = bytes.slice(0, -1);
  if (calculateChecksum(payload) !== bytes.at(-1)) throw createInvalidCodeError();
  return {
    address: { host: payload.subarray(0, 4).join('.'), port: new DataView(payload.buffer).getUint16(4) },
    secret: payload.slice(SECRET_OFFSET),
  };
}
