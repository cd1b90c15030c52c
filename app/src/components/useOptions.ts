import { useFormat } from '../hooks/format/useFormat';
import { useSessionState } from '../hooks/useSession';
import type { Option } from './Chip';

export function useWarehouseOptions(): Option<string>[] {
  const { getWarehouseName } = useFormat();
  return useSessionState().warehouses.map((warehouse) => ({ value: warehouse.id, label: getWarehouseName(warehouse) }));
}

/** Omits deleted currencies. */
export function useCurrencyOptions(): Option<string>[] {
  const { getCurrencyName } = useFormat();
  const currencies = useSessionState().currencies.filter(({ isDeleted }) => !isDeleted);
  return currencies.map(({ id }) => ({ value: id, label: getCurrencyName(id) }));
}
