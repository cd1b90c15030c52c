import { getDefaultDueDate, getToday, type IsoDate } from '@retail/core/domain';
import { getParty } from '@retail/core/services/parties';
import { usePlatform } from '../../hooks/usePlatform';
import { useServiceQuery } from '../../hooks/useServiceQuery';

/** The due date that a credit invoice gets unless one is entered. `partyId` can be empty, and a null date is today. */
export function useDefaultDueDate(partyId: string, invoiceDate: IsoDate | null): IsoDate | undefined {
  const { clock } = usePlatform();
  const { data } = useServiceQuery(getParty, partyId, { enabled: partyId !== '' });
  return data && getDefaultDueDate(data.party, invoiceDate ?? getToday(clock));
}
