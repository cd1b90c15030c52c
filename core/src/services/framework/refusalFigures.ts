import { compact, uniq } from 'es-toolkit';
import {
  buildDocumentSummary,
  formatAmount,
  formatQuantity,
  getDocumentTraits,
  hasPermission,
  isBatchExpired,
  type BatchIdentity,
  type Currency,
  type IsoDate,
  type PostedDocument,
  type RefusalFigure,
} from '../../domain';
import type { ServiceContext } from './context';
import { getMasterRecord } from './masterData';

interface FigureNumbers {
  name?: string;
  before?: number;
  value: number;
}

/** `before` and `value` are in minor units. */
export function buildAmountFigure(
  label: RefusalFigure['label'],
  currency: Pick<Currency, 'id' | 'decimals'>,
  { name, before, value }: FigureNumbers,
): RefusalFigure {
  return {
    label,
    name,
    before: before === undefined ? undefined : formatAmount(before, currency),
    value: formatAmount(value, currency),
    currency: currency.id,
  };
}

/** `before` and `value` are in thousandths. */
export function buildQuantityFigure(
  label: RefusalFigure['label'],
  unitName: string,
  { name, before, value }: FigureNumbers,
): RefusalFigure {
  return {
    label,
    name,
    before: before === undefined ? undefined : formatQuantity(before),
    value: formatQuantity(value),
    unitName,
  };
}

/** The distinct expiry dates of those of an item's `batches` that are expired on `date`. */
export function listExpiryFigures(itemName: string, batches: readonly BatchIdentity[], date: IsoDate): RefusalFigure[] {
  const expiryDates = batches.filter((batch) => isBatchExpired(batch, date)).map((batch) => batch.expiryDate);
  return uniq(compact(expiryDates)).map((value) => ({ label: 'expiryDate', name: itemName, value }));
}

/** The title and total of `document`, if it has a total and the user may view its type. */
export async function listTotalFigures(
  { db, user }: ServiceContext,
  document: PostedDocument,
): Promise<RefusalFigure[]> {
  const { title, total, currency = document.baseCurrency } = buildDocumentSummary(document);
  if (!total || !hasPermission(user, getDocumentTraits(document.type).viewPermission)) return [];
  const name = title || undefined;
  return [buildAmountFigure('total', await getMasterRecord(db, 'currency', currency), { name, value: total })];
}
