import { BusinessRuleError } from '../../domain';
import type { SocketAddress } from '../../platform';
import { runWrite, type Shop } from '../../services/framework';
import { CONFIRMATION_LIMITS, PAIRING_TIMEOUT_MS } from '../protocol';
import { createCipher, createRandomBytes } from '../transport/cipher';
import type { HttpConnection, HttpMessage } from '../transport/HttpConnection';
import { SecureChannel } from '../transport/SecureChannel';
import { acceptPairingRequest, validatePairingRequest } from './acceptPairingRequest';
import { pairingRequestSchema, startKeyExchange, type PairingRequest, type PairingResponse } from './keyExchange';
import { formatPairingCode, PAIRING_SECRET_LENGTH } from './pairingCode';

export interface PairingCandidate {
  deviceCode: string;
  /** False for a device that already has the shop's data. */
  isJoining: boolean;
}

export interface PairingOptions {
  /** The owner who shows the code. Null on a host that has no business yet. */
  ownerId: string | null;
  /** Asks the owner whether to accept the device that has presented the code. */
  confirmDevice: (candidate: PairingCandidate) => Promise<boolean>;
  /** Follows every `confirmDevice`. `deviceCode` is null if the device was declined, disconnected, or could not be stored. */
  onFinish?: (deviceCode: string | null) => void;
}

/** The host's side of one pairing code, which pairs one device within five minutes. */
export class PairingOffer {
  readonly code: string;
  private readonly secret: Uint8Array;
  private readonly createdAt: number;
  private isOpen = true;

  constructor(
    private readonly shop: Shop,
    address: SocketAddress,
    private readonly options: PairingOptions,
  ) {
    this.secret = createRandomBytes(shop.platform.crypto, PAIRING_SECRET_LENGTH);
    this.code = formatPairingCode({ address, secret: this.secret });
    this.createdAt = shop.platform.clock.now();
  }

  close(): void {
    this.isOpen = false;
  }

  async answerRequest(connection: HttpConnection, request: HttpMessage, onAuthenticated: () => void): Promise<void> {
    const cipher = await createCipher(this.shop.platform.crypto, { secret: this.secret, purpose: 'pairing' });
    await new SecureChannel(connection, cipher).answerRequest(request, (input) => {
      onAuthenticated();
      connection.setLimits(CONFIRMATION_LIMITS);
      return this.pairDevice(pairingRequestSchema.parse(input), connection);
    });
  }

  private requireOpen(): void {
    const ageMs = Math.abs(this.shop.platform.clock.now() - this.createdAt);
    if (!this.isOpen || ageMs >= PAIRING_TIMEOUT_MS)
      throw new BusinessRuleError('pairingCodeExpired', {}, 'pairingCode');
  }

  private async pairDevice(request: PairingRequest, connection: HttpConnection): Promise<PairingResponse> {
    const { shop, options } = this;
    // A refusal here leaves the code valid, so the user can correct the device code.
    const { deviceCode } = await validatePairingRequest({ ...shop, db: shop.database.reader }, request);
    this.requireOpen();
    this.close();

    let response: PairingResponse | undefined;
    try {
      const confirmation = options.confirmDevice({ deviceCode, isJoining: request.isJoining });
      const isConfirmed = await Promise.race([confirmation, connection.closed.then(() => false)]);
      if (!isConfirmed) throw new BusinessRuleError('pairingDeclined');
      response = await this.exchangeKeys({ ...request, deviceCode });
      return response;
    } finally {
      options.onFinish?.(response?.deviceCode ?? null);
    }
  }

  private async exchangeKeys(request: PairingRequest): Promise<PairingResponse> {
    const { shop, options } = this;
    const keyExchange = await startKeyExchange(shop.platform.crypto, this.secret);
    const deviceKey = await keyExchange.deriveDeviceKey(request.publicKey);
    const result = await runWrite(shop, (context) =>
      acceptPairingRequest(context, { request, deviceKey, ownerId: options.ownerId }),
    );
    return { ...result, hostId: shop.deviceId, publicKey: keyExchange.publicKey };
  }
}
