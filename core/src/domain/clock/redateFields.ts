import { hasDocumentType, type PostedDocument } from '../documents';
import { INVOICE_TYPES } from '../invoices';
import { compareMoveTimes } from '../ledger';
import { addCalendarDays, countDaysBetween, type IsoDate } from '../values';

const YEAR_DAYS = 366;

/** A due date near a date that was wrong by years came from it. Any other can be one that the user typed. */
function moveDueDate(dueDate: IsoDate, wrongDate: IsoDate, date: IsoDate): IsoDate {
  const termDays = countDaysBetween(wrongDate, dueDate);
  const isDerived = Math.abs(countDaysBetween(wrongDate, date)) > YEAR_DAYS && Math.abs(termDays) <= YEAR_DAYS;
  return isDerived ? addCalendarDays(date, termDays) : dueDate;
}

/** `document` as its device would have posted it on `businessDate`. */
export function redateFields(document: PostedDocument, businessDate: IsoDate): PostedDocument {
  const wrongDate = document.businessDate;
  // A count that now follows the document has seen its goods, whatever was answered.
  const stockCountAdjustments = document.stockCountAdjustments?.filter(
    ({ countedAt }) => compareMoveTimes(countedAt, { businessDate, hlc: document.hlc }) < 0,
  );
  const header = { businessDate, stockCountAdjustments };
  if (hasDocumentType(document, ['openingStock', 'stockCount'])) {
    const lines = document.lines.map(({ countedAt, ...line }) => {
      const isMisdated = countedAt.businessDate === wrongDate || countedAt.businessDate > businessDate;
      return { ...line, countedAt: isMisdated ? { ...countedAt, businessDate } : countedAt };
    });
    return { ...document, ...header, lines };
  }
  if (hasDocumentType(document, INVOICE_TYPES) && document.dueDate)
    return { ...document, ...header, dueDate: moveDueDate(document.dueDate, wrongDate, businessDate) };
  return { ...document, ...header };
}
