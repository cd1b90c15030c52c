import type { BatchEntry, PostedDocument } from '@retail/core/domain';
import { correctBatch } from '@retail/core/services/batches';
import { getItemDetails, getItems, saveItem, toItemInput, type ItemInput } from '@retail/core/services/items';
import { formatLot, type Lot } from '../model/catalog';
import type { LotQuantity } from '../model/RealShop';
import { createDocumentId, runCommand, typeQuantity } from '../staff/clerks';
import type { Clerk } from '../staff/simulation';

export function typeBatch({ lot, quantityThousandths }: LotQuantity): BatchEntry {
  return { ...lot, quantities: [{ unitId: 'base', quantity: typeQuantity(quantityThousandths) }] };
}

/** Opens an item's form, and saves it with the fields that `edit` returns. */
export async function editItem(
  clerk: Clerk,
  itemId: string,
  edit: (values: ItemInput) => Partial<ItemInput>,
): Promise<void> {
  for (const item of await getItems(clerk.session, [itemId])) {
    const values = toItemInput(item);
    await runCommand(clerk, saveItem, { ...values, ...edit(values) });
  }
}

/** Retypes a lot on the item's screen. Returns null if the screen no longer lists `typedLot`. */
export async function editLot(clerk: Clerk, itemId: string, typedLot: Lot, lot: Lot): Promise<PostedDocument | null> {
  const { batches } = await getItemDetails(clerk.session, itemId);
  if (!batches.some((batch) => formatLot(batch) === formatLot(typedLot) && batch.quantityThousandths > 0)) return null;
  clerk.simulation.log.incrementCount('repair: lot edited on the item');
  return runCommand(clerk, correctBatch, { id: createDocumentId(clerk), itemId, batch: typedLot, ...lot });
}
