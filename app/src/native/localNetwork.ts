import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { DISCOVERY_TIMEOUT_MS, SYNC_SERVICE, type LocalNetwork } from '@retail/core/platform';
import { noop, once } from 'es-toolkit';
import { Platform } from 'react-native';
import Zeroconf from 'react-native-zeroconf';
import { getAndroidNetwork } from './androidNetwork';
import { findHotspotAddress } from './hotspot';
import { nativeSockets } from './sockets';

/** What both systems report for a Wi-Fi interface that is not connected. */
const UNASSIGNED_ADDRESS = '0.0.0.0';

export function createNativeLocalNetwork(): LocalNetwork {
  const getZeroconf = once(() => new Zeroconf());
  return {
    sockets: nativeSockets,
    discovery: {
      publishHost(hostId, port) {
        const publication = getZeroconf().publishService({ ...SYNC_SERVICE, name: hostId, port });
        publication.catch(noop);
        // The system renames a service whose name is taken.
        return () => publication.then(({ name }) => getZeroconf().unpublishService(name)).then(noop, noop);
      },
      async findHost(hostId, lastPort) {
        const options = { ...SYNC_SERVICE, name: hostId, timeout: DISCOVERY_TIMEOUT_MS / 1000 };
        // The library reports a timeout as a rejection.
        const service = await getZeroconf().resolveService(options).catch(noop);
        if (service?.ipv4[0]) return { host: service.ipv4[0], port: service.port };
        // A host that is the hotspot is also the gateway. Android changes its address, and may not answer mDNS there.
        const gateway = Platform.OS === 'android' ? await getAndroidNetwork().getWifiGateway() : null;
        return gateway ? { host: gateway, port: lastPort } : null;
      },
    },
    async getAddress() {
      const state = await NetInfo.fetch(NetInfoStateType.wifi);
      const address = state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
      return address && address !== UNASSIGNED_ADDRESS ? address : findHotspotAddress();
    },
    async checkPermission({ mayPrompt }) {
      // An unknown status must not prevent an attempt.
      return (await getZeroconf().checkLocalNetworkAccess({ ...SYNC_SERVICE, request: mayPrompt })) !== 'denied';
    },
  };
}
