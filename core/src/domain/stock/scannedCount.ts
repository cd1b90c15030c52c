import { partition, sortBy } from 'es-toolkit';
import {
  getBatchKey,
  mergeBatches,
  subtractBatches,
  sumQuantities,
  takeQuantity,
  type BatchQuantity,
} from '../batches';

interface ScannedCount {
  /** The sum of the item's scans. */
  scannedBatches: BatchQuantity[];
  /** The book stock at the last scan. */
  recordedBatches: readonly BatchQuantity[];
  /** The batch changes of the item's moves between its first scan and its last. */
  changes: readonly BatchQuantity[];
}

/** Takes `quantityThousandths` from what `batches` has beyond `baseline`, the batches among `changes` first. */
function takeExcess(
  batches: readonly BatchQuantity[],
  baseline: readonly BatchQuantity[],
  { changes, quantityThousandths }: Pick<ScannedCount, 'changes'> & { quantityThousandths: number },
): BatchQuantity[] {
  const changedKeys = new Set(changes.map(getBatchKey));
  const excess = subtractBatches(batches, baseline).filter((batch) => batch.quantityThousandths > 0);
  return takeQuantity(sortBy(excess, [(batch) => Number(!changedKeys.has(getBatchKey(batch)))]), quantityThousandths);
}

/**
 * The stock on the shelf at an item's last scan. Nothing records whether a pack that moved between the scans was
 * scanned, so the books decide. Of 9 packs, 2 are sold during the scans: 7 scans and 9 scans both give 7.
 *
 * - Packs that left were not scanned, unless they explain the whole surplus.
 * - Packs that arrived were not scanned, as far as the scans fall short of the books.
 */
export function resolveScannedCount({ scannedBatches, recordedBatches, changes }: ScannedCount): BatchQuantity[] {
  const stockedBatches = recordedBatches.filter((batch) => batch.quantityThousandths > 0);
  const [arrivals, departures] = partition(changes, (change) => change.quantityThousandths > 0);
  const surplusThousandths = sumQuantities(scannedBatches) - sumQuantities(stockedBatches);

  if (surplusThousandths < 0) {
    const quantityThousandths = Math.min(-surplusThousandths, sumQuantities(arrivals));
    return mergeBatches([
      ...scannedBatches,
      ...takeExcess(stockedBatches, scannedBatches, { changes, quantityThousandths }),
    ]);
  }
  const isBookNegative = sumQuantities(recordedBatches) < 0;
  if (isBookNegative || surplusThousandths > -sumQuantities(departures)) return scannedBatches;
  const soldBatches = takeExcess(scannedBatches, stockedBatches, { changes, quantityThousandths: surplusThousandths });
  return subtractBatches(scannedBatches, soldBatches);
}
