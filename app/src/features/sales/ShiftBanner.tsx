import { checkShiftRequired } from '@retail/core/services/sales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** Shown when the user must open a shift before selling. */
export function ShiftBanner(): ReactElement | null {
  const { t } = useTranslation('sales');
  const navigation = useAppNavigation();
  const { data: isShiftRequired } = useServiceQuery(checkShiftRequired, undefined);
  const canOperate = usePermission('shifts.operate');
  if (!isShiftRequired) return null;
  if (!canOperate) return <Banner tone="warning" message={t('shift.notPermitted')} />;
  return (
    <Banner tone="warning" message={t('shift.title')}>
      <Button variant="text" label={t('shift.open')} onPress={() => navigation.navigate('Shift')} />
    </Banner>
  );
}
