import { formatDecimal, parseDecimalText } from '@retail/core/domain';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useCurrencyNames } from '../../hooks/format/useCurrencyNames';
import { useSessionState } from '../../hooks/useSession';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { CalculatorSheet } from '../calculator/CalculatorSheet';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useCurrencyOptions } from '../useOptions';
import { ChipField } from './ChoiceFields';
import type { FieldProps } from './fieldRegistry';
import { NumberField, type TextFieldProps } from './TextField';

/** `text` with thousands separators. Undefined unless it has at least six integer digits. */
function formatLongAmount(text: string): string | undefined {
  const result = parseDecimalText(text);
  return 'value' in result && /^\d{6}/.test(result.value) ? `= ${formatDecimal(result.value)}` : undefined;
}

/** An amount or a price in `currency`, which defaults to the base currency, with a calculator. */
export function AmountField<Values extends FieldValues>({
  currency,
  ...props
}: TextFieldProps<Values> & { currency?: string | null }): ReactElement {
  const { t } = useTranslation('calculator');
  const { baseCurrency } = useSessionState();
  const { getCurrencySymbol } = useCurrencyNames();
  const { field } = useController({ control: props.control, name: props.name });
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  const text: string = typeof field.value === 'string' ? field.value : '';
  const currencyCode = currency ?? baseCurrency.id;

  // The currency symbol is below the icon, not beside it, to leave room for the digits in a half-width field.
  const calculatorButton = (
    <Touchable
      aria-label={t('open')}
      accessibilityHint={props.label}
      disabled={props.editable === false || props.readOnly}
      style={styles.calculatorButton}
      onPress={() => {
        Keyboard.dismiss();
        setIsCalculatorOpen(true);
      }}
    >
      <Icon name="calculator-variant-outline" color="secondaryText" size={20} />
      <Text variant="footnote" color="secondaryText" numberOfLines={1}>
        {getCurrencySymbol(currencyCode)}
      </Text>
    </Touchable>
  );

  return (
    <>
      <NumberField trailing={calculatorButton} {...props} hint={formatLongAmount(text) ?? props.hint} />
      {isCalculatorOpen && (
        <CalculatorSheet
          initialText={text}
          currency={currencyCode}
          onResult={field.onChange}
          onDismiss={() => setIsCalculatorOpen(false)}
        />
      )}
    </>
  );
}

/** For the amount beside it. See also `SharedCurrencyField`. Renders nothing in a shop with one currency. */
export function CurrencyField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement | null {
  const options = useCurrencyOptions();
  return options.length > 1 ? <ChipField {...props} options={options} /> : null;
}

const styles = StyleSheet.create({
  calculatorButton: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginStart: -SPACING.md,
    marginEnd: -SPACING.xs,
    paddingTop: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
