import { isolateLeftToRight } from '@retail/common/text';
import type { AccountEntry } from '@retail/core/services/accounts';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/format/useFormat';
import { useDocumentName } from '../../documents';

interface EntryRowProps extends Partial<ListRowProps> {
  entry: AccountEntry;
  currency: string;
}

export function EntryRow({ entry, currency, children, ...props }: EntryRowProps): ReactElement {
  const { formatAmount, formatRelativeDate } = useFormat();
  const getDocumentName = useDocumentName();
  return (
    <ListRow
      title={getDocumentName(entry)}
      boldTitle
      value={formatAmount(entry.amount, currency)}
      valueColor={entry.amount > 0 ? 'primary' : 'text'}
      {...props}
    >
      {!!entry.title && (
        <Text variant="label" numberOfLines={1}>
          {entry.title}
        </Text>
      )}
      <Text variant="caption" color="secondaryText">
        {formatRelativeDate(entry.businessDate)}
        {!!entry.externalNumber && ` · ${isolateLeftToRight(entry.externalNumber)}`}
      </Text>
      {children}
    </ListRow>
  );
}
