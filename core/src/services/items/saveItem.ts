import { compact, pick, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import {
  allowBlank,
  BASE_UNIT_ID,
  BusinessRuleError,
  currencyCodeSchema,
  decimalField,
  expiryDateField,
  getBarcodeKey,
  getToday,
  hasPermission,
  idSchema,
  lotNumberField,
  nameField,
  parseQuantity,
  positiveDecimalField,
  taxClassSchema,
  toBaseUnits,
  toStoredCost,
  type Item,
} from '../../domain';
import { addUnitBarcode, listPriceDifferences } from '../../domain/items';
import { extractItemBarcode } from '../../formats/barcodes';
import {
  defineCommand,
  findMasterRecord,
  getBaseCurrency,
  getCurrentDevice,
  getMasterRecord,
  getNextHlc,
  parseInput,
  postDocument,
  saveMasterRecord,
  writeAuditEvent,
  type CommandContext,
  type MasterFields,
} from '../framework';
import { applyEditedCost } from './costCorrections';
import { hasItemHistory } from './itemLifecycle';
import { redactItemCost } from './itemQueries';
import {
  checkBaseUnitName,
  checkPriceLimit,
  confirmRepeatedItemName,
  isSameName,
  requireUniqueBarcodes,
  requireValidUnits,
} from './itemRules';

const barcodesField = z
  .array(z.string().transform(extractItemBarcode).pipe(z.string().max(100, 'textTooLong')))
  .default([])
  .transform((barcodes) => uniqBy(compact(barcodes), getBarcodeKey));

export const itemInputSchema = z.object({
  id: idSchema,
  name: nameField,
  groupId: allowBlank(idSchema),
  /** The base unit that the form showed. Its quantities and factors are wrong for another one. */
  baseUnitId: idSchema.optional(),
  baseUnitName: nameField,
  retailPrice: decimalField,
  wholesalePrice: allowBlank(decimalField),
  barcodes: barcodesField,
  otherUnits: z
    .array(
      z.object({
        id: idSchema,
        name: nameField,
        factor: positiveDecimalField,
        retailPrice: allowBlank(decimalField),
        wholesalePrice: allowBlank(decimalField),
        barcodes: barcodesField,
      }),
    )
    .default([]),
  priceCurrency: allowBlank(currencyCodeSchema),
  taxClass: taxClassSchema.default('standard'),
  cost: allowBlank(decimalField),
  minimumStock: allowBlank(decimalField),
  isService: z.boolean().default(false),
  isActive: z.boolean().default(true),
  /** The opening fields apply to a new item only. */
  openingQuantity: allowBlank(decimalField),
  openingLotNumber: lotNumberField,
  openingExpiryDate: expiryDateField,
});
export type ItemInput = z.input<typeof itemInputSchema>;
type ParsedItemInput = z.output<typeof itemInputSchema>;

/** The input that saves `item` unchanged. */
export function toItemInput(item: Item): ItemInput {
  const [baseUnit, ...otherUnits] = item.units;
  return {
    ...pick(item, ['id', 'name', 'groupId', 'priceCurrency', 'taxClass', 'cost', 'isService', 'isActive']),
    baseUnitId: baseUnit.id,
    baseUnitName: baseUnit.name,
    retailPrice: baseUnit.retailPrice ?? '',
    wholesalePrice: baseUnit.wholesalePrice,
    barcodes: baseUnit.barcodes,
    otherUnits,
    minimumStock: item.minimumStockThousandths === 0 ? '' : toBaseUnits(item.minimumStockThousandths),
  };
}

async function postOpeningQuantity(context: CommandContext, item: Item, input: ParsedItemInput): Promise<void> {
  const quantityThousandths = parseQuantity(input.openingQuantity ?? '0', '1', 'openingQuantity');
  if (quantityThousandths === 0 || item.isService) return;
  if (item.cost === null) throw new BusinessRuleError('openingCostRequired', {}, 'cost');
  const line = {
    itemId: item.id,
    itemName: item.name,
    unitName: item.units[0].name,
    batches: [{ lotNumber: input.openingLotNumber, expiryDate: input.openingExpiryDate, quantityThousandths }],
    countedAt: { businessDate: getToday(context.platform.clock), hlc: await getNextHlc(context) },
    unitCost: toStoredCost(item.cost, await getBaseCurrency(context.db)),
  };
  const { warehouseId } = await getCurrentDevice(context);
  await postDocument(context, 'openingStock', { warehouseId, lines: [line], note: '' });
}

/** Writes one audit event for each price that differs between two versions of an item. */
export async function auditPriceChanges(context: CommandContext, previous: Item, item: Item): Promise<void> {
  for (const details of listPriceDifferences(previous, item)) {
    await writeAuditEvent(context, { event: 'priceChange', subject: item.name, details });
  }
}

/** Validates `input` against the stored data, without writing. `previous` is null for a new item. */
export async function buildItemFields(
  context: CommandContext,
  input: ParsedItemInput,
  previous: Item | null,
): Promise<MasterFields<'item'>> {
  const { id, name, groupId, retailPrice, wholesalePrice, barcodes, taxClass, isService, isActive } = input;
  const baseUnitId = previous?.units[0].id ?? BASE_UNIT_ID;
  if (previous && baseUnitId !== (input.baseUnitId ?? BASE_UNIT_ID)) throw new BusinessRuleError('itemUnitsConverted');
  const baseUnit = { id: baseUnitId, name: input.baseUnitName, factor: '1', retailPrice, wholesalePrice, barcodes };
  const units: Item['units'] = [baseUnit, ...input.otherUnits];
  const baseCurrency = await getBaseCurrency(context.db);
  const priceCurrency = input.priceCurrency
    ? await getMasterRecord(context.db, 'currency', input.priceCurrency)
    : baseCurrency;
  requireValidUnits(units, priceCurrency);
  checkPriceLimit(input.cost, baseCurrency, 'cost');
  await requireUniqueBarcodes(context.db, id, units);
  if (previous && previous.isService !== isService && (await hasItemHistory(context.db, id))) {
    throw new BusinessRuleError('serviceTypeLocked', {}, 'isService');
  }

  return {
    id,
    name,
    groupId,
    units,
    ...(previous && pick(previous, ['unitScale', 'unitConversionHlc'])),
    taxClass,
    isService,
    isActive,
    priceCurrency: priceCurrency.id,
    // A user without `costs.view` submits a blank `cost`, which must not erase the stored one.
    cost: previous && !hasPermission(context.user, 'costs.view') ? previous.cost : input.cost,
    minimumStockThousandths: parseQuantity(input.minimumStock ?? '0', '1', 'minimumStock'),
  };
}

/** The body of `saveItem`, for commands that create items in their own transaction. */
export async function writeItem(context: CommandContext, input: ParsedItemInput): Promise<Item> {
  const previous = await findMasterRecord(context.db, 'item', input.id);
  const fields = await buildItemFields(context, input, previous);
  if (previous) await checkBaseUnitName(context, previous, fields.units);
  const item = await saveMasterRecord(context, 'item', fields);
  if (previous) await auditPriceChanges(context, previous, item);
  else await postOpeningQuantity(context, item, input);
  return item;
}

export const saveItem = defineCommand({
  permission: 'items.manage',
  inputSchema: itemInputSchema,
  async loadCurrentInput({ db, user }, { id }) {
    const item = await findMasterRecord(db, 'item', id);
    return item && toItemInput(redactItemCost(user, item));
  },
  dependentFields: {
    priceCurrency: ['retailPrice', 'wholesalePrice', 'otherUnits'],
    baseUnitId: ['baseUnitName', 'retailPrice', 'wholesalePrice', 'barcodes', 'otherUnits', 'cost', 'minimumStock'],
  },
  async run(context, input) {
    const previous = await findMasterRecord(context.db, 'item', input.id);
    const item = await writeItem(context, input);
    if (!previous || !isSameName(previous.name, item.name)) await confirmRepeatedItemName(context, item.id, item.name);
    if (previous && previous.cost !== item.cost) await applyEditedCost(context, item);
    return redactItemCost(context.user, item);
  },
});

/** Adds `barcode` to one unit of an existing item, with the validation of `saveItem`. */
export const addItemBarcode = defineCommand({
  permission: 'items.manage',
  inputSchema: z.object({ itemId: idSchema, unitId: idSchema, barcode: z.string() }),
  async run(context, { itemId, unitId, barcode }) {
    const item = addUnitBarcode(await getMasterRecord(context.db, 'item', itemId), unitId, barcode);
    return redactItemCost(context.user, await writeItem(context, parseInput(itemInputSchema, toItemInput(item))));
  },
});
