import { splitBetween } from '../textLayer/geometry';
import type { Character } from './decodeCharacters';

const INDIC_DIGIT = /[٠-٩]/;
const INDIC_NUMBER_CHARACTER = /^[٠-٩.,/-]$/;
const WESTERN_LOOKALIKES: Record<string, string> = { O: '0', o: '0', I: '1', l: '1' };
const MIN_PROBABILITY = 0.01;

/** Replaces the characters that cannot be in the number around them, such as the I of "٤٨I" or the O of "1O.50". */
export function preferDigits<Item extends Character>(characters: Item[]): Item[] {
  const words = splitBetween(characters, (previous, next) => previous.text === ' ' || next.text === ' ');
  return words.flatMap((word) => {
    const chooseText = word.some(({ text }) => INDIC_DIGIT.test(text)) ? chooseIndicText : chooseWesternText;
    return word.map((character, index) => {
      const [before, after] = [word.slice(0, index), word.slice(index + 1)].map(joinTexts);
      const text = chooseText(character, before ?? '', after ?? '');
      if (text === character.text) return character;
      const alternatives = [{ text: character.text, probability: character.confidence }, ...character.alternatives];
      return { ...character, text, alternatives };
    });
  });
}

function chooseIndicText({ text, alternatives }: Character, before: string, after: string): string {
  const isInside = /[٠-٩]$/.test(before) && /^[٠-٩]/.test(after);
  // The Arabic-Indic zero is a dot. A period is a separator only between two digits, and not inside a date.
  if (text === '.') {
    const isAtLetter = /\p{L}$/u.test(before) || /^\p{L}/u.test(after);
    return isAtLetter || (isInside && !/[-/]/.test(before + after)) ? text : '٠';
  }
  // The Arabic decimal separator is drawn like this letter.
  if (text === 'ر' && isInside) return ',';
  if (!/[a-z\d]/i.test(text)) return text;
  const digit = alternatives.find(
    (other) => INDIC_NUMBER_CHARACTER.test(other.text) && other.probability >= MIN_PROBABILITY,
  );
  return digit?.text ?? text;
}

function chooseWesternText({ text }: Character, before: string, after: string): string {
  const isInside = /\d[.,]?$/.test(before) && /^[.,]?\d/.test(after);
  const isInDecimal = /^\d+[.,]\d\d$/.test(`${before}0${after}`) && text !== 'l';
  return isInside || isInDecimal ? (WESTERN_LOOKALIKES[text] ?? text) : text;
}

function joinTexts(characters: Character[]): string {
  return characters.map(({ text }) => text).join('');
}
