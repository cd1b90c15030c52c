import { SAMPLE_UBL_INVOICE } from '../../../common/test/sampleUblInvoice';
import { runCleanups } from '../cleanup';
import { createActivatedSession } from '../spreadsheetFixtures';
import { importUblFile } from '../ublFixtures';
import { checkShopLimit, MEGABYTE } from './checkShopLimit';

const NOTE = '<cbc:Note>Store in a cool and dry place, below 25 degrees</cbc:Note>';

/** Repeats the sample's line free of charge, which keeps the totals, and fills the rest of `sizeBytes` with notes. */
function createInvoice(lineCount: number, sizeBytes: number) {
  const xml = SAMPLE_UBL_INVOICE.replace(
    /<cac:InvoiceLine>.*<\/cac:InvoiceLine>/s,
    (line) => line + line.replace(/(?<="SAR">)[\d.]+/g, '0').repeat(lineCount - 1),
  );
  const paddingBytes = sizeBytes - Buffer.byteLength(xml);
  const padding = NOTE.repeat(Math.floor(paddingBytes / NOTE.length)).padEnd(paddingBytes);
  return xml.replace('<cbc:DocumentCurrencyCode>', `${padding}$&`);
}

async function checkUblLimits() {
  const session = await createActivatedSession({ baseCurrency: 'SAR' });
  const checkImport = (name, expected, xml) =>
    checkShopLimit(session, name, expected, () => importUblFile(session, Buffer.from(xml)));

  await checkImport('UBL of 10 MB and a byte', 'ublFileTooLarge', createInvoice(1, 10 * MEGABYTE + 1));
  await checkImport(
    'UBL with a DTD',
    'ublDtdForbidden',
    SAMPLE_UBL_INVOICE.replace('<Invoice', '<!DOCTYPE Invoice>$&'),
  );
  await checkImport(
    'UBL of 2,600,000 elements',
    'ublTooManyElements',
    `<Invoice>${'<a/>'.repeat(2_600_000)}</Invoice>`,
  );
  await checkImport('UBL of 2,001 lines', 'ublTooManyLines', createInvoice(2001, 3 * MEGABYTE));

  await checkImport('UBL of 2,000 lines and 10 MB, opened for review', 'completed', createInvoice(2000, 10 * MEGABYTE));
}

void checkUblLimits().finally(runCleanups);
