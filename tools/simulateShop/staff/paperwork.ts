import { BusinessRuleError, type ErrorCode } from '@retail/core/domain';
import { syncAndReview } from '../devices/review';
import type { Form } from './form';
import type { Paper, PaperStep, Simulation } from './simulation';

/** A screen does not find scanned goods in the books. */
export class UnknownGoodsError extends Error {}

const MISSING_PAPERWORK_CODES: ErrorCode[] = ['batchQuantityExceeded', 'settlementDiscountTooLarge', 'recordNotFound'];

function isMissingPaperwork(error: unknown): error is Error {
  if (error instanceof UnknownGoodsError) return true;
  return error instanceof BusinessRuleError && MISSING_PAPERWORK_CODES.includes(error.code);
}

/** If the app does not know some goods, a debt or a document, the staff catch up with their other paperwork, once. */
async function runStep(simulation: Simulation, step: PaperStep): Promise<void> {
  try {
    await step.run();
  } catch (error) {
    if (!isMissingPaperwork(error)) throw error;
    simulation.log.addLine(`      ${error.message}`);
    await completeOutstandingPaperwork(simulation);
    await step.run();
  }
}

export async function runDueSteps(
  simulation: Simulation,
  paper: Paper,
  eventCount = simulation.eventCount,
): Promise<void> {
  if (paper.isInProgress) return;
  paper.isInProgress = true;
  while (paper.steps[0] && paper.steps[0].dueEventCount <= eventCount) {
    await runStep(simulation, paper.steps[0]);
    paper.steps.shift();
    paper.syncCount = simulation.syncCount;
  }
  paper.isInProgress = false;
}

/** Enters, corrects and voids whatever remains of `papers`, and syncs the devices. */
export async function completePaperwork(simulation: Simulation, papers = simulation.papers): Promise<void> {
  for (const paper of papers) await runDueSteps(simulation, paper, Infinity);
  await syncAndReview(simulation);
}

/** Makes the books right on every device. Corrections that change nothing can still follow. */
export function completeOutstandingPaperwork(simulation: Simulation): Promise<void> {
  const outstandingPapers = simulation.papers.filter(({ isOutstanding }) => isOutstanding);
  return completePaperwork(simulation, outstandingPapers);
}

/** Makes the first entry of those papers of today that are late and satisfy `isUrgent`. It can still be mistyped. */
export async function enterTodaysPapers(simulation: Simulation, isUrgent: (paper: Paper) => boolean): Promise<void> {
  for (const paper of simulation.papers) {
    if (paper.documentId === '' && paper.transaction.date === simulation.shop.today && isUrgent(paper))
      await runDueSteps(simulation, paper, paper.steps[0]?.dueEventCount);
  }
}

export function listPapers<Entry>({ papers }: Simulation, form: Form<Entry>): Paper<Entry>[] {
  return papers.filter((paper): paper is Paper<Entry> => paper.formName === form.name);
}
