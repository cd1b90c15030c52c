import { postCount, saveCountLine, startCount } from '@retail/core/services/stock';
import { range, uniq } from 'es-toolkit';
import { stockTransferForm, writeOffForm } from '../forms/outboundForms';
import { MAIN_WAREHOUSE, STOREROOM, WAREHOUSE_IDS } from '../model/catalog';
import type { StockMove } from '../model/transaction';
import { createDocumentId, getOfficeClerk, runCommand, typeQuantity } from '../staff/clerks';
import { submitPaper } from '../staff/paperwork';
import type { Clerk, Device, Simulation } from '../staff/simulation';
import { recordEnteredTransaction, type ShopEvents } from './shopEvent';

/** Takes some of one lot, the one that expires first more often than the others. */
function pickRemoval(simulation: Simulation, itemId: string, warehouseId: string): StockMove | null {
  const { random, shop } = simulation;
  const lots = shop.listLots(itemId, warehouseId);
  if (lots.length === 0) return null;
  const { lot, quantityThousandths } = random.pickElement(lots, 2);
  const removedThousandths = Math.min(quantityThousandths, random.nextInteger(1, 6) * 1000);
  return { itemId, warehouseId, lot, quantityThousandths: -removedThousandths, cause: { kind: 'loss' } };
}

async function removeGoods(simulation: Simulation, device: Device, isTransfer: boolean): Promise<boolean> {
  const { random, shop } = simulation;
  const removal = pickRemoval(simulation, random.pickElement(shop.listGoods()).id, random.pickElement(WAREHOUSE_IDS));
  if (!removal) return false;
  const { itemId, warehouseId, lot } = removal;
  const quantityThousandths = -removal.quantityThousandths;
  const otherWarehouseId = warehouseId === STOREROOM ? MAIN_WAREHOUSE : STOREROOM;
  const departure: StockMove = { ...removal, cause: { kind: 'transfer' } };
  const arrival = { ...departure, warehouseId: otherWarehouseId, quantityThousandths };
  const transaction = shop.recordTransaction({ stockMoves: isTransfer ? [departure, arrival] : [removal] });
  const entry = {
    itemId,
    warehouseId,
    lot,
    quantityThousandths,
    targetWarehouseId: isTransfer ? otherWarehouseId : null,
  };
  const form = isTransfer ? stockTransferForm : writeOffForm;
  await submitPaper(getOfficeClerk(simulation, device), form, entry, transaction);
  return true;
}

/** Types what is on the shelf. Sometimes goods have really gone missing. */
async function countItem(clerk: Clerk, itemId: string, warehouseId: string): Promise<void> {
  const { simulation } = clerk;
  const loss = simulation.random.nextBoolean(0.25) && pickRemoval(simulation, itemId, warehouseId);
  recordEnteredTransaction(simulation, `count of ${itemId} in ${warehouseId}`, { stockMoves: loss ? [loss] : [] });
  const batches = simulation.shop.listLots(itemId, warehouseId).map(({ lot, quantityThousandths }) => ({
    ...lot,
    quantities: [{ quantity: typeQuantity(quantityThousandths) }],
  }));
  await runCommand(clerk, saveCountLine, { itemId, batches });
}

async function countStock(simulation: Simulation, device: Device): Promise<boolean> {
  const { random, shop } = simulation;
  const clerk = getOfficeClerk(simulation, device);
  const draft = { id: createDocumentId(clerk), warehouseId: random.pickElement(WAREHOUSE_IDS, 2) };
  await runCommand(clerk, startCount, draft);
  for (const item of uniq(range(3).map(() => random.pickElement(shop.listGoods()))))
    await countItem(clerk, item.id, draft.warehouseId);
  await runCommand(clerk, postCount, draft);
  return true;
}

export const STOCK_EVENTS: ShopEvents = {
  'stock transfer': { weight: 4, run: (simulation, device) => removeGoods(simulation, device, true) },
  'write-off': { weight: 3, run: (simulation, device) => removeGoods(simulation, device, false) },
  'stock count': { weight: 5, run: countStock },
};
