import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { SyncRunner, SyncSnapshot } from './SyncRunner';

export interface SyncControls {
  runner: SyncRunner;
  /** Replaces the first-run screen with the form that joins an existing shop. */
  openJoinForm: () => void;
}

export const SyncContext = createContext<SyncControls | null>(null);

export function useSyncControls(): SyncControls {
  return useRequiredContext(SyncContext, 'SyncContext');
}

export function useSyncSnapshot(): SyncSnapshot {
  const { runner } = useSyncControls();
  return useSyncExternalStore(runner.subscribe, runner.getSnapshot);
}
