import { foldSearchText } from '@retail/common/text';
import { intersection, range, uniq } from 'es-toolkit';

/** A name's words and numbers, without the Arabic definite article. `5kg` and `5 kg` give the same tokens. */
export function tokenizeName(name: string): string[] {
  const words = foldSearchText(name).match(/\p{L}+|\d+(\.\d+)?/gu) ?? [];
  return uniq(words.map((word) => word.replace(/^ال(?=.{2})/, '')));
}

function listTrigrams(name: string): string[] {
  return uniq(
    tokenizeName(name).flatMap((term) => range(term.length).map((index) => ` ${term} `.slice(index, index + 3))),
  );
}

/** The Dice coefficient of the names' trigrams, from 0 to 1. Word order does not matter. */
export function calculateNameSimilarity(a: string, b: string): number {
  const [trigramsOfA, trigramsOfB] = [listTrigrams(a), listTrigrams(b)];
  return (2 * intersection(trigramsOfA, trigramsOfB).length) / Math.max(1, trigramsOfA.length + trigramsOfB.length);
}
