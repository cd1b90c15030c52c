import { getUnclearedCheques } from '@retail/core/services/debts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/format/useFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';

/** The cheques that count against a party's credit limit. Renders nothing if there are none. */
export function UnclearedChequesCard({ partyId }: { partyId: string }): ReactElement | null {
  const { t } = useTranslation('debts');
  const { formatMoney } = useFormat();
  const { data: totals = [] } = useServiceQuery(getUnclearedCheques, partyId);
  if (totals.length === 0) return null;
  return (
    <CardList>
      <ListRow
        title={t('unclearedCheques')}
        value={totals.map(({ currency, amount }) => formatMoney(amount, currency)).join('\n')}
      />
    </CardList>
  );
}
