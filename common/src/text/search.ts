import { uniq } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { normalizeSearchText } from './normalization';

const MAX_TERM_COUNT = 10;
/** Iraqi and Gulf spellings use the first letters, and most keyboards have only the second. */
const KEYBOARD_LETTERS: Record<string, string> = { گ: 'ك', چ: 'ج', پ: 'ب', ڤ: 'ف', ژ: 'ز' };
const PHONE_NUMBER = /^\+?[\d ()-]+$/;
/** The last digits of a number are the same in its national (07701234567) and international (+9647701234567) form. */
const SUBSCRIBER_DIGIT_COUNT = 8;
/** The leading zero that a national phone number has and its international form lacks. */
const TRUNK_PREFIX = /^0(?=\d{3})/;
const COMPOUND_NAME = /^(عبد|ابو)(.{2,})$|^(.{2,})(الله|الدين)$/;
const DEFINITE_ARTICLE = /^ال(?!له$)(?=.{2})/;
const MIN_NEAR_TERM_LENGTH = 4;

/** The form of a text that searches compare. Unlike `normalizeSearchText`, it is never part of a stored ID. */
export function foldSearchText(text: string): string {
  return normalizeSearchText(text).replace(/[گچپڤژ]/g, (letter) => KEYBOARD_LETTERS[letter] ?? letter);
}

function splitWord(word: string): string[] {
  const parts = word.split(/(?<=\d)(?=\p{L})|(?<=\p{L})(?=\d)/u);
  return parts.flatMap((part) => COMPOUND_NAME.exec(part)?.slice(1).filter(Boolean) ?? part);
}

/**
 * The strings that a matching text contains, in any order. Each is part of a typed word, so a text that contains the typed
 * words always matches.
 */
export function listSearchTerms(searchText: string): string[] {
  const text = foldSearchText(searchText);
  const digits = text.replace(/\D/g, '');
  const isWholePhoneNumber = PHONE_NUMBER.test(text) && /^(\+|0)/.test(text) && digits.length > SUBSCRIBER_DIGIT_COUNT;
  if (isWholePhoneNumber) return [digits.slice(-SUBSCRIBER_DIGIT_COUNT)];
  const words = text.split(' ', MAX_TERM_COUNT).filter(Boolean).flatMap(splitWord);
  return uniq(words.map((word) => word.replace(DEFINITE_ARTICLE, '').replace(TRUNK_PREFIX, '')));
}

/** `foldedText` is a result of `foldSearchText`. */
export function hasSearchTerms(foldedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => foldedText.includes(term));
}

export function createSearchMatcher(searchText: string): (text: string) => boolean {
  const terms = listSearchTerms(searchText);
  return (text) => hasSearchTerms(foldSearchText(text), terms);
}

/** True if `term` is a word that is long enough to be recognized with a typing error. */
export function allowsTypingError(term: string): boolean {
  return term.length >= MIN_NEAR_TERM_LENGTH && !/\d/.test(term);
}

function isSwapOf(term: string, text: string): boolean {
  return distance(term, text) === 2 && [...term].sort().join() === [...text].sort().join();
}

/** True if each of `terms` is in `foldedText`, or starts one of its words but for one wrong letter or two swapped ones. */
export function isNearMatch(foldedText: string, terms: readonly string[]): boolean {
  const words = foldedText.split(' ').map((word) => word.replace(DEFINITE_ARTICLE, ''));
  const isNearWord = (term: string, word: string): boolean =>
    [-1, 0, 1].some((offset) => distance(term, word.slice(0, term.length + offset)) <= 1) ||
    isSwapOf(term, word.slice(0, term.length));
  return terms.every(
    (term) => foldedText.includes(term) || (allowsTypingError(term) && words.some((word) => isNearWord(term, word))),
  );
}
