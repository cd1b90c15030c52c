import { hex } from '@scure/base';
import { z } from 'zod';
import { deviceSchema } from '../../domain';
import type { WebCrypto } from '../../platform';
import { deriveKey } from '../transport/cipher';

const ECDH = { name: 'ECDH', namedCurve: 'P-256' };
const deviceCodeSchema = deviceSchema.shape.code;

export const pairingRequestSchema = z.object({
  deviceId: z.uuid(),
  /** Null on a device without data. */
  businessId: z.string().nullable(),
  /** True unless the device has a complete copy of the business, with a device record of its own. */
  isJoining: z.boolean(),
  /** Null lets the host choose an unused one. */
  deviceCode: deviceCodeSchema.nullable(),
  publicKey: z.hex(),
});
export type PairingRequest = z.infer<typeof pairingRequestSchema>;

export const pairingResponseSchema = z.object({
  hostId: z.uuid(),
  businessId: z.string(),
  businessName: z.string(),
  deviceCode: deviceCodeSchema,
  publicKey: z.hex(),
});
export type PairingResponse = z.infer<typeof pairingResponseSchema>;

export interface KeyExchange {
  publicKey: string;
  deriveDeviceKey(peerPublicKey: string): Promise<Uint8Array>;
}

/** Ephemeral ECDH, so that the pairing code and recorded traffic together do not reveal the device key. */
export async function startKeyExchange(crypto: WebCrypto, pairingSecret: Uint8Array): Promise<KeyExchange> {
  const { subtle } = crypto;
  const { publicKey, privateKey } = await subtle.generateKey(ECDH, true, ['deriveBits']);
  return {
    publicKey: hex.encode(new Uint8Array(await subtle.exportKey('raw', publicKey))),
    async deriveDeviceKey(peerPublicKey) {
      const peerKey = await subtle.importKey('raw', new Uint8Array(hex.decode(peerPublicKey)), ECDH, true, []);
      const sharedSecret = await subtle.deriveBits({ name: ECDH.name, public: peerKey }, privateKey, 256);
      return deriveKey(crypto, { secret: new Uint8Array(sharedSecret), purpose: 'device', salt: pairingSecret });
    },
  };
}
