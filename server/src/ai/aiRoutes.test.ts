import { createScanResponse, MAX_SCAN_UPLOAD_BYTES } from '@retail/common/api';
import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { FAKE_SCAN } from '../../dev/fakes';
import { createImage, createPdf, uploadFiles } from '../../test/testFiles';
import {
  countOutcomes,
  createClient,
  getLicense,
  setTime,
  signIn,
  signInAndActivate,
  startTestServer,
  startTwoServers,
} from '../../test/testServer';

const JPEG = await createImage().toBuffer();
const PART_HEADER = '--b\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
const WAIT_OPTIONS = { timeout: 20_000 };

async function setUpOwner(options = {}) {
  const server = await startTestServer(options);
  return { url: server.url, ...(await signInAndActivate(server)) };
}

function askQuestion({ client }, question = 'كيف أدخل بالرمز السري؟', screen = null) {
  return client.post('/assist').send({ question, screen });
}

/** Returns a request whose body the test writes. */
function startUpload({ url, token }, headers = {}) {
  const upload = request(`${url}/scan`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=b', ...headers },
  });
  upload.on('error', () => {}).write(PART_HEADER);
  onTestFinished(() => void upload.destroy());
  return upload;
}

async function getScanCount(owner) {
  return (await getLicense(owner)).usage.scans.used;
}

/** Overwrites the size in the JPEG's start-of-frame segment. */
function createJpegWithSize(width, height) {
  const jpeg = Buffer.from(JPEG);
  const frameOffset = jpeg.indexOf('ffc0', 0, 'hex');
  jpeg.writeUInt16BE(height, frameOffset + 5);
  jpeg.writeUInt16BE(width, frameOffset + 7);
  return jpeg;
}

describe('licence and quotas', () => {
  it.each([
    { path: '/scan', sendRequest: (owner) => uploadFiles(owner, [JPEG]) },
    { path: '/assist', sendRequest: askQuestion },
  ])('refuses $path during the trial', async ({ sendRequest }) => {
    await sendRequest(await signIn(await startTestServer())).expect(402, { error: 'licenseRequired' });
  });

  it.each([
    { setting: 'MONTHLY_SCAN_LIMIT', sendRequest: (owner) => uploadFiles(owner, [JPEG]) },
    { setting: 'MONTHLY_CHAT_LIMIT', sendRequest: askQuestion },
  ])('enforces $setting exactly across two instances', async ({ setting, sendRequest }) => {
    const servers = await startTwoServers({ settings: { [setting]: 3 } });
    const { token } = await signInAndActivate(servers[0]);

    const outcomes = await countOutcomes(servers, 12, (server) => sendRequest({ client: createClient(server, token) }));

    expect(outcomes).toEqual({ ok: 3, quotaExceeded: 9 });
  });

  it('starts a new quota each month', async () => {
    setTime('2027-01-31T23:59:00Z');
    const owner = await setUpOwner({ settings: { MONTHLY_CHAT_LIMIT: 1 } });
    await askQuestion(owner).expect(200);

    setTime('2027-02-01T00:00:00Z');

    await askQuestion(owner).expect(200);
  });

  it.each([
    { outcome: 'fails', readInvoice: () => Promise.reject(new Error('failed')) },
    { outcome: 'times out', readInvoice: () => new Promise(() => {}) },
    { outcome: 'reads no lines', readInvoice: async () => createScanResponse() },
  ])('does not count a scan that $outcome', async ({ readInvoice }) => {
    const owner = await setUpOwner({ invoiceReader: { readInvoice }, settings: { SCAN_TIMEOUT_MS: 300 } });

    await uploadFiles(owner, [JPEG]);

    expect(await getScanCount(owner)).toBe(0);
  });

  it('does not count an interrupted upload', async () => {
    const owner = await setUpOwner();
    const upload = startUpload(owner);
    await expect.poll(() => getScanCount(owner), WAIT_OPTIONS).toBe(1);

    upload.destroy();

    await expect.poll(() => getScanCount(owner), WAIT_OPTIONS).toBe(0);
  });
});

describe('/scan', () => {
  it("returns the reader's invoice", async () => {
    await uploadFiles(await setUpOwner(), [JPEG]).expect(200, FAKE_SCAN);
  });

  it('adds the page images of a PDF to the invoice', async () => {
    const { body } = await uploadFiles(await setUpOwner(), [createPdf()]).expect(200);

    expect(body).toEqual({ ...FAKE_SCAN, pageImages: [expect.stringMatching(/^\/9j\//)] });
  });

  it('passes ten pages to the reader in order', async () => {
    const readInvoice = vi.fn(async () => FAKE_SCAN);
    const pages = [await createImage(9, 9).png().toBuffer(), ...Array(9).fill(JPEG)];

    await uploadFiles(await setUpOwner({ invoiceReader: { readInvoice } }), pages);

    expect(readInvoice.mock.calls[0][0]).toEqual({ type: 'images', pages });
  });

  it.each([
    { input: 'no file', files: [], expected: { error: 'invalidRequest', field: 'file' } },
    { input: '11 images', files: Array(11).fill(JPEG), expected: { error: 'tooManyPages', limit: 10 } },
    {
      input: 'a PDF of 11 pages',
      files: [createPdf({ pageCount: 11 })],
      expected: { error: 'tooManyPages', limit: 10 },
    },
    {
      input: '15 MB and a byte',
      files: [Buffer.alloc(MAX_SCAN_UPLOAD_BYTES + 1)],
      expected: { error: 'uploadTooLarge', limit: 15 },
    },
    {
      input: '56 megapixels',
      files: [createJpegWithSize(8000, 7000)],
      expected: { error: 'imageTooLarge', limit: 50 },
    },
    { input: 'an SVG', files: [Buffer.from('<svg width="1" height="1"/>')], expected: { error: 'unsupportedFile' } },
    { input: 'two PDFs', files: [createPdf(), createPdf()], expected: { error: 'unsupportedFile' } },
    { input: 'a corrupt JPEG', files: [JPEG.subarray(0, 20)], expected: { error: 'unreadableFile' } },
    { input: 'a corrupt PDF', files: [Buffer.from('%PDF-1.7')], expected: { error: 'unreadableFile' } },
  ])('refuses $input', async ({ files, expected }) => {
    const { body } = await uploadFiles(await setUpOwner(), files);

    expect(body).toEqual(expected);
  });

  it('refuses an excessive Content-Length before the body arrives', async () => {
    const [response] = await once(startUpload(await setUpOwner(), { 'content-length': 20_000_000 }), 'response');

    expect(response.statusCode).toBe(413);
  });

  it('refuses a chunked upload as soon as it exceeds the limit', async () => {
    const upload = startUpload(await setUpOwner());

    upload.write(Buffer.alloc(17_000_000));

    const [response] = await once(upload, 'response');
    expect(response.statusCode).toBe(413);
  });

  it('refuses a multipart body without its final boundary', async () => {
    const [response] = await once(startUpload(await setUpOwner()).end(JPEG), 'response');

    expect(response.statusCode).toBe(400);
  });

  async function startPendingScan() {
    const readInvoice = vi.fn(() => new Promise(() => {}));
    const owner = await setUpOwner({ invoiceReader: { readInvoice }, settings: { MAX_CONCURRENT_SCANS: 1 } });
    const upload = startUpload(owner).end(Buffer.concat([JPEG, Buffer.from('\r\n--b--\r\n')]));
    const [, signal] = await vi.waitUntil(() => readInvoice.mock.lastCall, WAIT_OPTIONS);
    return { owner, upload, signal };
  }

  it('responds with busy beyond MAX_CONCURRENT_SCANS', async () => {
    const { owner } = await startPendingScan();

    await uploadFiles(owner, [JPEG]).expect(503, { error: 'busy' });
  });

  it('aborts the reader when the client disconnects', async () => {
    const { upload, signal } = await startPendingScan();

    upload.destroy();

    await expect.poll(() => signal.aborted, WAIT_OPTIONS).toBe(true);
  });
});

describe('/assist', () => {
  it.each([
    { source: 'an Arabic question', question: 'نسيت الباسورد', screen: null, expected: 'forgottenPin' },
    { source: 'an English question', question: 'Which currency?', screen: null, expected: 'firstRun' },
    { source: 'the screen', question: 'ما هذا؟', screen: 'Lock', expected: 'pinLock' },
  ])('retrieves $expected first for $source', async ({ question, screen, expected }) => {
    const { body } = await askQuestion(await setUpOwner(), question, screen);

    expect(body.articleIds[0]).toBe(expected);
  });

  it('retrieves nothing for an unrelated question', async () => {
    const { body } = await askQuestion(await setUpOwner(), 'zzzz', null);

    expect(body.articleIds).toEqual([]);
  });

  it('refuses a question of 2,001 characters', async () => {
    await askQuestion(await setUpOwner(), 'س'.repeat(2001)).expect(400, { error: 'questionTooLong', limit: 2000 });
  });
});
