import { addSmallerUnit } from '@retail/core/services/items';
import { pick } from 'es-toolkit';
import { syncAndReview } from '../devices/review';
import { editItem } from '../forms/itemFields';
import { scaleAmount } from '../model/arithmetic';
import type { Item, UnitId } from '../model/catalog';
import { getListPrice, selectUnit } from '../model/invoices';
import { createDocumentId, getOfficeClerk, runCommand, typeAmount } from '../staff/clerks';
import { completePaperwork } from '../staff/paperwork';
import type { Clerk, Device, Simulation } from '../staff/simulation';
import type { ShopEvents } from './shopEvent';

type UnitField = 'factor' | 'retailPrice' | 'wholesalePrice';

/** Retypes `fields` for each of the item's units. */
export function enterUnits(
  clerk: Clerk,
  item: Item,
  fields: UnitField[] = ['factor', 'retailPrice', 'wholesalePrice'],
): Promise<void> {
  const { simulation } = clerk;
  const { shop } = simulation;
  function typeUnit(unitId: UnitId): Partial<Record<UnitField, string>> {
    const unit = selectUnit(item, unitId);
    const typePrice = (isWholesale: boolean): string =>
      typeAmount(simulation, getListPrice(shop, unit, { isWholesale, currency: shop.settings.currency }));
    const factor = String(unit.unitSize * item.unitScale);
    return pick({ factor, retailPrice: typePrice(false), wholesalePrice: typePrice(true) }, fields);
  }
  return editItem(clerk, item.id, ({ otherUnits }) => ({
    ...typeUnit(item.unitScale === 1 ? 'base' : 'quarter'),
    otherUnits: otherUnits?.map((unit) => ({ ...unit, ...typeUnit(unit.id === 'pack' ? 'pack' : 'base') })),
  }));
}

// The model has one catalog, so the devices sync after each change.

async function changePrice(simulation: Simulation, device: Device): Promise<boolean> {
  const { random, shop, log } = simulation;
  const item = random.pickElement(shop.items);
  item.retailPrice = scaleAmount(item.retailPrice, random.nextInteger(101, 120), 100);
  log.addLine(`  ${item.id} now sells for ${item.retailPrice}`);
  await enterUnits(getOfficeClerk(simulation, device), item);
  await syncAndReview(simulation);
  return true;
}

async function changePackSize(simulation: Simulation, device: Device): Promise<boolean> {
  const { random, shop, log, papers } = simulation;
  const item = random.pickElement(shop.listGoods());
  // Afterwards the old pack can no longer be chosen on a line.
  const itemPapers = papers.filter(
    ({ isOutstanding, transaction }) =>
      isOutstanding && transaction.stockMoves.some(({ itemId }) => itemId === item.id),
  );
  await completePaperwork(simulation, itemPapers);
  item.packSize += 2;
  log.addLine(`  a pack of ${item.id} now holds ${item.packSize}`);
  await enterUnits(getOfficeClerk(simulation, device), item);
  await syncAndReview(simulation);
  return true;
}

async function startSellingQuarters(simulation: Simulation, device: Device): Promise<boolean> {
  const { random, shop, log } = simulation;
  const item = random.pickElement(shop.listGoods());
  if (item.isWeighed || item.unitScale !== 1) return false;
  item.unitScale = 4;
  log.addLine(`  ${item.id} is now also sold in quarters`);
  const clerk = getOfficeClerk(simulation, device);
  const unit = { name: 'quarter', factor: String(item.unitScale), retailPrice: '1' };
  await runCommand(clerk, addSmallerUnit, { ...unit, id: createDocumentId(clerk), itemId: item.id });
  await enterUnits(clerk, item);
  await syncAndReview(simulation);
  return true;
}

export const CATALOG_EVENTS: ShopEvents = {
  'price change': { weight: 2, run: changePrice },
  'pack size change': { weight: 1, run: changePackSize },
  'new smaller unit': { weight: 1, run: startSellingQuarters },
};
