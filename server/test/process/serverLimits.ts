import { checkLimit } from '../../../common/test/checkLimit';
import { createPdf } from '../testFiles';
import { createPhoto } from '../testImages';
import { runWithServerProcess } from './runWithServerProcess';

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;

await runWithServerProcess({ accountCount: 1, modelDelayMs: 0 }, async ({ clients: [client], getPeakMegabytes }) => {
  const checkScan = (name, expected, files) =>
    checkLimit({ name, expected, getPeakMegabytes, run: () => client.scanFiles(files) });
  const checkQuestion = (name, expected, length) =>
    checkLimit({ name, expected, getPeakMegabytes, run: () => client.askQuestion('؟'.padStart(length, 'كيف أبيع ')) });
  const page = await createPhoto({});

  await checkQuestion('Question of 2,001 characters', 'questionTooLong', 2001);
  await checkScan('Scan of 15 MB and a byte', 'uploadTooLarge', [
    await createPhoto({ sizeBytes: MAX_UPLOAD_BYTES + 1 }),
  ]);
  await checkScan('Scan of 11 photos', 'tooManyPages', Array(11).fill(page));
  await checkScan('Scan of an 11-page PDF', 'tooManyPages', [createPdf({ pageCount: 11 })]);
  await checkScan('Scan of 50.01 megapixels', 'imageTooLarge', [await createPhoto({ width: 10_000, height: 5001 })]);

  await checkQuestion('Question of 2,000 characters', 'completed', 2000);
  await checkScan('Scan of 15 MB', 'completed', [await createPhoto({ sizeBytes: MAX_UPLOAD_BYTES })]);
  await checkScan('Scan of a 10-page PDF', 'completed', [createPdf({ pageCount: 10 })]);
  const largePage = await createPhoto({ width: 10_000, height: 5000 });
  await checkScan('Scan of 10 photos of 50 megapixels', 'completed', Array(10).fill(largePage));
});
