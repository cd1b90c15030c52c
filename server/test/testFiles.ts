export { createImage } from './testImages';

/** Writes `rows` of Latin text on each page, with cells 130 points apart. PDFium rebuilds the missing xref table. */
export function createPdf({ rows = [], pageCount = 1, attachment = '', isRotated = false } = {}) {
  const texts = rows.flatMap((cells, rowIndex) =>
    cells.map((text, columnIndex) => `BT /F 10 Tf ${40 + columnIndex * 130} ${550 - rowIndex * 24} Td (${text}) Tj ET`),
  );
  const createStream = (content) => `<< /Length ${Buffer.byteLength(content)} >>\nstream\n${content}\nendstream`;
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
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.7\n${body}trailer\n<< /Root 1 0 R >>\n%%EOF`);
}

export function uploadFiles({ client }, files) {
  return files.reduce((request, file) => request.attach('file', file, 'page'), client.post('/scan'));
}
