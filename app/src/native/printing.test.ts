import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { createNativePrinting } from './printing';

jest.mock('@shopify/react-native-skia', () => ({ Skia: {} }));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-blob-util', () => ({
  fs: { asset: (path) => `bundle-assets://${path}`, readFile: async (path, encoding) => `${encoding} of ${path}` },
}));

const files = { moveFile: jest.fn() };

it.each([
  ['android', 'base64 of bundle-assets://fonts/IBMPlexSansArabic-SemiBold.ttf'],
  ['ios', 'base64 of bundle-assets://IBMPlexSansArabic-SemiBold.ttf'],
])('reads the bundled fonts on %s', async (os, expectedContent) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect((await createNativePrinting(files).loadFonts()).bold).toBe(expectedContent);
});

it('moves an A4 PDF to the requested path', async () => {
  generatePDF.mockResolvedValue({ filePath: '/cache/PDF_1.pdf' });

  await createNativePrinting(files).convertHtmlToPdf('<p>', '/temporary/فاتورة.pdf');

  expect(generatePDF).toHaveBeenLastCalledWith(expect.objectContaining({ html: '<p>', width: 595, height: 842 }));
  expect(files.moveFile).toHaveBeenLastCalledWith('/cache/PDF_1.pdf', '/temporary/فاتورة.pdf');
});

it('converts one page at a time', async () => {
  const events = [];
  generatePDF.mockImplementation(async ({ html }) => {
    events.push(`start ${html}`);
    await new Promise(setImmediate);
    events.push(`end ${html}`);
    return { filePath: '/cache/PDF_1.pdf' };
  });
  const printing = createNativePrinting(files);

  await Promise.all([printing.convertHtmlToPdf('a', '/a.pdf'), printing.convertHtmlToPdf('b', '/b.pdf')]);

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});
