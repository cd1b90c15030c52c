import { getItemDetails, listItemMovements } from '@retail/core/services/items';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { PagedList } from '../../../components/VirtualList';
import { useFormat } from '../../../hooks/format/useFormat';
import { useItemFormat } from '../../../hooks/format/useItemFormat';
import { usePagedQuery, useServiceQuery } from '../../../hooks/useServiceQuery';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { MovementRow } from './MovementRow';

export function ItemMovementsScreen({ route }: ScreenProps<'ItemMovements'>): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const { formatQuantity } = useFormat();
  const { formatUnitBreakdown } = useItemFormat();
  const { itemId } = route.params;
  const [searchText, setSearchText] = useState('');
  const { data: details } = useServiceQuery(getItemDetails, itemId);

  return (
    <Screen title={t('detail.movementHistory')} scrolls={false}>
      <SearchInput placeholder={t('detail.movementSearch')} value={searchText} onChangeText={setSearchText} />
      <PagedList
        query={usePagedQuery(listItemMovements, { itemId, searchText })}
        getKey={({ key }) => key}
        renderRow={(movement) => <MovementRow movement={movement} isDetailed />}
        header={
          details && (
            <Card>
              <Text bold>{details.item.name}</Text>
              <Figure
                variant="headline"
                label={t('detail.totalStock')}
                value={formatQuantity(details.quantityThousandths)}
                unit={formatUnitBreakdown(details.item, details.quantityThousandths)}
              />
            </Card>
          )
        }
        emptyState={
          <EmptyState icon="swap-vertical" title={t(searchText === '' ? 'detail.noMovements' : 'common:noResults')} />
        }
      />
    </Screen>
  );
}
