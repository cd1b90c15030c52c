import type { Shop } from '@retail/core/services/shared';
import { AUTOSAVE_ID_PREFIX, openShop } from '@retail/core/services/startup';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Portal } from 'react-native-paper';
import { LoadingState } from '../../components/States';
import { ShopContext, type ShopControls } from '../../hooks/useSession';
import { usePlatform } from '../../platform/appPlatform';
import { startForegroundJobs } from '../jobs/runBackgroundJobs';

function createQueryClient(): QueryClient {
  // The default network mode would pause local queries while the phone is offline.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });
}

function OpenShopProvider({ shop, reopenShop, children }: ShopControls & { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const controls = useMemo(() => ({ shop, reopenShop }), [shop, reopenShop]);

  useEffect(() => {
    // One transaction reports a change for each of its writes.
    const invalidateQueries = debounce(() => void queryClient.invalidateQueries(), 0);
    const unsubscribe = shop.database.subscribeToChanges(({ ids }) => {
      if (!ids.every((id) => id.startsWith(AUTOSAVE_ID_PREFIX))) invalidateQueries();
    });
    return () => {
      unsubscribe();
      invalidateQueries.cancel();
      queryClient.clear();
    };
  }, [shop, queryClient]);

  return (
    <ShopContext value={controls}>
      <QueryClientProvider client={queryClient}>
        <Portal.Host>{children}</Portal.Host>
      </QueryClientProvider>
    </ShopContext>
  );
}

function ShopLoader({
  reopenShop,
  children,
}: Pick<ShopControls, 'reopenShop'> & { children: ReactNode }): ReactElement {
  const platform = usePlatform();
  const { showBoundary } = useErrorBoundary();
  const [shop, setShop] = useState<Shop | null>(null);

  useEffect(() => {
    const opening = openShop(platform).then((openedShop) => {
      setShop(openedShop);
      const stopJobs = startForegroundJobs(platform, openedShop);
      return () => stopJobs().then(() => openedShop.database.close());
    }, showBoundary);
    return () => void opening.then((closeShop) => closeShop?.());
  }, [platform, showBoundary]);

  if (!shop) return <LoadingState />;
  return (
    <OpenShopProvider shop={shop} reopenShop={reopenShop}>
      {children}
    </OpenShopProvider>
  );
}

/** Opens the active database, and refreshes queries after each change to it. */
export function ShopProvider({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <ShopLoader key={openCount} reopenShop={() => setOpenCount(openCount + 1)}>
      {children}
    </ShopLoader>
  );
}
