import {
  canViewReport,
  REPORT_CATALOG,
  REPORT_NAMES,
  REPORT_SECTIONS,
  type ReportName,
} from '@retail/core/domain/reports';
import { countUnreadReports } from '@retail/core/services/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSessionState } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';
import type { IconName } from '../../theme/tokens';
import { useReportTitles } from './useReportTitles';

const REPORT_ICONS: Record<ReportName, IconName> = {
  'profit-and-loss': 'chart-line',
  expenses: 'cash-minus',
  'sales-by-day': 'calendar-outline',
  'sales-by-item': 'tag-outline',
  'sales-by-group': 'shape-outline',
  'sales-by-customer': 'account-group-outline',
  'sales-by-cashier': 'account-tie-outline',
  purchases: 'truck-outline',
  'receivables-aging': 'account-clock-outline',
  'payables-aging': 'invoice-text-clock-outline',
  'cash-and-bank': 'bank-outline',
  'cash-book': 'book-open-outline',
  shifts: 'cash-register',
  'stock-valuation': 'warehouse',
  shortages: 'package-variant',
  'slow-moving-stock': 'timer-sand',
  tax: 'percent-outline',
  'tax-by-month': 'calendar-month-outline',
  'trial-balance': 'scale-balance',
  'balance-sheet': 'file-table-outline',
  journal: 'notebook-outline',
};

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation('reports');
  const titles = useReportTitles();
  const { user } = useSessionState();
  const { data: unreadCount = 0 } = useServiceQuery(countUnreadReports, undefined);
  const names = REPORT_NAMES.filter((name) => canViewReport(user, name));
  return (
    <Screen title={t('title')}>
      <CardList>
        <ListRow
          icon="calendar-clock-outline"
          title={t('schedules.title')}
          value={unreadCount > 0 ? <Badge label={t('schedules.unreadCount', { unreadCount })} /> : undefined}
          showsChevron
          onPress={() => navigation.navigate('ScheduledReports')}
        />
      </CardList>
      {REPORT_SECTIONS.map((section) => (
        <Section key={section} title={t(`sections.${section}`)}>
          <CardList>
            {names
              .filter((name) => REPORT_CATALOG[name].section === section)
              .map((name) => (
                <ListRow
                  key={name}
                  icon={REPORT_ICONS[name]}
                  title={titles[name]}
                  showsChevron
                  onPress={() => navigation.navigate('Report', { name })}
                />
              ))}
          </CardList>
        </Section>
      ))}
    </Screen>
  );
}
