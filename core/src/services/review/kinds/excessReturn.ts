import { sortBy, sumBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { listLatestVersionIds, loadDocumentVersions, toSqlList, withIndex, type Db } from '../../../database';
import { DEBT_INVOICE_TYPES, getLineThousandths, listSourceLines, RETURN_TYPES, type Invoice } from '../../../domain';
import { getDocument } from '../../framework';
import { listEffectiveReturns } from '../../invoices';
import { restateDocument } from '../../items';
import { voidForRepair } from '../repairs';
import { toReviewDocument, type ReviewDocument } from '../reviewDocument';
import type { KeyedEntry, ReviewKind } from '../reviewKind';
import { listSharedReferenceIds } from '../sharedSubjects';

interface ExcessReturn extends KeyedEntry {
  invoice: ReviewDocument;
  /** The last return of a line that is exceeded. */
  lastReturn: ReviewDocument;
}

/** The latest versions of the invoices that have a return, and that several devices have returned or corrected. */
async function listReturnedInvoiceIds(db: Db): Promise<string[]> {
  const sharedIds = await listSharedReferenceIds(db);
  const versionIds = [...(await loadDocumentVersions(db, sharedIds)).keys()];
  const rows = await db
    // SQLite would otherwise read every return through `documents_by_type`.
    .selectFrom(withIndex('documents', 'documents_by_reference'))
    .select('referenceId')
    .where('referenceId', 'in', toSqlList([...sharedIds, ...versionIds]))
    .where('type', 'in', RETURN_TYPES)
    .where('status', '=', sql.lit('effective'))
    .execute();
  const invoiceIds = rows.flatMap(({ referenceId }) => referenceId ?? []);
  return uniq(await listLatestVersionIds(db, invoiceIds));
}

function findLastExcessReturn(invoice: Invoice, returns: readonly Invoice[]): Invoice | undefined {
  const exceededLines = listSourceLines(invoice, returns)
    .filter(({ line, returnedLines }) => sumBy(returnedLines, getLineThousandths) > getLineThousandths(line))
    .flatMap(({ returnedLines }) => returnedLines);
  const excessReturns = returns.filter(({ lines }) => lines.some((line) => exceededLines.includes(line)));
  return sortBy(excessReturns, ['hlc', 'id']).at(-1);
}

/** The returns of several devices together exceed a line of their invoice. */
export const excessReturn: ReviewKind<ExcessReturn> = {
  needsSeveralDevices: true,
  async listEntries({ db }) {
    const entries: ExcessReturn[] = [];
    for (const invoiceId of await listReturnedInvoiceIds(db)) {
      const { document, status } = await getDocument(db, invoiceId, DEBT_INVOICE_TYPES);
      if (status !== 'effective') continue;
      const invoice = await restateDocument(db, document);
      const returns = await listEffectiveReturns(db, invoice);
      // A single return exceeds only a corrected invoice, which `outdatedSource` lists.
      const lastReturn = returns.length > 1 && findLastExcessReturn(invoice, returns);
      if (lastReturn)
        entries.push({
          key: lastReturn.id,
          invoice: toReviewDocument(invoice),
          lastReturn: toReviewDocument(lastReturn),
        });
    }
    return entries;
  },
  repairEntry: (context, { lastReturn }) => voidForRepair(context, lastReturn.id),
};
