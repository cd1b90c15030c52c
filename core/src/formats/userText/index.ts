import { isolateLeftToRight, removeDirectionMarks } from '@retail/common/text';

/** Any Arabic letter makes `text` right-to-left. Its first letter would misclassify a name such as `Panadol أقراص`. */
export function detectTextDirection(text: string): 'rtl' | 'ltr' {
  return /[\u0621-\u064A]/.test(text) ? 'rtl' : 'ltr';
}

/** Wraps each line of `text` in a bidirectional isolate, so that it cannot reorder the numbers around it. */
export function isolateUserText(text: string): string {
  return removeDirectionMarks(text).replace(/.+/g, (line) =>
    detectTextDirection(line) === 'rtl' ? `\u2067${line}\u2069` : isolateLeftToRight(line),
  );
}
