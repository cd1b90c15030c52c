import { getLocalDateTime, getToday } from '@retail/core/domain';
import { getAccountPermission } from '@retail/core/services/documents';
import { getCashRegisterState, type CashRegisterState } from '@retail/core/services/shifts';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { usePlatform } from '../../hooks/usePlatform';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission, useSessionState } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';

function CashCard({ balances, isFirstFloat }: CashRegisterState): ReactElement {
  const { t } = useTranslation('home');
  const { formatAmount, formatMoney } = useFormat();
  const { device } = useSessionState();
  const navigation = useAppNavigation();
  const canViewAll = usePermission('documents.viewAll');
  const canViewLedger = usePermission(getAccountPermission('cashRegister'));
  const [baseBalance, ...foreignBalances] = balances;
  const amount = baseBalance?.amount ?? 0;
  const needsFirstFloat = isFirstFloat && amount < 0;

  function openCashDetails(): void {
    if (needsFirstFloat || !canViewAll || !canViewLedger) navigation.navigate('Shift');
    else
      navigation.navigate('DocumentList', {
        title: t('cash'),
        account: 'cashRegister',
        subledgerId: device.cashRegisterId,
      });
  }

  return (
    <Card onPress={openCashDetails} style={styles.card}>
      <Text variant="caption" color="secondaryText">
        {t('cash')}
      </Text>
      <Text variant="title" color={amount < 0 ? 'error' : 'text'} bold>
        {formatAmount(amount)}
      </Text>
      {foreignBalances
        .filter((balance) => balance.amount !== 0)
        .map((balance) => (
          <Text key={balance.currency} variant="label" bold>
            {formatMoney(balance.amount, balance.currency)}
          </Text>
        ))}
      {needsFirstFloat && (
        <Text variant="caption" color="warning">
          {t('enterFirstFloat')}
        </Text>
      )}
    </Card>
  );
}

function ShiftCard({ openShift }: CashRegisterState): ReactElement {
  const { t } = useTranslation(['home', 'shifts']);
  const { formatRelativeDate, formatTime } = useFormat();
  const { clock } = usePlatform();
  const { user } = useSessionState();
  const navigation = useAppNavigation();
  const canOperate = usePermission('shifts.operate');
  const cardProps = { onPress: () => navigation.navigate('Shift'), style: styles.card };

  if (!openShift) {
    return (
      <Card {...cardProps}>
        <Text variant="caption" color="secondaryText">
          {t('noShift')}
        </Text>
        <Text variant="title" color="primary" bold>
          {t(canOperate ? 'openShift' : 'viewShifts')}
        </Text>
      </Card>
    );
  }

  const { date } = getLocalDateTime(clock, openShift.postedAt);
  const notes = compact([
    date !== getToday(clock) && formatRelativeDate(date),
    openShift.userId !== user.id && openShift.userName,
  ]);
  return (
    <Card {...cardProps}>
      <Text variant="caption" color="secondaryText">
        {t('shiftOpen')}
      </Text>
      <Text variant="title" bold>
        {t('since', { time: formatTime(openShift.postedAt) })}
      </Text>
      {notes.map((note) => (
        <Text key={note} variant="caption" color="secondaryText" numberOfLines={1} style={styles.note}>
          {note}
        </Text>
      ))}
    </Card>
  );
}

export function CashRegisterCards(): ReactElement {
  return (
    <QueryView query={useServiceQuery(getCashRegisterState, undefined)}>
      {(state) => (
        <Row gap="md" align="stretch" wrap>
          {state.balances.length > 0 && <CashCard {...state} />}
          <ShiftCard {...state} />
        </Row>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  // Side by side, unless a long amount or large text needs the whole width.
  card: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', gap: 0 },
  // A long name is truncated instead of widening its card.
  note: { maxWidth: 108 },
});
