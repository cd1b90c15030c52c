import { AppState } from 'react-native';

const CHECK_INTERVAL_MS = 5000;

/** Calls `listener` as time passes. Returns the function that unsubscribes. */
export function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  // Timers stop in the background, so the time is checked again on return.
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
