import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../../platform/appPlatform';

const CHECK_INTERVAL_MS = 5000;

interface AutoLockOptions {
  timeoutMinutes: number;
  isLocked: boolean;
  lockApp: () => void;
}

/** Locks the app after `timeoutMinutes` without activity. Returns the function that reports activity. */
export function useAutoLock({ timeoutMinutes, isLocked, lockApp }: AutoLockOptions): () => void {
  const { clock } = usePlatform();
  const lastActivityAt = useRef(0);
  const reportActivity = useCallback(() => {
    lastActivityAt.current = clock.now();
  }, [clock]);

  useEffect(() => {
    if (isLocked) return;
    reportActivity();
    function lockIfIdle(): void {
      // The absolute difference also locks after the clock was set back.
      if (Math.abs(clock.now() - lastActivityAt.current) >= timeoutMinutes * 60_000) lockApp();
    }
    const timer = setInterval(lockIfIdle, CHECK_INTERVAL_MS);
    // Timers stop in the background, so the time is checked again on return.
    const subscription = AppState.addEventListener('change', lockIfIdle);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, timeoutMinutes, isLocked, lockApp, reportActivity]);

  return reportActivity;
}
