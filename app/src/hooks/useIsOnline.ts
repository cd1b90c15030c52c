import { useSyncExternalStore } from 'react';
import { usePlatform } from './usePlatform';

export function useIsOnline(): boolean {
  const { network } = usePlatform();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
