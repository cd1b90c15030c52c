import { applyCalculatorKey, createCalculatorState } from '@retail/core/domain/calculator';
import { useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Calculator } from '../../components/calculator/Calculator';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';

export function CalculatorScreen(): ReactElement {
  const { t } = useTranslation('calculator');
  const [state, pressKey] = useReducer(applyCalculatorKey, '', createCalculatorState);
  return (
    <Screen title={t('title')}>
      <Column grow justify="flex-end">
        <Calculator state={state} onKeyPress={pressKey} />
      </Column>
    </Screen>
  );
}
