import { useSyncExternalStore } from 'react';
import { usePlatform } from './appPlatform';

export function useIsOnline(): boolean {
  const { network } = usePlatform();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
