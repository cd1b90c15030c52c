import { omit } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { SAMPLE_UBL_INVOICE } from '../../../common/test/sampleUblInvoice';
import { listModelFailures, replyWithJson, startMockModel } from '../../test/mockModel';
import { createImage, createPdf, uploadFiles } from '../../test/testFiles';
import { signInAndActivate, startTestServer } from '../../test/testServer';
import { createInvoiceReader } from './createInvoiceReader';
import { ModelInvoiceReader } from './ModelInvoiceReader';

const JPEG = await createImage().toBuffer();
const PHOTO = { type: 'images', pages: [JPEG] };
const TABLE_ROWS = [
  ['Invoice No: T-1', 'Date: 2026-05-02'],
  ['Item', 'Qty', 'Price', 'Amount'],
  ['Rice 5kg', '10', '7.50', '75.00'],
  ['Total: 75.00'],
];
const REPLY_LINE = {
  name: ' بنادول ',
  qty: 10,
  unit: 'علبة',
  unitPrice: 20,
  discountPercent: 10,
  discountAmount: null,
  lineTotal: 180,
  bonusQty: 1,
  vatPercent: 15,
  barcode: '٠١٢٣',
  lotNo: 'B7',
  expiry: '2028-02',
};
const REPLY = {
  isCreditNote: false,
  invoiceNo: 'M-1',
  date: '2026-05-02',
  supplierName: 'مذخر الشفاء',
  currency: 'sar',
  lines: [REPLY_LINE],
  discount: null,
  freight: null,
  vat: 27,
  withheldTax: null,
  total: 207,
};

function readInvoice(source, modelClient = null) {
  return createInvoiceReader(modelClient).readInvoice(source, new AbortController().signal);
}

async function readWithModel(source, reply = REPLY) {
  const { modelClient, requests } = await startMockModel(replyWithJson(reply));
  return {
    scan: await new ModelInvoiceReader(modelClient).readInvoice(source, new AbortController().signal),
    requests,
  };
}

async function readWithBothReaders(source, reply = REPLY) {
  const { modelClient, requests } = await startMockModel(replyWithJson(reply));
  return { scan: await readInvoice(source, modelClient), requests };
}

function createPdfSource(options) {
  return { type: 'pdf', content: createPdf(options) };
}

function listSentImages([request]) {
  return request.body.messages[1].content.map((part) => sharp(Buffer.from(part.image_url.url.split(',')[1], 'base64')));
}

describe('without a model', () => {
  it.each([{ isRotated: false }, { isRotated: true }])(
    'reads the text of a PDF with isRotated=$isRotated',
    async ({ isRotated }) => {
      expect(await readInvoice(createPdfSource({ rows: TABLE_ROWS, isRotated }))).toMatchObject({
        invoiceNo: 'T-1',
        date: '2026-05-02',
        lines: [{ name: 'Rice 5kg', qty: 10, unitPrice: 7.5 }],
      });
    },
  );

  it.each([{ isRotated: false }, { isRotated: true }])(
    'crops the ink of a line of a PDF with isRotated=$isRotated',
    async ({ isRotated }) => {
      const { lines } = await readInvoice(createPdfSource({ rows: TABLE_ROWS, isRotated }));

      const { channels } = await sharp(Buffer.from(lines[0].cropImage, 'base64')).stats();
      expect(channels[0]).toMatchObject({ min: 0, max: 255 });
    },
  );

  it('prefers embedded UBL to the text', async () => {
    expect(await readInvoice(createPdfSource({ rows: TABLE_ROWS, attachment: SAMPLE_UBL_INVOICE }))).toMatchObject({
      invoiceNo: 'A-S-17',
      lines: [
        { name: 'شاش طبي', qty: 20, unitPrice: 4.5, listPrice: 5, discount: 10, lotNo: 'L7', expiry: '2028-02-29' },
      ],
      discount: 10,
      vat: 12,
      total: 92,
    });
  });

  it('reads the text if the attachment is not UBL', async () => {
    expect((await readInvoice(createPdfSource({ rows: TABLE_ROWS, attachment: '<other/>' }))).invoiceNo).toBe('T-1');
  });

  it('reads the lines of an embedded credit note as returned', async () => {
    const attachment = SAMPLE_UBL_INVOICE.replace('>380<', '>381<');

    expect(await readInvoice(createPdfSource({ attachment }))).toMatchObject({
      lines: [],
      returnedLines: [{ qty: 20 }],
    });
  });

  it.each([
    { input: 'a blank photo', source: PHOTO },
    { input: 'a blank PDF', source: createPdfSource() },
  ])('reads no lines from $input', async ({ source }) => {
    expect((await readInvoice(source)).lines).toEqual([]);
  });

  it('stops reading a PDF when its signal aborts', async () => {
    const scan = createInvoiceReader(null).readInvoice(createPdfSource(), AbortSignal.timeout(1));

    await expect(scan).rejects.toThrow('aborted');
  });
});

describe('with a model', () => {
  it('converts the reply to a scan response', async () => {
    const { scan } = await readWithModel(PHOTO);

    expect(scan).toEqual({
      ...omit(REPLY, ['isCreditNote']),
      returnedLines: [],
      currency: 'SAR',
      lines: [
        {
          name: 'بنادول',
          qty: 10,
          unit: 'علبة',
          unitPrice: 18,
          listPrice: 20,
          discount: 20,
          lineTotal: 180,
          bonusQty: 1,
          vatRate: 15,
          barcode: '0123',
          lotNo: 'B7',
          expiry: '2028-02-29',
        },
      ],
    });
  });

  it.each([
    { variant: 'a negative line', fields: { lines: [{ ...REPLY_LINE, qty: -10 }] } },
    { variant: 'the line of a credit note', fields: { isCreditNote: true } },
  ])('reads $variant as returned', async ({ fields }) => {
    const { scan } = await readWithModel(PHOTO, { ...REPLY, ...fields });

    expect(scan).toMatchObject({ lines: [], returnedLines: [{ qty: 10, unitPrice: 18 }] });
  });

  it('drops out-of-range values instead of failing', async () => {
    const lines = [
      { ...REPLY_LINE, qty: 0 },
      { ...REPLY_LINE, vatPercent: 150 },
    ];

    const { scan } = await readWithModel(PHOTO, { ...REPLY, date: '2026-02-30', currency: 'ريال', lines });

    expect(scan).toMatchObject({ date: null, currency: null, lines: [{ qty: 10, vatRate: null }] });
  });

  it('asks the configured model for JSON', async () => {
    const { requests } = await readWithModel(PHOTO);

    expect(requests).toMatchObject([
      {
        url: '/v1/chat/completions',
        headers: { authorization: 'Bearer test-key' },
        body: { model: 'test-model', response_format: { type: 'json_schema' } },
      },
    ]);
  });

  it('rotates a photo by its EXIF orientation', async () => {
    const photo = await createImage(40, 30).withMetadata({ orientation: 6 }).toBuffer();

    const { requests } = await readWithModel({ type: 'images', pages: [photo] });

    expect(await listSentImages(requests)[0].metadata()).toMatchObject({ width: 30, height: 40 });
  });

  it('sends a large photo as a JPEG of 2,000 pixels on its longer side', async () => {
    const photo = await createImage(1500, 3000).toBuffer();

    const { requests } = await readWithModel({ type: 'images', pages: [photo] });

    expect(await listSentImages(requests)[0].metadata()).toMatchObject({ format: 'jpeg', width: 1000, height: 2000 });
  });

  it('uses the model for a photo that the built-in reader cannot read', async () => {
    const { scan } = await readWithBothReaders(PHOTO);

    expect(scan).toMatchObject({ invoiceNo: 'M-1', isVerified: true });
  });

  it('does not call the model for a PDF whose lines add up', async () => {
    const { requests } = await readWithBothReaders(createPdfSource({ rows: TABLE_ROWS }));

    expect(requests).toEqual([]);
  });

  it('sends the rendered pages of a PDF whose lines do not add up', async () => {
    const { requests } = await readWithBothReaders(createPdfSource({ rows: TABLE_ROWS, pageCount: 2 }));

    const statistics = await Promise.all(listSentImages(requests).map((image) => image.stats()));
    expect(statistics.map(({ channels }) => channels[0])).toMatchObject([
      { min: 0, max: 255 },
      { min: 0, max: 255 },
    ]);
  });

  it.each(listModelFailures(REPLY))('responds with busy after $failure', async ({ sendReply }) => {
    const { modelClient } = await startMockModel(sendReply);
    const server = await startTestServer({
      invoiceReader: new ModelInvoiceReader(modelClient),
      settings: { SCAN_TIMEOUT_MS: 500 },
    });

    await uploadFiles(await signInAndActivate(server), [JPEG]).expect(503, { error: 'busy' });
  });
});

it.each([205.2, 207])('returns the total before withheld tax when the model reads a total of %d', async (total) => {
  const { scan } = await readWithModel(PHOTO, { ...REPLY, withheldTax: -1.8, total });

  expect(scan).toMatchObject({ withheldTax: 1.8, total: 207 });
});
