import type { Cheque } from '@retail/core/domain/cheques';
import { listCheques, type ChequeRow, type ChequeSearch } from '@retail/core/services/cheques';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { PagedList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/format/useFormat';
import { usePagedQuery } from '../../hooks/useServiceQuery';
import { ChequeBadges } from './ChequeBadges';

function ChequeListRow({ cheque, status, endorseeName, onPress }: ChequeRow & { onPress: () => void }): ReactElement {
  const { t } = useTranslation('cheques');
  const { formatMoney } = useFormat();
  return (
    <ListRow
      title={cheque.party.name}
      boldTitle
      subtitle={`${t('name', { number: cheque.number })} · ${cheque.bankName}`}
      value={formatMoney(cheque.amount, cheque.currency)}
      valueCaption={t('due', { date: cheque.dueDate })}
      onPress={onPress}
    >
      {endorseeName ? (
        <Text variant="caption" color="primary">
          {t('endorsement.endorsee', { name: endorseeName })}
        </Text>
      ) : (
        <ChequeBadges cheque={cheque} status={status} />
      )}
    </ListRow>
  );
}

interface ChequeListProps {
  search: ChequeSearch;
  header?: ReactNode;
  onSelect: (cheque: Cheque) => void;
}

export function ChequeList({ search, header, onSelect }: ChequeListProps): ReactElement {
  const { t } = useTranslation(['cheques', 'common']);
  return (
    <PagedList
      query={usePagedQuery(listCheques, search)}
      header={header}
      getKey={({ cheque }) => cheque.id}
      renderRow={(row) => <ChequeListRow {...row} onPress={() => onSelect(row.cheque)} />}
      emptyState={
        search.searchText ? (
          <EmptyState icon="magnify" title={t('common:noResults')} />
        ) : (
          <EmptyState icon="checkbook" title={t('emptyTitle')} message={t('emptyMessage')} />
        )
      }
    />
  );
}
