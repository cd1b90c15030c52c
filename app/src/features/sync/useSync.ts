import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { SyncRunner, SyncState } from './SyncRunner';

export interface SyncControls {
  runner: SyncRunner;
  /** Replaces the first-run screen with the form that joins an existing shop. */
  openJoinForm: () => void;
}

export const SyncContext = createContext<SyncControls | null>(null);

export function useSyncControls(): SyncControls {
  return useRequiredContext(SyncContext, 'SyncContext');
}

export function useSyncState(): SyncState {
  const { runner } = useSyncControls();
  return useStore(runner.state);
}
