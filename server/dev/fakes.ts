import { createScanLine, createScanResponse } from '@retail/common/api';
import type { InvoiceReader, Mailer } from '../src/dependencies';

export const FAKE_SCAN = createScanResponse({
  invoiceNo: 'INV-4471',
  date: '2026-05-02',
  supplierName: 'شركة دجلة للمواد الغذائية',
  lines: [
    createScanLine({ name: 'Rice 5kg', qty: 10, unit: 'bag', unitPrice: 7.5, lineTotal: 75 }),
    createScanLine({ name: 'زيت طبخ 1 لتر', qty: 24, unitPrice: 3, lineTotal: 72, barcode: '6281234567895' }),
    createScanLine({ name: 'حليب مجفف', qty: 6, unitPrice: 12, lineTotal: 72, lotNo: 'L2605', expiry: '2030-04-30' }),
  ],
  total: 219,
});

export const fakeInvoiceReader: InvoiceReader = { readInvoice: async () => FAKE_SCAN };

export const consoleMailer: Mailer = {
  sendLoginCode: async ({ email, code }) => console.log(`Login code for ${email}: ${code}`),
};
