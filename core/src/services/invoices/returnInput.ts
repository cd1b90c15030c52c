import { z } from 'zod';
import {
  allowBlank,
  decimalField,
  expiryDateField,
  idSchema,
  lotNumberField,
  optionalTextField,
  percentageField,
  type InvoiceReturnType,
  type Permission,
  unitScaleSchema,
} from '../../domain';
import type { DocumentFields } from '../framework';
import { createLinesField, invoiceInputSchema, invoiceLineInputSchema, paymentInputSchema } from './invoiceInput';
import type { InvoiceContext } from './invoiceContext';

export const RETURN_PERMISSIONS = {
  saleReturn: 'sales.return',
  purchaseReturn: 'purchases.manage',
} as const satisfies Record<InvoiceReturnType, Permission>;
export const POST_ANY_RETURN = Object.values(RETURN_PERMISSIONS);

/** The fields that returns with and without an invoice share. `refund` applies to the part above the invoice's debt. */
const returnHeaderSchema = invoiceInputSchema
  .pick({ id: true, warehouseId: true, businessDate: true, note: true })
  .extend({ refund: paymentInputSchema.pick({ method: true, accountId: true, currency: true }) });
export type ReturnHeaderInput = z.input<typeof returnHeaderSchema>;

export const returnInputSchema = returnHeaderSchema.extend({
  sourceId: idSchema,
  lines: createLinesField(
    z.object({
      sourceLineIndex: z.int().nonnegative(),
      /** A line that is blank or zero is not returned. */
      quantity: allowBlank(decimalField),
      /** By default `quantity` is in the unit of the invoice's line. */
      usesBaseUnit: z.boolean().default(false),
      /** The item's when the form was filled, by which an autosaved quantity of base units is converted. */
      unitScale: unitScaleSchema,
      /** The `getBatchKey` of the batch that is returned. Without one, the line's batches return in their order. */
      batchKey: allowBlank(z.string()),
    }),
  ),
});
export type ReturnInput = z.input<typeof returnInputSchema>;

export const unlinkedReturnInputSchema = returnHeaderSchema.extend({
  ...invoiceInputSchema.pick({ partyId: true, currency: true, discount: true }).shape,
  /** This field, `externalNumber`, `freight` and each line's `vatRate` are ignored in a sale return. */
  pricesIncludeVat: z.boolean().default(false),
  externalNumber: optionalTextField,
  freight: allowBlank(decimalField),
  lines: createLinesField(
    invoiceLineInputSchema.extend({
      unitPrice: decimalField,
      vatRate: allowBlank(percentageField),
      lotNumber: lotNumberField,
      expiryDate: expiryDateField,
    }),
  ),
});
/** A return without an invoice. */
export type UnlinkedReturnInput = z.input<typeof unlinkedReturnInputSchema>;

/** A calculated return. `writeReturn` sets the `accountId` of its payments and requires its approvals. */
export interface PreparedReturn {
  invoiceContext: InvoiceContext;
  refund: z.output<typeof returnHeaderSchema>['refund'];
  fields: DocumentFields<InvoiceReturnType>;
}
