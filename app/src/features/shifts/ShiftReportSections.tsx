import { getCashDifference, listChangedCounts, type BlindCount, type CashCount } from '@retail/core/domain';
import type { ShiftDetail } from '@retail/core/services/shifts';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/format/useFormat';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { CashDifferenceRow } from './CashDifferenceRow';
import { CashFlowSection } from './CashFlowSection';
import { SalesSection } from './SalesSection';
import { useCurrencyLabel } from './useCurrencyLabel';

interface CountCardProps {
  count: CashCount;
  restatedCount: CashCount;
  blindCounts: BlindCount[];
}

function CountCard({ count, restatedCount, blindCounts }: CountCardProps): ReactElement {
  const { t } = useTranslation('shifts');
  const { formatAmount, formatInstant } = useFormat();
  const getLabel = useCurrencyLabel();
  const { currency } = count;
  return (
    <CardList>
      <ListRow title={getLabel(t('expected'), currency)} value={formatAmount(count.expected, currency)} />
      {restatedCount.expected !== count.expected && (
        <ListRow
          title={getLabel(t('laterCorrections.title'), currency)}
          subtitle={t('laterCorrections.details', { difference: formatAmount(getCashDifference(count), currency) })}
          value={formatAmount(restatedCount.expected - count.expected, currency)}
        />
      )}
      <ListRow title={getLabel(t('counted'), currency)} value={formatAmount(count.counted, currency)} />
      <CashDifferenceRow difference={getCashDifference(restatedCount)} currency={currency} />
      {listChangedCounts(blindCounts, count).map(({ countedAt, countedBy, expected, counted }, index) => (
        <ListRow
          key={index}
          title={compact([t('blindCount.title'), countedBy?.name]).join(' · ')}
          subtitle={t('blindCount.details', {
            time: formatInstant(countedAt),
            expected: formatAmount(expected, currency),
          })}
          value={formatAmount(counted, currency)}
          valueColor="warning"
        />
      ))}
    </CardList>
  );
}

export function ShiftReportSections({
  opening,
  closing,
  restatedCounts,
  report,
  blindCounts,
}: ShiftDetail): ReactElement {
  const { t } = useTranslation(['shifts', 'common']);
  const { formatInstant } = useFormat();
  const navigation = useAppNavigation();
  // A cashier can open a shift's documents only while it is open.
  const canViewDocuments = usePermission('documents.viewAll') || !closing;

  function describeAction(instant: number, approverName: string | undefined): string {
    return compact([formatInstant(instant), approverName && t('approvedBy', { name: approverName })]).join(' · ');
  }

  return (
    <>
      {closing?.counts.map((count, index) => {
        const restatedCount = restatedCounts[index] ?? count;
        const isHeld = count.expected !== 0 || count.counted !== 0 || restatedCount.expected !== 0;
        if (count.currency !== opening.baseCurrency && !isHeld) return null;
        return <CountCard key={count.currency} count={count} restatedCount={restatedCount} blindCounts={blindCounts} />;
      })}
      {report.cashFlows.map((cashFlow) => (
        <CashFlowSection key={cashFlow.currency} opening={opening} cashFlow={cashFlow} />
      ))}
      <SalesSection shiftId={opening.id} report={report} />
      <Section title={t('shiftName', { number: opening.number })}>
        <CardList>
          <ListRow
            icon="lock-open-variant-outline"
            title={t('openedBy', { name: opening.userName })}
            subtitle={formatInstant(opening.postedAt)}
          />
          {blindCounts.map(
            ({ countedBy, countedAt, approverName }) =>
              countedBy && (
                <ListRow
                  key={countedBy.id}
                  icon="cash-multiple"
                  title={t('countedBy', { name: countedBy.name })}
                  subtitle={describeAction(countedAt, approverName)}
                />
              ),
          )}
          {closing && (
            <ListRow
              icon="lock-outline"
              title={t('closedBy', { name: closing.userName })}
              subtitle={describeAction(closing.postedAt, closing.approverName)}
            />
          )}
          {!!closing?.note && <ListRow icon="note-text-outline" title={t('common:note')} subtitle={closing.note} />}
          {canViewDocuments && (
            <ListRow
              icon="file-document-multiple-outline"
              title={t('allDocuments')}
              showsChevron
              onPress={() => navigation.push('DocumentList', { title: t('allDocuments'), shiftId: opening.id })}
            />
          )}
        </CardList>
      </Section>
    </>
  );
}
