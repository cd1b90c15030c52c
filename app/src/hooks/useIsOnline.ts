import { useStore } from 'zustand';
import { usePlatform } from './usePlatform';

export function useIsOnline(): boolean {
  return useStore(usePlatform().network, (state) => state.isOnline);
}
