import { BusinessRuleError } from '../domain';
import type { LocalNetwork, Socket, SocketListener } from '../platform';
import { runWrite, type Shop } from '../services/framework';
import { requireSyncRole, saveSyncRole, separateCashRegisters } from '../services/sync';
import { AutoResetEvent } from './AutoResetEvent';
import { handleRequest } from './hostEndpoints';
import { PairingOffer, type PairingOptions } from './pairing/PairingOffer';
import { AUTHENTICATED_LIMITS, MAX_CONNECTION_COUNT, PAIRING_PATH, UNAUTHENTICATED_LIMITS } from './protocol';
import { retryDeadLetters } from './replication/retryDeadLetters';
import { acceptHandshake } from './transport/handshake';
import { HTTP_STATUS, HttpConnection, TransportError, type HttpMessage } from './transport/HttpConnection';
import { requireNetworkPermission } from './transport/openConnection';

export interface HostOptions {
  /** By default the port of the last run, or any free one if that is taken. */
  port?: number;
  /** Reports a failure of the host itself, such as a full disk. Refused requests are not reported. */
  onError: (error: unknown) => void;
}

/** Serves pairing and replication for a shop that has the host role. */
export class SyncHost {
  /** The promise that serves each open connection. */
  private readonly taskByConnection = new Map<HttpConnection, Promise<void>>();
  /** Oldest first. */
  private readonly unauthenticatedConnections = new Set<HttpConnection>();
  private listener: SocketListener | undefined;
  private unpublishService: (() => Promise<void>) | undefined;
  private offer: PairingOffer | undefined;

  private constructor(
    private readonly shop: Shop,
    private readonly network: LocalNetwork,
    private readonly options: HostOptions,
  ) {}

  static async start(shop: Shop, network: LocalNetwork, options: HostOptions): Promise<SyncHost> {
    await requireNetworkPermission(network, { mayPrompt: false });
    const host = new SyncHost(shop, network, options);
    try {
      await retryDeadLetters(shop, 'host');
      await runWrite(shop, (context) => separateCashRegisters(context, shop.deviceId));
      await host.listen();
      return host;
    } catch (error) {
      await host.stop();
      throw error;
    }
  }

  get port(): number {
    return this.listener?.port ?? 0;
  }

  /** Creates a pairing code, which replaces the previous one. */
  async offerPairing(options: PairingOptions): Promise<PairingOffer> {
    const host = await this.network.getAddress();
    if (host === null) throw new BusinessRuleError('noWifi');
    this.offer = new PairingOffer(this.shop, { host, port: this.port }, options);
    return this.offer;
  }

  /** Resolves when the host no longer uses the database. */
  async stop(): Promise<void> {
    this.listener?.close();
    for (const connection of this.taskByConnection.keys()) connection.close();
    await Promise.all([...this.taskByConnection.values(), this.unpublishService?.()]);
  }

  /** Replaces the listening socket, which iOS closes while the app is suspended. Connections and the offer stay. */
  async listen(): Promise<void> {
    const { shop, network, options } = this;
    this.listener?.close();
    await this.unpublishService?.();
    const role = await requireSyncRole(shop.database.reader, 'host');
    const listenOn = (port: number): Promise<SocketListener> =>
      network.sockets.listen(port, (socket) => this.acceptSocket(socket));
    this.listener = await (options.port === undefined
      ? listenOn(role.port).catch(() => listenOn(0))
      : listenOn(options.port));
    const { port } = this.listener;
    this.unpublishService = network.discovery.publishHost(shop.deviceId, port);
    if (port !== role.port) await runWrite(shop, (context) => saveSyncRole(context, { ...role, port }));
  }

  private acceptSocket(socket: Socket): void {
    const connection = new HttpConnection(socket, 'host');
    if (this.taskByConnection.size >= MAX_CONNECTION_COUNT) {
      // Evicts the oldest unauthenticated connection, so that such connections cannot block a paired device.
      const [evicted] = this.unauthenticatedConnections;
      if (!evicted) return connection.close(HTTP_STATUS.unavailable);
      this.unauthenticatedConnections.delete(evicted);
      evicted.close(HTTP_STATUS.unavailable);
    }
    connection.setLimits(UNAUTHENTICATED_LIMITS);
    this.unauthenticatedConnections.add(connection);
    this.taskByConnection.set(connection, this.serveConnection(connection));
  }

  private async serveConnection(connection: HttpConnection): Promise<void> {
    try {
      const request = await connection.readMessage();
      if (request.path === PAIRING_PATH) await this.servePairing(connection, request);
      else await this.serveDevice(connection, request);
    } catch (error) {
      if (error instanceof TransportError) return connection.close(error.status, error.body);
      connection.close(HTTP_STATUS.unavailable);
      this.options.onError(error);
    } finally {
      this.unauthenticatedConnections.delete(connection);
      this.taskByConnection.delete(connection);
    }
  }

  private async servePairing(connection: HttpConnection, request: HttpMessage): Promise<void> {
    if (!this.offer) throw new TransportError('No pairing code was created', HTTP_STATUS.unauthorized);
    await this.offer.serveDevice(connection, request, () => this.unauthenticatedConnections.delete(connection));
    // A device closes the connection after reading the response. For a replayed request, the limits close it.
    connection.setLimits(UNAUTHENTICATED_LIMITS);
    this.unauthenticatedConnections.add(connection);
    await connection.closed;
  }

  private async serveDevice(connection: HttpConnection, handshakeRequest: HttpMessage): Promise<never> {
    const { channel, deviceId } = await acceptHandshake(this.shop, connection, handshakeRequest);
    const context = { shop: this.shop, deviceId, wakeEvent: new AutoResetEvent() };
    void connection.closed.then(() => context.wakeEvent.set());
    for (;;) {
      const request = await connection.readMessage();
      await channel.answerRequest(request, (input) => {
        this.unauthenticatedConnections.delete(connection);
        connection.setLimits(AUTHENTICATED_LIMITS);
        return handleRequest(context, request.path, input);
      });
    }
  }
}
