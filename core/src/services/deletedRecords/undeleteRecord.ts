import { z } from 'zod';
import { toSqlList, type Db } from '../../database';
import { BusinessRuleError, getBarcodeKey, idSchema, type Item, type MasterRecordOf } from '../../domain';
import { restoreBankAccount } from '../accounts';
import { saveExpenseCategory } from '../expenses';
import {
  defineCommand,
  getMasterRecord,
  requireConfirmation,
  requirePermission,
  saveMasterRecord,
  type CommandContext,
} from '../framework';
import { confirmRepeatedItemName, saveItemGroup } from '../items';
import { confirmRepeatedPartyName } from '../parties';
import { saveWarehouse } from '../warehouses';
import {
  MANAGE_DELETED_RECORDS,
  PERMISSION_BY_KIND,
  undeletableKindSchema,
  type UndeletableKind,
} from './listDeletedRecords';

/** A currency can be removed once only deleted records refer to it. */
async function requireCurrency(db: Db, currency: string): Promise<void> {
  if ((await getMasterRecord(db, 'currency', currency)).isDeleted)
    throw new BusinessRuleError('undeletedCurrencyMissing', { currency });
}

/** The item's units without the barcodes that other items have taken since. Asks before it drops any. */
async function dropTakenBarcodes(context: CommandContext, { units }: Item): Promise<Item['units']> {
  const rows = await context.db
    .selectFrom('item_barcodes')
    .innerJoin('items', 'items.id', 'itemId')
    .select(['barcodeKey', 'name'])
    .where('barcodeKey', 'in', toSqlList(units.flatMap(({ barcodes }) => barcodes.map(getBarcodeKey))))
    .execute();
  for (const { name } of rows) requireConfirmation(context, 'undeletedBarcodeInUse', { itemName: name });
  const isFree = (barcode: string): boolean => rows.every(({ barcodeKey }) => barcodeKey !== getBarcodeKey(barcode));
  return units.map((unit) => ({ ...unit, barcodes: unit.barcodes.filter(isFree) })) as Item['units'];
}

async function saveUndeleted(context: CommandContext, record: MasterRecordOf<UndeletableKind>): Promise<unknown> {
  const { id, name } = record;
  switch (record.kind) {
    case 'item': {
      await requireCurrency(context.db, record.priceCurrency);
      await confirmRepeatedItemName(context, id, name);
      const units = await dropTakenBarcodes(context, record);
      return saveMasterRecord(context, 'item', { ...record, units, isActive: true, isDeleted: false });
    }
    case 'party':
      await requireCurrency(context.db, record.currency);
      await confirmRepeatedPartyName(context, record);
      return saveMasterRecord(context, 'party', { ...record, isDeleted: false });
    case 'moneyAccount':
      await requireCurrency(context.db, record.defaultCurrency);
      return restoreBankAccount.runInContext(context, id);
    case 'itemGroup':
      return saveItemGroup.runInContext(context, { id, name });
    case 'warehouse':
      return saveWarehouse.runInContext(context, { id, name });
    case 'expenseCategory':
      return saveExpenseCategory.runInContext(context, { id, name });
  }
}

/** Applies the checks of a new record, since another may have taken its name or barcode. Repeating it changes nothing. */
export const undeleteRecord = defineCommand({
  permission: MANAGE_DELETED_RECORDS,
  inputSchema: z.object({ id: idSchema, kind: undeletableKindSchema }),
  async run(context, { id, kind }) {
    requirePermission(context.user, PERMISSION_BY_KIND[kind]);
    const record = await getMasterRecord(context.db, kind, id);
    if (record.isDeleted) await saveUndeleted(context, record);
  },
});
