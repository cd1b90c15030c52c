import type { PrintContext } from '@retail/core/services/printing';
import { useMemo } from 'react';
import { useCurrencyNames } from '../../hooks/format/useCurrencyNames';
import { usePlatform } from '../../hooks/usePlatform';
import { usePreferences } from '../../hooks/usePreferences';
import { useSession, useSessionState } from '../../hooks/useSession';

export function usePrintContext(): PrintContext {
  const session = useSession();
  const { printing: adapters } = usePlatform();
  const { language } = usePreferences();
  const { currencies } = useSessionState();
  const { getCurrencySymbol } = useCurrencyNames();
  return useMemo(() => {
    const currencySymbols = Object.fromEntries(currencies.map(({ id }) => [id, getCurrencySymbol(id)]));
    return { session, adapters, locale: { language, currencySymbols } };
  }, [session, adapters, language, currencies, getCurrencySymbol]);
}
