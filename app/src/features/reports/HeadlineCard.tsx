import { formatDecimal } from '@retail/core/domain';
import type { Report } from '@retail/core/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';

const CHART_HEIGHT = 110;

export function HeadlineCard({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation('reports');
  const { formatAmount, formatMoney, getCurrencySymbol } = useFormat();
  const { headline, chart = [] } = report;
  if (!headline) return null;
  const { change } = headline;
  const bars = chart.map(({ amount, ...bar }) => ({ ...bar, value: amount, valueText: formatMoney(amount) }));

  return (
    <Card>
      <Column accessible>
        <Row justify="space-between" wrap style={{ rowGap: 0 }}>
          <Text variant="caption" color="secondaryText">
            {headline.label}
          </Text>
          {change && (
            <Text variant="caption" color={change.isFavorable ? 'primary' : 'warning'} style={{ maxWidth: '100%' }}>
              {t(change.percentTenths < 0 ? 'decrease' : 'increase', {
                percent: `${formatDecimal(Math.abs(change.percentTenths / 10).toFixed())}%`,
                period: change.previousPeriodName,
              })}
            </Text>
          )}
        </Row>
        <Figure
          value={formatAmount(headline.amount)}
          unit={getCurrencySymbol(report.baseCurrency)}
          color={headline.amount < 0 ? 'error' : 'text'}
        />
      </Column>
      {bars.length > 1 && bars.some((bar) => bar.value !== 0) && <BarChart bars={bars} height={CHART_HEIGHT} />}
    </Card>
  );
}
