import { formatAmount } from '../../../domain';
import { findMasterRecord } from '../../framework';
import { listDecimalsConflicts } from '../../sync';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

interface MismatchedDecimals extends KeyedEntry {
  currency: string;
  /** The device whose decimals lost. */
  deviceCode: string;
  /** 100 minor units, as that device meant them and as they are read now. */
  example: Record<'entered' | 'current', string>;
}

/** Two devices stored amounts of one currency with different decimals, so those of one are off by a power of ten. */
export const mismatchedDecimals: ReviewKind<MismatchedDecimals> = {
  needsSeveralDevices: true,
  async listEntries({ db }) {
    const entries: MismatchedDecimals[] = [];
    for (const { id, loser, current } of await listDecimalsConflicts(db)) {
      if (!loser.hasStoredAmounts || loser.decimals === current.decimals) continue;
      entries.push({
        key: id,
        currency: current.id,
        deviceCode: (await findMasterRecord(db, 'device', loser.deviceId))?.code ?? '',
        example: { entered: formatAmount(100, loser), current: formatAmount(100, current) },
      });
    }
    return entries;
  },
};
