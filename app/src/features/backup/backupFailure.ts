import type { Database } from '@retail/core/database';
import { useSyncExternalStore } from 'react';
import { useSession } from '../../hooks/useSession';

// Kept in memory, because the usual cause is a full disk. The job runs again at the next launch.
const failureTimes = new WeakMap<Database, number | null>();
const listeners = new Set<() => void>();

function subscribeToFailures(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function setBackupFailureTime(database: Database, failureTime: number | null): void {
  failureTimes.set(database, failureTime);
  for (const listener of listeners) listener();
}

/** Null unless the last run of the daily backup failed. */
export function useBackupFailureTime(): number | null {
  const { database } = useSession();
  return useSyncExternalStore(subscribeToFailures, () => failureTimes.get(database) ?? null);
}
