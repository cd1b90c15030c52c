import { languageSchema } from '@retail/common/api';
import type { UblInvoice } from '@retail/common/ubl';
import { isEqual, omit } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../database';
import { BusinessRuleError, toMinorUnits, type Currency } from '../../domain';
import { supplierInvoiceSchema, type SupplierInvoice } from '../../domain/invoiceReading';
import { convertUblInvoice } from '../../formats/ubl';
import { buildReview, findSupplier, listStoredReviews, writeReview } from '../invoiceReading';
import { requireActivation } from '../licensing';
import { defineCommand, findMasterRecord, parseInput, requireConfirmation, requirePermission } from '../framework';
import { selectByExternalNumber } from '../purchases';

/** Two suppliers can use the same invoice number, so `partyId` or `total` must match too. */
async function findPostedNumber(db: Db, invoice: SupplierInvoice, currency: Currency): Promise<string | null> {
  const supplier = await findSupplier(db, invoice.supplier);
  const type = invoice.isCreditNote ? 'purchaseReturn' : 'purchase';
  const row = await selectByExternalNumber(db, type, invoice.number ?? '')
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
