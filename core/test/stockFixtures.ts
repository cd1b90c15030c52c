import { MAIN_WAREHOUSE_ID, type BatchIdentity } from '../src/domain';
import { createId, type Session } from '../src/services/framework';
import { postCount, saveCountLine, startCount, type OutboundInput } from '../src/services/stock';
import { saveWarehouse } from '../src/services/warehouses';
import { runApproved } from './fixtures';

export function addWarehouse(session: Session, name = 'Basement') {
  return saveWarehouse(session, { id: createId(session.platform), name });
}

/** A typed quantity of the base unit. */
export function buildEntry(quantity: string, batch: Partial<BatchIdentity> = {}) {
  return { ...batch, quantities: [{ quantity }] };
}

export function buildOutboundInput(
  session: Session,
  itemId: string,
  quantityThousandths: number,
  batch: BatchIdentity = { lotNumber: '', expiryDate: null },
): OutboundInput {
  const lines = [{ itemId, batches: [{ ...batch, quantityThousandths }] }];
  return { id: createId(session.platform), warehouseId: MAIN_WAREHOUSE_ID, lines };
}

/** Starts a count, by default of all items in the main warehouse. */
export async function addCountDraft(session: Session, fields: { warehouseId?: string; groupId?: string } = {}) {
  const draft = { id: createId(session.platform), warehouseId: MAIN_WAREHOUSE_ID, ...fields };
  await startCount(session, draft);
  return draft;
}

/** Counts one item in the main warehouse and posts the count. */
export async function addCount(session: Session, itemId: string, batches: ReturnType<typeof buildEntry>[]) {
  const draft = await addCountDraft(session);
  await runApproved(saveCountLine, session, { itemId, batches });
  return postCount(session, draft);
}
