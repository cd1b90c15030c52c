import { listRecurringExpenses, POSTABLE_STATUSES } from '@retail/core/services/expenses';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';

/** The number of due recurring expenses that this device can post. 0 for a user without the permission. */
export function useDueRecurringCount(): number {
  const enabled = usePermission(listRecurringExpenses.permission);
  const { data: states = [] } = useServiceQuery(listRecurringExpenses, undefined, { enabled });
  return states.filter(({ status }) => POSTABLE_STATUSES.includes(status)).length;
}
