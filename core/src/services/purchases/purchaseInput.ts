import { normalizeDigits } from '@retail/common/text';
import { z } from 'zod';
import {
  allowBlank,
  decimalField,
  expiryDateField,
  idSchema,
  lotNumberField,
  optionalTextField,
  percentageField,
} from '../../domain';
import { exchangeRateField } from '../../domain/currencies';
import { createLinesField, invoiceInputSchema, invoiceLineInputSchema } from '../invoices';

const optionalDiscountField = z
  .object({ kind: z.enum(['amount', 'percent']), value: allowBlank(decimalField).transform((value) => value ?? '0') })
  .nullish();

const sellingPriceInputSchema = z.object({
  unitId: idSchema,
  retailPrice: allowBlank(decimalField),
  wholesalePrice: allowBlank(decimalField),
});

export const purchaseLineInputSchema = invoiceLineInputSchema.extend({
  unitPrice: decimalField,
  discount: optionalDiscountField,
  bonusQuantity: allowBlank(decimalField),
  /** The rate that the supplier charged. Defaults to the rate of the item's tax class. */
  vatRate: allowBlank(percentageField),
  lotNumber: lotNumberField,
  expiryDate: expiryDateField,
  sellingPrices: z.array(sellingPriceInputSchema).default([]),
});
export type ParsedPurchaseLine = z.output<typeof purchaseLineInputSchema>;

export const purchaseInputSchema = invoiceInputSchema.extend({
  lines: createLinesField(purchaseLineInputSchema),
  discount: optionalDiscountField,
  /** The rate of this invoice. Defaults to the currency's current rate, and is ignored in the base currency. */
  exchangeRate: exchangeRateField.nullish(),
  /** False for a supplier who charges no VAT. */
  chargesVat: z.boolean().default(true),
  pricesIncludeVat: z.boolean().default(false),
  freight: allowBlank(decimalField),
  /** Stored with Western digits, so a duplicate is found even if it is typed in Arabic-Indic digits. */
  externalNumber: optionalTextField.transform(normalizeDigits),
});
export type PurchaseInput = z.input<typeof purchaseInputSchema>;
export type ParsedPurchaseInput = z.output<typeof purchaseInputSchema>;
