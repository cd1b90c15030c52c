import { getHomeSummary } from '@retail/core/services/home';
import { VIEW_SHIFTS } from '@retail/core/services/shifts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useLock, usePermission, useSessionState } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { BackupReminder } from '../backup/BackupReminder';
import { RevokedDeviceTasks } from '../shifts/RevokedDeviceTasks';
import { SyncIndicator } from '../sync/SyncIndicator';
import { AttentionList } from './AttentionList';
import { CashRegisterCards } from './CashRegisterCards';
import { FirstSteps } from './FirstSteps';
import { QuickActions } from './QuickActions';
import { OwnSalesCard, SalesCard } from './SalesCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation('home');
  const { settings } = useSessionState();
  const { lockApp } = useLock();
  const canSell = usePermission('sales.create');
  const canViewAll = usePermission('documents.viewAll');
  const canViewCash = usePermission(VIEW_SHIFTS);
  return (
    <Screen
      title={settings.businessName}
      actions={
        <>
          <SyncIndicator />
          <IconButton icon="lock-outline" label={t('lock')} onPress={lockApp} />
        </>
      }
      footer={
        canSell && <Button icon="cart-outline" label={t('newSale')} onPress={() => navigation.navigate('Sale')} />
      }
    >
      <QueryView query={useServiceQuery(getHomeSummary, undefined)}>
        {(summary) => (
          <>
            {!summary.hasSales && <FirstSteps hasItems={summary.hasItems} />}
            {canViewAll && <SalesCard {...summary} />}
            {!canViewAll && canSell && <OwnSalesCard />}
            {canViewCash && <CashRegisterCards />}
            <QuickActions />
            <RevokedDeviceTasks />
            <BackupReminder />
            <AttentionList />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
