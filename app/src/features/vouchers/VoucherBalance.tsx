import type { VoucherPreview } from '@retail/core/services/debts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { FieldFrame } from '../../components/form/FieldFrame';
import { ListRow } from '../../components/ListRow';
import { useBalanceFormat } from '../debts';

interface VoucherBalanceProps {
  preview: VoucherPreview;
  onSelect: (debtCurrency: string) => void;
}

/** The balance that a voucher settles. It is a choice only if the party also has one in another currency. */
export function VoucherBalance({ preview, onSelect }: VoucherBalanceProps): ReactElement {
  const { t } = useTranslation('debts', { keyPrefix: 'voucher' });
  const formatBalance = useBalanceFormat();
  const { balances, balance, currency: debtCurrency } = preview;
  if (balances.every(({ currency }) => currency === debtCurrency))
    return <Figure variant="title" label={t('balance')} value={formatBalance(balance, debtCurrency)} />;
  return (
    <FieldFrame label={t('settledBalance')}>
      <CardList>
        {balances.map(({ currency, amount }) => (
          <ListRow
            key={currency}
            title={formatBalance(amount, currency)}
            icon={currency === debtCurrency ? 'radiobox-marked' : 'radiobox-blank'}
            isSelected={currency === debtCurrency}
            onPress={() => onSelect(currency)}
          />
        ))}
      </CardList>
    </FieldFrame>
  );
}
