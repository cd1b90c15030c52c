import { getToday } from '@retail/core/domain';
import type { Cart, PricedCartLine } from '@retail/core/domain/sales';
import { groupBy } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/States';
import { VirtualList } from '../../../components/VirtualList';
import { usePlatform } from '../../../platform/appPlatform';
import { CartRow } from './CartRow';
import { LineSheet } from './LineSheet';

interface CartListProps {
  cart: Cart;
  lines: readonly PricedCartLine[];
  header: ReactNode;
}

/** The most recent line is first, where the cashier sees each scan without scrolling. */
export function CartList({ cart, lines, header }: CartListProps): ReactElement {
  const { t } = useTranslation('sales');
  const { clock } = usePlatform();
  const [editedLineKey, setEditedLineKey] = useState<number | null>(null);
  const editedLine = cart.lines.find(({ key }) => key === editedLineKey);
  const linesByItem = groupBy(cart.lines, (line) => line.item.id);
  const saleDate = cart.businessDate ?? getToday(clock);

  return (
    <>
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
            onEdit={setEditedLineKey}
          />
        )}
        header={header}
        emptyState={<EmptyState icon="cart-outline" title={t('empty.title')} message={t('empty.message')} />}
      />
      {editedLine && <LineSheet cart={cart} line={editedLine} onDismiss={() => setEditedLineKey(null)} />}
    </>
  );
}
