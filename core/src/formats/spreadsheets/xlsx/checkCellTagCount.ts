import { reportProgress, visitInSlices, type JobControl } from '../../../platform';
import { checkCellCount, MAX_CELL_COUNT } from '../sheet';
import { inflateEntry, type ArchiveEntry } from './archive';

const END_TAG = '</c>';
const MIN_CELL_BYTES = '<c><v>1</v></c>'.length;

/** Refuses a sheet with too many cells in a fraction of the time that parsing it would take. */
export async function checkCellTagCount(entries: readonly ArchiveEntry[], control: JobControl): Promise<void> {
  const decoder = new TextDecoder();
  let cellCount = 0;
  let text = '';
  for (const entry of entries.filter(({ originalSize }) => originalSize > MAX_CELL_COUNT * MIN_CELL_BYTES)) {
    await visitInSlices(inflateEntry(entry), (bytes) => {
      // A tag can start in the previous chunk.
      text = text.slice(1 - END_TAG.length) + decoder.decode(bytes);
      cellCount += text.split(END_TAG).length - 1;
      checkCellCount(cellCount);
      reportProgress(control, 0);
    });
  }
}
