import { getToday } from '@retail/core/domain';
import type { Cart, PricedCartLine } from '@retail/core/domain/sales';
import { groupBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/States';
import { VirtualList } from '../../../components/VirtualList';
import { usePlatform } from '../../../hooks/usePlatform';
import { CartRow } from './CartRow';

interface CartListProps {
  cart: Cart;
  lines: readonly PricedCartLine[];
  header: ReactNode;
  /** Must keep its identity, or every row renders again. */
  onEditLine: (lineKey: number) => void;
}

/** Lists `lines` in reverse, so the last scan is visible without scrolling. */
export function CartList({ cart, lines, header, onEditLine }: CartListProps): ReactElement {
  const { t } = useTranslation('sales');
  const { clock } = usePlatform();
  const linesByItem = groupBy(cart.lines, (line) => line.item.id);
  const saleDate = cart.businessDate ?? getToday(clock);

  return (
    <VirtualList
      rows={[...lines].reverse()}
      getKey={({ line }) => String(line.key)}
      renderRow={(row) => (
        <CartRow
          {...row}
          itemLines={linesByItem[row.line.item.id] ?? []}
          currency={cart.currency}
          warehouseId={cart.warehouseId}
          saleDate={saleDate}
          onEdit={onEditLine}
        />
      )}
      header={header}
      emptyState={<EmptyState icon="cart-outline" title={t('empty.title')} message={t('empty.message')} />}
    />
  );
}
