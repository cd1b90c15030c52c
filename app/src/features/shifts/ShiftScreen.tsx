import { getCashRegisterState, type OpenShiftSummary } from '@retail/core/services/shifts';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { OpenShiftForm } from './OpenShiftForm';
import { ShiftHistoryScreen } from './ShiftHistoryScreen';
import { ShiftReportView } from './ShiftReportScreen';

function OtherUserShift({ shift, actions }: { shift: OpenShiftSummary; actions: ReactNode }): ReactElement {
  const { t } = useTranslation('shifts');
  const { formatInstant } = useFormat();
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('title')}
      actions={actions}
      footer={
        <Button label={t('countAndClose')} onPress={() => navigation.navigate('CloseShift', { shiftId: shift.id })} />
      }
    >
      <EmptyState
        icon="account-clock-outline"
        tone="warning"
        title={t('otherUserTitle', { name: shift.userName })}
        message={t('otherUserMessage', { time: formatInstant(shift.postedAt) })}
      />
    </Screen>
  );
}

/** This device's shift: the form that opens one, or the one that is open. */
export function ShiftScreen({ navigation }: ScreenProps<'Shift'>): ReactElement {
  const { t } = useTranslation('shifts');
  const canOperate = usePermission('shifts.operate');
  const query = useServiceQuery(getCashRegisterState, undefined, { enabled: canOperate });
  if (!canOperate) return <ShiftHistoryScreen />;

  const actions = (
    <IconButton icon="history" label={t('history')} onPress={() => navigation.navigate('ShiftHistory')} />
  );
  return (
    <QueryScreen title={t('title')} query={query}>
      {({ openShift, ...state }) => {
        if (!openShift) return <OpenShiftForm {...state} actions={actions} />;
        if (!openShift.canView) return <OtherUserShift shift={openShift} actions={actions} />;
        return <ShiftReportView title={t('title')} shiftId={openShift.id} actions={actions} />;
      }}
    </QueryScreen>
  );
}
