import { isJoiningRole, isRemovedRole } from '@retail/core/services/sync';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { LoadingState } from '../../components/States';
import { usePlatform } from '../../hooks/usePlatform';
import { useShop } from '../../hooks/useSession';
import { JoinFormScreen } from './JoinFormScreen';
import { JoinProgressScreen } from './JoinProgressScreen';
import { RemovedDeviceScreen } from './RemovedDeviceScreen';
import { SyncRunner } from './SyncRunner';
import { SyncContext } from './useSync';

function useSyncRunner(): SyncRunner {
  const { shop } = useShop();
  const { localNetwork, network } = usePlatform();
  const runner = useMemo(() => new SyncRunner(shop, localNetwork), [shop, localNetwork]);

  useEffect(() => {
    runner.setActive(true);
    let wasInBackground = false;
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && wasInBackground) runner.resume();
      if (state !== 'inactive') wasInBackground = state === 'background';
    });
    const unsubscribeFromNetwork = network.subscribe(() => runner.handleNetworkChange());
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      runner.setActive(false);
    };
  }, [runner, network]);

  return runner;
}

/** Syncs while the shop is open, locked or not. A device that is joining or was removed shows no `children`. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const runner = useSyncRunner();
  const { role, status } = useStore(runner.state);
  const [isJoinFormOpen, setIsJoinFormOpen] = useState(false);
  const controls = useMemo(() => ({ runner, openJoinForm: () => setIsJoinFormOpen(true) }), [runner]);
  // A failure without a `role` means that the database is unreadable. The error boundary offers a retry and a restore.
  if (!role && status.phase === 'failed') throw status.error;

  function renderContent(): ReactNode {
    if (!role) return <LoadingState />;
    if (isJoinFormOpen) return <JoinFormScreen onClose={() => setIsJoinFormOpen(false)} />;
    if (isRemovedRole(role)) return <RemovedDeviceScreen />;
    return isJoiningRole(role) ? <JoinProgressScreen businessName={role.businessName} /> : children;
  }

  return <SyncContext value={controls}>{renderContent()}</SyncContext>;
}
