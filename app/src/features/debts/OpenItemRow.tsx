import { isolateLeftToRight } from '@retail/common/text';
import type { OpenItem } from '@retail/core/domain/debts';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useFormat } from '../../hooks/format/useFormat';

interface OpenItemRowProps extends Pick<ListRowProps, 'icon' | 'isSelected' | 'showsChevron' | 'onPress'> {
  item: OpenItem;
  currency: string;
}

export function OpenItemRow({ item, currency, ...props }: OpenItemRowProps): ReactElement {
  const { formatDate, formatMoney } = useFormat();
  return (
    <ListRow
      title={isolateLeftToRight(item.documentNumber ?? '—')}
      boldTitle
      subtitle={formatDate(item.dueDate)}
      value={formatMoney(Math.abs(item.amount), currency)}
      {...props}
    />
  );
}
