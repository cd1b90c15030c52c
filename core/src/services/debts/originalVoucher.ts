import { isEqual, pick } from 'es-toolkit';
import { listLatestVersionIds, type Db } from '../../database';
import type { DebtSettlement, PartyAmount, Voucher } from '../../domain/debts';

const MONEY_FIELDS = ['currency', 'amount', 'baseAmount'] as const;

interface EnteredVoucher {
  fields: PartyAmount;
  terms: Pick<DebtSettlement, 'currency' | 'amount' | 'discount'>;
  chosenItemIds: readonly string[];
}

/** The documents that `voucher` settles, some of which may have been corrected since. */
export function listSettledItemIds(db: Db, { settlement }: Voucher): Promise<string[]> {
  return listLatestVersionIds(
    db,
    settlement.allocations.map(({ documentId }) => documentId),
  );
}

/** True if a correction changes nothing that the settlement of `original` depends on, so that it can stay. */
export async function repeatsVoucher(db: Db, original: Voucher, entered: EnteredVoucher): Promise<boolean> {
  const { fields, terms, chosenItemIds } = entered;
  return (
    original.party.id === fields.party.id &&
    isEqual(pick(original, MONEY_FIELDS), pick(fields, MONEY_FIELDS)) &&
    isEqual(pick(original.settlement, ['currency', 'amount', 'discount']), terms) &&
    isEqual(await listSettledItemIds(db, original), chosenItemIds)
  );
}
