import { getToday } from '@retail/core/domain';
import { AUTOSAVE_ID_PREFIX } from '@retail/core/services/framework';
import { SYNC_ID_PREFIX } from '@retail/core/services/sync';
import { QueryClientProvider } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { SheetHost } from '../../components/SheetHost';
import { ShopContext, type ShopControls } from '../../hooks/useSession';
import { createQueryClient } from './createQueryClient';
import { subscribeToClock } from './subscribeToClock';

/** Gives `shop` a query cache of its own, and refreshes its queries after each change and on a new day. */
export function OpenShopProvider({ shop, reopenShop, children }: ShopControls & { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const controls = useMemo(() => ({ shop, reopenShop }), [shop, reopenShop]);

  useEffect(() => {
    // One transaction reports a change for each of its writes.
    const invalidateQueries = debounce(() => void queryClient.invalidateQueries(), 0);
    const unsubscribe = shop.database.subscribeToChanges(({ ids }) => {
      if (!ids.every((id) => id.startsWith(AUTOSAVE_ID_PREFIX) || id.startsWith(SYNC_ID_PREFIX))) invalidateQueries();
    });
    return () => {
      unsubscribe();
      invalidateQueries.cancel();
      queryClient.clear();
    };
  }, [shop, queryClient]);

  useEffect(() => {
    let lastDate = getToday(shop.platform.clock);
    return subscribeToClock(() => {
      const today = getToday(shop.platform.clock);
      if (today !== lastDate) void queryClient.invalidateQueries();
      lastDate = today;
    });
  }, [shop, queryClient]);

  return (
    <ShopContext value={controls}>
      <QueryClientProvider client={queryClient}>
        <SheetHost>{children}</SheetHost>
      </QueryClientProvider>
    </ShopContext>
  );
}
