import type { SalesPart, ShiftReport } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/format/useFormat';
import { ShiftReportRow } from './ShiftReportRow';

export function SalesSection({ shiftId, report }: { shiftId: string; report: ShiftReport }): ReactElement {
  const { t } = useTranslation('shifts');
  const { formatAmount } = useFormat();
  const { sales, voidCount } = report;

  function renderPart(part: SalesPart): ReactElement {
    return (
      <ShiftReportRow
        shiftId={shiftId}
        title={t(`sales.${part}`)}
        listTitle={`${t('sales.title')} · ${t(`sales.${part}`)}`}
        value={formatAmount(sales[part])}
        figure={sales[part] === 0 ? undefined : { kind: 'salesPart', part }}
      />
    );
  }

  return (
    <Section title={t('sales.title')}>
      <CardList>
        {renderPart('cash')}
        {renderPart('card')}
        {renderPart('credit')}
        {sales.rounding !== 0 && renderPart('rounding')}
        <ShiftReportRow
          shiftId={shiftId}
          title={t('sales.total')}
          boldTitle
          subtitle={t('documentCount', { documentCount: sales.count })}
          value={formatAmount(sales.total)}
          figure={sales.count === 0 ? undefined : { kind: 'sales' }}
        />
        {sales.otherSellers?.map(({ userId, userName: name, count, total }) => (
          <ShiftReportRow
            key={userId}
            shiftId={shiftId}
            title={t('sales.otherSeller', { name })}
            listTitle={`${t('sales.title')} · ${name}`}
            subtitle={t('documentCount', { documentCount: count })}
            value={formatAmount(total)}
            figure={{ kind: 'sellerSales', userId }}
          />
        ))}
        {sales.returnTotal !== 0 && (
          <ShiftReportRow
            shiftId={shiftId}
            title={t('sales.returnTotal')}
            value={formatAmount(sales.returnTotal)}
            figure={{ kind: 'returns' }}
          />
        )}
        {voidCount > 0 && (
          <ShiftReportRow
            shiftId={shiftId}
            title={t('voidCount')}
            value={String(voidCount)}
            figure={{ kind: 'voids' }}
          />
        )}
      </CardList>
    </Section>
  );
}
