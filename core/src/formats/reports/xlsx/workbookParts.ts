import { escape, mapValues } from 'es-toolkit';
import { createElement, serializeDocument, serializeElement, XML_DECLARATION, type XmlElement } from '../../xml';

// The parts of a workbook, as in ECMA-376. Sheets and shared strings are streamed as text, since a DOM of a million
// rows would not fit in memory. The other parts go through the XML serializer.

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
/** Lower IDs belong to the built-in number formats. */
const FIRST_CUSTOM_FORMAT_ID = 164;
/** Written as `_xHHHH_`: the characters that XML forbids or normalizes, and the `_` of a literal `_xHHHH_`. */
const ESCAPED_CHARACTERS = /[^\t\n -\uFFFD]|_(?=x[\da-f]{4}_)/gi;

export const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';
export const SHARED_STRINGS_START = `${XML_DECLARATION}<sst xmlns="${MAIN_NAMESPACE}">`;
export const SHARED_STRINGS_END = '</sst>';
export const SHEET_END = '</sheetData></worksheet>';

export interface CellStyle {
  numberFormat?: string;
  isBold?: boolean;
}

interface Part {
  type: string;
  path: string;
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
  const pane = createElement('pane', [], {
    ySplit: frozenRowCount,
    topLeftCell: `A${frozenRowCount + 1}`,
    activePane: 'bottomLeft',
    state: 'frozen',
  });
  const view = createElement('sheetView', [frozenRowCount > 0 && pane], {
    rightToLeft: Number(isRightToLeft),
    workbookViewId: 0,
  });
  const columnElements = columns.map(({ width, styleIndex }, index) =>
    createElement('col', [], { min: index + 1, max: index + 1, width, style: styleIndex, customWidth: 1 }),
  );
  const settings = [createElement('sheetViews', [view]), createElement('cols', columnElements)];
  return `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">${settings.map(serializeElement).join('')}<sheetData>`;
}

function buildCountedList(name: string, children: XmlElement[]): XmlElement {
  return createElement(name, children, { count: children.length });
}

function buildFont(isBold: boolean): XmlElement {
  return createElement('font', [
    isBold && createElement('b'),
    createElement('sz', [], { val: 11 }),
    createElement('name', [], { val: 'Calibri' }),
  ]);
}

function buildFill(patternType: string): XmlElement {
  return createElement('fill', [createElement('patternFill', [], { patternType })]);
}

function buildCellFormat({ numberFormat, isBold }: CellStyle, styleIndex: number): XmlElement {
  return createElement('xf', [], {
    numFmtId: numberFormat ? FIRST_CUSTOM_FORMAT_ID + styleIndex : 0,
    fontId: isBold ? 1 : 0,
    fillId: 0,
    borderId: 0,
    xfId: 0,
    applyNumberFormat: 1,
    applyFont: 1,
  });
}

function buildStyles(styles: readonly CellStyle[]): XmlElement {
  const numberFormats = styles.flatMap(({ numberFormat }, index) =>
    numberFormat
      ? createElement('numFmt', [], { numFmtId: FIRST_CUSTOM_FORMAT_ID + index, formatCode: numberFormat })
      : [],
  );
  const borderEdges = ['left', 'right', 'top', 'bottom', 'diagonal'].map((name) => createElement(name));
  const lists = [
    buildCountedList('numFmts', numberFormats),
    buildCountedList('fonts', [buildFont(false), buildFont(true)]),
    buildCountedList('fills', [buildFill('none'), buildFill('gray125')]),
    buildCountedList('borders', [createElement('border', borderEdges)]),
    buildCountedList('cellStyleXfs', [createElement('xf', [], { numFmtId: 0, fontId: 0, fillId: 0, borderId: 0 })]),
    buildCountedList('cellXfs', styles.map(buildCellFormat)),
    buildCountedList('cellStyles', [createElement('cellStyle', [], { name: 'Normal', xfId: 0, builtinId: 0 })]),
  ];
  return createElement('styleSheet', lists, { xmlns: MAIN_NAMESPACE });
}

function buildRelationships(targets: readonly Part[]): XmlElement {
  const relationships = targets.map(({ type, path }, index) =>
    createElement('Relationship', [], {
      Id: `rId${index + 1}`,
      Type: `${RELATIONSHIP_NAMESPACE}/${type}`,
      Target: path,
    }),
  );
  return createElement('Relationships', relationships, { xmlns: `${PACKAGE_NAMESPACE}/relationships` });
}

function buildContentTypes(parts: readonly Part[]): XmlElement {
  const prefix = 'application/vnd.openxmlformats';
  const contentTypes = [
    createElement('Default', [], { Extension: 'rels', ContentType: `${prefix}-package.relationships+xml` }),
    createElement('Default', [], { Extension: 'xml', ContentType: 'application/xml' }),
    ...parts.map(({ type, path }) =>
      createElement('Override', [], {
        PartName: `/${path}`,
        ContentType: `${prefix}-officedocument.spreadsheetml.${type}+xml`,
      }),
    ),
  ];
  return createElement('Types', contentTypes, { xmlns: `${PACKAGE_NAMESPACE}/content-types` });
}

function buildWorkbook(sheetNames: readonly string[]): XmlElement {
  const sheets = sheetNames.map((name, index) =>
    createElement('sheet', [], { name, sheetId: index + 1, 'r:id': `rId${index + 1}` }),
  );
  const children = [createElement('bookViews', [createElement('workbookView')]), createElement('sheets', sheets)];
  return createElement('workbook', children, { xmlns: MAIN_NAMESPACE, 'xmlns:r': RELATIONSHIP_NAMESPACE });
}

/** The parts that list the sheets and their styles, by path. */
export function buildIndexParts(sheetNames: readonly string[], styles: readonly CellStyle[]): Record<string, string> {
  // The sheets come first, which gives them the relationship IDs that `buildWorkbook` uses.
  const parts = [
    ...sheetNames.map((_name, index) => ({ type: 'worksheet', path: getSheetPath(index) })),
    { type: 'styles', path: 'xl/styles.xml' },
    { type: 'sharedStrings', path: SHARED_STRINGS_PATH },
  ];
  const rootByPath = {
    '[Content_Types].xml': buildContentTypes([{ type: 'sheet.main', path: 'xl/workbook.xml' }, ...parts]),
    '_rels/.rels': buildRelationships([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/workbook.xml': buildWorkbook(sheetNames),
    'xl/_rels/workbook.xml.rels': buildRelationships(
      parts.map((part) => ({ ...part, path: part.path.replace('xl/', '') })),
    ),
    'xl/styles.xml': buildStyles(styles),
  };
  return mapValues(rootByPath, serializeDocument);
}
