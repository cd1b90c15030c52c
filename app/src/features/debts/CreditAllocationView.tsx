import { filterSettleableItems, moneyDirectionSchema, summarizeOffset } from '@retail/core/domain/debts';
import type { StoredDocument } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentScreen } from '../documents';
import { AllocationList } from './AllocationList';
import { ExchangeDifferenceRow } from './ExchangeDifferenceRow';
import { PartyAmountCard } from './PartyAmountCard';

export function CreditAllocationView({ document, status }: StoredDocument<'creditAllocation'>): ReactElement {
  const { t } = useTranslation('debts');
  const { party, currency, allocations } = document;
  const { amount } = summarizeOffset(allocations);
  return (
    <DocumentScreen document={document} status={status}>
      <PartyAmountCard value={{ party, currency, amount }}>
        <ExchangeDifferenceRow document={document} />
      </PartyAmountCard>
      {moneyDirectionSchema.options.map((direction) => (
        <AllocationList
          key={direction}
          title={t(`offset.sides.${direction}`)}
          allocations={filterSettleableItems(allocations, direction)}
          currency={currency}
        />
      ))}
    </DocumentScreen>
  );
}
