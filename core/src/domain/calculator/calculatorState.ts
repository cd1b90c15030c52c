import { formatDecimal, parseDecimalText } from '../values';
import { calculateExactValue, evaluateExpression, type Operand, type Operator } from './evaluateExpression';

type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '000' | '.';
export type CalculatorKey = DigitKey | Operator | '%' | '=' | 'backspace' | 'clear';

export interface CalculatorState {
  /** Never empty. The last operand is the one being typed. */
  operands: Operand[];
  /** True after `=`: a digit then starts a new expression, and an operator continues from the result. */
  isResult: boolean;
}

const MAX_OPERAND_LENGTH = 15;
const EMPTY_OPERAND: Operand = { operator: '+', digits: '', isPercent: false };
const EMPTY_STATE: CalculatorState = { operands: [EMPTY_OPERAND], isResult: false };

function createResultState(digits: string, exactValue?: Operand['exactValue']): CalculatorState {
  return { operands: [{ ...EMPTY_OPERAND, digits, exactValue }], isResult: true };
}

/** Starts from `initialText` if it is a number. */
export function createCalculatorState(initialText = ''): CalculatorState {
  const result = parseDecimalText(initialText);
  return 'value' in result ? createResultState(result.value) : EMPTY_STATE;
}

function appendDigit(digits: string, key: DigitKey): string {
  if (key === '.') return digits.includes('.') ? digits : `${digits || '0'}.`;
  const appended = (digits + key).replace(/^0+(?=\d)/, '');
  return appended.length > MAX_OPERAND_LENGTH ? digits : appended;
}

/** Editing a result's digits makes them its value. */
function replaceDigits(operand: Operand, digits: string): Operand {
  return { ...operand, digits, exactValue: undefined };
}

/** The operands that replace `last` when `key` is pressed. */
function editLastOperand(last: Operand, key: Exclude<CalculatorKey, '=' | 'clear'>, isFirst: boolean): Operand[] {
  switch (key) {
    case '+':
    case '−':
    case '×':
    case '÷':
      if (last.digits === '' && !isFirst) return [{ ...last, operator: key }];
      return [
        { ...last, digits: last.digits || '0' },
        { ...EMPTY_OPERAND, operator: key },
      ];
    case '%':
      return [{ ...last, isPercent: last.digits !== '' }];
    case 'backspace':
      if (last.isPercent) return [{ ...last, isPercent: false }];
      if (last.digits === '' && !isFirst) return [];
      return [replaceDigits(last, last.digits.replace(/-?.$/, ''))];
    default:
      return [last.isPercent ? last : replaceDigits(last, appendDigit(last.digits, key))];
  }
}

export function applyCalculatorKey(state: CalculatorState, key: CalculatorKey): CalculatorState {
  if (key === 'clear') return EMPTY_STATE;
  if (key === '=') {
    const evaluation = evaluateExpression(state.operands);
    return 'value' in evaluation ? createResultState(evaluation.value, calculateExactValue(state.operands)) : state;
  }
  const { operands } = state.isResult && /^[\d.]/.test(key) ? EMPTY_STATE : state;
  const edited = editLastOperand(operands.at(-1) ?? EMPTY_OPERAND, key, operands.length === 1);
  return { operands: [...operands.slice(0, -1), ...edited], isResult: false };
}

/** `1,500 × 12 − 10%` */
export function formatExpression(operands: readonly Operand[]): string {
  return operands
    .flatMap(({ operator, digits, isPercent }) => [operator, formatDecimal(digits) + (isPercent ? '%' : '')])
    .slice(1)
    .join(' ')
    .trim();
}
