import { voidDocument } from '@retail/core/services/corrections';
import { compact } from 'es-toolkit';
import { correctOnTwoDevices, enterOnOtherDevice } from '../devices/doubleWork';
import { syncAndReview } from '../devices/review';
import { formatValue } from '../EventLog';
import { includesSettlement } from '../model/debts';
import type { Transaction } from '../model/transaction';
import { createDocumentId, formatClerk, getOfficeClerk, runCommand } from './clerks';
import type { Form } from './form';
import { pickMistakes } from './mistakes';
import { runDueSteps } from './paperwork';
import { prepareLotMoves, receiveLaterCounts } from './precautions';
import type { Clerk, Device, Paper, Simulation } from './simulation';

/** The most events that pass before the staff take a paper's next step. A day has about ten. */
const MAX_DELAY_EVENT_COUNT = 25;

interface Job<Entry> {
  simulation: Simulation;
  device: Device;
  form: Form<Entry>;
  paper: Paper<Entry>;
  /** The second copy, while it is effective. */
  duplicateId?: string;
  /** The shift in which the last copy was entered. */
  shiftId?: string | null;
}

function getClerk<Entry>({ simulation, device, form, paper }: Job<Entry>): Clerk {
  return { ...(form.getClerk ?? getOfficeClerk)(simulation, device, paper.entry), paper };
}

/** A cashier repairs only a sale of their open shift. */
function getRepairClerk<Entry>(job: Job<Entry>): Clerk {
  const { simulation, device, form, paper, shiftId } = job;
  const clerk = getClerk(job);
  const isOwnSale = form.name === 'sale' && shiftId === device.shift?.id && paper.userId === clerk.user.id;
  return isOwnSale || !simulation.cashiers.includes(clerk.user)
    ? clerk
    : { ...getOfficeClerk(simulation, device), paper };
}

async function enterPaper<Entry>(job: Job<Entry>, typed: Entry): Promise<void> {
  const { simulation, form, paper } = job;
  const { log, shop } = simulation;
  await receiveLaterCounts(simulation, paper.transaction);
  const clerk = getClerk(job);
  const isMistyped = typed !== paper.entry;
  const typo = isMistyped ? ` as ${(form.formatEntry ?? formatValue)(typed)}` : '';
  log.addLine(`    ${formatClerk(clerk)} enters ${paper.label}${typo}`);
  const document = await form.post(clerk, typed);
  log.addLine(`      posted ${document.number}`);
  job.shiftId = document.shiftId;
  paper.transaction.entryOrder = shop.getNextEntryOrder();
  paper.documentId = document.id;
  paper.userId = clerk.user.id;
  paper.isOutstanding = isMistyped;
}

async function enterDuplicate<Entry>(job: Job<Entry>): Promise<void> {
  const { simulation, form, paper } = job;
  const clerk = getClerk(job);
  simulation.log.addLine(`    ${formatClerk(clerk)} enters ${paper.label} again`);
  paper.isOutstanding = true;
  job.duplicateId = (await form.post(clerk, paper.entry)).id;
}

async function voidDuplicate<Entry>(job: Job<Entry>): Promise<void> {
  const { simulation, paper, duplicateId: documentId = '' } = job;
  const clerk = getRepairClerk(job);
  simulation.log.addLine(`    ${formatClerk(clerk)} voids the second copy of ${paper.label}`);
  await runCommand(clerk, voidDocument, { id: createDocumentId(clerk), documentId, reason: 'Entered twice' });
  paper.isOutstanding = false;
}

async function correctPaper<Entry>(job: Job<Entry>, typed: Entry): Promise<void> {
  const { simulation, form, paper } = job;
  const clerk = { ...getRepairClerk(job), correctedId: paper.documentId };
  simulation.log.addLine(`    ${formatClerk(clerk)} corrects ${paper.label}`);
  const document = await form.correct(clerk, paper.documentId, typed, paper.entry);
  if (document) simulation.log.addLine(`      posted ${document.number}`);
  if (document?.replaces) paper.documentId = document.id;
  paper.isOutstanding = false;
}

/** Records that a payment met outstanding or unsynced paperwork, after which the app cannot know which invoices it paid. */
function markAmbiguousParties(simulation: Simulation, paper: Paper): void {
  const { papers, shop, ambiguousPartyIds } = simulation;
  const isUnknown = ({ isOutstanding, deviceCode, syncCount }: Paper): boolean =>
    isOutstanding || (deviceCode !== paper.deviceCode && syncCount === simulation.syncCount);
  for (const other of papers.filter(isUnknown)) {
    const partyIds = paper.partyIds.filter((partyId) => other.partyIds.includes(partyId));
    if (partyIds.length > 0 && [paper, other].some(({ transaction }) => includesSettlement(shop, transaction)))
      for (const partyId of partyIds) ambiguousPartyIds.add(partyId);
  }
}

/** Decides how well the staff do the paperwork of `transaction`, and enters it now unless they are late. */
export async function submitPaper<Entry>(
  simulation: Simulation,
  device: Device,
  form: Form<Entry>,
  entry: Entry,
  transaction: Transaction,
): Promise<void> {
  const { random, log } = simulation;
  await prepareLotMoves(simulation, transaction);
  const { names, isLate, typed, repair } = pickMistakes(simulation, form, entry);
  const paper: Paper<Entry> = {
    label: `#${transaction.sequence}`,
    formName: form.name,
    deviceCode: device.code,
    entry,
    transaction,
    documentId: '',
    userId: '',
    steps: [],
    isOutstanding: isLate || typed !== entry,
    isInProgress: false,
    syncCount: simulation.syncCount,
    partyIds: compact([form.getPartyId?.(entry), form.getPartyId?.(typed)]),
  };
  const job: Job<Entry> = { simulation, device, form, paper };
  const enteringTime = simulation.eventCount + (isLate ? random.nextInteger(1, MAX_DELAY_EVENT_COUNT) : 0);
  const repairTime = enteringTime + random.nextInteger(1, MAX_DELAY_EVENT_COUNT);
  // Both devices need what the paper refers to.
  if (repair === 'review') paper.steps.push({ dueEventCount: enteringTime, run: () => syncAndReview(simulation) });
  paper.steps.push({ dueEventCount: enteringTime, run: () => enterPaper(job, typed) });
  if (repair === 'correction') paper.steps.push({ dueEventCount: repairTime, run: () => correctPaper(job, typed) });
  if (repair === 'review')
    paper.steps.push({ dueEventCount: enteringTime, run: () => enterOnOtherDevice(simulation, form, paper) });
  if (repair === 'correctionOnTwoDevices')
    paper.steps.push({ dueEventCount: repairTime, run: () => correctOnTwoDevices(simulation, form, paper, typed) });
  if (repair === 'void') {
    paper.steps.push({ dueEventCount: enteringTime, run: () => enterDuplicate(job) });
    paper.steps.push({ dueEventCount: repairTime, run: () => voidDuplicate(job) });
  }

  const mistakes = names.length > 0 ? ` [${names.join(', ')}]` : '';
  log.addLine(`  ${paper.label} ${form.name} ${device.code} ${(form.formatEntry ?? formatValue)(entry)}${mistakes}`);
  markAmbiguousParties(simulation, paper);
  simulation.papers.push(paper);
  await runDueSteps(simulation, paper);
}
