import type { PricedCartLine } from '@retail/core/domain/sales';
import { isolateUserText } from '@retail/core/formats/userText';
import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge } from '../../../components/Badge';
import { GuardedPressable } from '../../../components/GuardedPressable';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/format/useFormat';
import { SPACING } from '../../../theme/tokens';
import { QuantityStepper } from './QuantityStepper';
import { StockBadges, type StockBadgesProps } from './StockBadges';

// Below this width or above this character count, the amount moves above the stepper to leave room for the name.
const MIN_INLINE_WIDTH = 350;
const MAX_INLINE_CHARACTER_COUNT = 10;

interface CartRowProps extends PricedCartLine, StockBadgesProps {
  currency: string;
  onEdit: (lineKey: number) => void;
}

function CartRowContent({ unitPrice, amount, currency, onEdit, ...stockProps }: CartRowProps): ReactElement {
  const { t } = useTranslation('sales');
  const { formatAmount, formatPrice } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const { line } = stockProps;
  const { item, unit, discount, chosenBatch } = line;
  const amountText = amount === null ? '—' : formatAmount(amount, currency);
  const isStacked =
    width / fontScale < MIN_INLINE_WIDTH || amountText.length + line.quantity.length > MAX_INLINE_CHARACTER_COUNT;

  return (
    <Row>
      <Touchable accessibilityHint={t('line.editHint')} onPress={() => onEdit(line.key)} style={styles.details}>
        <Text bold numberOfLines={3}>
          {item.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {`${isolateUserText(unit.name)} × ${formatPrice(unitPrice, currency)}`}
        </Text>
        {discount && (
          <Text variant="caption" color="primary">
            {t('line.discount', {
              amount: discount.kind === 'percent' ? `${discount.value}%` : formatPrice(discount.value, currency),
            })}
          </Text>
        )}
        {!!chosenBatch?.lotNumber && <Badge label={t('line.chosenLot', { lotNumber: chosenBatch.lotNumber })} />}
        {amount === null && <Badge tone="error" label={t('line.invalid')} />}
        {!item.isService && <StockBadges {...stockProps} />}
      </Touchable>
      {/* Extends the row's touch target to the quantity and the amount. Screen readers already have the one above. */}
      <GuardedPressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onEdit(line.key)}
        style={[styles.quantityAndAmount, isStacked && styles.stacked]}
      >
        <QuantityStepper line={line} />
        <Text bold align="end" style={styles.amount}>
          {amountText}
        </Text>
      </GuardedPressable>
    </Row>
  );
}

/** Compares props by value, since `itemLines` is a new array after every change to the cart. */
export const CartRow = memo(CartRowContent, isEqual);

const styles = StyleSheet.create({
  details: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingVertical: 10 },
  quantityAndAmount: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 0, paddingVertical: SPACING.sm },
  amount: { minWidth: 56 },
});
