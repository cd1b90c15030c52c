import { compact, isEqual } from 'es-toolkit';
import type { Form } from './form';
import type { Simulation } from './simulation';

const LATE = 'entered late';
const REPEATED = 'entered twice';
const UNCHANGED = 'corrected without a change';
/** The share of the mistake rate that goes to late papers. A late paper can have another mistake too. */
const LATE_SHARE = 0.4;

/** How the staff will handle one paper. */
export interface Mistakes<Entry> {
  names: string[];
  isLate: boolean;
  /** What is entered first. */
  typed: Entry;
  /** A correction follows the first entry. A void follows a second copy. */
  repair?: 'correction' | 'void';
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
  const isWrong = !form.isCheckedByApp?.(entry) && random.nextBoolean(mistakeRate * (1 - LATE_SHARE));
  const choice = isWrong ? random.pickElement(choices) : { names: [], typed: entry };
  const isLate = form.canBeLate && random.nextBoolean(mistakeRate * LATE_SHARE);
  const names = isLate ? [LATE, ...choice.names] : choice.names;
  for (const name of names) log.incrementCount(getCountedName(form, name));
  return { ...choice, names, isLate };
}
