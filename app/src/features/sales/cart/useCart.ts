import type { CartSettings } from '@retail/core/domain/sales';
import type { Session } from '@retail/core/services/framework';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use, useEffect, useId, useMemo } from 'react';
import { useStore } from 'zustand';
import { useFormat } from '../../../hooks/format/useFormat';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { ScreenVisibilityContext } from '../../../hooks/useServiceQuery';
import { useSession, useSessionState } from '../../../hooks/useSession';
import { useCorrectedDocument } from '../../../navigation/correctionRoute';
import { CartStore, type CartState } from './CartStore';

/** By the ID of the corrected document, or undefined for the sale in progress. */
const storesBySession = new WeakMap<Session, Map<string | undefined, CartStore>>();

/** The store of the screen's cart. Unlike `useCartState`, it does not render the caller when the cart changes. */
export function useCartStore(): CartStore {
  const session = useSession();
  const { baseCurrency } = useSessionState();
  const correctedId = useCorrectedDocument()?.id;
  const stores = storesBySession.get(session) ?? new Map<string | undefined, CartStore>();
  storesBySession.set(session, stores);
  const store = stores.get(correctedId) ?? new CartStore(session, baseCurrency.id, correctedId);
  stores.set(correctedId, store);
  return store;
}

/** Asks before an edited correction is left, and drops its cart with the screen. */
export function useCorrectionCartDisposal(): void {
  const session = useSession();
  const correctedId = useCorrectedDocument()?.id;
  const { state } = useCartStore();
  const isDirty = useStore(state, ({ isCorrectionEdited }) => isCorrectionEdited);
  useDiscardConfirmation({ isDirty, isSaved: () => state.getState().lastDocument !== null });
  useEffect(() => {
    if (correctedId) return () => void storesBySession.get(session)?.delete(correctedId);
  }, [session, correctedId]);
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
