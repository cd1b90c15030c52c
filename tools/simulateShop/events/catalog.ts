import { getItems, saveItem, toItemInput, type ItemInput } from '@retail/core/services/items';
import { scaleAmount } from '../model/arithmetic';
import { getOfficeClerk, runCommand, typeAmount } from '../staff/clerks';
import { completePaperwork } from '../staff/paperwork';
import type { Clerk, Device, Simulation } from '../staff/simulation';
import type { ShopEvents } from './shopEvent';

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

async function changePrice(simulation: Simulation, device: Device): Promise<boolean> {
  const { random, shop, log } = simulation;
  const item = random.pickElement(shop.items);
  item.retailPrice = scaleAmount(item.retailPrice, random.nextInteger(101, 120), 100);
  log.addLine(`  ${item.id} now sells for ${item.retailPrice}`);
  const retailPrice = typeAmount(simulation, item.retailPrice);
  await editItem(getOfficeClerk(simulation, device), item.id, () => ({ retailPrice }));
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
  await editItem(getOfficeClerk(simulation, device), item.id, ({ otherUnits }) => ({
    otherUnits: otherUnits?.map((unit) => (unit.id === 'pack' ? { ...unit, factor: String(item.packSize) } : unit)),
  }));
  return true;
}

export const CATALOG_EVENTS: ShopEvents = {
  'price change': { weight: 2, run: changePrice },
  'pack size change': { weight: 1, run: changePackSize },
};
