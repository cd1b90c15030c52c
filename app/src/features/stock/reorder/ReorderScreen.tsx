import { hasSearchTerms, listSearchTerms } from '@retail/common/text';
import { REORDER_SALES_DAYS } from '@retail/core/domain';
import { listReorderSuggestions, type ReorderSuggestion } from '@retail/core/services/stock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/Chip';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { VirtualList } from '../../../components/VirtualList';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { ReorderSheet } from './ReorderSheet';

const COVERAGE_DAY_OPTIONS = [7, 14, 30, 60];

export function ReorderScreen(): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const [coverageDays, setCoverageDays] = useState(14);
  const [searchText, setSearchText] = useState('');
  const [selectedSuggestion, setSelectedSuggestion] = useState<ReorderSuggestion | null>(null);
  const query = useServiceQuery(listReorderSuggestions, { coverageDays }, { keepsPreviousData: true });
  const terms = listSearchTerms(searchText);

  const emptyState =
    searchText === '' ? (
      <EmptyState icon="check-circle-outline" title={t('reorder.emptyTitle')} message={t('reorder.emptyMessage')} />
    ) : (
      <EmptyState icon="magnify" title={t('common:noResults')} />
    );

  return (
    <Screen title={t('operations.reorder')} scrolls={false}>
      <SearchInput placeholder={t('reorder.searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      <VirtualList
        rows={query.data?.filter((suggestion) => hasSearchTerms(suggestion.searchText, terms)) ?? []}
        header={
          <FieldFrame
            label={t('reorder.coverage')}
            hint={t('reorder.basis', { period: t('dayCount', { count: REORDER_SALES_DAYS }) })}
          >
            <ChipGroup
              scrolls
              options={COVERAGE_DAY_OPTIONS.map((count) => ({ value: count, label: t('dayCount', { count }) }))}
              value={coverageDays}
              onChange={setCoverageDays}
            />
          </FieldFrame>
        }
        getKey={({ supplierId }) => supplierId ?? ''}
        renderRow={(suggestion) => (
          <ListRow
            title={suggestion.supplierName ?? t('reorder.noSupplier')}
            boldTitle
            value={t('itemCount', { count: suggestion.itemCount })}
            showsChevron
            onPress={() => setSelectedSuggestion(suggestion)}
          >
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {suggestion.preview}
            </Text>
          </ListRow>
        )}
        emptyState={<QueryView query={query}>{() => emptyState}</QueryView>}
      />
      {selectedSuggestion && (
        <ReorderSheet
          suggestion={selectedSuggestion}
          coverageDays={coverageDays}
          onDismiss={() => setSelectedSuggestion(null)}
        />
      )}
    </Screen>
  );
}
