import type { z } from 'zod';
import {
  allowBlank,
  batchQuantitySchema,
  buildInvoiceAmounts,
  convertPrice,
  decimalField,
  getItemUnit,
  getListPrice,
  getVatRate,
  priceTierSchema,
  toStoredCost,
} from '../../domain';
import {
  createLinesField,
  invoiceInputSchema,
  invoiceLineInputSchema,
  loadInvoiceTerms,
  settlePayments,
} from '../invoices';
import { definePostingCommand, loadMasterRecords, postDocument } from '../shared';
import { allocateSaleLines, type SaleLine } from './allocateSaleLines';

export const saleLineInputSchema = invoiceLineInputSchema.extend({
  /** Defaults to the list price. */
  unitPrice: allowBlank(decimalField),
  chosenBatch: batchQuantitySchema.omit({ quantityThousandths: true }).nullish(),
});

export const saleInputSchema = invoiceInputSchema.extend({
  lines: createLinesField(saleLineInputSchema),
  priceTier: priceTierSchema.nullish(),
});
export type SaleInput = z.input<typeof saleInputSchema>;

export const postSale = definePostingCommand({
  documentType: 'sale',
  permission: 'sales.create',
  inputSchema: saleInputSchema,
  async run(context, input) {
    const terms = await loadInvoiceTerms(context, input);
    const { settings, currency, baseCurrency } = terms;
    const priceTier = input.priceTier ?? terms.party?.priceTier ?? 'retail';
    const getItem = await loadMasterRecords(
      context.db,
      'item',
      input.lines.map((line) => line.itemId),
    );
    const pricedLines = input.lines.map((line): SaleLine => {
      const item = getItem(line.itemId);
      const unit = getItemUnit(item, line.unitId);
      const listPrice = convertPrice(
        getListPrice(item, unit, priceTier),
        terms.getCurrency(item.priceCurrency),
        currency,
      );
      return {
        ...line,
        item,
        unit,
        unitPrice: line.unitPrice ?? listPrice,
        vatRate: getVatRate(item.taxClass, settings.vatRate),
        fallbackCost: toStoredCost(item.cost, baseCurrency),
        allocations: [],
      };
    });

    const lines = await allocateSaleLines(context, pricedLines, terms.fields);
    const { pricesIncludeVat } = settings;
    const amounts = buildInvoiceAmounts({ lines, discount: input.discount, pricesIncludeVat, currency, baseCurrency });
    const settlement = await settlePayments(context, terms, amounts.total, input.payments);
    return postDocument(context, 'sale', { ...terms.fields, ...amounts, ...settlement, priceTier });
  },
});
