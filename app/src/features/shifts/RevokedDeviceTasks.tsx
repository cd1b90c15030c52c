import { toMajorUnits } from '@retail/core/domain';
import { listRevokedDeviceCash, listRevokedDeviceShifts } from '@retail/core/services/shifts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useFormat } from '../../hooks/format/useFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** The open shifts of revoked devices. Once there are none, their cash balances to transfer. */
function useRevokedDeviceRows(): (ListRowProps & { id: string })[] {
  const { t } = useTranslation('shifts', { keyPrefix: 'revokedDevice' });
  const { formatMoney, getCurrency } = useFormat();
  const navigation = useAppNavigation();
  const canApprove = usePermission(listRevokedDeviceShifts.permission);
  const canOperate = usePermission('shifts.operate');
  const canTransfer = usePermission(listRevokedDeviceCash.permission);
  const { data: shifts = [] } = useServiceQuery(listRevokedDeviceShifts, undefined, {
    enabled: canApprove && canOperate,
  });
  const { data: balances = [] } = useServiceQuery(listRevokedDeviceCash, undefined, { enabled: canTransfer });

  if (shifts.length > 0) {
    return shifts.map(({ id, userName }) => ({
      id,
      icon: 'cash-register',
      iconColor: 'warning',
      title: t('shift', { name: userName }),
      subtitle: t('shiftHint'),
      showsChevron: true,
      onPress: () => navigation.navigate('CloseShift', { shiftId: id }),
    }));
  }
  return balances.map(({ deviceCode, cashRegisterId, amount, currency }) => ({
    id: `${cashRegisterId}:${currency}`,
    icon: 'bank-transfer',
    iconColor: 'warning',
    title: t('cash', { deviceCode }),
    subtitle: t('cashHint', { amount: formatMoney(amount, currency) }),
    showsChevron: true,
    onPress: () =>
      navigation.navigate('MoneyTransfer', {
        sourceAccountId: cashRegisterId,
        currency,
        amount: toMajorUnits(amount, getCurrency(currency)),
      }),
  }));
}

/** Renders nothing when no revoked device has an open shift or cash. */
export function RevokedDeviceTasks(): ReactElement | null {
  const rows = useRevokedDeviceRows();
  if (rows.length === 0) return null;
  return (
    <CardList>
      {rows.map(({ id, ...row }) => (
        <ListRow key={id} {...row} />
      ))}
    </CardList>
  );
}
