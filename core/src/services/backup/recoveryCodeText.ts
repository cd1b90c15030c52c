import { normalizeDigits } from '@retail/common/text';
import { chunk } from 'es-toolkit';
import type { WebCrypto } from '../../platform';

// A recovery code is 18 random digits and two check digits, in five groups. Digits need no Latin keyboard.

const RANDOM_DIGIT_COUNT = 18;
const CODE_LENGTH = 20;
const GROUP_LENGTH = 4;
/** Fewer digits are more likely a password than a mistyped code. */
const MIN_MISTYPED_CODE_LENGTH = 16;

/** ISO 7064 MOD 97-10, as in an IBAN. */
function calculateCheckDigits(digits: string): string {
  const remainder = [...`${digits}00`].reduce((result, digit) => (result * 10 + Number(digit)) % 97, 0);
  return String(98 - remainder).padStart(2, '0');
}

function splitIntoGroups(digits: string): string[] {
  return chunk([...digits], GROUP_LENGTH).map((group) => group.join(''));
}

function hasValidCheckDigits(digits: string): boolean {
  return (
    digits.length === CODE_LENGTH &&
    calculateCheckDigits(digits.slice(0, RANDOM_DIGIT_COUNT)) === digits.slice(RANDOM_DIGIT_COUNT)
  );
}

/** Empty if `text` has anything but digits, separators and the letters that resemble 0 and 1. */
function extractDigits(text: string): string {
  const characters = normalizeDigits(text)
    .replace(/[\s\p{P}\p{Cf}ـ]/gu, '')
    .replace(/o/gi, '0')
    .replace(/[il]/gi, '1');
  return /^\d+$/.test(characters) ? characters : '';
}

export function generateRecoveryCode(crypto: WebCrypto): string {
  const digits = Array.from(crypto.getRandomValues(new Uint32Array(RANDOM_DIGIT_COUNT)), (value) => value % 10).join(
    '',
  );
  return splitIntoGroups(digits + calculateCheckDigits(digits)).join('-');
}

/** The valid codes that `text` can mean. Someone who writes from right to left may have reversed the groups. */
export function parseRecoveryCodes(text: string): string[] {
  const groups = splitIntoGroups(extractDigits(text));
  return [groups, [...groups].reverse()]
    .filter((candidate) => hasValidCheckDigits(candidate.join('')))
    .map((candidate) => candidate.join('-'));
}

export function isMistypedRecoveryCode(text: string): boolean {
  return extractDigits(text).length >= MIN_MISTYPED_CODE_LENGTH && parseRecoveryCodes(text).length === 0;
}
