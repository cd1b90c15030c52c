import { fromIsoDate, SALE_INVOICE_TYPES, type BranchSelection } from '@retail/core/domain';
import { getOwnVisibleSales, type DailySales, type HomeSummary } from '@retail/core/services/home';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/format/useFormat';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/screenDefinition';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

function DailySalesTotal({
  title,
  date,
  invoiceCount,
  baseTotal,
  branchId,
}: DailySales & BranchSelection & { title: string }): ReactElement {
  const { t } = useTranslation('home');
  const { formatAmount, getCurrency, getCurrencySymbol } = useFormat();
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('DocumentList', {
          title,
          types: SALE_INVOICE_TYPES,
          range: { from: date, to: date },
          branchId,
        })
      }
    >
      <Row justify="space-between">
        <Text variant="caption" color="secondaryText">
          {title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('invoiceCount', { count: invoiceCount })}
        </Text>
      </Row>
      <Figure value={formatAmount(baseTotal)} unit={getCurrencySymbol(getCurrency().id)} />
    </Touchable>
  );
}

/** For a seller without `documents.viewAll`, who cannot open the sales of earlier shifts. */
export function OwnSalesCard(): ReactElement {
  const { t } = useTranslation('home');
  return (
    <QueryView query={useServiceQuery(getOwnVisibleSales, undefined)}>
      {(sales) => (
        <Card>
          <DailySalesTotal title={t('ownTodaySales')} {...sales} />
        </Card>
      )}
    </QueryView>
  );
}

export function SalesCard({ today, previousDays, branchId }: HomeSummary & BranchSelection): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatMoney } = useFormat();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const range = { from: (previousDays[0] ?? today).date, to: today.date };
  const bars = [...previousDays, today].map(({ date, baseTotal }) => ({
    label: date === today.date ? t('common:today') : t(`weekdays.${WEEKDAYS[fromIsoDate(date).getDay()] ?? 'sunday'}`),
    value: baseTotal,
    valueText: formatMoney(baseTotal),
    isHighlighted: date === today.date,
  }));

  return (
    <Card>
      <DailySalesTotal title={t('todaySales')} {...today} branchId={branchId} />
      {bars.some(({ value }) => value !== 0) && (
        <Touchable
          onPress={() =>
            navigation.navigate('DocumentList', { title: t('weekSales'), types: SALE_INVOICE_TYPES, range, branchId })
          }
        >
          <BarChart bars={bars} height={isTablet ? 200 : undefined} />
        </Touchable>
      )}
    </Card>
  );
}
