import { ALL_DATES, getCashDifference } from '@retail/core/domain';
import { listRevokedDeviceShifts, listShifts, type Shift } from '@retail/core/services/shifts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PeriodPicker } from '../../components/PeriodPicker';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/States';
import { PagedList } from '../../components/VirtualList';
import { usePagedQuery, useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { isolateLeftToRight } from '../../i18n/bidirectionalText';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { describeDifference } from './DifferenceRow';

function ShiftBadges({ closing }: Pick<Shift, 'closing'>): ReactElement {
  const { t } = useTranslation('shifts');
  const { formatMoney } = useFormat();
  if (!closing) return <Badge tone="warning" label={t('stillOpen')} />;
  const unbalancedCounts = closing.counts.filter((count) => getCashDifference(count) !== 0);
  if (unbalancedCounts.length === 0) return <Badge label={t('balanced')} />;
  return (
    <Row gap="xs" wrap>
      {unbalancedCounts.map((count) => {
        const difference = getCashDifference(count);
        const { textKey, tone } = describeDifference(difference);
        return (
          <Badge
            key={count.currency}
            tone={tone}
            label={`${t(textKey)} ${formatMoney(Math.abs(difference), count.currency)}`}
          />
        );
      })}
    </Row>
  );
}

interface ShiftRowProps extends Pick<Shift, 'closing'> {
  opening: Pick<Shift['opening'], 'id' | 'number' | 'userName' | 'postedAt'>;
}

function ShiftRow({ opening, closing }: ShiftRowProps): ReactElement {
  const { t } = useTranslation('shifts');
  const { formatAmount, formatInstant } = useFormat();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={opening.userName}
      boldTitle
      subtitle={`${formatInstant(opening.postedAt)} · ${isolateLeftToRight(opening.number ?? '')}`}
      value={closing ? formatAmount(closing.report.sales.total) : undefined}
      valueCaption={t('sales.title')}
      onPress={() => navigation.navigate('ShiftReport', { shiftId: opening.id })}
    >
      <ShiftBadges closing={closing} />
    </ListRow>
  );
}

export function ShiftHistoryScreen(): ReactElement {
  const { t } = useTranslation('shifts');
  const navigation = useAppNavigation();
  const canOperate = usePermission('shifts.operate');
  const [range, setRange] = useState(ALL_DATES);
  const { data: revokedDeviceShifts = [] } = useServiceQuery(listRevokedDeviceShifts, undefined, {
    enabled: usePermission('overrides.approve'),
  });
  return (
    <Screen title={t('history')} scrolls={false}>
      <PeriodPicker value={range} onChange={setRange} allowsAllDates />
      <PagedList
        query={usePagedQuery(listShifts, { range })}
        getKey={({ opening }) => opening.id}
        renderRow={(shift) => <ShiftRow {...shift} />}
        header={
          revokedDeviceShifts.length > 0 && (
            <Section title={t('revokedDeviceShifts')}>
              <CardList>
                {revokedDeviceShifts.map((opening) => (
                  <ShiftRow key={opening.id} opening={opening} closing={null} />
                ))}
              </CardList>
            </Section>
          )
        }
        emptyState={
          <EmptyState icon="cash-register" title={t('emptyTitle')} message={t('emptyMessage')}>
            {canOperate && <Button variant="tonal" label={t('goToShift')} onPress={() => navigation.popTo('Shift')} />}
          </EmptyState>
        }
      />
    </Screen>
  );
}
