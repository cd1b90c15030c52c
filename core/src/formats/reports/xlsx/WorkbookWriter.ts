import type { Language } from '@retail/common/api';
import type { IsoDate } from '../../../domain';
import { visitInSlices } from '../../../platform';
import type { ByteSink } from '../reportWriter';
import { ArchiveWriter, type TextEntry } from './ArchiveWriter';
import { toDateSerial } from './dateSerials';
import {
  buildIndexParts,
  buildSharedString,
  buildSheetStart,
  getSheetPath,
  SHARED_STRINGS_END,
  SHARED_STRINGS_PATH,
  SHARED_STRINGS_START,
  SHEET_END,
  type CellStyle,
} from './workbookParts';

/** Bounds the memory of `indexByText`. A text that repeats after the map is cleared is written a second time. */
const MAX_CACHED_TEXT_COUNT = 5000;

/** A string is always text, even if it looks like a number or a formula. */
export type SheetCell = ({ value: string | number } & CellStyle) | null;

export interface SheetLayout {
  name: string;
  /** `width` is in characters. `numberFormat` applies to what the user types into an empty cell. */
  columns: { width: number; numberFormat?: string }[];
  /** Bold rows that stay in view while the sheet scrolls. */
  headerRows: string[][];
}

export function buildDateCell(date: IsoDate): SheetCell {
  return { value: toDateSerial(date), numberFormat: 'yyyy-mm-dd' };
}

/** `A` for 0 and `AA` for 26. */
export function getColumnLetter(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetter(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

/** Streams an XLSX file, one sheet after another. Arabic sheets run right to left. */
export class WorkbookWriter {
  private readonly archive: ArchiveWriter;
  private readonly sheetNames: string[] = [];
  private readonly styles: CellStyle[] = [{ isBold: false }];
  // All text goes into shared strings, since Apple's Numbers and the iOS file preview show inline strings as empty.
  private readonly sharedStrings: TextEntry;
  private readonly indexByText = new Map<string, number>();
  private sharedStringCount = 0;
  private sheet: { entry: TextEntry; rowCount: number };

  constructor(
    sink: ByteSink,
    private readonly language: Language,
    firstSheet: SheetLayout,
  ) {
    this.archive = new ArchiveWriter(sink);
    this.sheet = { entry: this.openSheet(firstSheet), rowCount: 0 };
    this.sharedStrings = this.archive.openEntry(SHARED_STRINGS_PATH);
    this.sharedStrings.appendText(SHARED_STRINGS_START);
    this.appendHeader(firstSheet);
  }

  startNextSheet(layout: SheetLayout): void {
    this.closeSheet();
    this.sheet = { entry: this.openSheet(layout), rowCount: 0 };
    this.appendHeader(layout);
  }

  writeRows<Row>(rows: readonly Row[], buildCells: (row: Row) => SheetCell[]): Promise<void> {
    return visitInSlices(rows, (row) => {
      this.appendRow(buildCells(row));
      return this.archive.flushBytes();
    });
  }

  finishFile(): Promise<void> {
    this.closeSheet();
    this.sharedStrings.appendText(SHARED_STRINGS_END);
    this.sharedStrings.close();
    for (const [path, text] of Object.entries(buildIndexParts(this.sheetNames, this.styles)))
      this.archive.addEntry(path, text);
    return this.archive.finishFile();
  }

  private openSheet({ name, columns, headerRows }: SheetLayout): TextEntry {
    const entry = this.archive.openEntry(getSheetPath(this.sheetNames.length));
    this.sheetNames.push(name);
    entry.appendText(
      buildSheetStart({
        columns: columns.map((column) => ({ width: column.width, styleIndex: this.findOrAddStyle(column) })),
        frozenRowCount: headerRows.length,
        isRightToLeft: this.language === 'ar',
      }),
    );
    return entry;
  }

  private closeSheet(): void {
    this.sheet.entry.appendText(SHEET_END);
    this.sheet.entry.close();
  }

  private appendHeader({ headerRows }: SheetLayout): void {
    for (const texts of headerRows) this.appendRow(texts.map((value) => ({ value, isBold: true })));
  }

  private appendRow(cells: readonly SheetCell[]): void {
    this.sheet.rowCount += 1;
    const { entry, rowCount } = this.sheet;
    const elements = cells.map((cell, columnIndex) => {
      if (!cell) return '';
      const styleIndex = this.findOrAddStyle(cell);
      const attributes = `r="${getColumnLetter(columnIndex)}${rowCount}"${styleIndex > 0 ? ` s="${styleIndex}"` : ''}`;
      return typeof cell.value === 'number'
        ? `<c ${attributes}><v>${cell.value}</v></c>`
        : `<c ${attributes} t="s"><v>${this.findOrAddSharedString(cell.value)}</v></c>`;
    });
    entry.appendText(`<row r="${rowCount}">${elements.join('')}</row>`);
  }

  /** Returns the style's index. */
  private findOrAddStyle({ numberFormat, isBold = false }: CellStyle): number {
    const index = this.styles.findIndex((style) => style.numberFormat === numberFormat && style.isBold === isBold);
    if (index >= 0) return index;
    this.styles.push({ numberFormat, isBold });
    return this.styles.length - 1;
  }

  /** Returns the shared string's index. */
  private findOrAddSharedString(text: string): number {
    const index = this.indexByText.get(text);
    if (index !== undefined) return index;
    if (this.indexByText.size === MAX_CACHED_TEXT_COUNT) this.indexByText.clear();
    this.sharedStrings.appendText(buildSharedString(text));
    this.indexByText.set(text, this.sharedStringCount);
    this.sharedStringCount += 1;
    return this.sharedStringCount - 1;
  }
}
