import { stockTransferForm, writeOffForm } from '../forms/outboundForms';
import { MAIN_WAREHOUSE, STOREROOM, WAREHOUSE_IDS } from '../model/catalog';
import type { StockMove } from '../model/transaction';
import type { Device, Simulation } from '../staff/simulation';
import { submitPaper } from '../staff/submitPaper';
import type { ShopEvents } from './shopEvent';

/** Takes some of one lot, the one that expires first more often than the others. */
export function pickRemoval(simulation: Simulation, itemId: string, warehouseId: string): StockMove | null {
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
  await submitPaper(simulation, device, form, entry, transaction);
  return true;
}

export const STOCK_EVENTS: ShopEvents = {
  'stock transfer': { weight: 4, run: (simulation, device) => removeGoods(simulation, device, true) },
  'write-off': { weight: 3, run: (simulation, device) => removeGoods(simulation, device, false) },
};
