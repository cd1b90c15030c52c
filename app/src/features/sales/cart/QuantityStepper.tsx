import { formatDecimal } from '@retail/core/domain';
import { canDecrementQuantity, stepCartLine, type CartLine } from '@retail/core/domain/sales';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useColors } from '../../../theme/useColors';
import { useCartStore } from './useCart';

export function QuantityStepper({ line }: { line: CartLine }): ReactElement {
  const colors = useColors();
  const store = useCartStore();
  return (
    <Stepper
      itemName={line.item.name}
      removesLine={!canDecrementQuantity(line)}
      onStep={(step) => store.updateCart((cart) => stepCartLine(cart, line.key, step))}
      style={{ borderRadius: 12, backgroundColor: colors.background }}
    >
      <Text bold align="center" style={styles.quantity}>
        {formatDecimal(line.quantity)}
      </Text>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  quantity: { minWidth: 34, marginHorizontal: -6, pointerEvents: 'none' },
});
