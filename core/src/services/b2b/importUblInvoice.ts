import { languageSchema } from '@retail/common/api';
import { normalizeDigits } from '@retail/common/text';
import type { UblInvoice } from '@retail/common/ubl';
import { isEqual, omit } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database';
import { BusinessRuleError, toMinorUnits, type Currency } from '../../domain';
import { supplierInvoiceSchema, type SupplierInvoice } from '../../domain/invoiceReading';
import { convertUblInvoice } from '../../formats/ubl';
import { buildReview, findSupplier, listStoredReviews, writeReview } from '../invoiceReading';
import { requireActivation } from '../licensing';
import { defineCommand, findMasterRecord, parseInput, requireConfirmation, requirePermission } from '../framework';

/** Suppliers' numbers can coincide, so the supplier or the total must match too. */
async function findPostedNumber(db: Db, invoice: SupplierInvoice, currency: Currency): Promise<string | null> {
  const supplier = await findSupplier(db, invoice.supplier);
  const row = await db
    .selectFrom('documents')
    .select('number')
    .where('externalNumber', '=', sql<string>`${normalizeDigits(invoice.number ?? '')} COLLATE NOCASE`)
    // The unary plus keeps SQLite from choosing the index on `type`, which would scan every purchase.
    .where(sql`+type`, '=', invoice.isCreditNote ? 'purchaseReturn' : 'purchase')
    .where('status', '=', 'effective')
    .where((builder) => builder.or({ partyId: supplier?.id ?? '', total: toMinorUnits(invoice.total ?? 0, currency) }))
    .executeTakeFirst();
  return row?.number ?? null;
}

/** Stores the result of `readUblFile` for review, and returns the review's ID. An unfinished review of it is resumed. */
export const importUblInvoice = defineCommand({
  permission: 'files.exchange',
  inputSchema: z.object({ invoice: z.custom<UblInvoice>(), language: languageSchema }),
  async run(context, input): Promise<string> {
    const { db } = context;
    requirePermission(context.user, 'purchases.manage');
    await requireActivation(context);
    const currency = await findMasterRecord(db, 'currency', input.invoice.currency);
    if (!currency || currency.isDeleted)
      throw new BusinessRuleError('ublCurrencyMissing', { currency: input.invoice.currency });
    const invoice = parseInput(supplierInvoiceSchema, convertUblInvoice(input.invoice, currency, input.language));

    const number = await findPostedNumber(db, invoice, currency);
    if (number) requireConfirmation(context, 'ublAlreadyImported', { externalNumber: input.invoice.number, number });
    const header = omit(invoice, ['lines', 'adjustments']);
    const unfinishedReview = (await listStoredReviews(db)).find(({ source }) => isEqual(source, header));
    if (unfinishedReview) return unfinishedReview.draft.id;

    const review = await buildReview(context, invoice, []);
    await writeReview(context, review);
    return review.draft.id;
  },
});
