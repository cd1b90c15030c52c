import { range } from 'es-toolkit';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { addItem, addSale } from '../../../test/fixtures';
import { activateTestShop } from '../../../test/licenseFixtures';
import { createPrintContext, scanPrintout, updateShopSettings } from '../../../test/printFixtures';
import { addDevice } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import { saveLetterhead } from '../profiles';
import { runWrite, saveLocalValue } from '../framework';
import { saveSaudiQrSetting } from './printerSettings';
import { isReprint, MAX_HISTORY_LENGTH } from './printHistory';
import { openCashDrawer, printReceipt, printTestPage } from './receiptJobs';

let session;
let item;
let sale;

beforeEach(async () => {
  session = await createTestSession({ businessName: 'أسواق النور', baseCurrency: 'SAR', vatRate: '15' });
  await updateShopSettings(session, { taxNumber: '310122393500003', pricesIncludeVat: false });
  item = await addItem(session, { name: 'حليب كامل الدسم' });
  sale = await addSale(session, [{ itemId: item.id, quantity: '1' }]);
});

async function printSale(options = {}, request = {}) {
  const context = await createPrintContext(session, { language: 'ar', ...options });
  await printReceipt(context, { kind: 'document', id: sale.id, ...request });
  return context.jobs[0];
}

describe.each([
  { paperWidthMm: 58, expectedDots: 384 },
  { paperWidthMm: 80, expectedDots: 576 },
])('on $paperWidthMm mm paper', ({ paperWidthMm, expectedDots }) => {
  it('fills the printable width', async () => {
    expect((await printSale({ receipt: { paperWidthMm } })).printouts[0].width).toBe(expectedDots);
  });

  it('prints the invoice number as a barcode', async () => {
    const { printouts } = await printSale({ receipt: { paperWidthMm } });

    expect(await scanPrintout(printouts[0], 'CODE_128')).toBe('M-S-1');
  });

  it('prints the Saudi QR code', async () => {
    await saveSaudiQrSetting(session, true);

    const { printouts } = await printSale({ receipt: { paperWidthMm } });

    expect(Buffer.from(await scanPrintout(printouts[0], 'QR_CODE'), 'base64').toString()).toBe(
      '\x01\x15أسواق النور\x02\x0f310122393500003\x03\x142027-04-15T06:00:00Z\x04\x071150.00\x05\x06150.00',
    );
  });
});

it('cuts after each copy', async () => {
  expect((await printSale({ receipt: { copyCount: 2, cutsPaper: true } })).cutCount).toBe(2);
});

it('draws printer commands in a name instead of sending them', async () => {
  const { id: itemId } = await addItem(session, { name: 'Tea \x1bp\x00\x32\x32 \x1dVB\x00 cup' });
  sale = await addSale(session, [{ itemId, quantity: '1' }]);

  expect(await printSale()).toMatchObject({ drawerPulseCount: 0, cutCount: 0 });
});

it('sends a 2,000-line invoice in parts of under 8 kB', async () => {
  const longSale = await addSale(session, Array(2000).fill({ itemId: item.id, quantity: '1' }));
  const context = await createPrintContext(session);
  const partSizes = [];
  context.adapters.transport.sendJob = async (_printerId, parts) => {
    for (const part of parts) partSizes.push(part.length);
  };

  await printReceipt(context, { kind: 'document', id: longSale.id });

  expect(partSizes.length).toBeGreaterThan(2000);
  expect(Math.max(...partSizes)).toBeLessThan(8000);
});

it('prints a test page', async () => {
  const context = await createPrintContext(session);

  await printTestPage(context);

  expect(await scanPrintout(context.jobs[0].printouts[0], 'CODE_128')).toBe('TEST-1234');
});

it('refuses to print before a printer is chosen', async () => {
  await expect(printSale({ receipt: { printer: null } })).rejects.toMatchObject({ code: 'printerNotChosen' });
});

describe('the logo', () => {
  beforeEach(async () => {
    await activateTestShop(session);
  });

  it('is printed at the top', async () => {
    const jpeg = await sharp({ create: { width: 40, height: 40, channels: 3, background: 'black' } })
      .jpeg()
      .toBuffer();
    await saveLetterhead(session, { logoUri: `data:image/jpeg;base64,${jpeg.toString('base64')}` });

    const [{ pixels, width }] = (await printSale()).printouts;

    expect(pixels.subarray(0, width).filter((level) => level === 0)).toHaveLength(160);
  });

  it('is omitted if its data is corrupt', async () => {
    await saveLetterhead(session, { logoUri: 'data:image/jpeg;base64,/9j/AAAA' });

    expect((await printSale()).printouts).toHaveLength(1);
  });
});

describe('the cash drawer', () => {
  it.each([
    { opensCashDrawer: true, movesCash: true, expectedCount: 1 },
    { opensCashDrawer: true, movesCash: false, expectedCount: 0 },
    { opensCashDrawer: false, movesCash: true, expectedCount: 0 },
  ])('opens $expectedCount times: %o', async ({ opensCashDrawer, movesCash, expectedCount }) => {
    const job = await printSale({ receipt: { opensCashDrawer, copyCount: 2 } }, { movesCash });

    expect(job.drawerPulseCount).toBe(expectedCount);
  });

  it('opens without printing', async () => {
    const context = await createPrintContext(session, { receipt: { opensCashDrawer: true } });

    await openCashDrawer(context);

    expect(context.jobs).toMatchObject([{ drawerPulseCount: 1, printouts: [] }]);
  });
});

describe('the copy mark', () => {
  it('is on a reprint as on a second copy', async () => {
    const [original, secondCopy] = (await printSale({ receipt: { copyCount: 2 } })).printouts;

    const [reprint] = (await printSale()).printouts;

    expect(reprint.height).toBeGreaterThan(original.height);
    expect(Buffer.from(reprint.pixels).equals(Buffer.from(secondCopy.pixels))).toBe(true);
  });

  it('is not on the retry of a failed job', async () => {
    const context = await createPrintContext(session);
    context.adapters.transport.failureCode = 'printerUnreachable';

    await expect(printReceipt(context, { kind: 'document', id: sale.id })).rejects.toThrow('printerUnreachable');

    expect(await isReprint(session, sale.id)).toBe(false);
  });

  it("is on another device's document", async () => {
    expect(await isReprint(await addDevice(session), sale.id)).toBe(true);
  });

  it('is on a document that is older than the history', async () => {
    const laterHlcs = range(sale.hlc + 1, sale.hlc + 1 + MAX_HISTORY_LENGTH);
    await runWrite(session, (context) => saveLocalValue(context, 'printHistory', laterHlcs));

    expect(await isReprint(session, sale.id)).toBe(true);
  });
});
