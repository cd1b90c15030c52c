import { isolateLeftToRight } from '@retail/common/text';
import type { Party } from '@retail/core/domain';
import { searchParties, type PartySearch, type PartyWithBalances } from '@retail/core/services/parties';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { PagedList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/format/useFormat';
import { usePagedQuery } from '../../hooks/useServiceQuery';

function PartyBalances({ balances }: Pick<PartyWithBalances, 'balances'>): ReactElement {
  const { t } = useTranslation('parties');
  const { formatMoney } = useFormat();
  return (
    <Column align="flex-end">
      {balances.map(({ currency, amount }) => (
        <Text key={currency} variant="caption" color="secondaryText">
          {t(amount > 0 ? 'owesUs' : 'weOwe')}{' '}
          <Text bold color={amount > 0 ? 'text' : 'warning'}>
            {formatMoney(Math.abs(amount), currency)}
          </Text>
        </Text>
      ))}
    </Column>
  );
}

export function PartyList({
  search,
  onSelect,
}: {
  search: PartySearch;
  onSelect: (party: Party) => void;
}): ReactElement {
  const { t } = useTranslation(['parties', 'common']);
  const query = usePagedQuery(searchParties, search);
  return (
    <PagedList
      query={query}
      header={query.data?.[0]?.isNearMatch && <Text color="secondaryText">{t('common:nearMatches')}</Text>}
      getKey={({ party }) => party.id}
      renderRow={({ party, balances }) => (
        <ListRow
          title={party.name}
          boldTitle
          subtitle={t(`types.${party.type}`) + (party.phone && ` · ${isolateLeftToRight(party.phone)}`)}
          value={<PartyBalances balances={balances} />}
          onPress={() => onSelect(party)}
        />
      )}
      emptyState={
        search.searchText ? (
          <EmptyState icon="magnify" title={t('common:noResults')} />
        ) : (
          <EmptyState icon="account-group-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
        )
      }
    />
  );
}
