import { addCountScan, postCount, saveCountLine, startCount } from '@retail/core/services/stock';
import { compact, range, uniq } from 'es-toolkit';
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

/** After the last count of a day, every late paper is back-dated, and the app asks about that count in any case. */
export async function countByTyping(simulation: Simulation, device: Device, endsDay = false): Promise<boolean> {
  const { random, shop, papers } = simulation;
  const clerk = getOfficeClerk(simulation, device);
  // The staff mostly count where the books look wrong.
  const suspectMove = papers
    .filter(({ isOutstanding }) => isOutstanding)
    .flatMap(({ transaction }) => transaction.stockMoves)
    .at(-1);
  const warehouseId = suspectMove?.warehouseId ?? random.pickElement(WAREHOUSE_IDS, 2);
  const randomItems = range(2).map(() => random.pickElement(shop.listGoods()));
  const items = uniq(compact([suspectMove && shop.getItem(suspectMove.itemId), ...randomItems]));
  // Sometimes goods have really gone missing.
  const losses = compact(items.map(({ id }) => random.nextBoolean(0.25) && pickRemoval(simulation, id, warehouseId)));
  if (!endsDay) {
    await enterTodaysSales(simulation);
    for (const { id: itemId } of items) await prepareStockCount(simulation, device, { itemId, warehouseId }, losses);
  }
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
  'stock count': { weight: 4, run: countByTyping },
  'stock count by scan during a sale': { weight: 1, run: countByScanning },
};
