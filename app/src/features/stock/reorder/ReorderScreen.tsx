import { normalizeSearchText } from '@retail/common/text';
import { REORDER_SALES_DAYS } from '@retail/core/domain';
import { listReorderSuggestions, type ReorderGroup } from '@retail/core/services/stock';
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
const PREVIEW_ITEM_COUNT = 3;

export function ReorderScreen(): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const [coverageDays, setCoverageDays] = useState(14);
  const [searchText, setSearchText] = useState('');
  const [selectedGroup, setSelectedGroup] = useState<ReorderGroup | null>(null);
  const query = useServiceQuery(listReorderSuggestions, { coverageDays }, { keepsPreviousData: true });
  const normalizedSearch = normalizeSearchText(searchText);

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
        rows={query.data?.filter((group) => group.searchText.includes(normalizedSearch)) ?? []}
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
        getKey={({ supplier }) => supplier?.id ?? ''}
        renderRow={(group) => (
          <ListRow
            title={group.supplier?.name ?? t('reorder.noSupplier')}
            boldTitle
            value={t('itemCount', { count: group.lines.length })}
            showsChevron
            onPress={() => setSelectedGroup(group)}
          >
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {group.lines
                .slice(0, PREVIEW_ITEM_COUNT)
                .map((line) => line.itemName)
                .join(' · ')}
            </Text>
          </ListRow>
        )}
        emptyState={<QueryView query={query}>{() => emptyState}</QueryView>}
      />
      {selectedGroup && <ReorderSheet group={selectedGroup} onDismiss={() => setSelectedGroup(null)} />}
    </Screen>
  );
}
