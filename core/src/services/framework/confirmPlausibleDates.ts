import {
  addCalendarMonths,
  buildDocumentSummary,
  getDocumentTraits,
  isRecurringExpense,
  type IsoDate,
  type PostedDocument,
} from '../../domain';
import { requireConfirmation } from './authorization';
import type { CommandContext } from './context';

/** A mistyped year moves a date by at least this much. */
const MIN_IMPLAUSIBLE_AGE_MONTHS = 12;
/** An opening debt can be years old. */
const MIN_IMPLAUSIBLE_OPENING_AGE_MONTHS = 60;
const MIN_IMPLAUSIBLE_TERM_MONTHS = 60;

/** The due date that the user entered on `document`. A cheque's later documents only repeat its due date. */
function findEnteredDueDate(document: PostedDocument): IsoDate | null {
  const { dueDate, cheque, referenceId } = buildDocumentSummary(document);
  if (!cheque) return dueDate ?? null;
  return referenceId ? null : cheque.dueDate;
}

/** Requires a confirmation of a business date or a due date whose year is probably mistyped. */
export function confirmPlausibleDates(context: CommandContext, document: PostedDocument, today: IsoDate): void {
  if (isRecurringExpense(document)) return;
  const { businessDate } = document;
  const dueDate = findEnteredDueDate(document);
  if (businessDate === today && dueDate === null) return;

  const { isOpeningEntry } = getDocumentTraits(document.type);
  const ageMonths = isOpeningEntry ? MIN_IMPLAUSIBLE_OPENING_AGE_MONTHS : MIN_IMPLAUSIBLE_AGE_MONTHS;
  if (businessDate <= addCalendarMonths(today, -ageMonths))
    requireConfirmation(context, 'dateImplausible', { date: businessDate, today });
  if (dueDate === null) return;
  if (
    dueDate <= addCalendarMonths(businessDate, -ageMonths) ||
    dueDate >= addCalendarMonths(businessDate, MIN_IMPLAUSIBLE_TERM_MONTHS)
  )
    requireConfirmation(context, 'dueDateImplausible', { dueDate, businessDate });
}
