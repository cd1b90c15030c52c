import { networkInterfaces } from 'node:os';
import {
  disabledDiscovery,
  PRIVATE_ADDRESS_PATTERNS,
  SYNC_SERVICE,
  type ServiceDiscovery,
} from '@retail/core/platform';
import { Bonjour } from 'bonjour-service';

/** Never a public address, which would expose the host to the internet. */
export function getDefaultAddress(interfaces = networkInterfaces()): string {
  const addresses = Object.values(interfaces).flatMap((entries = []) => entries.map(({ address }) => address));
  const [address] = PRIVATE_ADDRESS_PATTERNS.flatMap((pattern) =>
    addresses.filter((candidate) => pattern.test(candidate)),
  );
  if (!address) throw new Error("No private IPv4 address. Connect to the shop's network, or pass --address");
  return address;
}

/** A computer only hosts, so it never looks for a host. */
export function createBonjourDiscovery(onError: (error: unknown) => void): ServiceDiscovery {
  return {
    ...disabledDiscovery,
    publishHost(hostId, port) {
      const bonjour = new Bonjour({}, onError);
      bonjour.publish({
        ...SYNC_SERVICE,
        name: hostId,
        host: `${hostId}.local`,
        port,
        disableIPv6: true,
        probe: false,
      });
      return () => new Promise((resolve) => bonjour.unpublishAll(() => bonjour.destroy(resolve)));
    },
  };
}
