import { getFiscalYearOverview, saveFiscalYearStart } from '@retail/core/services/fiscalYears';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/format/useFormat';
import { useCommand } from '../../hooks/useCommand';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { FiscalYearRow } from './FiscalYearRow';

const MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
] as const;

function StartMonthRow({ startMonth }: { startMonth: number }): ReactElement {
  const { t } = useTranslation('fiscalYears');
  const { runCommand } = useCommand(saveFiscalYearStart);
  const [isOpen, setIsOpen] = useState(false);
  const options = MONTHS.map((month, index) => ({ value: index + 1, label: t(`months.${month}`) }));
  return (
    <>
      <ListRow
        title={t('startMonth')}
        value={options[startMonth - 1]?.label}
        showsChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<number>
          title={t('startMonth')}
          options={options}
          value={startMonth}
          onSelect={runCommand}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function FiscalYearsScreen({ navigation }: ScreenProps<'FiscalYears'>): ReactElement {
  const { t } = useTranslation('fiscalYears');
  const { formatDate } = useFormat();
  return (
    <Screen title={t('title')}>
      <QueryView query={useServiceQuery(getFiscalYearOverview, undefined)}>
        {({ years, startMonth, lockDate }) => (
          <>
            <CardList>
              {years.map((year) => (
                <FiscalYearRow
                  key={year.to}
                  year={year}
                  onPress={() => navigation.navigate('FiscalYear', { endDate: year.to })}
                />
              ))}
            </CardList>
            <CardList>
              <StartMonthRow startMonth={startMonth} />
              <ListRow
                title={t('lockDate')}
                subtitle={t('lockDateSummary')}
                value={lockDate ? formatDate(lockDate) : t('noLockDate')}
                showsChevron
                onPress={() => navigation.navigate('LockDate', { lockDate })}
              />
              <ListRow
                title={t('openArchiveFile')}
                showsChevron
                onPress={() => navigation.navigate('OpenArchive', {})}
              />
            </CardList>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
