import type { DocumentLink } from '@retail/core/domain';
import { sumOpenItems } from '@retail/core/domain/debts';
import { postCurrencyOffset, toCurrencyOffsetDraft } from '@retail/core/services/debts';
import type { StoredDocument } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { useFormat } from '../../hooks/format/useFormat';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { DocumentScreen } from '../documents';
import { AllocationList } from './AllocationList';
import { ExchangeDifferenceRow } from './ExchangeDifferenceRow';
import { PartyAmountCard } from './PartyAmountCard';

export function CurrencyOffsetView({ document, status }: StoredDocument<'currencyOffset'>): ReactElement {
  const { t } = useTranslation('debts');
  const navigation = useAppNavigation();
  const { formatMoney, getCurrency } = useFormat();
  const canPost = usePermission(postCurrencyOffset.permission);
  const { party, note } = document;
  const debt = { ...document.debt, ...sumOpenItems(document.debt.allocations) };
  const credit = { ...document.credit, ...sumOpenItems(document.credit.allocations) };

  function openForm(corrects: DocumentLink): void {
    navigation.push('CurrencyOffset', { ...toCurrencyOffsetDraft(document, getCurrency), corrects });
  }

  return (
    <DocumentScreen document={document} status={status} onCorrect={canPost ? openForm : undefined}>
      <PartyAmountCard value={{ party, ...debt }} label={t('currencyOffset.sides.debt')} note={note}>
        <AmountRow label={t('currencyOffset.sides.credit')} value={formatMoney(credit.amount, credit.currency)} />
        <ExchangeDifferenceRow document={document} />
      </PartyAmountCard>
      <AllocationList title={t('offset.sides.in')} allocations={debt.allocations} currency={debt.currency} />
      <AllocationList title={t('offset.sides.out')} allocations={credit.allocations} currency={credit.currency} />
    </DocumentScreen>
  );
}
