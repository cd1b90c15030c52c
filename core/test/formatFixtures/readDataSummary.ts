import { masterRecordSchema, postedDocumentSchema } from '../../src/domain';
import type { Session } from '../../src/services/framework';
import { readAccountTotals } from '../fixtures';
import { readCollection } from '../secondDevice';

/** Throws if the current schemas refuse a stored document or record. */
export async function readDataSummary(session: Session) {
  const documents = postedDocumentSchema.array().parse(await readCollection(session, 'posted_documents'));
  const records = masterRecordSchema.array().parse(await readCollection(session, 'master_data'));
  const stockRows = await session.database.reader
    .selectFrom('item_balances')
    .innerJoin('items', 'items.id', 'itemId')
    .select(['name', 'balanceThousandths'])
    .execute();
  return {
    // A restore adds an audit event.
    documentCount: documents.filter(({ type }) => type !== 'audit').length,
    documentTypeCount: new Set(documents.map(({ type }) => type)).size,
    recordCount: records.length,
    recordKindCount: new Set(records.map(({ kind }) => kind)).size,
    stockThousandths: Object.fromEntries(stockRows.map(({ name, balanceThousandths }) => [name, balanceThousandths])),
    accountTotals: await readAccountTotals(session),
  };
}
