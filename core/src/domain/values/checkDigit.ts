import { sum } from 'es-toolkit';

/** Appends the GS1 modulo-10 check digit. The weights alternate 3 and 1, starting from the last digit. */
export function appendCheckDigit(digits: string): string {
  const weightedSum = sum([...digits].reverse().map((digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1)));
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

export function hasValidCheckDigit(gtin: string): boolean {
  return /^\d+$/.test(gtin) && appendCheckDigit(gtin.slice(0, -1)) === gtin;
}
