import { isolateLeftToRight } from '@retail/common/text';
import { formatDecimal } from '@retail/core/domain';
import {
  evaluateExpression,
  formatExpression,
  type CalculatorKey,
  type CalculatorState,
} from '@retail/core/domain/calculator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/usePreferences';
import { TEXT_VARIANTS } from '../../theme/tokens';
import { Card } from '../Card';
import { Figure } from '../Figure';
import { Icon } from '../Icon';
import { KeypadKey, KeypadRow } from '../Keypad';
import { Column } from '../Layout';
import { Text } from '../Text';

const KEY_ROWS: CalculatorKey[][] = [
  ['clear', 'backspace', '%', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['000', '0', '.', '='],
];

const FUNCTION_KEYS = {
  clear: { name: 'clear', icon: 'alpha-c' },
  backspace: { name: 'backspace', icon: 'backspace-outline' },
  '%': { name: 'percent', icon: 'percent-outline' },
  '÷': { name: 'divide', icon: 'division' },
  '×': { name: 'multiply', icon: 'close' },
  '−': { name: 'subtract', icon: 'minus' },
  '+': { name: 'add', icon: 'plus' },
  '=': { name: 'equals', icon: 'equal' },
} as const;

function isFunctionKey(key: CalculatorKey): key is keyof typeof FUNCTION_KEYS {
  return key in FUNCTION_KEYS;
}

function toDisplayText(text: string): string {
  return isolateLeftToRight(text.replace('-', '−'));
}

function CalculatorDisplay({ operands, isResult }: CalculatorState): ReactElement {
  const { t } = useTranslation('calculator');
  const evaluation = evaluateExpression(operands);
  // Numbers are on the right in both languages.
  const alignItems = usePreferences().direction === 'rtl' ? 'flex-start' : 'flex-end';
  return (
    <Card style={{ alignItems }}>
      <Text variant="subtitle" color="secondaryText" style={{ minHeight: TEXT_VARIANTS.subtitle.lineHeight }}>
        {!isResult && toDisplayText(formatExpression(operands))}
      </Text>
      <Column aria-live="polite" justify="center" style={{ minHeight: TEXT_VARIANTS.display.lineHeight }}>
        {'value' in evaluation ? (
          <Figure value={toDisplayText(formatDecimal(evaluation.value))} />
        ) : (
          <Text color="error">{t(evaluation.error)}</Text>
        )}
      </Column>
    </Card>
  );
}

export function Calculator({
  state,
  onKeyPress,
}: {
  state: CalculatorState;
  onKeyPress: (key: CalculatorKey) => void;
}): ReactElement {
  const { t } = useTranslation('calculator');

  function renderKey(key: CalculatorKey): ReactElement {
    if (!isFunctionKey(key)) return <KeypadKey key={key} label={key} onPress={() => onKeyPress(key)} />;
    const { name, icon } = FUNCTION_KEYS[key];
    return (
      <KeypadKey key={key} label={t(`keys.${name}`)} onPress={() => onKeyPress(key)}>
        {key === 'clear' ? <Icon name={icon} color="error" size={40} /> : <Icon name={icon} color="primary" />}
      </KeypadKey>
    );
  }

  return (
    <Column gap="sm">
      <CalculatorDisplay {...state} />
      {KEY_ROWS.map((keys) => (
        <KeypadRow key={keys[0]}>{keys.map(renderKey)}</KeypadRow>
      ))}
    </Column>
  );
}
