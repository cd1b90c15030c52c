import type { Database } from '@retail/core/database';
import { createStore, useStore } from 'zustand';
import { useSession } from '../../hooks/useSession';

interface BackupFailureState {
  /** The database of the last daily backup. */
  database: Database | null;
  /** Null if that backup succeeded. */
  failedAt: number | null;
}

// Kept in memory, because the usual cause is a full disk. The job runs again at the next launch.
const failureStore = createStore<BackupFailureState>(() => ({ database: null, failedAt: null }));

export function setBackupFailureTime(database: Database, failedAt: number | null): void {
  failureStore.setState({ database, failedAt });
}

/** Null unless the last daily backup of the session's database failed. */
export function useBackupFailureTime(): number | null {
  const { database } = useSession();
  return useStore(failureStore, (state) => (state.database === database ? state.failedAt : null));
}
