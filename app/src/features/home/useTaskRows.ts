import { findClosableFiscalYear } from '@retail/core/services/fiscalYears';
import { countReviews } from '@retail/core/services/review';
import { useTranslation } from 'react-i18next';
import type { ListRowProps } from '../../components/ListRow';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { useArchive } from '../backup';
import { useDueChequeRows } from '../cheques';
import { useDueRecurringCount } from '../expenses';

function usePendingCountRows(): ListRowProps[] {
  const { t } = useTranslation(['home', 'expenses', 'review', 'sync']);
  const navigation = useAppNavigation();
  const enabled = usePermission(countReviews.permission);
  const { entryCount = 0, conflictCount = 0 } = useServiceQuery(countReviews, undefined, { enabled }).data ?? {};
  const tasks = [
    {
      title: t('expenses:recurring.dueTitle'),
      icon: 'calendar-alert',
      count: useDueRecurringCount(),
      routeName: 'RecurringExpenses',
    },
    { title: t('review:title'), icon: 'alert-circle-outline', count: entryCount, routeName: 'NeedsReview' },
    { title: t('sync:conflicts.title'), icon: 'file-compare', count: conflictCount, routeName: 'SyncConflicts' },
  ] as const;
  return tasks
    .filter(({ count }) => count > 0)
    .map(({ title, icon, count, routeName }) => ({
      title,
      icon,
      iconColor: 'warning',
      value: String(count),
      onPress: () => navigation.navigate(routeName),
    }));
}

function useFiscalYearRows(): ListRowProps[] {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const enabled = usePermission(findClosableFiscalYear.permission);
  const { data: year } = useServiceQuery(findClosableFiscalYear, undefined, { enabled });
  if (!year) return [];
  return [
    {
      title: t('attention.closeYear', { name: year.name }),
      icon: 'calendar-lock-outline',
      iconColor: 'warning',
      onPress: () => navigation.navigate('FiscalYear', { endDate: year.to }),
    },
  ];
}

/** The user's pending tasks. Empty while an archive is open, since it is read-only. */
export function useTaskRows(): ListRowProps[] {
  const rows = [...useDueChequeRows(), ...usePendingCountRows(), ...useFiscalYearRows()];
  return useArchive().isArchiveOpen ? [] : rows;
}
