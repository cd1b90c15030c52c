import Big from 'big.js';
import { intersectionBy, intersectionWith, partition } from 'es-toolkit';
import { parseBatchRow, type Db } from '../../database';
import {
  BusinessRuleError,
  convertPrice,
  divideToInteger,
  getBatchKey,
  getItemUnit,
  getListPrice,
  isLotStopped,
  normalizeBarcode,
  toBaseUnits,
  type BatchIdentity,
  type Item,
} from '../../domain';
import { parseGs1Barcode, parseScaleLabel } from '../../formats/barcodes';
import { loadStoppedLots } from '../batches';
import { defineQuery, getBaseCurrency, getMasterRecord, type ServiceContext } from '../framework';
import { loadBarcodeMatches } from '../items';
import { loadScaleLabelLayout } from './scaleLabelLayout';

export interface ItemSelection {
  item: Item;
  unitId: string;
  /** The lot and expiry date of a GS1 barcode. */
  batch: BatchIdentity | null;
  /** The number of that lot, if its sale is stopped. */
  stoppedLotNumber?: string;
  /** The quantity of `unitId` on a scale label. */
  quantity: string | null;
  /** The amount on a price label, in major units of the base currency. `quantity` gives it only to the nearest thousandth. */
  labelAmount?: string;
}

export interface ScanResult {
  /** The part of the scanned text that identifies the item, which a new item takes as its barcode. */
  barcode: string;
  batch?: BatchIdentity | null;
  isScaleLabel?: boolean;
  /** Empty for an unknown barcode, and several for an ambiguous one. */
  selections: ItemSelection[];
}

async function loadSelections(context: ServiceContext, barcodes: string[]): Promise<ItemSelection[]> {
  const matches = await loadBarcodeMatches(context, barcodes);
  return matches.map(({ item, unitId }) => ({ item, unitId, batch: null, quantity: null }));
}

/** A lot that was typed from the pack can differ from its barcode in letter case and in the day of the month. */
function isScannedBatch(stored: BatchIdentity, scanned: BatchIdentity): boolean {
  const expiryMonth = scanned.expiryDate?.slice(0, 7) ?? '';
  return (
    stored.lotNumber.toUpperCase() === scanned.lotNumber.toUpperCase() &&
    (stored.expiryDate ?? '').startsWith(expiryMonth)
  );
}

async function findStoredBatch(
  db: Db,
  itemId: string,
  possibleBatches: BatchIdentity[],
): Promise<BatchIdentity | null> {
  const rows = await db.selectFrom('batch_balances').selectAll().where('itemId', '=', itemId).execute();
  const candidates = intersectionWith(rows.map(parseBatchRow), possibleBatches, isScannedBatch);
  const batch = intersectionBy(candidates, possibleBatches, getBatchKey)[0] ?? candidates[0];
  return batch ? { lotNumber: batch.lotNumber, expiryDate: batch.expiryDate } : null;
}

async function resolveGs1Barcode(context: ServiceContext, text: string): Promise<ScanResult | null> {
  const gs1Barcode = parseGs1Barcode(text);
  if (!gs1Barcode) return null;
  const { gtin, batch, possibleBatches } = gs1Barcode;
  const selections = await loadSelections(context, [gtin]);
  const stoppedLotsByItem = await loadStoppedLots(context.db);
  for (const selection of selections) {
    selection.batch = (await findStoredBatch(context.db, selection.item.id, possibleBatches)) ?? batch;
    if (selection.batch && isLotStopped(selection.batch, stoppedLotsByItem[selection.item.id]))
      selection.stoppedLotNumber = selection.batch.lotNumber;
  }
  return { barcode: gtin, batch, selections };
}

/** The quantity that costs `labelPrice` at the retail price, to the nearest thousandth. */
async function calculateLabelQuantity(db: Db, { item, unitId }: ItemSelection, labelPrice: string): Promise<string> {
  const listPrice = getListPrice(item, getItemUnit(item, unitId), 'retail');
  const priceCurrency = await getMasterRecord(db, 'currency', item.priceCurrency);
  const unitPrice = convertPrice(listPrice, priceCurrency, await getBaseCurrency(db));
  return unitPrice === '0' ? '0' : toBaseUnits(divideToInteger(new Big(labelPrice).times(1000), unitPrice));
}

async function resolveScaleLabel(context: ServiceContext, text: string): Promise<ScanResult | null> {
  const layout = await loadScaleLabelLayout(context.db);
  const label = layout.isEnabled && parseScaleLabel(text, layout);
  if (!label) return null;
  const { itemCode, value } = label;
  // Shops record the code as the label prints it, as the scale displays it, or with the prefix.
  const selections = await loadSelections(context, [itemCode, String(Number(itemCode)), layout.prefix + itemCode]);
  for (const selection of selections) {
    selection.quantity =
      layout.valueType === 'weight' ? value : await calculateLabelQuantity(context.db, selection, value);
    if (layout.valueType === 'price') selection.labelAmount = value;
    if (selection.quantity === '0')
      throw new BusinessRuleError('scaleLabelWithoutQuantity', { itemName: selection.item.name });
  }
  return { barcode: itemCode, isScaleLabel: true, selections };
}

/** An item's own barcode takes precedence, since a GTIN can start with the scale's prefix. */
async function loadScanResult(context: ServiceContext, text: string): Promise<ScanResult> {
  const plainResult = { barcode: normalizeBarcode(text), selections: await loadSelections(context, [text]) };
  if (plainResult.selections.length > 0) return plainResult;
  return (await resolveScaleLabel(context, text)) ?? (await resolveGs1Barcode(context, text)) ?? plainResult;
}

/** Like `resolveScan`, and includes inactive items. */
export const identifyScan = defineQuery({ permission: 'anyUser', run: loadScanResult });

/** Finds the active items of a plain barcode, a scale label or a GS1 barcode. */
export const resolveScan = defineQuery({
  permission: 'anyUser',
  async run(context, text: string): Promise<ScanResult> {
    const result = await loadScanResult(context, text);
    const [selections, [inactiveSelection]] = partition(result.selections, ({ item }) => item.isActive);
    if (inactiveSelection && selections.length === 0) {
      throw new BusinessRuleError('scannedItemInactive', { itemName: inactiveSelection.item.name });
    }
    return { ...result, selections };
  },
});
