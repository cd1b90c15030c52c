import type { Shop } from '@retail/core/services/framework';
import { openShop } from '@retail/core/services/startup';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { LoadingState } from '../components/States';
import { OpenShopProvider } from '../features/session';
import { RebuildScreen } from '../features/startup';
import { SyncProvider } from '../features/sync';
import { usePlatform } from '../hooks/usePlatform';
import type { ShopControls } from '../hooks/useSession';
import { startForegroundJobs } from './runBackgroundJobs';

function ShopLoader({
  reopenShop,
  children,
}: Pick<ShopControls, 'reopenShop'> & { children: ReactNode }): ReactElement {
  const platform = usePlatform();
  const { showBoundary } = useErrorBoundary();
  const [shop, setShop] = useState<Shop | null>(null);
  const [rebuildPercent, setRebuildPercent] = useState<number | null>(null);

  useEffect(() => {
    const showProgress = (fraction: number): void => setRebuildPercent(Math.floor(fraction * 100));
    const opening = openShop(platform, undefined, showProgress).then((openedShop) => {
      setShop(openedShop);
      const stopJobs = startForegroundJobs(platform, openedShop);
      return () => stopJobs().then(() => openedShop.database.close());
    }, showBoundary);
    return () => void opening.then((closeShop) => closeShop?.());
  }, [platform, showBoundary]);

  if (!shop) return rebuildPercent === null ? <LoadingState /> : <RebuildScreen percent={rebuildPercent} />;
  return (
    <OpenShopProvider shop={shop} reopenShop={reopenShop}>
      <SyncProvider>{children}</SyncProvider>
    </OpenShopProvider>
  );
}

/** Opens the active database and runs its background jobs and sync. */
export function ShopProvider({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <ShopLoader key={openCount} reopenShop={() => setOpenCount(openCount + 1)}>
      {children}
    </ShopLoader>
  );
}
