import { listVersionIds, toSqlList, type Db } from '../../database';
import { BusinessRuleError, type DocumentOf, type Invoice } from '../../domain';
import { convertVatBasis } from '../../domain/sales';
import {
  definePostingCommand,
  findOriginal,
  getDocument,
  getMasterRecord,
  getShopSettings,
  postDocument,
} from '../framework';
import { restateDocument } from '../items';
import { priceSale } from './priceSale';
import { requirePricingApproval } from './saleApprovals';
import { quoteInputSchema } from './saleInput';

/** A quote moves no stock and no money. */
export const postQuote = definePostingCommand({
  documentType: 'quote',
  permission: 'sales.create',
  inputSchema: quoteInputSchema,
  async run(context, input) {
    const original = findOriginal(context, ['quote']);
    const sale = await priceSale(context, input, original);
    requirePricingApproval(context, sale, original);
    return postDocument(context, 'quote', {
      ...sale.invoiceContext.fields,
      ...sale.amounts,
      priceTier: sale.priceTier,
      payments: [],
      credits: [],
      baseRounding: 0,
    });
  },
});

/** A quote cannot be converted once it is voided, or while an unvoided sale has converted any version of it. */
export async function findConversionRefusal(db: Db, quoteId: string): Promise<BusinessRuleError | null> {
  const blockingDocument = await db
    .selectFrom('documents')
    .select(['type', 'number'])
    .where('referenceId', 'in', toSqlList(await listVersionIds(db, quoteId)))
    .where('type', 'in', ['sale', 'void'])
    .where((builder) => builder('type', '=', 'sale').or('referenceId', '=', quoteId))
    .where('status', '=', 'effective')
    .executeTakeFirst();
  if (!blockingDocument) return null;
  return blockingDocument.type === 'void'
    ? new BusinessRuleError('quoteVoided')
    : new BusinessRuleError('quoteAlreadyConverted', { number: blockingDocument.number ?? '' });
}

/** Converts the prices of `invoice` to the shop's current `pricesIncludeVat` setting. */
async function convertToShopVatBasis<Source extends Invoice>(db: Db, invoice: Source): Promise<Source> {
  const { pricesIncludeVat } = await getShopSettings(db);
  return convertVatBasis(invoice, pricesIncludeVat, await getMasterRecord(db, 'currency', invoice.currency));
}

/** The correction of a sale, `original`, keeps its quote, even if another device has voided or converted that too. */
export async function getConvertibleQuote(
  db: Db,
  quoteId: string,
  original: Invoice | null = null,
): Promise<DocumentOf<'quote'>> {
  const { document: quote } = await getDocument(db, quoteId, ['quote']);
  const refusal = original?.source?.id === quoteId ? null : await findConversionRefusal(db, quoteId);
  if (refusal) throw refusal;
  return convertToShopVatBasis(db, await restateDocument(db, quote));
}
