import sharp from 'sharp';

export { createImage } from './testImages';

/** Writes `rows` of Latin text on each page, with cells 130 points apart. PDFium rebuilds the missing xref table. */
export function createPdf({ rows = [], pageCount = 1, attachment = '', isRotated = false } = {}) {
  const texts = rows.flatMap((cells, rowIndex) =>
    cells.map((text, columnIndex) => `BT /F 10 Tf ${40 + columnIndex * 130} ${550 - rowIndex * 24} Td (${text}) Tj ET`),
  );
  const names = attachment
    ? '/Names << /EmbeddedFiles << /Names [(a.xml) << /F (a.xml) /EF << /F 4 0 R >> >>] >> >>'
    : '';
  const page = `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Rotate ${isRotated ? 90 : 0} /Contents 3 0 R
    /Resources << /Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >>`;
  const pages = Array(pageCount).fill(page);
  const objects = [
    `<< /Type /Catalog /Pages 2 0 R ${names} >>`,
    `<< /Type /Pages /Count ${pageCount} /Kids [${pages.map((_page, index) => `${index + 5} 0 R`).join(' ')}] >>`,
    createStream([isRotated ? '0 1 -1 0 595 0 cm' : '', ...texts].join('\n')),
    createStream(attachment),
    ...pages,
  ];
  return joinObjects(objects);
}

/** Writes a PDF whose page is one image. `declaredSize` replaces the size that the PDF states for it. */
export async function createImagePdf(image, declaredSize = undefined) {
  const { data, info } = await sharp(image)
    .toColourspace('b-w')
    .jpeg({ quality: 90 })
    .toBuffer({ resolveWithObject: true });
  const { width, height } = declaredSize ?? info;
  return joinObjects([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Count 1 /Kids [3 0 R] >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${info.width} ${info.height}] /Contents 4 0 R
      /Resources << /XObject << /I 5 0 R >> >> >>`,
    createStream(`${info.width} 0 0 ${info.height} 0 0 cm /I Do`),
    createStream(
      `${data.toString('hex')}>`,
      `/Subtype /Image /Width ${width} /Height ${height} /ColorSpace /DeviceGray /BitsPerComponent 8
        /Filter [/ASCIIHexDecode /DCTDecode]`,
    ),
  ]);
}

function createStream(content, entries = '') {
  return `<< ${entries} /Length ${Buffer.byteLength(content)} >>\nstream\n${content}\nendstream`;
}

function joinObjects(objects) {
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.7\n${body}trailer\n<< /Root 1 0 R >>\n%%EOF`);
}

export function uploadFiles({ client }, files) {
  return files.reduce((request, file) => request.attach('file', file, 'page'), client.post('/scan'));
}
