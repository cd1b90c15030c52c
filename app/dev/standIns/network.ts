import { createNetworkStore, type NetworkStore } from '../../src/platform/network';
import { queryParameters } from '../queryParameters';

/** `?network=offline` starts in airplane mode. `dispatchEvent(new Event('online'))` or `'offline'` switches it. */
export function createPreviewNetwork(): NetworkStore {
  const network = createNetworkStore();
  network.setState({ isOnline: queryParameters.get('network') !== 'offline' });
  window.addEventListener('online', () => network.setState({ isOnline: true }));
  window.addEventListener('offline', () => network.setState({ isOnline: false }));
  return network;
}
