import { listLatestVersionIds } from '@retail/core/database';
import type { ReviewEntry } from '@retail/core/services/review';
import { createClerk, formatClerk, getDevice, getOfficeClerk, pickOtherDevice } from '../staff/clerks';
import type { Form } from '../staff/form';
import type { Clerk, Conflict, Paper, Simulation } from '../staff/simulation';
import { acceptRepair, dismissEntry, syncAndReview } from './review';

/** `paper` stays outstanding until the review, after which its latest version counts. */
export function addPaperConflict(simulation: Simulation, paper: Paper, findRepair: Conflict['findRepair']): void {
  paper.isOutstanding = true;
  simulation.conflicts.push({
    paper,
    findRepair,
    async onReviewed({ session }) {
      const [latestId = paper.documentId] = await listLatestVersionIds(session.database.reader, [paper.documentId]);
      paper.documentId = latestId;
      paper.isOutstanding = false;
    },
  });
}

/** Enters `paper` again, on a device that has not received its first copy. */
export async function enterOnOtherDevice<Entry>(
  simulation: Simulation,
  form: Form<Entry>,
  paper: Paper<Entry>,
): Promise<void> {
  const device = pickOtherDevice(simulation, getDevice(simulation, paper.deviceCode));
  const clerk = { ...getOfficeClerk(simulation, device), paper };
  simulation.log.addLine(`    ${formatClerk(clerk)} enters ${paper.label} too`);
  const copy = await form.post(clerk, paper.entry);
  addPaperConflict(simulation, paper, (entry) =>
    entry.kind === 'repeatedEntry' && entry.repeat.id === copy.id ? acceptRepair(entry) : null,
  );
}

/** Two devices correct `paper`, which was entered as `typed`. One of them, in either order, can miss the mistake. */
export async function correctOnTwoDevices<Entry>(
  simulation: Simulation,
  form: Form<Entry>,
  paper: Paper<Entry>,
  typed: Entry,
): Promise<void> {
  const { random, log } = simulation;
  await syncAndReview(simulation);
  const device = getDevice(simulation, paper.deviceCode);
  const rightIds: string[] = [];
  const { entry } = paper;
  const [first, second] = random.pickElement([
    [entry, entry],
    [entry, typed],
    [typed, entry],
  ] as const);
  for (const [corrector, corrected] of [
    [device, first],
    [pickOtherDevice(simulation, device), second],
  ] as const) {
    const clerk: Clerk = {
      ...createClerk(simulation, corrector, simulation.owner),
      paper,
      correctedId: paper.documentId,
    };
    log.addLine(
      `    ${formatClerk(clerk)} corrects ${paper.label}${corrected === entry ? '' : ' and misses the mistake'}`,
    );
    const document = await form.correct(clerk, paper.documentId, typed, corrected);
    if (document && corrected === entry) rightIds.push(document.id);
  }
  addPaperConflict(simulation, paper, (reviewEntry: ReviewEntry) => {
    if (reviewEntry.kind !== 'overruledCorrection' || reviewEntry.firstVersion.id !== paper.documentId) return null;
    const isRightOverruled =
      rightIds.includes(reviewEntry.overruled?.id ?? '') && !rightIds.includes(reviewEntry.counted?.id ?? '');
    return isRightOverruled ? acceptRepair(reviewEntry) : dismissEntry(reviewEntry);
  });
}
