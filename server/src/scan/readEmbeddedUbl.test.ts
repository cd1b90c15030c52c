import { expect, it } from 'vitest';
import { SAMPLE_UBL_INVOICE } from '../../../common/test/sampleUblInvoice';
import { readEmbeddedUbl } from './readEmbeddedUbl';

it('reads an attachment that is not in UTF-8', () => {
  const attachment = Buffer.from(`\uFEFF${SAMPLE_UBL_INVOICE.replace('UTF-8', 'UTF-16')}`, 'utf16le');

  expect(readEmbeddedUbl([attachment]).supplierName).toBe('مذخر الرافدين');
});
