import { listRecurringExpenses, POSTABLE_STATUSES } from '@retail/core/services/expenses';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';

/** How many recurring expenses wait for a user of this device to post them. 0 for a user who may not. */
export function useDueRecurringCount(): number {
  const enabled = usePermission(listRecurringExpenses.permission);
  const { data: states = [] } = useServiceQuery(listRecurringExpenses, undefined, { enabled });
  return states.filter(({ status }) => POSTABLE_STATUSES.includes(status)).length;
}
