import { hex } from '@scure/base';
import { z } from 'zod';
import { BusinessRuleError } from '../../domain';
import type { WebCrypto } from '../../platform';
import type { Shop } from '../../services/framework';
import { calculateRevocationProof, findPeerKey, findRevocationProof } from '../../services/sync';
import { getSessionPath, UNAUTHENTICATED_LIMITS } from '../protocol';
import { createCipher, createRandomBytes, type Cipher } from './cipher';
import { HTTP_STATUS, TransportError, type HttpConnection, type HttpMessage } from './HttpConnection';
import { SecureChannel } from './SecureChannel';

// The connection key depends on a nonce of each side, so nothing recorded on one connection is valid on another.

const NONCE_LENGTH = 16;
const nonceSchema = z.hex().length(NONCE_LENGTH * 2);

function createNonce(crypto: WebCrypto): string {
  return hex.encode(createRandomBytes(crypto, NONCE_LENGTH));
}

function createConnectionCipher(crypto: WebCrypto, deviceKey: Uint8Array, nonces: string): Promise<Cipher> {
  return createCipher(crypto, { secret: deviceKey, purpose: 'connection', salt: hex.decode(nonces) });
}

export async function initiateHandshake(
  shop: Shop,
  connection: HttpConnection,
  hostId: string,
): Promise<SecureChannel> {
  const { crypto } = shop.platform;
  const deviceKey = await findPeerKey(shop, hostId);
  if (!deviceKey) throw new BusinessRuleError('deviceUnpaired');

  const handshake = new SecureChannel(
    connection,
    await createCipher(crypto, { secret: deviceKey, purpose: 'handshake' }),
  );
  const clientNonce = createNonce(crypto);
  const path = getSessionPath(hostId, shop.deviceId);
  const response = await handshake
    .sendRequest(path, clientNonce, UNAUTHENTICATED_LIMITS)
    .catch(async (error: unknown) => {
      const isProof =
        error instanceof TransportError && error.body === (await calculateRevocationProof(crypto, deviceKey));
      throw isProof ? new BusinessRuleError('deviceRevoked') : error;
    });
  const hostNonce = nonceSchema.parse(response);
  return new SecureChannel(connection, await createConnectionCipher(crypto, deviceKey, clientNonce + hostNonce));
}

/** `request` can be a replay. The device is authenticated by its first request on the returned channel. */
export async function acceptHandshake(
  shop: Shop,
  connection: HttpConnection,
  request: HttpMessage,
): Promise<{ channel: SecureChannel; deviceId: string }> {
  const { crypto } = shop.platform;
  const pathPrefix = getSessionPath(shop.deviceId, '');
  if (!request.path.startsWith(pathPrefix))
    throw new TransportError(`Unknown path: path=${request.path}`, HTTP_STATUS.notFound);
  const deviceId = request.path.slice(pathPrefix.length);
  const deviceKey = await findPeerKey(shop, deviceId);
  if (!deviceKey) {
    const proof = await findRevocationProof(shop.database.reader, deviceId);
    throw new TransportError(`Device is not paired: deviceId=${deviceId}`, HTTP_STATUS.unauthorized, proof ?? '');
  }

  const handshake = new SecureChannel(
    connection,
    await createCipher(crypto, { secret: deviceKey, purpose: 'handshake' }),
  );
  const hostNonce = createNonce(crypto);
  let clientNonce = '';
  await handshake.answerRequest(request, async (input) => {
    clientNonce = nonceSchema.parse(input);
    return hostNonce;
  });
  const cipher = await createConnectionCipher(crypto, deviceKey, clientNonce + hostNonce);
  return { channel: new SecureChannel(connection, cipher), deviceId };
}
