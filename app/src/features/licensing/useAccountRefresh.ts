import { refreshAccount } from '@retail/core/services/licensing';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useCommand } from '../../hooks/useCommand';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ScreenVisibilityContext } from '../../hooks/useServiceQuery';
import { usePolling } from './usePolling';
import { useServerCommand } from './useServerCommand';

interface AccountRefresh {
  refreshNow: () => void;
  isRefreshing: boolean;
  /** Null after a successful refresh. */
  error: unknown;
}

/** Refreshes when the screen is shown or the network changes, and then polls if a payment is pending. */
export function useAccountRefresh(isPaymentPending: boolean): AccountRefresh {
  const isVisible = use(ScreenVisibilityContext);
  const isOnline = useIsOnline();
  const [error, setError] = useState<unknown>(null);
  const { runCommand, isPending } = useCommand(useServerCommand(refreshAccount), {
    onSuccess: () => setError(null),
    onError: setError,
  });
  const refreshNow = (): void => runCommand(undefined);

  const refreshOnShow = useEffectEvent(refreshNow);
  useEffect(() => {
    if (isVisible) refreshOnShow();
  }, [isVisible, isOnline]);
  usePolling(isVisible && isPaymentPending, refreshNow);

  return { refreshNow, isRefreshing: isPending, error };
}
