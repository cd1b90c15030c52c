import type { OpenItem } from '@retail/core/domain/debts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { isolateLeftToRight } from '../../../i18n/bidirectionalText';
import { useFormat } from '../../../i18n/useFormat';

interface OpenItemRowProps extends Pick<ListRowProps, 'icon' | 'showsChevron' | 'onPress'> {
  item: OpenItem;
  currency: string;
}

export function OpenItemRow({ item, currency, ...props }: OpenItemRowProps): ReactElement {
  const { t } = useTranslation('debts');
  const { formatMoney } = useFormat();
  return (
    <ListRow
      title={isolateLeftToRight(item.documentNumber ?? '—')}
      boldTitle
      subtitle={t('voucher.due', { date: item.dueDate })}
      value={formatMoney(Math.abs(item.amount), currency)}
      {...props}
    />
  );
}
