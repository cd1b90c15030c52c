import type { CartSettings } from '@retail/core/domain/sales';
import type { Session } from '@retail/core/services/framework';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use, useId, useMemo } from 'react';
import { useStore } from 'zustand';
import { useFormat } from '../../../hooks/format/useFormat';
import { ScreenVisibilityContext } from '../../../hooks/useServiceQuery';
import { useSession, useSessionState } from '../../../hooks/useSession';
import { CartStore, type CartState } from './CartStore';

const storeBySession = new WeakMap<Session, CartStore>();

/** The signed-in user's store. Unlike `useCartState`, it does not render the caller when the cart changes. */
export function useCartStore(): CartStore {
  const session = useSession();
  const { baseCurrency } = useSessionState();
  const store = storeBySession.get(session) ?? new CartStore(session, baseCurrency.id);
  storeBySession.set(session, store);
  return store;
}

export function useCartState(): CartState {
  return useStore(useCartStore().state);
}

/** Restores the cart, and keeps its items current after every change to the database. */
export function useCartLoader(): UseQueryResult<true> {
  const store = useCartStore();
  return useQuery({
    queryKey: [useId()],
    async queryFn() {
      await store.loadCart();
      // React Query treats an undefined result as an error.
      return true as const;
    },
    enabled: use(ScreenVisibilityContext),
  });
}

export function useCartSettings(): CartSettings {
  const { baseCurrency, vatRate, pricesIncludeVat } = useSessionState().settings;
  const { getCurrency } = useFormat();
  return useMemo(
    () => ({ baseCurrency, vatRate, pricesIncludeVat, getCurrency }),
    [baseCurrency, vatRate, pricesIncludeVat, getCurrency],
  );
}
