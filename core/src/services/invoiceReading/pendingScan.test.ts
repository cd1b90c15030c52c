import { ApiError, createScanLine, createScanResponse } from '@retail/common/api';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { signInToFakeServer, THREE_LINE_SCAN } from '../../../test/licenseFixtures';
import { createTestSession } from '../../../test/testShop';
import { createTemporaryFilePath } from '../../platform';
import { getSessionState } from '../startup';
import { addScanFiles, deleteInvoiceReview, getReviewProgress, getScanFilePath, listScanFiles, readInvoice } from '.';

async function addPage(session, { byte = 1, sizeBytes = 1 } = {}) {
  const path = await createTemporaryFilePath(session.platform, 'page.jpg');
  await session.platform.files.writeFile(path, Uint8Array.of(byte));
  await addScanFiles(session, [{ path, name: 'page.jpg', type: 'jpeg', sizeBytes }]);
}

/** An activated shop with one captured page. */
async function createScan(scan: () => unknown = () => THREE_LINE_SCAN, setup = {}) {
  const session = await createTestSession(setup);
  const server = await signInToFakeServer(session, { scan });
  await addPage(session);
  const readReview = async () =>
    (await getReviewProgress(session, await readInvoice(session, undefined, { server }))).review;
  return { session, server, readReview };
}

it('uploads the pages in order', async () => {
  const { session, server, readReview } = await createScan();
  await addPage(session, { byte: 2 });

  await readReview();

  const pages = await Promise.all(server.requests[0].body.map(({ path }) => session.platform.files.readFile(path)));
  expect(pages.map((bytes) => bytes[0])).toEqual([1, 2]);
});

it('stores a page that the server rendered with the review', async () => {
  const { session, readReview } = await createScan(() => ({ ...THREE_LINE_SCAN, pageImages: ['BwgJ'] }));
  const { files } = session.platform;
  const { settings } = await getSessionState(session);

  const page = (await readReview()).files.at(-1);

  expect([...(await files.readFile(getScanFilePath(files, settings.businessId, page)))]).toEqual([7, 8, 9]);
});

it('refuses an eleventh page', async () => {
  const session = await createTestSession();
  await Promise.all(range(10).map(() => addPage(session)));

  await expect(addPage(session)).rejects.toMatchObject({ code: 'scanHasTooManyPages', parameters: { limit: 10 } });
});

it('refuses pages of more than 15 MB in total', async () => {
  const { session } = await createScan();

  await expect(addPage(session, { sizeBytes: 15 * 1024 * 1024 })).rejects.toMatchObject({ code: 'scanTooLarge' });
});

it('keeps the pages when the server is busy', async () => {
  const { session, readReview } = await createScan(() => Promise.reject(new ApiError('busy')));

  await expect(readReview()).rejects.toMatchObject({ code: 'serverBusy' });

  expect(await listScanFiles(session)).toHaveLength(1);
});

it('keeps a page that was added during the upload', async () => {
  const { session, readReview } = await createScan(() => addPage(session).then(() => THREE_LINE_SCAN));

  await readReview();

  expect(await listScanFiles(session)).toHaveLength(1);
});

it("keeps an unfinished review's page when the next scan starts", async () => {
  const { session, server, readReview } = await createScan();
  await readReview();

  await addPage(session);

  expect(await session.platform.files.exists(server.requests[0].body[0].path)).toBe(true);
});

it("removes a deleted review's page when the next scan starts", async () => {
  const { session, server, readReview } = await createScan();
  await deleteInvoiceReview(session, (await readReview()).draft.id);

  await addPage(session);

  expect(await session.platform.files.exists(server.requests[0].body[0].path)).toBe(false);
});

it('shows a discounted line at its list price with its discount', async () => {
  const line = createScanLine({ name: 'Rice', qty: 10, unitPrice: 900, listPrice: 1000, discount: 1000 });
  const { readReview } = await createScan(() => createScanResponse({ lines: [line] }));

  expect((await readReview()).draft.lines).toMatchObject([{ unitPrice: '1000', discount: { value: '1000' } }]);
});

it('recognizes prices that include VAT', async () => {
  const lines = [createScanLine({ name: 'Rice', qty: 10, unitPrice: 11.5 })];
  const { readReview } = await createScan(() => createScanResponse({ lines, vat: 15, total: 115 }), {
    baseCurrency: 'SAR',
    vatRate: '15',
  });

  expect((await readReview()).draft).toMatchObject({ chargesVat: true, pricesIncludeVat: true });
});
