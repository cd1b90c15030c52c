import { useIsFocused } from '@react-navigation/native';
import { getHomeSummary, type HomeSummary } from '@retail/core/services/home';
import { VIEW_SHIFTS } from '@retail/core/services/shifts';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchFilter } from '../../components/BranchFilter';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ArchivedYearContext } from '../../hooks/useInitialRange';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useLock, usePermission, useSessionState } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { BackupReminder, RestoreTasks, useArchive } from '../backup';
import { HiddenScannerInput } from '../scanning';
import { RevokedDeviceTasks } from '../shifts';
import { IncomingTransfersNotice } from '../stock';
import { BranchReminders, RestoreReviewNotice, SyncIndicator } from '../sync';
import { ArchivedYearCard } from './ArchivedYearCard';
import { AttentionList } from './AttentionList';
import { BranchCashCard } from './BranchCashCard';
import { CashRegisterCards } from './CashRegisterCards';
import { FirstSteps } from './FirstSteps';
import { QuickActions } from './QuickActions';
import { OwnSalesCard, SalesCard } from './SalesCard';

interface HomeContentProps {
  summary: HomeSummary;
  branchId: string | undefined;
  onChangeBranch: (branchId: string | undefined) => void;
}

/** Sales and cash, then actions and alerts. A tablet shows them in two columns. */
function HomeContent({ summary, branchId, onChangeBranch }: HomeContentProps): ReactElement {
  const isTablet = useIsTablet();
  const { isArchiveOpen } = useArchive();
  const canSell = usePermission('sales.create');
  const canViewAll = usePermission('documents.viewAll');
  const canViewCash = usePermission(VIEW_SHIFTS);
  const { warehouseId } = useSessionState().device;
  const isOwnBranch = branchId === undefined || branchId === warehouseId;
  const archivedYear = use(ArchivedYearContext);
  if (archivedYear) return <ArchivedYearCard year={archivedYear} />;
  return (
    <>
      {!isArchiveOpen && <RestoreTasks />}
      {!isArchiveOpen && <RestoreReviewNotice />}
      {!isArchiveOpen && <IncomingTransfersNotice />}
      {canViewAll && <BranchFilter value={branchId} onChange={onChangeBranch} />}
      {!summary.hasSales && !isArchiveOpen && <FirstSteps hasItems={summary.hasItems} />}
      <Column gap="md" style={isTablet && { flexDirection: 'row' }}>
        {(canViewAll || canSell || canViewCash) && (
          <Column gap="md" grow={isTablet}>
            {canViewAll && <SalesCard {...summary} branchId={branchId} />}
            {canViewAll && <BranchCashCard branchId={branchId} />}
            {!canViewAll && canSell && <OwnSalesCard />}
            {canViewCash && isOwnBranch && <CashRegisterCards />}
          </Column>
        )}
        <Column gap="md" grow={isTablet}>
          {!isArchiveOpen && <QuickActions />}
          {!isArchiveOpen && <RevokedDeviceTasks />}
          {!isArchiveOpen && <BranchReminders />}
          <BackupReminder />
          <AttentionList branchId={branchId} />
        </Column>
      </Column>
    </>
  );
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation('home');
  const { settings } = useSessionState();
  const { lockApp } = useLock();
  const { isArchiveOpen } = useArchive();
  const canSell = usePermission('sales.create');
  const [branchId, setBranchId] = useState<string>();
  const summaryQuery = useServiceQuery(getHomeSummary, { branchId }, { keepsPreviousData: true });
  const acceptsScans = useIsFocused() && canSell && !isArchiveOpen;
  const saleButton = canSell && (
    <Button icon="cart-outline" label={t('newSale')} onPress={() => navigation.navigate('Sale')} />
  );
  const reportsButton = usePermission('reports.view') && (
    <Button icon="chart-box-outline" label={t('actions.reports')} onPress={() => navigation.navigate('Reports')} />
  );
  return (
    <Screen
      title={settings.businessName}
      isWide={useIsTablet()}
      actions={
        <>
          <SyncIndicator />
          <IconButton icon="lock-outline" label={t('lock')} onPress={lockApp} />
        </>
      }
      footer={isArchiveOpen ? reportsButton : saleButton}
    >
      <QueryView query={summaryQuery}>
        {(summary) => <HomeContent summary={summary} branchId={branchId} onChangeBranch={setBranchId} />}
      </QueryView>
      {acceptsScans && <HiddenScannerInput onScan={(scannedText) => navigation.navigate('Sale', { scannedText })} />}
    </Screen>
  );
}
