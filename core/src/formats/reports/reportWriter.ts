import { chunk } from 'es-toolkit';
import type { ReportRow } from '../../domain/reports';
import { visitInSlices } from '../../platform';

/** Receives a file in chunks. The next chunk waits for the returned promise. */
export type ByteSink = (bytes: Uint8Array) => Promise<void>;

export interface RowWriter<Row = ReportRow> {
  writeRows(rows: readonly Row[]): Promise<void>;
  finishFile(): Promise<void>;
}

interface TextFormat<Row> {
  header: string;
  /** `rows` is never empty. `previousRow` is the last row of the previous call. */
  formatRows: (rows: readonly Row[], previousRow: Row | undefined) => string;
  footer?: string;
}

export const CHUNK_LENGTH = 64 * 1024;
const ROWS_PER_BATCH = 50;

/** Writes UTF-8, holding about one chunk in memory. */
export function createTextWriter<Row>(
  sink: ByteSink,
  { header, formatRows, footer = '' }: TextFormat<Row>,
): RowWriter<Row> {
  let pendingText = header;
  let previousRow: Row | undefined;

  async function flushText(): Promise<void> {
    await sink(new TextEncoder().encode(pendingText));
    pendingText = '';
  }

  return {
    writeRows: (rows) =>
      visitInSlices(chunk(rows, ROWS_PER_BATCH), async (batch) => {
        pendingText += formatRows(batch, previousRow);
        previousRow = batch.at(-1);
        if (pendingText.length >= CHUNK_LENGTH) await flushText();
      }),
    finishFile() {
      pendingText += footer;
      return flushText();
    },
  };
}
