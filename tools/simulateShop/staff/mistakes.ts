import { compact, isEqual, range } from 'es-toolkit';
import type { Form } from './form';
import type { Simulation } from './simulation';

const LATE = 'entered late';
const REPEATED = 'entered twice';
const REPEATED_ELSEWHERE = 'entered on two devices';
const CORRECTED_ELSEWHERE = 'corrected on two devices';
const UNCHANGED = 'corrected without a change';
/** The share of the mistake rate that goes to late papers. A late paper can have another mistake too. */
const LATE_SHARE = 0.4;

/** How the staff will handle one paper. */
export interface Mistakes<Entry> {
  names: string[];
  isLate: boolean;
  /** What is entered first. */
  typed: Entry;
  /**
   * A correction follows the first entry, and a void follows a second copy. Only the review list tells the staff of a copy
   * on another device.
   */
  repair?: 'correction' | 'correctionOnTwoDevices' | 'void' | 'review';
}

type FormTraits = Pick<Form<never>, 'name' | 'canBeLate' | 'canBeRepeated'> & { typos: object };

function getCountedName(form: FormTraits, name: string): string {
  return `mistake: ${form.name} ${name}`;
}

export function listMistakeNames(form: FormTraits): string[] {
  const typos = Object.keys(form.typos).map((field) => `mistyped ${field}`);
  const names = compact([form.canBeLate && LATE, form.canBeRepeated && REPEATED, UNCHANGED, ...typos]);
  return names.map((name) => getCountedName(form, name));
}

export function pickMistakes<Entry>(simulation: Simulation, form: Form<Entry>, entry: Entry): Mistakes<Entry> {
  const { random, log, mistakeRate } = simulation;
  const choices: Omit<Mistakes<Entry>, 'isLate'>[] = [{ names: [UNCHANGED], typed: entry, repair: 'correction' }];
  if (form.canBeRepeated) choices.push({ names: [REPEATED], typed: entry, repair: 'void' });
  for (const [field, mistype] of Object.entries(form.typos)) {
    const typed = mistype(entry, simulation);
    if (typed && !isEqual(typed, entry)) choices.push({ names: [`mistyped ${field}`], typed, repair: 'correction' });
  }
  const hasOtherDevice = simulation.devices.length > 1;
  if (hasOtherDevice && form.isRecognizable?.(entry))
    choices.push(...range(3).map(() => ({ names: [REPEATED_ELSEWHERE], typed: entry, repair: 'review' as const })));
  const isWrong = !form.isCheckedByApp?.(entry) && random.nextBoolean(mistakeRate * (1 - LATE_SHARE));
  let choice = isWrong ? random.pickElement(choices) : { names: [], typed: entry };
  if (hasOtherDevice && form.canBeRepeated && choice.repair === 'correction' && random.nextBoolean(0.3))
    choice = { ...choice, names: [...choice.names, CORRECTED_ELSEWHERE], repair: 'correctionOnTwoDevices' };
  const isLate = form.canBeLate && !form.isCheckedByApp?.(entry) && random.nextBoolean(mistakeRate * LATE_SHARE);
  const names = isLate ? [LATE, ...choice.names] : choice.names;
  for (const name of names) log.incrementCount(getCountedName(form, name));
  return { ...choice, names, isLate };
}
