import { listLatestVersionIds, toSqlList } from '../../database';
import {
  BusinessRuleError,
  hasPermission,
  listSourceLines,
  RETURN_TYPE_BY_SOURCE,
  type DocumentOf,
  type Invoice,
  type InvoiceCredit,
  type LineUnit,
  type ReturnSourceType,
  type SourceLine,
} from '../../domain';
import { expandDocumentNumber, selectDocumentRows, type DocumentListRow } from '../documents';
import {
  defineQuery,
  getCurrentDevice,
  getDocument,
  getMasterRecord,
  loadMasterRecords,
  requirePermission,
  type ServiceContext,
} from '../framework';
import { restateDocument } from '../items';
import { loadBranchWarehouses } from '../warehouses';
import { getOpenItem, listEffectiveReturns } from './invoiceHistory';
import { POST_ANY_RETURN, RETURN_PERMISSIONS } from './returnInput';

const SOURCE_TYPES = Object.keys(RETURN_TYPE_BY_SOURCE) as ReturnSourceType[];

export interface ReturnSource {
  source: DocumentOf<ReturnSourceType>;
  returns: Invoice[];
  debt: Required<InvoiceCredit>;
  lines: (SourceLine & { baseUnit: LineUnit })[];
  /** The invoice's warehouse, or this device's if that one was deleted. */
  warehouseId: string;
}

/** The invoice's own warehouse, unless it is deleted, or a branch sold the goods, which any branch takes back. */
async function getReturnWarehouseId(context: ServiceContext, source: ReturnSource['source']): Promise<string> {
  const warehouse = await getMasterRecord(context.db, 'warehouse', source.warehouseId);
  const isBranchSale =
    source.type === 'sale' && (await loadBranchWarehouses(context.db)).some(({ id }) => id === warehouse.id);
  return warehouse.isDeleted || isBranchSale ? (await getCurrentDevice(context)).warehouseId : warehouse.id;
}

/**
 * Checks the permission to post the return, not the invoice's visibility: a cashier returns other shifts' sales too.
 */
export async function loadReturnSource(context: ServiceContext, sourceId: string): Promise<ReturnSource> {
  const { db, user } = context;
  // The customer's receipt can have the number of a version that has been corrected since.
  const [latestId = sourceId] = await listLatestVersionIds(db, [sourceId]);
  const { document, status } = await getDocument(db, latestId, SOURCE_TYPES);
  const source = await restateDocument(db, document);
  requirePermission(user, RETURN_PERMISSIONS[RETURN_TYPE_BY_SOURCE[source.type]]);
  if (status !== 'effective') throw new BusinessRuleError('returnOfVoidedInvoice');

  const returns = await listEffectiveReturns(db, source);
  const getItem = await loadMasterRecords(
    db,
    'item',
    source.lines.map((line) => line.itemId),
  );
  const lines = listSourceLines(source, returns).map((sourceLine) => {
    const { id: unitId, name: unitName } = getItem(sourceLine.line.itemId).units[0];
    return { ...sourceLine, baseUnit: { unitId, unitName, unitFactor: '1' } };
  });
  const warehouseId = await getReturnWarehouseId(context, source);
  return { source, returns, lines, warehouseId, debt: await getOpenItem(db, source) };
}

/** The invoices of any shift that the user may return against. `numberText` "7" matches both M-S-7 and B-S-7. */
export const findInvoicesToReturn = defineQuery({
  permission: POST_ANY_RETURN,
  async run({ db, user }, numberText: string): Promise<DocumentListRow[]> {
    const types = SOURCE_TYPES.filter((type) => hasPermission(user, RETURN_PERMISSIONS[RETURN_TYPE_BY_SOURCE[type]]));
    // Without the hint, SQLite chooses the index on `type`, and reads every invoice.
    return selectDocumentRows(db, 'documents_by_number')
      .where('number', 'in', toSqlList(await expandDocumentNumber(db, numberText)))
      .where('type', 'in', types)
      .orderBy('hlc', 'desc')
      .execute();
  },
});
