import { getParty } from '@retail/core/services/parties';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../../hooks/format/useFormat';
import { useCorrectionQuery } from '../../../hooks/useCorrectionQuery';
import { useServiceQuery } from '../../../hooks/useServiceQuery';

/** The customer's balances before this sale, and their credit limit. Renders nothing if there are none. */
export function CustomerBalance({ partyId }: { partyId: string }): ReactElement | null {
  const { t } = useTranslation(['sales', 'parties']);
  const { formatMoney } = useFormat();
  const { data } = useServiceQuery(useCorrectionQuery(getParty), partyId);
  if (!data || (data.balances.length === 0 && data.party.creditLimit === null)) return null;
  const { party, balances } = data;
  return (
    <CardList>
      {balances.map(({ amount, currency }) => (
        <ListRow
          key={currency}
          title={t('payment.previousBalance')}
          value={formatMoney(Math.abs(amount), currency)}
          valueCaption={t(amount > 0 ? 'parties:owesUs' : 'parties:weOwe')}
        />
      ))}
      {party.creditLimit !== null && (
        <ListRow title={t('parties:creditLimit')} value={formatMoney(party.creditLimit, party.currency)} />
      )}
    </CardList>
  );
}
