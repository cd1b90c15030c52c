import { BusinessRuleError, formatDecimal } from '@retail/core/domain';
import { getRemainderDue, type Tender } from '@retail/core/domain/sales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../../hooks/format/useFormat';
import { ChangeRow } from './ChangeRow';
import { getTenderKey } from './paymentChoices';
import type { PaymentDraft } from './usePaymentDraft';

function TenderRow({ draft, tender }: { draft: PaymentDraft; tender: Tender }): ReactElement {
  const { t } = useTranslation('sales');
  const { formatAmount, getCurrencySymbol } = useFormat();
  const key = getTenderKey(tender);
  const isSelected = key === draft.selectedKey;
  const takesRemainder = tender === draft.remainderTender;
  const name =
    draft.bankAccounts.find(({ id }) => id === tender.accountId)?.name ?? t(`payment.modes.${tender.method}`);
  const amountText = takesRemainder
    ? formatAmount(getRemainderDue(draft.payable, draft.tenders, tender), tender.currency.id)
    : formatDecimal(tender.amountText || '0');

  return (
    <ListRow
      icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      iconColor={isSelected ? 'primary' : 'secondaryText'}
      title={takesRemainder ? t('payment.remainder', { name }) : name}
      boldTitle={isSelected}
      isSelected={isSelected}
      value={
        <Figure
          variant="title"
          value={amountText}
          unit={draft.currencies.length > 1 ? getCurrencySymbol(tender.currency.id) : undefined}
          color={draft.tenders.includes(tender) ? 'text' : 'secondaryText'}
        />
      }
      onPress={() => draft.updateChoices({ selectedKey: key })}
    />
  );
}

/** One row for each of `splitTenders`. The keypad edits the selected one, and `remainderTender` pays the rest. */
export function SplitPanel({ draft }: { draft: PaymentDraft }): ReactElement {
  const { settlement } = draft;
  const hasDifference = settlement instanceof BusinessRuleError || settlement.payments.some(({ change }) => change > 0);

  return (
    <CardList>
      {draft.splitTenders.map((tender) => (
        <TenderRow key={getTenderKey(tender)} draft={draft} tender={tender} />
      ))}
      {hasDifference && <ChangeRow draft={draft} />}
    </CardList>
  );
}
