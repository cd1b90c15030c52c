import { sumBy } from 'es-toolkit';
import { DEBT_INVOICE_TYPES, getLineThousandths } from '../../../domain';
import { findDocument } from '../../framework';
import { listEffectiveReturns } from '../../invoices';
import { restateDocument } from '../../items';
import { listFlaggedDocumentIds } from '../../sync';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

interface ExcessReturn extends KeyedEntry {
  documentId: string;
  number: string | null;
  lastReturnId: string;
}

/** The returns of an invoice exceed one of its lines. */
export const excessReturn: ReviewKind<ExcessReturn> = {
  needsSeveralDevices: true,
  async listEntries({ db }) {
    const entries: ExcessReturn[] = [];
    for (const documentId of await listFlaggedDocumentIds(db, 'returnedOnSeveralDevices')) {
      const invoice = (await findDocument(db, documentId, DEBT_INVOICE_TYPES))?.document;
      if (!invoice) continue;
      const returns = (await listEffectiveReturns(db, invoice)).sort((a, b) => b.hlc - a.hlc);
      const returnLines = returns.flatMap(({ lines }) => lines);
      const isExceeded = (await restateDocument(db, invoice)).lines.some((line, index) => {
        const matchingLines = returnLines.filter(({ sourceLineIndex }) => sourceLineIndex === index);
        return sumBy(matchingLines, getLineThousandths) > getLineThousandths(line);
      });
      if (isExceeded && returns[0])
        entries.push({ key: returns[0].id, documentId, number: invoice.number, lastReturnId: returns[0].id });
    }
    return entries;
  },
};
