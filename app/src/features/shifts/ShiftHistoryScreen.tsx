import { isolateLeftToRight } from '@retail/common/text';
import { ALL_DATES, listBlindCounts, listChangedCounts } from '@retail/core/domain';
import { listShifts, VIEW_EXPECTED_CASH, type Shift } from '@retail/core/services/shifts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PeriodPicker } from '../../components/PeriodPicker';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { PagedList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/format/useFormat';
import { usePagedQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { RevokedDeviceTasks } from './RevokedDeviceTasks';
import { useCountResults } from './useCountResults';

function ShiftBadges({ closing, restatedCounts }: Omit<Shift, 'opening'>): ReactElement {
  const { t } = useTranslation('shifts');
  const listResults = useCountResults();
  if (!closing) return <Badge tone="warning" label={t('stillOpen')} />;
  const isRecounted = closing.counts.some((count) => listChangedCounts(listBlindCounts(closing), count).length > 0);
  return (
    <Row gap="xs" wrap>
      {listResults(restatedCounts).map((result) => (
        <Badge key={result.label} {...result} />
      ))}
      {isRecounted && <Badge tone="warning" label={t('blindCount.changed')} />}
    </Row>
  );
}

function ShiftRow({ opening, closing, restatedCounts }: Shift): ReactElement {
  const { t } = useTranslation('shifts');
  const { formatAmount, formatInstant } = useFormat();
  const navigation = useAppNavigation();
  const canViewReport = usePermission(VIEW_EXPECTED_CASH) || !!closing;
  return (
    <ListRow
      title={opening.userName}
      boldTitle
      subtitle={`${formatInstant(opening.postedAt)} · ${isolateLeftToRight(opening.number ?? '')}`}
      value={closing ? formatAmount(closing.report.sales.total) : undefined}
      valueCaption={t('sales.title')}
      onPress={canViewReport ? () => navigation.navigate('ShiftReport', { shiftId: opening.id }) : undefined}
    >
      <ShiftBadges closing={closing} restatedCounts={restatedCounts} />
    </ListRow>
  );
}

export function ShiftHistoryScreen(): ReactElement {
  const { t } = useTranslation('shifts');
  const navigation = useAppNavigation();
  const canOperate = usePermission('shifts.operate');
  const [range, setRange] = useState(ALL_DATES);
  return (
    <Screen title={t('history')} scrolls={false}>
      <RevokedDeviceTasks />
      <PeriodPicker value={range} onChange={setRange} allowsAllDates />
      <PagedList
        query={usePagedQuery(listShifts, { range })}
        getKey={({ opening }) => opening.id}
        renderRow={(shift) => <ShiftRow {...shift} />}
        emptyState={
          <EmptyState icon="cash-register" title={t('emptyTitle')} message={t('emptyMessage')}>
            {canOperate && <Button variant="tonal" label={t('goToShift')} onPress={() => navigation.popTo('Shift')} />}
          </EmptyState>
        }
      />
    </Screen>
  );
}
