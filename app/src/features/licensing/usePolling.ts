import { useEffect, useEffectEvent } from 'react';

const POLL_INTERVAL_MS = 10_000;
const POLL_DURATION_MS = 120_000;

/** Calls `onPoll` at each interval for a limited time after `isEnabled` becomes true. */
export function usePolling(isEnabled: boolean, onPoll: () => void): void {
  const runPoll = useEffectEvent(onPoll);
  useEffect(() => {
    if (!isEnabled) return;
    let elapsedMs = 0;
    const interval = setInterval(() => {
      elapsedMs += POLL_INTERVAL_MS;
      if (elapsedMs >= POLL_DURATION_MS) clearInterval(interval);
      runPoll();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isEnabled]);
}
