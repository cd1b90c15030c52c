import type { PartyAmount } from '@retail/core/domain/debts';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useRateFormat } from '../../hooks/format/useRateFormat';
import { useSessionState } from '../../hooks/useSession';
import { PartyLink } from '../partyPicker';

interface PartyAmountCardProps {
  value: Pick<PartyAmount, 'party' | 'currency' | 'amount'> & Partial<PartyAmount>;
  label?: string;
  note?: string;
  /** Further rows. */
  children?: ReactNode;
}

export function PartyAmountCard({ value, label, note, children }: PartyAmountCardProps): ReactElement {
  const { t } = useTranslation(['debts', 'common']);
  const { baseCurrency } = useSessionState();
  const { formatAmount, getCurrencySymbol } = useFormat();
  const formatRate = useRateFormat();
  const { party, amount, currency, exchangeRate } = value;
  return (
    <Card>
      <PartyLink party={party} />
      <Figure
        label={label ?? t('common:amount')}
        value={formatAmount(amount, currency)}
        unit={getCurrencySymbol(currency)}
      />
      {children}
      {exchangeRate && currency !== baseCurrency.id && (
        <AmountRow label={t('voucher.exchangeRate')} value={formatRate(currency, exchangeRate)} />
      )}
      {!!note && <Text color="secondaryText">{note}</Text>}
    </Card>
  );
}
