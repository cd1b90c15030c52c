export interface Network {
  /** Whether the device is connected to a network. A request can still fail, as on Wi-Fi without internet. */
  isOnline: () => boolean;
  /** Calls `listener` when the status may have changed. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

/** A status that is online until its adapter calls `setOnline`. */
export function createNetworkStore(): Network & { setOnline: (isOnline: boolean) => void } {
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      for (const listener of listeners) listener();
    },
  };
}
