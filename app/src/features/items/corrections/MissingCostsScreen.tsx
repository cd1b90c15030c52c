import { CORRECT_COSTS, listMissingCosts, type MissingCost } from '@retail/core/services/items';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { PagedList } from '../../../components/VirtualList';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { usePagedQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { CostSheet } from './CostSheet';

export function MissingCostsScreen({ route, navigation }: ScreenProps<'MissingCosts'>): ReactElement {
  const { t } = useTranslation(['itemCorrections', 'common']);
  const { formatStock } = useStockFormat();
  const canCorrect = usePermission(CORRECT_COSTS);
  const [searchText, setSearchText] = useState('');
  const [selectedItem, setSelectedItem] = useState<MissingCost | null>(null);
  const query = usePagedQuery(listMissingCosts, { ...route.params, searchText });

  function openItem(item: MissingCost): void {
    if (canCorrect) setSelectedItem(item);
    else navigation.navigate('ItemDetail', { itemId: item.itemId });
  }

  return (
    <Screen title={t('missing.title')} scrolls={false}>
      <SearchInput placeholder={t('common:search')} value={searchText} onChangeText={setSearchText} />
      <PagedList
        query={query}
        header={
          !!query.data?.length && (
            <Text variant="label" color="secondaryText">
              {t('missing.hint')}
            </Text>
          )
        }
        getKey={(item) => item.itemId}
        renderRow={(item) => (
          <ListRow
            title={item.itemName}
            boldTitle
            value={formatStock(item.quantityThousandths, item.unitName)}
            showsChevron
            onPress={() => openItem(item)}
          />
        )}
        emptyState={
          searchText === '' ? (
            <EmptyState icon="check-circle-outline" title={t('missing.emptyTitle')} />
          ) : (
            <EmptyState icon="magnify" title={t('common:noResults')} />
          )
        }
      />
      {selectedItem && <CostSheet item={selectedItem} isMissing onDismiss={() => setSelectedItem(null)} />}
    </Screen>
  );
}
