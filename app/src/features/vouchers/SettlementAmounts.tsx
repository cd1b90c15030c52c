import type { DebtSettlement } from '@retail/core/domain/debts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { useFormat } from '../../hooks/format/useFormat';

interface SettlementAmountsProps {
  settlement: DebtSettlement;
  /** True when the money is in another currency than the debt. */
  isConverted?: boolean;
}

export function SettlementAmounts({ settlement, isConverted }: SettlementAmountsProps): ReactElement {
  const { t } = useTranslation('debts', { keyPrefix: 'voucher' });
  const { formatMoney } = useFormat();
  const { currency, amount, discount, advance } = settlement;
  return (
    <>
      {isConverted && <AmountRow label={t('settledAmount')} value={formatMoney(amount, currency)} />}
      {discount > 0 && <AmountRow label={t('discount')} value={formatMoney(discount, currency)} />}
      {advance.amount > 0 && <AmountRow label={t('advance')} value={formatMoney(advance.amount, currency)} />}
    </>
  );
}
