import { isolateLeftToRight, removeDirectionMarks } from '@retail/common/text';

/** A name such as `Panadol أقراص` is Arabic, although its first letter is not. */
export function detectTextDirection(text: string): 'rtl' | 'ltr' {
  return /[\u0621-\u064A]/.test(text) ? 'rtl' : 'ltr';
}

/** Lets each line of a user's text run in its own direction, and keeps it from reordering the figures around it. */
export function isolateUserText(text: string): string {
  return removeDirectionMarks(text).replace(/.+/g, (line) =>
    detectTextDirection(line) === 'rtl' ? `\u2067${line}\u2069` : isolateLeftToRight(line),
  );
}
