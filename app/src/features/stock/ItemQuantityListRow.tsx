import type { ItemQuantityRow } from '@retail/core/services/stock';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useFormat } from '../../hooks/format/useFormat';
import { useAppNavigation } from '../../navigation/screenDefinition';

interface ItemQuantityListRowProps extends Partial<ListRowProps> {
  row: Omit<ItemQuantityRow, 'searchText'>;
}

/** An item's name and a quantity of its base unit. Opens the item unless `onPress` is given. */
export function ItemQuantityListRow({ row, onPress, ...props }: ItemQuantityListRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatQuantity } = useFormat();
  return (
    <ListRow
      title={row.itemName}
      boldTitle
      value={formatQuantity(row.quantityThousandths)}
      valueCaption={row.unitName}
      onPress={onPress ?? (() => navigation.navigate('ItemDetail', { itemId: row.itemId }))}
      {...props}
    />
  );
}
