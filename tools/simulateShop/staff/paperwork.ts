import { BusinessRuleError } from '@retail/core/domain';
import type { Form } from './form';
import type { Paper, PaperStep, Simulation } from './simulation';

/** A screen does not find scanned goods in the books. */
export class UnknownGoodsError extends Error {}

function isMissingPaperwork(error: unknown): error is Error {
  if (error instanceof UnknownGoodsError) return true;
  return (
    error instanceof BusinessRuleError && ['batchQuantityExceeded', 'settlementDiscountTooLarge'].includes(error.code)
  );
}

/** If the app refuses goods or a debt that it does not know, the staff catch up with their other paperwork, once. */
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
  }
  paper.isInProgress = false;
}

/** Enters, corrects and voids whatever remains of `papers`. */
export async function completePaperwork(simulation: Simulation, papers = simulation.papers): Promise<void> {
  for (const paper of papers) await runDueSteps(simulation, paper, Infinity);
}

/** Makes the books right. Corrections that change nothing can still follow. */
export function completeOutstandingPaperwork(simulation: Simulation): Promise<void> {
  const outstandingPapers = simulation.papers.filter(({ isOutstanding }) => isOutstanding);
  return completePaperwork(simulation, outstandingPapers);
}

/**
 * The app takes a sale or a sale return with today's date as entered on time, and asks nothing about the counts that
 * precede it. So the staff enter those of today before a count, unless the day ends with that count.
 */
export async function enterTodaysSales(simulation: Simulation): Promise<void> {
  for (const paper of simulation.papers) {
    const { formName, documentId, transaction, steps } = paper;
    if (['sale', 'sale return'].includes(formName) && documentId === '' && transaction.date === simulation.shop.today)
      await runDueSteps(simulation, paper, steps[0]?.dueEventCount);
  }
}

export function listPapers<Entry>({ papers }: Simulation, form: Form<Entry>): Paper<Entry>[] {
  return papers.filter((paper): paper is Paper<Entry> => paper.formName === form.name);
}
