import type { BranchSelection } from '@retail/core/domain';
import { getBranchCash } from '@retail/core/services/home';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/format/useFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission, useSessionState } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** The cash of all devices of the selected branch. Renders nothing in a shop with one branch. */
export function BranchCashCard({ branchId }: BranchSelection): ReactElement | null {
  const { t } = useTranslation('home');
  const { formatMoney } = useFormat();
  const navigation = useAppNavigation();
  const { branches } = useSessionState();
  const enabled = usePermission(getBranchCash.permission) && branches.length > 0;
  const { data: balances } = useServiceQuery(getBranchCash, { branchId }, { enabled, keepsPreviousData: true });
  if (!balances) return null;
  return (
    <CardList>
      <ListRow
        icon="cash-register"
        title={t(branchId === undefined ? 'shopCash' : 'branchCash')}
        value={balances.map(({ amount, currency }) => formatMoney(amount, currency)).join('\n')}
        showsChevron
        onPress={() => navigation.navigate('Report', { name: 'cash-and-bank', branchId })}
      />
    </CardList>
  );
}
