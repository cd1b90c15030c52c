import type { FiscalYear } from '@retail/core/services/fiscalYears';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';

export function FiscalYearRow({ year, onPress }: { year: FiscalYear; onPress?: () => void }): ReactElement {
  const { t } = useTranslation('fiscalYears');
  const { name, from, to, status } = year;
  return (
    <ListRow
      icon={status === 'closed' ? 'lock-outline' : 'calendar-blank-outline'}
      title={t('year', { name })}
      boldTitle
      subtitle={t('range', { from, to })}
      showsChevron={!!onPress}
      onPress={onPress}
    >
      <Badge label={t(`statuses.${status}`)} tone={status === 'ended' ? 'warning' : 'primary'} />
    </ListRow>
  );
}
