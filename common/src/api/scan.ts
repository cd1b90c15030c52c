import { z } from 'zod';

export const SCAN_LIMITS = { uploadMegabytes: 15, pageCount: 10, imageMegapixels: 50, lineCount: 2000 } as const;
export const MAX_SCAN_UPLOAD_BYTES = SCAN_LIMITS.uploadMegabytes * 1024 * 1024;
export const MAX_CROPPED_LINE_COUNT = 300;
/** Counted from the end of the upload. */
export const SCAN_TIMEOUT_MS = 60_000;
/** The `multipart/form-data` field that holds one PDF, or is repeated for each JPEG or PNG page in order. */
export const SCAN_FILE_FIELD = 'file';

/** The query string. `currency` is the shop's. If the invoice names none, it decides whether 7.500 is 7.5 or 7,500. */
export const scanQuerySchema = z.object({
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .optional(),
});

/** Amounts are in major units of the invoice's currency. */
const amountSchema = z.number().nonnegative();

const scanLineSchema = z.object({
  name: z.string().min(1),
  qty: z.number().positive(),
  unit: z.string().nullable(),
  /** After the line's discount. It includes VAT if the printed prices do: see `matchPrintedTotal`. */
  unitPrice: amountSchema,
  /** The unit price before `discount`. Null if the line has no discount. */
  listPrice: amountSchema.nullable(),
  /** The discount on the whole line, already deducted from `unitPrice`. */
  discount: amountSchema.nullable(),
  /** The line's amount on the invoice, which should equal `qty` × `unitPrice`. */
  lineTotal: amountSchema.nullable(),
  /** Free units in addition to `qty`. */
  bonusQty: z.number().nonnegative().nullable(),
  /** In percent. */
  vatRate: z.number().min(0).max(100).nullable(),
  barcode: z.string().nullable(),
  lotNo: z.string().nullable(),
  expiry: z.iso.date().nullable(),
  /** The pieces in one `unit`, from a column such as «التعبئة». `qty` and `unitPrice` are for whole packs. */
  packSize: z.int().positive().optional(),
  /** The values that the image reader read with low confidence, or changed so that the line adds up. */
  doubtfulFields: z.array(z.enum(['name', 'qty', 'unitPrice', 'lineTotal', 'barcode', 'lotNo', 'expiry'])).optional(),
  /** The page that shows the line, from 0. A model and an embedded UBL file give none. */
  pageIndex: z.int().nonnegative().optional(),
  /** The printed line, upright and straightened, as base64 JPEG. Only the first `MAX_CROPPED_LINE_COUNT` have one. */
  cropImage: z.string().optional(),
});

/** A value that the invoice does not show is null. */
export const scanResponseSchema = z.object({
  invoiceNo: z.string().nullable(),
  date: z.iso.date().nullable(),
  supplierName: z.string().nullable(),
  /** An ISO 4217 code. */
  currency: z.string().nullable(),
  lines: z.array(scanLineSchema).max(SCAN_LIMITS.lineCount),
  /** The negative lines of an invoice, or the lines of a credit note, with positive numbers. */
  returnedLines: z.array(scanLineSchema).max(SCAN_LIMITS.lineCount).default([]),
  /** The discount on the whole invoice, in addition to the lines' discounts. */
  discount: amountSchema.nullable(),
  /** Delivery and other charges on the whole invoice. */
  freight: amountSchema.nullable().default(null),
  vat: amountSchema.nullable(),
  /** Withholding tax. It reduces the payment to the supplier, but not the cost of the goods. */
  withheldTax: amountSchema.nullable().default(null),
  /** The printed total, including VAT and before `withheldTax` is deducted. */
  total: amountSchema.nullable(),
  /** True if the lines add up to `total`. Consistent lines alone prove nothing: 6.95 and 13.90 can both lose a point. */
  isVerified: z.boolean().optional(),
  /** The values that the image reader read with low confidence. */
  doubtfulFields: z.array(z.enum(['invoiceNo', 'date', 'supplierName'])).optional(),
  /** The other reading of an ambiguous `date`, such as 4 March for 03/04/2026. */
  alternativeDate: z.iso.date().optional(),
  /** True if the invoice says that it is unpaid or on credit («آجل»). */
  isUnpaid: z.boolean().optional(),
});

export const scanWithPagesSchema = scanResponseSchema.extend({
  /** The pages of a PDF as base64 JPEG, for the app to show. */
  pageImages: z.array(z.string()).max(SCAN_LIMITS.pageCount).optional(),
});

export type ScanLine = z.infer<typeof scanLineSchema>;
export type ScanResponse = z.infer<typeof scanResponseSchema>;

/** False if nothing could be read. */
export function hasScanLines({ lines, returnedLines }: Pick<ScanResponse, 'lines' | 'returnedLines'>): boolean {
  return lines.length + returnedLines.length > 0;
}

export function createScanLine(values: Pick<ScanLine, 'name' | 'qty' | 'unitPrice'> & Partial<ScanLine>): ScanLine {
  const { name, qty, unitPrice, ...optionalValues } = values;
  return {
    name,
    qty,
    unit: null,
    unitPrice,
    listPrice: null,
    discount: null,
    lineTotal: null,
    bonusQty: null,
    vatRate: null,
    barcode: null,
    lotNo: null,
    expiry: null,
    ...optionalValues,
  };
}

export function createScanResponse(values: Partial<ScanResponse> = {}): ScanResponse {
  return {
    invoiceNo: null,
    date: null,
    supplierName: null,
    currency: null,
    lines: [],
    returnedLines: [],
    discount: null,
    freight: null,
    vat: null,
    withheldTax: null,
    total: null,
    ...values,
  };
}
