import { escape } from 'es-toolkit';

// The XML of a workbook apart from its cells, as in ECMA-376.

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
/** Lower IDs belong to the built-in number formats. */
const FIRST_CUSTOM_FORMAT_ID = 164;
/** The characters that XML forbids or normalizes, and an underscore that would read as the start of their escape. */
const ESCAPED_CHARACTERS = /[^\t\n -\uFFFD]|_(?=x[\da-f]{4}_)/gi;

export const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';
export const SHARED_STRINGS_START = `${DECLARATION}<sst xmlns="${MAIN_NAMESPACE}">`;
export const SHARED_STRINGS_END = '</sst>';
export const SHEET_END = '</sheetData></worksheet>';

export interface CellStyle {
  numberFormat?: string;
  isBold?: boolean;
}

interface SheetView {
  /** `width` is in characters. */
  columns: { width: number; styleIndex: number }[];
  frozenRowCount: number;
  isRightToLeft: boolean;
}

function escapeText(text: string): string {
  return escape(text).replace(
    ESCAPED_CHARACTERS,
    (match) => `_x${match.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

export function buildSharedString(text: string): string {
  return `<si><t${/^\s|\s$|[\t\n]/.test(text) ? ' xml:space="preserve"' : ''}>${escapeText(text)}</t></si>`;
}

export function getSheetPath(sheetIndex: number): string {
  return `xl/worksheets/sheet${sheetIndex + 1}.xml`;
}

export function buildSheetStart({ columns, frozenRowCount, isRightToLeft }: SheetView): string {
  const pane = `<pane ySplit="${frozenRowCount}" topLeftCell="A${frozenRowCount + 1}" activePane="bottomLeft" state="frozen"/>`;
  const columnElements = columns.map(
    ({ width, styleIndex }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" style="${styleIndex}" customWidth="1"/>`,
  );
  return `${DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}"><sheetViews>
    <sheetView rightToLeft="${Number(isRightToLeft)}" workbookViewId="0">${frozenRowCount > 0 ? pane : ''}</sheetView>
    </sheetViews><cols>${columnElements.join('')}</cols><sheetData>`;
}

function buildStyles(styles: readonly CellStyle[]): string {
  const formatElements = styles.flatMap(({ numberFormat }, index) =>
    numberFormat ? `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${escape(numberFormat)}"/>` : [],
  );
  const styleElements = styles.map(({ numberFormat, isBold }, index) => {
    const ids = `numFmtId="${numberFormat ? FIRST_CUSTOM_FORMAT_ID + index : 0}" fontId="${isBold ? 1 : 0}"`;
    return `<xf ${ids} fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`;
  });
  const font = '<sz val="11"/><name val="Calibri"/>';
  return `${DECLARATION}<styleSheet xmlns="${MAIN_NAMESPACE}">
    <numFmts count="${formatElements.length}">${formatElements.join('')}</numFmts>
    <fonts count="2"><font>${font}</font><font><b/>${font}</font></fonts>
    <fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="${styles.length}">${styleElements.join('')}</cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`;
}

function buildRelationships(targets: readonly { type: string; path: string }[]): string {
  const elements = targets.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `${DECLARATION}<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${elements.join('')}</Relationships>`;
}

function buildContentTypes(parts: readonly { type: string; path: string }[]): string {
  const prefix = 'application/vnd.openxmlformats';
  const elements = parts.map(
    ({ type, path }) =>
      `<Override PartName="/${path}" ContentType="${prefix}-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  return `${DECLARATION}<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
    <Default Extension="rels" ContentType="${prefix}-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>${elements.join('')}</Types>`;
}

function buildWorkbook(sheetNames: readonly string[]): string {
  const elements = sheetNames.map(
    (name, index) => `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `${DECLARATION}<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
    <bookViews><workbookView/></bookViews><sheets>${elements.join('')}</sheets></workbook>`;
}

/** The parts that list the sheets and their styles, by path. */
export function buildIndexParts(sheetNames: readonly string[], styles: readonly CellStyle[]): Record<string, string> {
  // The sheets come first, which gives them the relationship IDs that `buildWorkbook` uses.
  const parts = [
    ...sheetNames.map((_name, index) => ({ type: 'worksheet', path: getSheetPath(index) })),
    { type: 'styles', path: 'xl/styles.xml' },
    { type: 'sharedStrings', path: SHARED_STRINGS_PATH },
  ];
  return {
    '[Content_Types].xml': buildContentTypes([{ type: 'sheet.main', path: 'xl/workbook.xml' }, ...parts]),
    '_rels/.rels': buildRelationships([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/workbook.xml': buildWorkbook(sheetNames),
    'xl/_rels/workbook.xml.rels': buildRelationships(
      parts.map((part) => ({ ...part, path: part.path.replace('xl/', '') })),
    ),
    'xl/styles.xml': buildStyles(styles),
  };
}
