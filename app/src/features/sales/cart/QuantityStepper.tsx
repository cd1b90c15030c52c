import { formatDecimal } from '@retail/core/domain';
import { canDecrement, stepCartLine, type CartLine } from '@retail/core/domain/sales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { usePreferences } from '../../../hooks/usePreferences';
import { useColors } from '../../../theme/useColors';
import { useCartStore } from './useCart';

export function QuantityStepper({ line }: { line: CartLine }): ReactElement {
  const { t } = useTranslation('sales');
  const colors = useColors();
  // Plus is on the right in both languages.
  const flexDirection = usePreferences().direction === 'rtl' ? 'row' : 'row-reverse';
  const store = useCartStore();
  const { name } = line.item;
  const removesLine = !canDecrement(line);
  return (
    <View style={[styles.stepper, { flexDirection, backgroundColor: colors.background }]}>
      <IconButton
        icon="plus"
        color="primary"
        label={t('line.increase', { name })}
        onPress={() => store.updateCart((cart) => stepCartLine(cart, line.key, 1))}
      />
      <Text bold align="center" style={styles.quantity}>
        {formatDecimal(line.quantity)}
      </Text>
      <IconButton
        icon={removesLine ? 'trash-can-outline' : 'minus'}
        color="primary"
        label={t(removesLine ? 'line.remove' : 'line.decrease', { name })}
        onPress={() => store.updateCart((cart) => stepCartLine(cart, line.key, -1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', borderRadius: 12 },
  quantity: { minWidth: 34, marginHorizontal: -6, pointerEvents: 'none' },
});
