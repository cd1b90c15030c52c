import { createStore, type StoreApi } from 'zustand';

export interface NetworkState {
  /** Whether the device is connected to a network. A request can still fail, as on Wi-Fi without internet. */
  isOnline: boolean;
}

/** Its adapter sets the state after every network change, also when `isOnline` stays the same. */
export type NetworkStore = StoreApi<NetworkState>;

export function createNetworkStore(): NetworkStore {
  return createStore<NetworkState>(() => ({ isOnline: true }));
}
