import { BusinessRuleError } from '../../domain';
import type { SocketAddress } from '../../platform';
import { runWrite, type Shop } from '../../services/framework';
import { CONFIRMATION_LIMITS, PAIRING_TIMEOUT_MS } from '../protocol';
import { createCipher, createRandomBytes } from '../transport/cipher';
import { TransportError, type HttpConnection, type HttpMessage } from '../transport/HttpConnection';
import { SecureChannel } from '../transport/SecureChannel';
import { acceptPairingRequest, validatePairingRequest } from './acceptPairingRequest';
import {
  calculateCommitment,
  deviceKeySchema,
  pairingRequestSchema,
  startKeyExchange,
  type KeyExchange,
  type PairingRequest,
  type PairingResponse,
} from './keyExchange';
import { formatPairingCode, PAIRING_SECRET_LENGTH } from './pairingCode';

export interface PairingCandidate {
  deviceCode: string;
  /** The device shows the same six digits. */
  confirmationDigits: string;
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

/** A valid first request, with the device code that the host would assign. */
interface PendingDevice {
  request: PairingRequest & { deviceCode: string };
  keyExchange: KeyExchange;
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

  /** Answers the two requests of a pairing. The first has already been read from `connection`. */
  async serveDevice(connection: HttpConnection, firstRequest: HttpMessage, onAuthenticated: () => void): Promise<void> {
    const { shop } = this;
    const cipher = await createCipher(shop.platform.crypto, { secret: this.secret, purpose: 'pairing' });
    const channel = new SecureChannel(connection, cipher);
    let device: PendingDevice | undefined;
    await channel.answerRequest(firstRequest, async (input) => {
      device = await this.admitRequest(input);
      return { hostId: shop.deviceId, publicKey: device.keyExchange.publicKey };
    });
    if (!device) return;

    const pendingDevice = device;
    await channel.answerRequest(await connection.readMessage(), (input) => {
      onAuthenticated();
      connection.setLimits(CONFIRMATION_LIMITS);
      return this.pairDevice(pendingDevice, deviceKeySchema.parse(input).publicKey, connection);
    });
  }

  private requireOpen(): void {
    const ageMs = Math.abs(this.shop.platform.clock.now() - this.createdAt);
    if (!this.isOpen || ageMs >= PAIRING_TIMEOUT_MS)
      throw new BusinessRuleError('pairingCodeExpired', {}, 'pairingCode');
  }

  /** A refusal here leaves the code valid, so the user can correct the device code. */
  private async admitRequest(input: unknown): Promise<PendingDevice> {
    const { shop } = this;
    const request = pairingRequestSchema.safeParse(input).data;
    if (!request) throw new BusinessRuleError('syncAppOutdated');
    const { deviceCode } = await validatePairingRequest({ ...shop, db: shop.database.reader }, request);
    this.requireOpen();
    return {
      request: { ...request, deviceCode },
      keyExchange: await startKeyExchange(shop.platform.crypto, this.secret),
    };
  }

  private async pairDevice(
    { request, keyExchange }: PendingDevice,
    publicKey: string,
    connection: HttpConnection,
  ): Promise<PairingResponse> {
    const { shop, options } = this;
    if ((await calculateCommitment(shop.platform.crypto, publicKey)) !== request.commitment)
      throw new TransportError(`Public key differs from its commitment: deviceId=${request.deviceId}`);
    const { deviceKey, confirmationDigits } = await keyExchange.deriveSharedKeys(publicKey);
    this.requireOpen();
    this.close();

    let response: PairingResponse | undefined;
    try {
      const { deviceCode, isJoining } = request;
      const confirmation = options.confirmDevice({ deviceCode, confirmationDigits, isJoining });
      const isConfirmed = await Promise.race([confirmation, connection.closed.then(() => false)]);
      if (!isConfirmed) throw new BusinessRuleError('pairingDeclined');
      response = await runWrite(shop, (context) =>
        acceptPairingRequest(context, { request, deviceKey, ownerId: options.ownerId }),
      );
      return response;
    } finally {
      options.onFinish?.(response?.deviceCode ?? null);
    }
  }
}
