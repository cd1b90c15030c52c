import { BusinessRuleError } from '@retail/core/domain';
import type { Form } from './form';
import type { Paper, PaperStep, Simulation } from './simulation';

/** The app does not move goods that are not in the books, so the staff first catch up with their other paperwork. */
async function runStep(simulation: Simulation, step: PaperStep): Promise<void> {
  try {
    await step.run();
  } catch (error) {
    if (!(error instanceof BusinessRuleError && error.code === 'batchQuantityExceeded')) throw error;
    simulation.log.addLine(`      the app refuses: ${error.code}`);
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

export function listPapers<Entry>({ papers }: Simulation, form: Form<Entry>): Paper<Entry>[] {
  return papers.filter((paper): paper is Paper<Entry> => paper.formName === form.name);
}
