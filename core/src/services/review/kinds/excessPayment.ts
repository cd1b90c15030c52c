import { sql, type SqlBool } from 'kysely';
import { CREDIT_OPEN_ITEM_CONDITION } from '../../../database';
import { DEBT_INVOICE_TYPES } from '../../../domain';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

interface ExcessPayment extends KeyedEntry {
  documentId: string;
  number: string | null;
  isVoided: boolean;
  partyId: string;
  currency: string;
  amount: number;
}

/** More has been paid for an invoice than it is worth, or it was voided. The excess is its party's credit. */
export const excessPayment: ReviewKind<ExcessPayment> = {
  needsSeveralDevices: true,
  async listEntries({ db }, limit) {
    const rows = await db
      .selectFrom('open_items')
      // Fixes the join order: SQLite would otherwise start from `documents`.
      .crossJoin('documents')
      .select(['documentId', 'number', 'status', 'open_items.partyId', 'open_items.currency', 'amount'])
      .whereRef('documents.id', '=', 'documentId')
      .where(sql.raw<SqlBool>(CREDIT_OPEN_ITEM_CONDITION))
      .where('type', 'in', DEBT_INVOICE_TYPES)
      .limit(sql.lit(limit))
      .execute();
    return rows.map(({ status, ...row }) => ({
      ...row,
      isVoided: status !== 'effective',
      key: `${row.documentId}:${row.amount}`,
      amount: Math.abs(row.amount),
    }));
  },
};
