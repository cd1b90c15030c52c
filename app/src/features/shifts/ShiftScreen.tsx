import { getCashRegisterState, type OpenShiftSummary } from '@retail/core/services/shifts';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useFormat } from '../../hooks/format/useFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission, useSessionState } from '../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { OpenShiftForm } from './OpenShiftForm';
import { ShiftHistoryScreen } from './ShiftHistoryScreen';
import { ShiftReportView } from './ShiftReportScreen';

/** An open shift whose report the user may not read: another user's, or their own before its blind count. */
function ShiftWithoutReport({ shift, actions }: { shift: OpenShiftSummary; actions: ReactNode }): ReactElement {
  const { t } = useTranslation('shifts');
  const { formatInstant } = useFormat();
  const navigation = useAppNavigation();
  const isOwnShift = useSessionState().user.id === shift.userId;
  const time = formatInstant(shift.postedAt);
  return (
    <Screen
      title={t('title')}
      actions={actions}
      footer={
        <Button label={t('countAndClose')} onPress={() => navigation.navigate('CloseShift', { shiftId: shift.id })} />
      }
    >
      {isOwnShift ? (
        <EmptyState icon="cash-register" title={t('ownShiftTitle')} message={t('ownShiftMessage', { time })}>
          <Button
            variant="text"
            label={t('allDocuments')}
            onPress={() => navigation.push('DocumentList', { title: t('allDocuments'), shiftId: shift.id })}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="account-clock-outline"
          tone="warning"
          title={t('otherUserTitle', { name: shift.userName })}
          message={t('otherUserMessage', { time })}
        />
      )}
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
        if (!openShift.canView) return <ShiftWithoutReport shift={openShift} actions={actions} />;
        return <ShiftReportView title={t('title')} shiftId={openShift.id} actions={actions} />;
      }}
    </QueryScreen>
  );
}
