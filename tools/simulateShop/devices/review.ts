import {
  dismissReviewEntry,
  listReviewEntries,
  repairReviewEntry,
  type ReviewEntry,
  type ReviewKindName,
} from '@retail/core/services/review';
import { formatValue } from '../EventLog';
import { createClerk, formatClerk, pickOtherDevice, runCommand } from '../staff/clerks';
import type { Clerk, Device, PaperOrigin, Simulation } from '../staff/simulation';
import { syncAllDevices } from './network';

type Action = (clerk: Clerk) => Promise<unknown>;

/**
 * Missing paperwork explains a negative batch, and a surplus before a receipt. An invoice that two devices settled
 * leaves the party a credit. Goods do get lost in transit.
 */
const INFORMATIVE_KINDS: ReviewKindName[] = ['negativeBatch', 'countedTransfer', 'excessPayment', 'transitLoss'];

export function acceptRepair({ kind, key }: ReviewEntry): Action {
  return (clerk) => runCommand(clerk, repairReviewEntry, { kind, key });
}

export function dismissEntry({ kind, key }: ReviewEntry): Action {
  return (clerk) => runCommand(clerk, dismissReviewEntry, { kind, key, subject: '' });
}

/** The owner knows what really happened. An entry that nothing in the real shop explains is a failure. */
function chooseAction({ conflicts }: Simulation, entry: ReviewEntry): { action: Action; paper?: PaperOrigin } {
  for (const { findRepair, paper } of conflicts) {
    const action = findRepair(entry);
    if (action) return { action, paper };
  }
  if (entry.kind === 'outdatedCashCount') return { action: acceptRepair(entry) };
  // Two real documents can look alike.
  if (entry.kind === 'repeatedEntry') return { action: dismissEntry(entry) };
  throw new Error(`Unexpected review entry: ${formatValue(entry)}`);
}

/** Works through "Needs review" on one device. Sometimes another device repairs the same entry before they sync. */
async function reviewBooks(simulation: Simulation, clerk: Clerk): Promise<void> {
  const { random, log, owner } = simulation;
  const handledKeys = new Set<string>();
  for (;;) {
    const entry = (await listReviewEntries(clerk.session)).find(({ kind }) => !INFORMATIVE_KINDS.includes(kind));
    if (!entry) return;
    if (handledKeys.has(entry.kind + entry.key)) throw new Error(`A review entry stays listed: ${formatValue(entry)}`);
    handledKeys.add(entry.kind + entry.key);
    log.incrementCount(`review: ${entry.kind}`);
    const { action, paper } = chooseAction(simulation, entry);
    const otherClerk = createClerk(simulation, pickOtherDevice(simulation, clerk.device), owner);
    for (const reviewer of random.nextBoolean(0.25) ? [clerk, otherClerk] : [clerk]) {
      log.addLine(`    ${formatClerk(reviewer)} reviews ${formatValue(entry)}`);
      await action({ ...reviewer, paper });
    }
    await syncAllDevices(simulation);
  }
}

/** Makes all devices equal, and applies the repairs that the review list offers. `syncedClient` already equals the host. */
export async function syncAndReview(simulation: Simulation, syncedClient?: Device): Promise<void> {
  const { random, log, devices, owner } = simulation;
  if (!simulation.hasUnsyncedChanges) return;
  log.addLine('  all devices sync');
  await syncAllDevices(simulation, syncedClient);
  const clerk = createClerk(simulation, random.pickElement(devices), owner);
  await reviewBooks(simulation, clerk);
  for (const conflict of simulation.conflicts.splice(0)) await conflict.onReviewed?.(clerk);
}
