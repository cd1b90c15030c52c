import Big from 'big.js';
import { groupBy, uniq } from 'es-toolkit';
import {
  getListPrice,
  getToday,
  getVatRate,
  isBatchExpired,
  parseQuantity,
  sumQuantities,
  toMajorUnits,
  toMinorUnits,
  type Currency,
  type IsoDate,
  type Item,
  type ItemUnit,
  type ShopSettings,
} from '../../domain';
import { findPrintableBarcode } from '../../formats/printing';
import { loadBatchesByItem } from '../batches';
import { getReadableDocument } from '../documents';
import { defineQuery, getCurrentDevice, getShopSettings, loadMasterRecords, type ServiceContext } from '../framework';
import { sortBatchesByExpiry, restateDocument } from '../items';
import { loadPrinterSettings } from './printerSettings';

export const MAX_LABEL_COUNT = 999;

export interface LabelSource {
  kind: 'item' | 'purchase';
  id: string;
}

/** One unit of an item with one expiry date. */
export interface LabelCandidate {
  key: string;
  itemId: string;
  unitId: string;
  name: string;
  /** Null for the base unit. */
  unitName: string | null;
  price: string;
  currency: string;
  barcode: string | null;
  expiryDate: IsoDate | null;
  /** `purchasedUnit` counts one label per unit as it was bought, such as a carton. `baseUnit` counts one per piece. */
  suggestedCounts: Record<'purchasedUnit' | 'baseUnit', number>;
}

interface LabelledStock {
  itemId: string;
  expiryDate: IsoDate | null;
  /** `unitId` is the unit in which the quantity was bought, or null for the base unit. */
  quantities: { unitId: string | null; quantityThousandths: number }[];
}

/**
 * One entry for each unexpired `expiryDate` in this device's warehouse. The earliest sells first, so it gets a label.
 */
async function loadItemStock(context: ServiceContext, itemId: string): Promise<LabelledStock[]> {
  const { warehouseId } = await getCurrentDevice(context);
  const today = getToday(context.platform.clock);
  const batches = (await loadBatchesByItem(context.db, warehouseId, [itemId])).get(itemId) ?? [];
  const sellableBatches = batches.filter((batch) => batch.quantityThousandths > 0 && !isBatchExpired(batch, today));
  const expiryDates = uniq(sortBatchesByExpiry(sellableBatches).map((batch) => batch.expiryDate));
  return (expiryDates.length > 0 ? expiryDates : [null]).map((expiryDate, index) => ({
    itemId,
    expiryDate,
    quantities: index === 0 ? [{ unitId: null, quantityThousandths: 1000 }] : [],
  }));
}

async function loadPurchasedStock(context: ServiceContext, purchaseId: string): Promise<LabelledStock[]> {
  const { document } = await getReadableDocument(context, purchaseId, ['purchase']);
  const purchase = await restateDocument(context.db, document);
  return Object.entries(groupBy(purchase.lines, (line) => line.itemId)).flatMap(([itemId, lines]) => {
    const batches = lines.flatMap(({ unitId, allocations }) => allocations.map((batch) => ({ ...batch, unitId })));
    return uniq(batches.map((batch) => batch.expiryDate)).map((expiryDate) => ({
      itemId,
      expiryDate,
      quantities: batches.filter((batch) => batch.expiryDate === expiryDate),
    }));
  });
}

/** Goods in a fractional quantity are weighed, and get one label. */
function countLabels(quantities: LabelledStock['quantities'], unit: ItemUnit): number {
  const unitCount = sumQuantities(quantities) / parseQuantity('1', unit.factor);
  return Number.isInteger(unitCount) ? Math.min(unitCount, MAX_LABEL_COUNT) : 1;
}

/** The retail price with VAT, even if `pricesIncludeVat` is false: a label shows the amount that the customer pays. */
function getShelfPrice(item: Item, unit: ItemUnit, settings: ShopSettings, currency: Currency): string {
  const listPrice = getListPrice(item, unit, 'retail');
  const vatRate = getVatRate(item.taxClass, settings.vatRate);
  if (settings.pricesIncludeVat || vatRate === '0') return listPrice;
  return toMajorUnits(toMinorUnits(new Big(vatRate).plus(100).times(listPrice).div(100), currency), currency);
}

export const listLabelCandidates = defineQuery({
  permission: 'anyUser',
  async run(context, { kind, id }: LabelSource): Promise<LabelCandidate[]> {
    const { db } = context;
    const stock = kind === 'item' ? await loadItemStock(context, id) : await loadPurchasedStock(context, id);
    const itemIds = stock.map(({ itemId }) => itemId);
    const getItem = await loadMasterRecords(db, 'item', itemIds);
    const currencyCodes = uniq(itemIds.map((itemId) => getItem(itemId).priceCurrency));
    const getCurrency = await loadMasterRecords(db, 'currency', currencyCodes);
    const settings = await getShopSettings(db);
    const { label: media } = await loadPrinterSettings(db);

    return stock.flatMap(({ itemId, expiryDate, quantities }) => {
      const item = getItem(itemId);
      // A unit that was removed after the purchase counts as base units.
      const quantitiesByUnitId = groupBy(
        quantities,
        ({ unitId }) => (item.units.find(({ id }) => id === unitId) ?? item.units[0]).id,
      );
      return item.units.map((unit, unitIndex) => ({
        key: `${itemId}:${unit.id}:${expiryDate}`,
        itemId,
        unitId: unit.id,
        name: item.name,
        unitName: unitIndex === 0 ? null : unit.name,
        price: getShelfPrice(item, unit, settings, getCurrency(item.priceCurrency)),
        currency: item.priceCurrency,
        barcode: findPrintableBarcode(unit.barcodes, media),
        expiryDate,
        suggestedCounts: {
          purchasedUnit: countLabels(quantitiesByUnitId[unit.id] ?? [], unit),
          baseUnit: countLabels(unitIndex === 0 ? quantities : [], unit),
        },
      }));
    });
  },
});
