import { useCallback, useEffect, useRef } from 'react';
import { usePlatform } from '../../hooks/usePlatform';
import { subscribeToClock } from './subscribeToClock';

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
    return subscribeToClock(() => {
      // The absolute difference also locks after the clock was set back.
      if (Math.abs(clock.now() - lastActivityAt.current) >= timeoutMinutes * 60_000) lockApp();
    });
  }, [clock, timeoutMinutes, isLocked, lockApp, reportActivity]);

  return reportActivity;
}
