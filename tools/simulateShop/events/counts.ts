import { addCountScan, postCount, saveCountLine, startCount } from '@retail/core/services/stock';
import { range, uniq } from 'es-toolkit';
import { MAIN_WAREHOUSE, WAREHOUSE_IDS } from '../model/catalog';
import { createDocumentId, getOfficeClerk, runCommand, typeQuantity } from '../staff/clerks';
import { completeOutstandingPaperwork } from '../staff/paperwork';
import type { Clerk, Device, Simulation } from '../staff/simulation';
import { buildPlainSale, sellGoods } from './sales';
import { recordEnteredTransaction, type ShopEvents } from './shopEvent';
import { pickRemoval } from './stock';

async function runCount(clerk: Clerk, warehouseId: string, countItems: () => Promise<void>): Promise<void> {
  const draft = { id: createDocumentId(clerk), warehouseId };
  await runCommand(clerk, startCount, draft);
  await countItems();
  await runCommand(clerk, postCount, draft);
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

async function countByTyping(simulation: Simulation, device: Device): Promise<boolean> {
  const { random, shop } = simulation;
  const clerk = getOfficeClerk(simulation, device);
  const warehouseId = random.pickElement(WAREHOUSE_IDS, 2);
  const items = uniq(range(3).map(() => random.pickElement(shop.listGoods())));
  await runCount(clerk, warehouseId, async () => {
    for (const { id } of items) await countItem(clerk, id, warehouseId);
  });
  return true;
}

/** Scans two pieces, sells one that was or was not scanned, and scans the rest. */
async function countByScanning(simulation: Simulation, device: Device): Promise<boolean> {
  const { random, shop, log } = simulation;
  const { id: itemId, isWeighed } = random.pickElement(shop.listGoods());
  const [stock, ...otherLots] = shop.listLots(itemId, MAIN_WAREHOUSE);
  if (isWeighed || !stock || stock.quantityThousandths < 4000 || otherLots.length > 0) return false;
  const clerk = getOfficeClerk(simulation, device);
  const scanPieces = (quantityThousandths: number): Promise<number> =>
    runCommand(clerk, addCountScan, { itemId, unitId: 'base', quantity: typeQuantity(quantityThousandths) });
  // Nobody notes which piece was sold, so the app can tell only from books that are right.
  await completeOutstandingPaperwork(simulation);
  await runCount(clerk, MAIN_WAREHOUSE, async () => {
    log.addLine(`  ${clerk.user.name} scans 2 of ${itemId}`);
    await scanPieces(2000);
    const isSold = await sellGoods(simulation, device, buildPlainSale(simulation, device, itemId, stock.lot));
    await completeOutstandingPaperwork(simulation);
    const remainingThousandths = stock.quantityThousandths - (isSold && random.nextBoolean(0.5) ? 3000 : 2000);
    recordEnteredTransaction(simulation, `scan of the other ${typeQuantity(remainingThousandths)}`, {});
    await scanPieces(remainingThousandths);
  });
  return true;
}

export const COUNT_EVENTS: ShopEvents = {
  'stock count': { weight: 5, run: countByTyping },
  'stock count by scan during a sale': { weight: 1, run: countByScanning },
};
