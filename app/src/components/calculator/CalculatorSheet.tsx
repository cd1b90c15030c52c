import { formatDecimal } from '@retail/core/domain';
import { applyCalculatorKey, createCalculatorState, evaluateExpression } from '@retail/core/domain/calculator';
import { useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Calculator } from './Calculator';

interface CalculatorSheetProps {
  /** The number to start from. */
  initialText?: string;
  /** The result is rounded to this currency, which defaults to the base currency. */
  currency?: string;
  /** Called after `onDismiss`, with a non-negative decimal string. */
  onResult: (text: string) => void;
  onDismiss: () => void;
}

export function CalculatorSheet({ initialText, currency, onResult, onDismiss }: CalculatorSheetProps): ReactElement {
  const { t } = useTranslation('calculator');
  const { getCurrency } = useFormat();
  const [state, pressKey] = useReducer(applyCalculatorKey, initialText, createCalculatorState);
  const evaluation = evaluateExpression(state.operands, getCurrency(currency).decimals);
  const amount = 'value' in evaluation && !evaluation.value.startsWith('-') ? evaluation.value : '';

  return (
    <Sheet
      title={t('title')}
      onDismiss={onDismiss}
      footer={
        <Button
          label={amount ? t('insert', { amount: formatDecimal(amount) }) : t('notAnAmount')}
          disabled={!amount}
          onPress={() => {
            onDismiss();
            onResult(amount);
          }}
        />
      }
    >
      <Calculator state={state} onKeyPress={pressKey} />
    </Sheet>
  );
}
