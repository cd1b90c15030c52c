/** The DNS-SD service type `_retail-sync._tcp`. A host publishes it under its device ID. */
export const SYNC_SERVICE = { type: 'retail-sync', protocol: 'tcp' } as const;
export const CONNECT_TIMEOUT_MS = 4000;
export const DISCOVERY_TIMEOUT_MS = 4000;

export interface SocketAddress {
  /** An IPv4 address. */
  host: string;
  port: number;
}

export interface SocketEvents {
  onData: (bytes: Uint8Array) => void;
  /** Called once, whichever side closed the socket and also after an error. */
  onClose: () => void;
}

/** A TCP connection. Writing to a closed socket does nothing. */
export interface Socket {
  /** Call it once, as soon as `connect` or `listen` delivers the socket. */
  subscribe(events: SocketEvents): void;
  write(bytes: Uint8Array): void;
  /** Sends `finalBytes` first, if given. */
  close(finalBytes?: Uint8Array): void;
}

export interface SocketListener {
  port: number;
  /** Stops accepting. The caller closes the accepted sockets. */
  close(): void;
}

export interface Sockets {
  /** Rejects after `CONNECT_TIMEOUT_MS`. */
  connect(address: SocketAddress): Promise<Socket>;
  /** Port 0 selects a free port. */
  listen(port: number, onConnection: (socket: Socket) => void): Promise<SocketListener>;
}

export interface ServiceDiscovery {
  /** Returns the function that unpublishes the service. Hosting works without it, so a failure is not reported. */
  publishHost(hostId: string, port: number): () => Promise<void>;
  /** The host's likely address, or null if none is found within `DISCOVERY_TIMEOUT_MS`. */
  findHost(hostId: string, lastPort: number): Promise<SocketAddress | null>;
}

export interface LocalNetwork {
  sockets: Sockets;
  discovery: ServiceDiscovery;
  /** This device's IPv4 address on Wi-Fi or on its own hotspot, or null while it has neither. */
  getAddress(): Promise<string | null>;
  /** Whether the system lets the app use the local network. */
  checkPermission(options: { mayPrompt: boolean }): Promise<boolean>;
}

export const disabledDiscovery: ServiceDiscovery = {
  publishHost: () => () => Promise.resolve(),
  findHost: () => Promise.resolve(null),
};

/** The private ranges of RFC 1918, the most usual one on a shop router first. */
export const PRIVATE_ADDRESS_PATTERNS = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];
const LINK_LOCAL_OR_LOOPBACK_PATTERN = /^(169\.254|127)\./;

/** True for an IPv4 address that the internet does not route. A dual-stack socket reports it after `::ffff:`. */
export function isPrivateAddress(address: string): boolean {
  const ipv4Address = address.replace(/^::ffff:/i, '');
  return [...PRIVATE_ADDRESS_PATTERNS, LINK_LOCAL_OR_LOOPBACK_PATTERN].some((pattern) => pattern.test(ipv4Address));
}
