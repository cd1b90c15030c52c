import { describe, expect, it } from 'vitest';
import { applyCalculatorKey, createCalculatorState, formatExpression } from './calculatorState';
import { evaluateExpression } from './evaluateExpression';

/** Each character is a key, and `<` is backspace. */
function pressKeys(keys: string, initialText = '') {
  return [...keys]
    .map((key) => (key === '<' ? 'backspace' : key))
    .reduce(applyCalculatorKey, createCalculatorState(initialText)).operands;
}

describe('evaluateExpression', () => {
  it.each([
    { keys: '', expected: '0' },
    { keys: '.1+.2', expected: '0.3' },
    { keys: '2+3×4', expected: '14' },
    { keys: '10−6÷2×3', expected: '1' },
    { keys: '1÷3×3', expected: '1' },
    { keys: '200+15%', expected: '230' },
    { keys: '100+100−10%', expected: '180' },
    { keys: '200×15%', expected: '30' },
    { keys: '50÷25%', expected: '200' },
    { keys: '50%', expected: '0.5' },
    { keys: '5.×', expected: '5' },
    { keys: '−5+2', expected: '-3' },
    { keys: '5−5', expected: '0' },
    { keys: '2+3=×4', expected: '20' },
    { keys: '10÷3=×3', expected: '10' },
    { keys: '10÷3==÷7=×21=', expected: '10' },
    { keys: '2÷3=%×300', expected: '2' },
    { keys: '10÷3=<<<<<<<<<×3', expected: '9.9' },
    { keys: '2+3=7', expected: '7' },
  ])('evaluates $keys to $expected', ({ keys, expected }) => {
    expect(evaluateExpression(pressKeys(keys))).toEqual({ value: expected });
  });

  it('rounds half up to the given decimals', () => {
    expect(evaluateExpression(pressKeys('1.25×5%'), 3)).toEqual({ value: '0.063' });
  });

  it('reports a division by zero', () => {
    expect(evaluateExpression(pressKeys('1÷0+5'))).toEqual({ error: 'divisionByZero' });
  });

  it('reports a result over the amount limit', () => {
    expect(evaluateExpression(pressKeys('99999999×99999999'))).toEqual({ error: 'resultTooLarge' });
  });
});

describe('applyCalculatorKey', () => {
  it.each([
    { keys: '1500×12−10%', expected: '1,500 × 12 − 10%' },
    { keys: '007', expected: '7' },
    { keys: '1.2.3', expected: '1.23' },
    { keys: '5+×2', expected: '5 × 2' },
    { keys: '12+3%<<<<', expected: '1' },
    { keys: '2−7=<', expected: '' },
  ])('shows $keys as $expected', ({ keys, expected }) => {
    expect(formatExpression(pressKeys(keys))).toBe(expected);
  });

  it('continues from an initial number in Arabic digits', () => {
    expect(formatExpression(pressKeys('×2', '٢٫٥'))).toBe('2.5 × 2');
  });
});
