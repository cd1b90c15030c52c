import { addCountScan, postCount, saveCountLine, startCount } from '@retail/core/services/stock';
import { compact, range, sumBy, uniq } from 'es-toolkit';
import { typeBatch } from '../forms/itemFields';
import { MAIN_WAREHOUSE, WAREHOUSE_IDS } from '../model/catalog';
import type { StockMove, Transaction } from '../model/transaction';
import { createDocumentId, getOfficeClerk, runCommand, typeQuantity } from '../staff/clerks';
import { completeOutstandingPaperwork } from '../staff/paperwork';
import { enterTodaysSales, prepareStockCount } from '../staff/precautions';
import type { Clerk, Device, Simulation } from '../staff/simulation';
import { buildPlainSale, sellGoods } from './sales';
import { recordEnteredTransaction, type ShopEvents } from './shopEvent';
import { pickRemoval } from './stock';

/** `countItems` returns the transaction of each item's count. */
async function runCount(
  clerk: Clerk,
  warehouseId: string,
  countItems: () => Promise<Record<string, Transaction>>,
): Promise<void> {
  const draft = { id: createDocumentId(clerk), warehouseId };
  await runCommand(clerk, startCount, draft);
  const transactions = await countItems();
  const { lines } = await runCommand(clerk, postCount, draft);
  for (const { itemId, countedAt } of lines)
    clerk.simulation.stockCounts.push({ itemId, hlc: countedAt.hlc, sequence: transactions[itemId]?.sequence ?? 0 });
}

/** Sometimes goods have really gone missing. */
async function pickLoss(clerk: Clerk, itemId: string, warehouseId: string): Promise<StockMove[]> {
  const { simulation, device } = clerk;
  const losses = compact([simulation.random.nextBoolean(0.25) && pickRemoval(simulation, itemId, warehouseId)]);
  const quantities = [...simulation.shop.listLots(itemId, warehouseId), ...losses];
  const countedThousandths = sumBy(quantities, ({ quantityThousandths }) => quantityThousandths);
  await prepareStockCount(simulation, device, { itemId, warehouseId }, countedThousandths);
  return losses;
}

/** Types what is on the shelf after the losses `stockMoves`. */
async function countItem(
  clerk: Clerk,
  itemId: string,
  warehouseId: string,
  stockMoves: StockMove[],
): Promise<Transaction> {
  const { simulation } = clerk;
  const count = recordEnteredTransaction(simulation, `count of ${itemId} in ${warehouseId} at ${clerk.device.code}`, {
    stockMoves,
  });
  const batches = simulation.shop.listLots(itemId, warehouseId).map(typeBatch);
  await runCommand(clerk, saveCountLine, { itemId, batches });
  return count;
}

export async function countByTyping(simulation: Simulation, device: Device): Promise<boolean> {
  const { random, shop } = simulation;
  const clerk = getOfficeClerk(simulation, device);
  const warehouseId = random.pickElement(WAREHOUSE_IDS, 2);
  const items = uniq(range(3).map(() => random.pickElement(shop.listGoods())));
  const losses: StockMove[] = [];
  for (const { id } of items) losses.push(...(await pickLoss(clerk, id, warehouseId)));
  await runCount(clerk, warehouseId, async () => {
    const transactions: Record<string, Transaction> = {};
    for (const { id } of items)
      transactions[id] = await countItem(
        clerk,
        id,
        warehouseId,
        losses.filter(({ itemId }) => itemId === id),
      );
    return transactions;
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
    const count = recordEnteredTransaction(simulation, `scan of the other ${typeQuantity(remainingThousandths)}`, {});
    await scanPieces(remainingThousandths);
    return { [itemId]: count };
  });
  return true;
}

export const COUNT_EVENTS: ShopEvents = {
  'stock count': {
    weight: 4,
    async run(simulation, device) {
      await enterTodaysSales(simulation);
      return countByTyping(simulation, device);
    },
  },
  'stock count by scan during a sale': { weight: 1, run: countByScanning },
};
