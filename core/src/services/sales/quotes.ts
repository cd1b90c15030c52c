import type { Db } from '../../database';
import { BusinessRuleError, type DocumentOf } from '../../domain';
import { definePostingCommand, getDocument, postDocument } from '../shared';
import { priceSale } from './priceSale';
import { requirePricingApproval } from './saleApprovals';
import { quoteInputSchema } from './saleInput';

/** A quote moves no stock and no money. */
export const postQuote = definePostingCommand({
  documentType: 'quote',
  permission: 'sales.create',
  inputSchema: quoteInputSchema,
  async run(context, input) {
    const sale = await priceSale(context, input, null);
    requirePricingApproval(context, sale, null);
    return postDocument(context, 'quote', {
      ...sale.terms.fields,
      ...sale.amounts,
      priceTier: sale.priceTier,
      payments: [],
      credits: [],
      baseRounding: 0,
    });
  },
});

/** Refuses a voided quote, and one that an unvoided sale has converted. */
export async function getConvertibleQuote(db: Db, quoteId: string): Promise<DocumentOf<'quote'>> {
  const { document: quote, status } = await getDocument(db, quoteId, ['quote']);
  if (status !== 'effective') throw new BusinessRuleError('quoteVoided');
  const sale = await db
    .selectFrom('documents')
    .select('number')
    .where('referenceId', '=', quoteId)
    .where('type', '=', 'sale')
    .where('status', '=', 'effective')
    .executeTakeFirst();
  if (sale) throw new BusinessRuleError('quoteAlreadyConverted', { number: sale.number ?? '' });
  return quote;
}
