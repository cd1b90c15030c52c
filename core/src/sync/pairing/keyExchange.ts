import { hex } from '@scure/base';
import { z } from 'zod';
import { deviceSchema } from '../../domain';
import type { WebCrypto } from '../../platform';
import { deriveKey } from '../transport/cipher';

const ECDH = { name: 'ECDH', namedCurve: 'P-256' };
const CONFIRMATION_DIGIT_COUNT = 6;
const deviceCodeSchema = deviceSchema.shape.code;

export const pairingRequestSchema = z.object({
  deviceId: z.uuid(),
  /** Null on a device without data. */
  businessId: z.string().nullable(),
  /** True unless the device has a complete copy of the business, with a device record of its own. */
  isJoining: z.boolean(),
  /** Null lets the host choose an unused one. */
  deviceCode: deviceCodeSchema.nullable(),
  /** The SHA-256 of the public key that the second request reveals. */
  commitment: z.hex(),
});
export type PairingRequest = z.infer<typeof pairingRequestSchema>;

/** The answer to the first request. */
export const hostKeySchema = z.object({ hostId: z.uuid(), publicKey: z.hex() });

/** The second request, whose answer waits for the owner. */
export const deviceKeySchema = z.object({ publicKey: z.hex() });

export const pairingResponseSchema = z.object({
  businessId: z.string(),
  businessName: z.string(),
  deviceCode: deviceCodeSchema,
  /** True if the host was restored, and has not synced with this device since. */
  isHostRestored: z.boolean(),
});
export type PairingResponse = z.infer<typeof pairingResponseSchema>;

export interface SharedKeys {
  deviceKey: Uint8Array;
  /** Both screens show them. They differ if a third device is between the two. */
  confirmationDigits: string;
}

export interface KeyExchange {
  publicKey: string;
  deriveSharedKeys: (peerPublicKey: string) => Promise<SharedKeys>;
}

/** The device commits to its key before it sees the host's, so neither side can search for a key with chosen digits. */
export async function calculateCommitment({ subtle }: WebCrypto, publicKey: string): Promise<string> {
  return hex.encode(new Uint8Array(await subtle.digest('SHA-256', new TextEncoder().encode(publicKey))));
}

function formatDigits(bytes: Uint8Array<ArrayBuffer>): string {
  const value = new DataView(bytes.buffer).getUint32(0) % 10 ** CONFIRMATION_DIGIT_COUNT;
  return String(value).padStart(CONFIRMATION_DIGIT_COUNT, '0');
}

/** Ephemeral ECDH, so that the pairing code and recorded traffic together do not reveal the device key. */
export async function startKeyExchange(crypto: WebCrypto, pairingSecret: Uint8Array): Promise<KeyExchange> {
  const { subtle } = crypto;
  const { publicKey, privateKey } = await subtle.generateKey(ECDH, true, ['deriveBits']);
  return {
    publicKey: hex.encode(new Uint8Array(await subtle.exportKey('raw', publicKey))),
    async deriveSharedKeys(peerPublicKey) {
      const peerKey = await subtle.importKey('raw', new Uint8Array(hex.decode(peerPublicKey)), ECDH, true, []);
      const secret = new Uint8Array(await subtle.deriveBits({ name: ECDH.name, public: peerKey }, privateKey, 256));
      return {
        deviceKey: await deriveKey(crypto, { secret, purpose: 'device', salt: pairingSecret }),
        confirmationDigits: formatDigits(
          await deriveKey(crypto, { secret, purpose: 'confirmation', salt: pairingSecret }),
        ),
      };
    },
  };
}
