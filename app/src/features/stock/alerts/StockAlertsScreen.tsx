import { getStockAlertCounts, VIEW_REORDER } from '@retail/core/services/stock';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchFilter } from '../../../components/BranchFilter';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { OptionSheet } from '../../../components/OptionSheet';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { useWarehouseOptions } from '../../../components/useOptions';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission, useSessionState } from '../../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../../navigation/screenDefinition';
import { ExpiryList, ShortageList, SlowMovingList } from './AlertLists';

const LIST_NAMES = ['shortages', 'nearExpiry', 'expired', 'slowMoving'] as const;

function ExpiredFooter(): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const navigation = useAppNavigation();
  const { device } = useSessionState();
  const options = useWarehouseOptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openWriteOff(expiredWarehouseId: string): void {
    navigation.navigate('WriteOff', { expiredWarehouseId });
  }

  return (
    <>
      <Button
        icon="package-variant-remove"
        label={t('alerts.writeOffAll')}
        onPress={() => (options.length > 1 ? setIsSheetOpen(true) : openWriteOff(device.warehouseId))}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('common:warehouse')}
          options={options}
          onSelect={openWriteOff}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function StockAlertsScreen({ navigation, route }: ScreenProps<'StockAlerts'>): ReactElement {
  const { t } = useTranslation('stock');
  const canManage = usePermission('stock.manage');
  const canReorder = usePermission(VIEW_REORDER);
  const isNarrow = useIsNarrowScreen();
  const [list, setList] = useState(route.params?.list ?? 'shortages');
  const [searchText, setSearchText] = useState('');
  const [branchId, setBranchId] = useState(route.params?.branchId);
  const { data: counts } = useServiceQuery(getStockAlertCounts, { branchId });

  function renderFooter(): ReactNode {
    if (list === 'expired' && canManage && counts?.expired) return <ExpiredFooter />;
    if (list !== 'shortages' || !canReorder) return null;
    return (
      <Button icon="truck-outline" label={t('operations.reorder')} onPress={() => navigation.navigate('Reorder')} />
    );
  }

  return (
    <Screen title={t('alerts.title')} scrolls={false} footer={renderFooter()}>
      <SearchInput placeholder={t('alerts.searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      <ChipGroup
        scrolls={!isNarrow}
        options={LIST_NAMES.map((value) => ({ value, label: t(`alerts.lists.${value}`) }))}
        value={list}
        onChange={setList}
      />
      {list !== 'slowMoving' && <BranchFilter value={branchId} onChange={setBranchId} />}
      {list === 'shortages' && <ShortageList searchText={searchText} branchId={branchId} />}
      {list === 'nearExpiry' && <ExpiryList status="nearExpiry" searchText={searchText} branchId={branchId} />}
      {list === 'expired' && <ExpiryList status="expired" searchText={searchText} branchId={branchId} />}
      {list === 'slowMoving' && <SlowMovingList searchText={searchText} />}
    </Screen>
  );
}
