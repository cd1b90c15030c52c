import { voidDocument } from '@retail/core/services/corrections';
import { getItems, saveItem, toItemInput } from '@retail/core/services/items';
import { mergeItems, mergeParties } from '@retail/core/services/merges';
import { deleteParty, saveParty } from '@retail/core/services/parties';
import { acceptRepair, syncAndReview } from '../devices/review';
import { enterPurchase } from '../forms/purchaseForm';
import { saleReturnForm } from '../forms/returnForms';
import { saleForm } from '../forms/saleForms';
import { receiptForm } from '../forms/voucherForms';
import { scaleAmount } from '../model/arithmetic';
import { LOCAL_BANK, MAIN_WAREHOUSE, NO_LOT, PARTIES } from '../model/catalog';
import { getPartyBalance } from '../model/debts';
import { buildInvoiceEffects, selectUnit, type Invoice } from '../model/invoices';
import { createDocumentId, formatClerk, getOfficeClerk, pickOtherDevice, runCommand } from '../staff/clerks';
import type { Clerk, Simulation } from '../staff/simulation';
import { enterUnits } from './catalog';
import { buildPlainSale } from './sales';
import { recordEnteredTransaction, type ShopEvent, type ShopEvents } from './shopEvent';

/** Two clerks work on two devices that start equal, and that then know nothing of each other. */
type RunConflict = (simulation: Simulation, first: Clerk, second: Clerk) => Promise<boolean>;

const LOCAL_CUSTOMERS = PARTIES.filter(({ role, usesDollars }) => role === 'customer' && !usesDollars);

function defineConflict(weight: number, runConflict: RunConflict): ShopEvent {
  return {
    weight,
    needsSeveralDevices: true,
    async run(simulation, device) {
      await syncAndReview(simulation);
      const otherDevice = pickOtherDevice(simulation, device);
      return runConflict(simulation, getOfficeClerk(simulation, device), getOfficeClerk(simulation, otherDevice));
    },
  };
}

/** One clerk changes the retail prices, and the other the wholesale prices. */
const editDifferentFields: RunConflict = async (simulation, first, second) => {
  const { random, shop, log } = simulation;
  const item = random.pickElement(shop.items);
  item.retailPrice = scaleAmount(item.retailPrice, random.nextInteger(101, 120), 100);
  item.wholesalePrice += random.nextInteger(1, 9);
  log.addLine(
    `  ${formatClerk(first)} and ${formatClerk(second)} set ${item.id} to ${item.retailPrice} and ${item.wholesalePrice}`,
  );
  await enterUnits(first, item, ['retailPrice']);
  await enterUnits(second, item, ['wholesalePrice']);
  await syncAndReview(simulation);
  return true;
};

/** A new price arrives while the item's form is open, and that form is then saved with a new minimum stock. */
const saveOutdatedForm: RunConflict = async (simulation, first, second) => {
  const { random, shop, log } = simulation;
  const item = random.pickElement(shop.listGoods());
  const openedForms = (await getItems(first.session, [item.id])).map(toItemInput);
  item.retailPrice += 25;
  log.addLine(`  ${formatClerk(second)} sets ${item.id} to ${item.retailPrice} while ${formatClerk(first)} edits it`);
  await enterUnits(second, item, ['retailPrice']);
  await syncAndReview(simulation);
  for (const opened of openedForms) {
    const input = { ...opened, minimumStock: String(shop.transactions.length) };
    await runCommand(first, (session, edited, approvals) => saveItem(session, edited, approvals, opened), input);
  }
  return true;
};

/** A customer buys a piece and hands it back. One clerk voids the sale, and the other enters a return. */
const voidAgainstReturn: RunConflict = async (simulation, first, second) => {
  const { random, shop, log } = simulation;
  const { id: itemId } = random.pickElement(shop.listGoods());
  const stock = shop.listLots(itemId, MAIN_WAREHOUSE).find(({ lot }) => !shop.isExpired(lot));
  if (!stock || stock.quantityThousandths < 1000) return false;
  log.addLine(`  ${formatClerk(first)} sells 1 ${itemId} and voids it, and ${formatClerk(second)} takes it back`);
  const entry = buildPlainSale(simulation, first.device, itemId, stock.lot);
  const { id: documentId } = await saleForm.post(first, entry);
  await syncAndReview(simulation);
  await runCommand(first, voidDocument, { id: createDocumentId(first), documentId, reason: 'Handed back' });
  const saleReturn = await saleReturnForm.post(second, {
    invoice: { documentId, entry },
    date: shop.today,
    drawerId: second.device.drawerId,
    lineIndex: 0,
    quantityThousandths: 1000,
    refundMethod: 'cash',
  });
  const transaction = recordEnteredTransaction(simulation, 'sale that was handed back', {});
  simulation.conflicts.push({
    paper: { transaction, deviceCode: second.device.code },
    findRepair: (review) =>
      review.kind === 'outdatedSource' && review.dependents[0].id === saleReturn.id ? acceptRepair(review) : null,
  });
  return true;
};

/** A customer pays an advance into the bank. It is entered for the party `recordId`. */
async function receiveAdvance(clerk: Clerk, partyId: string, recordId = partyId): Promise<void> {
  const { simulation } = clerk;
  const { today, settings } = simulation.shop;
  const money = { currency: settings.currency, amount: 1000 };
  recordEnteredTransaction(simulation, `advance of ${partyId}, entered for ${recordId} by ${formatClerk(clerk)}`, {
    moneyMoves: [{ ...money, accountId: LOCAL_BANK }],
    debtChanges: [{ partyId, currency: money.currency, amount: -money.amount }],
  });
  simulation.ambiguousPartyIds.add(partyId);
  const voucher = { ...money, date: today, partyId: recordId, debtCurrency: money.currency, discount: 0 };
  await receiptForm.post(clerk, { ...voucher, method: 'bank' });
}

const addCustomerAgain: RunConflict = async (simulation, first) => {
  const { id: targetId } = simulation.random.pickElement(LOCAL_CUSTOMERS);
  const sourceId = createDocumentId(first);
  await runCommand(first, saveParty, { id: sourceId, name: targetId, type: 'customer' });
  await receiveAdvance(first, targetId, sourceId);
  simulation.conflicts.push({
    findRepair: (review) =>
      review.kind === 'duplicateParty' && [review.partyId, review.otherPartyId].includes(sourceId)
        ? (clerk) => runCommand(clerk, mergeParties, { id: createDocumentId(clerk), sourceId, targetId })
        : null,
  });
  return true;
};

/** A delivery is entered for a new record of an item that the shop already has. */
const addItemAgain: RunConflict = async (simulation, first) => {
  const { random, shop } = simulation;
  const item = random.pickElement(shop.listGoods().filter(({ tracking }) => tracking === 'none'));
  if (item.unitScale !== 1) return false;
  const { currency } = shop.settings;
  const amounts = { quantityThousandths: 5000, bonusThousandths: 0, unitPrice: Math.floor(item.retailPrice / 2) };
  const purchase: Invoice = {
    type: 'purchase',
    date: shop.today,
    partyId: 'Basra',
    warehouseId: MAIN_WAREHOUSE,
    drawerId: first.device.drawerId,
    currency,
    pricesIncludeVat: false,
    lines: [{ ...selectUnit(item, 'base'), ...amounts, discount: null, lot: NO_LOT }],
    discount: null,
    freight: 0,
    payment: { deposit: 0, method: 'bank', currency, dollarNotes: 0 },
  };
  const effects = buildInvoiceEffects(shop, purchase);
  if (!shop.hasFunds(effects.moneyMoves)) return false;
  const sourceId = createDocumentId(first);
  recordEnteredTransaction(
    simulation,
    `purchase of ${item.id}, entered for ${sourceId} by ${formatClerk(first)}`,
    effects,
  );
  const copy = { id: sourceId, name: item.id, baseUnitName: item.isWeighed ? 'kg' : 'piece', retailPrice: '1' };
  await runCommand(first, saveItem, { ...copy, taxClass: item.isTaxed ? 'standard' : 'zeroRated' });
  await enterPurchase(first, purchase, sourceId);
  simulation.conflicts.push({
    findRepair: (review) =>
      review.kind === 'duplicateItem' && [review.itemId, review.otherItemId].includes(sourceId)
        ? (clerk) => runCommand(clerk, mergeItems, { id: createDocumentId(clerk), sourceId, targetId: item.id })
        : null,
  });
  await syncAndReview(simulation);
  return true;
};

/** One clerk deletes a customer who owes nothing, while the other takes an advance from them. */
const deleteCustomerInUse: RunConflict = async (simulation, first, second) => {
  const { shop, log, papers } = simulation;
  const hasHistory = (partyId: string): boolean => papers.some(({ partyIds }) => partyIds.includes(partyId));
  const party = LOCAL_CUSTOMERS.find(
    ({ id }) => !hasHistory(id) && getPartyBalance(shop, id, shop.settings.currency) === 0,
  );
  if (!party) return false;
  log.addLine(`  ${formatClerk(first)} deletes ${party.id}`);
  await runCommand(first, deleteParty, party.id);
  await receiveAdvance(second, party.id);
  await syncAndReview(simulation);
  return true;
};

export const CONFLICT_EVENTS: ShopEvents = {
  'edits of different fields': defineConflict(3, editDifferentFields),
  'form that is open during a sync': defineConflict(2, saveOutdatedForm),
  'void against a return': defineConflict(3, voidAgainstReturn),
  'duplicate customer': defineConflict(2, addCustomerAgain),
  'duplicate item': defineConflict(2, addItemAgain),
  'deletion of a customer in use': defineConflict(2, deleteCustomerInUse),
};
