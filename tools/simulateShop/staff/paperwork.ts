import { BusinessRuleError } from '@retail/core/domain';
import { voidDocument } from '@retail/core/services/corrections';
import { compact, isEqual } from 'es-toolkit';
import { formatValue } from '../EventLog';
import { includesSettlement } from '../model/debts';
import type { Transaction } from '../model/transaction';
import { createDocumentId, getOfficeClerk, getSalesClerk, runCommand } from './clerks';
import { pickChangedFields } from './pickChangedFields';
import type { Clerk, Paper, Simulation } from './simulation';

export interface PostedDocument {
  id: string;
  number: string | null;
}

/** How the staff enter one kind of paper, through the functions that its screen uses. */
export interface Form<Entry> {
  name: string;
  /** True if a cashier can enter it. */
  isAtCounter: boolean;
  /** False if the screen has no date, so that the paper cannot be entered late. */
  hasDate: boolean;
  /** False if the app refuses a second copy. */
  canBeRepeated: boolean;
  post: (clerk: Clerk, entry: Entry) => Promise<PostedDocument>;
  /** Opens the correction of a document that was typed as `posted`, and edits only what differs from `actual`. */
  correct: (clerk: Clerk, documentId: string, posted: Entry, actual: Entry) => Promise<PostedDocument>;
  /** Each returns `entry` as it is mistyped, or null if the mistake does not apply. */
  typos: Record<string, (entry: Entry, simulation: Simulation) => Entry | null>;
  getPartyId?: (entry: Entry) => string | null;
}

interface Mistake<Entry> {
  name: string;
  /** What is entered first. */
  typed: Entry;
  repair: 'none' | 'correction' | 'void';
}

/** The most events that pass before the staff take a paper's next step. A day has about ten. */
const MAX_DELAY_EVENT_COUNT = 25;
const LATE_SHARE = 0.4;

type FormTraits = Pick<Form<never>, 'name' | 'hasDate' | 'canBeRepeated'> & { typos: object };

export function listMistakeNames(form: FormTraits): string[] {
  const typos = Object.keys(form.typos).map((field) => `mistyped ${field}`);
  const names = compact([
    form.hasDate && 'entered late',
    form.canBeRepeated && 'entered twice',
    'corrected without a change',
    ...typos,
  ]);
  return names.map((name) => `mistake: ${form.name} ${name}`);
}

function pickMistake<Entry>(simulation: Simulation, form: Form<Entry>, entry: Entry): Mistake<Entry> {
  const typos = Object.entries(form.typos).flatMap(([field, mistype]): Mistake<Entry>[] => {
    const typed = mistype(entry, simulation);
    return typed && !isEqual(typed, entry) ? [{ name: `mistyped ${field}`, typed, repair: 'correction' }] : [];
  });
  const mistakes: Mistake<Entry>[] = [
    ...typos,
    { name: 'corrected without a change', typed: entry, repair: 'correction' },
  ];
  if (form.canBeRepeated) mistakes.push({ name: 'entered twice', typed: entry, repair: 'void' });
  return simulation.random.pickElement(mistakes);
}

/** Records that a payment met outstanding paperwork, after which the app cannot know which invoices it paid. */
function markAmbiguousParties({ papers, shop, ambiguousPartyIds }: Simulation, paper: Paper): void {
  const isSettlement = ({ transaction }: Paper): boolean => includesSettlement(shop, transaction);
  for (const other of papers) {
    if (other === paper || !other.isOutstanding || !(isSettlement(paper) || isSettlement(other))) continue;
    for (const partyId of paper.partyIds) if (other.partyIds.includes(partyId)) ambiguousPartyIds.add(partyId);
  }
}

/** Decides how well the staff do the paperwork of `transaction`, and enters it now unless they are late. */
export async function submitPaper<Entry extends object>(
  firstClerk: Clerk,
  form: Form<Entry>,
  entry: Entry,
  transaction: Transaction,
): Promise<Paper<Entry>> {
  const { simulation, device } = firstClerk;
  const { random, log, mistakeRate } = simulation;
  const isLate = form.hasDate && random.nextBoolean(mistakeRate * LATE_SHARE);
  const mistake = random.nextBoolean(mistakeRate * (1 - LATE_SHARE)) ? pickMistake(simulation, form, entry) : null;
  const typed = mistake?.typed ?? entry;
  const paper: Paper<Entry> = {
    label: `#${transaction.sequence}`,
    formName: form.name,
    entry,
    transaction,
    documentId: '',
    steps: [],
    isOutstanding: true,
    isInProgress: false,
    partyIds: compact([form.getPartyId?.(entry), form.getPartyId?.(typed)]),
  };
  let duplicateId = '';
  let postingShift = device.shift;
  let postingClerk = firstClerk;

  async function postPaper(): Promise<void> {
    if (isLate) postingClerk = form.isAtCounter ? getSalesClerk(simulation, device) : firstClerk;
    postingShift = device.shift;
    const clerk = { ...postingClerk, paper };
    const typo = typed === entry ? '' : ` with ${formatValue(pickChangedFields(entry, typed))}`;
    log.addLine(`    ${clerk.user.name} enters ${paper.label}${typo}`);
    const document = await form.post(clerk, typed);
    log.addLine(`      posted ${document.number}`);
    transaction.entryOrder = simulation.shop.getNextEntryOrder();
    paper.documentId = document.id;
    paper.isOutstanding = typed !== entry;
  }

  async function postDuplicate(): Promise<void> {
    const clerk = { ...(form.isAtCounter ? getSalesClerk(simulation, device) : firstClerk), paper };
    log.addLine(`    ${clerk.user.name} enters ${paper.label} again`);
    paper.isOutstanding = true;
    duplicateId = (await form.post(clerk, entry)).id;
  }

  /** A cashier repairs only their own sale, and only in its shift. */
  function getRepairClerk(): Clerk {
    const isOwnSale = form.name === 'sale' && device.shift === postingShift && mistake?.repair !== 'void';
    return { ...(isOwnSale || !form.isAtCounter ? postingClerk : getOfficeClerk(simulation, device)), paper };
  }

  async function voidDuplicate(): Promise<void> {
    const clerk = getRepairClerk();
    log.addLine(`    ${clerk.user.name} voids the second copy of ${paper.label}`);
    await runCommand(clerk, voidDocument, {
      id: createDocumentId(clerk),
      documentId: duplicateId,
      reason: 'Duplicate',
    });
    paper.isOutstanding = false;
  }

  async function correctPaper(): Promise<void> {
    const clerk = getRepairClerk();
    log.addLine(`    ${clerk.user.name} corrects ${paper.label} (${mistake?.name})`);
    const document = await form.correct(clerk, paper.documentId, typed, entry);
    log.addLine(`      posted ${document.number}`);
    paper.documentId = document.id;
    paper.isOutstanding = false;
  }

  function addStep(run: () => Promise<void>, isDelayed: boolean): void {
    const previousCount = paper.steps.at(-1)?.dueEventCount ?? simulation.eventCount;
    const delay = isDelayed ? random.nextInteger(1, MAX_DELAY_EVENT_COUNT) : 0;
    paper.steps.push({ dueEventCount: previousCount + delay, run });
  }

  addStep(postPaper, isLate);
  if (mistake?.repair === 'void') addStep(postDuplicate, false);
  if (mistake) addStep(mistake.repair === 'void' ? voidDuplicate : correctPaper, true);
  for (const name of compact([isLate && 'entered late', mistake?.name]))
    log.incrementCount(`mistake: ${form.name} ${name}`);
  log.addLine(`  ${paper.label} ${form.name} ${formatValue(entry)}`);
  simulation.papers.push(paper);
  markAmbiguousParties(simulation, paper);
  await runSteps(simulation, paper, simulation.eventCount);
  return paper;
}

/** The app does not move goods that are not in the books, so the staff first catch up with their other paperwork. */
async function runStep(simulation: Simulation, run: () => Promise<void>): Promise<void> {
  try {
    await run();
  } catch (error) {
    const isMissingStock = error instanceof BusinessRuleError && error.code === 'batchQuantityExceeded';
    if (!isMissingStock) throw error;
    simulation.log.addLine('      the app refuses: batchQuantityExceeded');
    await completePaperwork(simulation);
    await run();
  }
}

async function runSteps(simulation: Simulation, paper: Paper, eventCount: number): Promise<void> {
  if (paper.isInProgress) return;
  paper.isInProgress = true;
  while (paper.steps[0] && paper.steps[0].dueEventCount <= eventCount) {
    await runStep(simulation, paper.steps[0].run);
    paper.steps.shift();
  }
  paper.isInProgress = false;
}

export function listPapers<Entry>({ papers }: Simulation, form: Form<Entry>): Paper<Entry>[] {
  return papers.filter((paper): paper is Paper<Entry> => paper.formName === form.name);
}

export async function runDuePaperwork(simulation: Simulation): Promise<void> {
  for (const paper of simulation.papers) await runSteps(simulation, paper, simulation.eventCount);
}

/** Enters, corrects and voids whatever remains of `papers`. */
export async function completePaperwork(simulation: Simulation, papers = simulation.papers): Promise<void> {
  for (const paper of papers) await runSteps(simulation, paper, Infinity);
}
