import type { DateRange } from '@retail/core/domain';
import type { ReportName } from '@retail/core/domain/reports';
import { getFiscalYearName } from '@retail/core/services/fiscalYears';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { useReportTitles } from '../reports';

const YEAR_REPORTS: readonly ReportName[] = ['profit-and-loss', 'balance-sheet', 'trial-balance', 'tax-by-month'];

/** Replaces today's sales, cash and alerts in a year's archive. */
export function ArchivedYearCard({ year }: { year: DateRange }): ReactElement {
  const { t } = useTranslation('fiscalYears');
  const navigation = useAppNavigation();
  const titles = useReportTitles();
  return (
    <Section title={t('year', { name: getFiscalYearName(year) })}>
      <CardList>
        {YEAR_REPORTS.map((name) => (
          <ListRow
            key={name}
            icon="chart-box-outline"
            title={titles[name]}
            showsChevron
            onPress={() => navigation.navigate('Report', { name })}
          />
        ))}
      </CardList>
    </Section>
  );
}
