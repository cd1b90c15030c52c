import Big from 'big.js';
import { partition, sortBy } from 'es-toolkit';
import { parseBatchRow, type Db } from '../../database';
import {
  BusinessRuleError,
  convertArabicKeys,
  convertPrice,
  divideToInteger,
  getItemUnit,
  getListPrice,
  isLotStopped,
  isTrackedBatch,
  listMatchingBatches,
  normalizeBarcode,
  rankBatchMatch,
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
  /** `batch.lotNumber`, if the sale of that lot is stopped. */
  stoppedLotNumber?: string;
  /** The quantity of `unitId` on a scale label. */
  quantity: string | null;
  /** A price label's amount, in major units of the base currency. The rounded `quantity` × price can differ from it. */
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

/**
 * The batch of a pack whose lot is in stock, with the recorded expiry date if there is one. The stock decides between
 * `possibleBatches`. A lot that is recorded without an expiry date takes the pack's, so an expired pack is noticed.
 */
async function findStockedBatch(
  db: Db,
  itemId: string,
  possibleBatches: BatchIdentity[],
): Promise<BatchIdentity | null> {
  const rows = await db.selectFrom('batch_balances').selectAll().where('itemId', '=', itemId).execute();
  const matches = possibleBatches.flatMap((pack) =>
    listMatchingBatches(rows.map(parseBatchRow).filter(isTrackedBatch), pack)
      .filter(({ lotNumber }) => lotNumber === pack.lotNumber)
      .map((recorded) => ({ recorded, pack })),
  );
  const [match] = sortBy(matches, [
    ({ pack }) => Number(pack.expiryDate === null),
    ({ recorded, pack }) => rankBatchMatch(recorded, pack),
  ]);
  return match ? { ...match.pack, expiryDate: match.recorded.expiryDate ?? match.pack.expiryDate } : null;
}

async function resolveGs1Barcode(context: ServiceContext, text: string): Promise<ScanResult | null> {
  const gs1Barcode = parseGs1Barcode(text);
  if (!gs1Barcode) return null;
  const { gtin, batch, possibleBatches } = gs1Barcode;
  const stoppedLotsByItem = await loadStoppedLots(context.db);
  const selections: ItemSelection[] = [];
  for (const match of await loadSelections(context, [gtin])) {
    const itemBatch = (await findStockedBatch(context.db, match.item.id, possibleBatches)) ?? batch;
    const isStopped = itemBatch !== null && isLotStopped(itemBatch, stoppedLotsByItem[match.item.id]);
    selections.push({ ...match, batch: itemBatch, stoppedLotNumber: isStopped ? itemBatch.lotNumber : undefined });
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
  const label = layout.isEnabled ? parseScaleLabel(text, layout) : null;
  if (!label) return null;
  const { itemCode, value } = label;
  // An item's barcode can be `itemCode` as printed, without its leading zeros, or with the scale's prefix.
  const barcodes = [itemCode, String(Number(itemCode)), layout.prefix + itemCode];
  const isPriceLabel = layout.valueType === 'price';
  const selections: ItemSelection[] = [];
  for (const match of await loadSelections(context, barcodes)) {
    const quantity = isPriceLabel ? await calculateLabelQuantity(context.db, match, value) : value;
    if (quantity === '0') throw new BusinessRuleError('scaleLabelWithoutQuantity', { itemName: match.item.name });
    selections.push({ ...match, quantity, labelAmount: isPriceLabel ? value : undefined });
  }
  return { barcode: itemCode, isScaleLabel: true, selections };
}

/** An item's own barcode takes precedence, since a GTIN can start with the scale's prefix. */
async function loadScanResult(context: ServiceContext, text: string): Promise<ScanResult> {
  // With Arabic digits, a slash is either a scanner's `L` or a slash that a user typed. The two have different keys.
  const selections = await loadSelections(context, [text, normalizeBarcode(text)]);
  const plainResult = { barcode: normalizeBarcode(convertArabicKeys(text)), selections };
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
