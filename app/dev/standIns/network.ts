import { createNetworkStore, type Network } from '../../src/platform/network';
import { queryParameters } from '../queryParameters';

/** `?network=offline` starts in airplane mode. `dispatchEvent(new Event('online'))` or `'offline'` switches it. */
export function createPreviewNetwork(): Network {
  const network = createNetworkStore();
  network.setOnline(queryParameters.get('network') !== 'offline');
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  return network;
}
