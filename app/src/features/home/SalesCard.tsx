import { fromIsoDate, type IsoDate } from '@retail/core/domain';
import type { HomeSummary } from '@retail/core/services/home';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePermission } from '../../hooks/useSession';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation } from '../../navigation/screenDefinition';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

export function SalesCard({ today, previousDays }: HomeSummary): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatAmount, formatMoney, getCurrency, getCurrencySymbol } = useFormat();
  const navigation = useAppNavigation();
  const title = t(usePermission('documents.viewAll') ? 'todaySales' : 'ownTodaySales');

  const bars = [...previousDays, today].map(({ date, baseTotal }) => ({
    label: date === today.date ? t('common:today') : t(`weekdays.${WEEKDAYS[fromIsoDate(date).getDay()] ?? 'sunday'}`),
    value: baseTotal,
    valueText: formatMoney(baseTotal),
    isHighlighted: date === today.date,
  }));

  function openSales(listTitle: string, from: IsoDate = today.date): void {
    navigation.navigate('DocumentList', { title: listTitle, types: ['sale'], range: { from, to: today.date } });
  }

  return (
    <Card>
      <Touchable onPress={() => openSales(title)}>
        <Row justify="space-between">
          <Text variant="caption" color="secondaryText">
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('invoiceCount', { count: today.invoiceCount })}
          </Text>
        </Row>
        <Figure value={formatAmount(today.baseTotal)} unit={getCurrencySymbol(getCurrency().id)} />
      </Touchable>
      <Touchable onPress={() => openSales(t('weekSales'), previousDays[0]?.date)}>
        <BarChart bars={bars} />
      </Touchable>
    </Card>
  );
}
