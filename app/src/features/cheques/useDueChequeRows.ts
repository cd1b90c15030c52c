import { moneyDirectionSchema } from '@retail/core/domain/debts';
import { countChequesDueSoon } from '@retail/core/services/cheques';
import { useTranslation } from 'react-i18next';
import type { ListRowProps } from '../../components/ListRow';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** Home's rows for the received and the issued cheques that are due this week, if there are any. */
export function useDueChequeRows(): ListRowProps[] {
  const { t } = useTranslation('cheques');
  const navigation = useAppNavigation();
  const enabled = usePermission(countChequesDueSoon.permission);
  const { data: counts } = useServiceQuery(countChequesDueSoon, undefined, { enabled });
  if (!enabled || !counts) return [];
  return moneyDirectionSchema.options
    .filter((direction) => counts[direction] > 0)
    .map((direction) => ({
      title: t(`dueThisWeek.${direction}`),
      icon: 'checkbook',
      iconColor: 'warning',
      value: String(counts[direction]),
      onPress: () => navigation.navigate('Cheques', { direction }),
    }));
}
