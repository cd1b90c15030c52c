import { compact } from 'es-toolkit';
import { getTranslator } from '../i18n';
import {
  encodeBarcode,
  encodeQrCode,
  type CodeSymbol,
  type PrintableDocument,
  type PrintLine,
  type PrintSection,
} from '../printing';
import { isolateUserText } from '../userText';
import { markup, type Markup } from './markup';
import { renderHeading, type HtmlPage } from './page';
import { renderTable, type TableColumn, type TableRow } from './table';

function renderSymbol({ width, height, darkRuns }: CodeSymbol, moduleWidthMm: number, moduleHeightMm: number): Markup {
  const path = darkRuns.map((run) => `M${run.x} ${run.y}h${run.width}v1h-${run.width}z`).join('');
  return markup`
    <svg width="${width * moduleWidthMm}mm" height="${height * moduleHeightMm}mm" viewBox="0 0 ${width} ${height}"
      preserveAspectRatio="none"><path d="${path}"/></svg>`;
}

function buildLineRow({ name, details, quantity, unitPrice, vat, amount }: PrintLine, index: number): TableRow {
  const item = markup`${name}<p class="secondary">${details.join('\n')}</p>`;
  return { cells: [index + 1, item, quantity, unitPrice, amount, vat && `${vat.amount} (${vat.rate})`] };
}

function renderLines({ language, lines }: PrintableDocument, caption: string): Markup {
  const t = getTranslator(language, 'printText');
  const columns = compact<TableColumn | false>([
    { label: '#', kind: 'index' },
    { label: t('item'), kind: 'text' },
    { label: t('quantity'), kind: 'text' },
    { label: t('unitPrice'), kind: 'number' },
    { label: t('amount'), kind: 'number' },
    lines.some((line) => line.vat) && { label: t('vat'), kind: 'number' },
  ]);
  return renderTable(caption, columns, lines.map(buildLineRow));
}

function renderSection({ title, rows }: PrintSection): Markup {
  const tableRows = rows.map(
    ({ label, value, emphasis }) =>
      markup`<tr class="${emphasis}"><td>${label}</td><td class="number">${value}</td></tr>`,
  );
  return markup`<section>${title && markup`<h3>${title}</h3>`}<table>${tableRows}</table></section>`;
}

export function buildDocumentPage(document: PrintableDocument): HtmlPage {
  const { language, lines, note, qrText, barcode, signatureLabel, letterhead } = document;
  const title = compact([document.title, document.number]).join(' ');
  const body = markup`
    ${renderHeading(document)}
    ${lines.length > 0 && renderLines(document, title)}
    <div class="closing ${lines.length === 0 && 'stacked'}">
      <div class="remarks">
        ${note && markup`<p class="note">${isolateUserText(note)}</p>`}
        <div class="codes">
          ${qrText && renderSymbol(encodeQrCode(qrText), 0.75, 0.75)}
          ${barcode && renderSymbol(encodeBarcode(barcode), 0.375, 11)}
        </div>
      </div>
      <div class="summary">${document.sections.map(renderSection)}</div>
    </div>
    ${signatureLabel && markup`<p class="signature">${signatureLabel}</p>`}
    ${letterhead.footer && markup`<footer class="secondary">${isolateUserText(letterhead.footer)}</footer>`}`;
  return { title, language, body };
}
