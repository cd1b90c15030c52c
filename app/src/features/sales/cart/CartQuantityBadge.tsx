import { formatDecimal } from '@retail/core/domain';
import { getCartBaseQuantity } from '@retail/core/domain/sales';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { useCartStore } from './useCart';

/** How much of an item the cart holds, in the corner of the item's tile. It renders only when that changes. */
export function CartQuantityBadge({ itemId }: { itemId: string }): ReactElement | null {
  const colors = useColors();
  const quantity = useStore(useCartStore().state, ({ cart }) => getCartBaseQuantity(cart, itemId));
  if (quantity === '0') return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary }]}>
      <Text variant="label" color="onPrimary" align="center" bold>
        {formatDecimal(quantity)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    end: SPACING.xs,
    bottom: SPACING.xs,
    minWidth: 26,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 10,
  },
});
