import type { ReviewEntry, ReviewKindName } from '@retail/core/services/review';
import type { ComponentType, ReactElement } from 'react';
import { ClosedPeriodCard } from './cards/ClosedPeriodCard';
import { ConflictingCopyCard } from './cards/ConflictingCopyCard';
import { CountedTransferCard } from './cards/CountedTransferCard';
import { CreditLimitCard } from './cards/CreditLimitCard';
import { DeadLetterCard } from './cards/DeadLetterCard';
import { DroppedPaymentCard } from './cards/DroppedPaymentCard';
import { DuplicateBarcodeCard } from './cards/DuplicateBarcodeCard';
import { DuplicateItemCard } from './cards/DuplicateItemCard';
import { DuplicatePartyCard } from './cards/DuplicatePartyCard';
import { DuplicateUserCard } from './cards/DuplicateUserCard';
import { ExcessPaymentCard } from './cards/ExcessPaymentCard';
import { ExcessReturnCard } from './cards/ExcessReturnCard';
import { MisdatedDocumentsCard } from './cards/MisdatedDocumentsCard';
import { MismatchedDecimalsCard } from './cards/MismatchedDecimalsCard';
import { MisorderedCountCard } from './cards/MisorderedCountCard';
import { NegativeBatchCard } from './cards/NegativeBatchCard';
import { OutdatedCashCountCard } from './cards/OutdatedCashCountCard';
import { OutdatedSourceCard } from './cards/OutdatedSourceCard';
import { OverruledCorrectionCard } from './cards/OverruledCorrectionCard';
import { RepeatedEntryCard } from './cards/RepeatedEntryCard';
import { RepeatedReconciliationCard } from './cards/RepeatedReconciliationCard';
import { TransitLossCard } from './cards/TransitLossCard';
import type { EntryCardProps } from './ReviewCard';

const CARDS: { [Kind in ReviewKindName]: ComponentType<EntryCardProps<Kind>> } = {
  closedPeriod: ClosedPeriodCard,
  conflictingCopy: ConflictingCopyCard,
  countedTransfer: CountedTransferCard,
  creditLimit: CreditLimitCard,
  deadLetter: DeadLetterCard,
  droppedPayment: DroppedPaymentCard,
  duplicateBarcode: DuplicateBarcodeCard,
  duplicateItem: DuplicateItemCard,
  duplicateParty: DuplicatePartyCard,
  duplicateUser: DuplicateUserCard,
  excessPayment: ExcessPaymentCard,
  excessReturn: ExcessReturnCard,
  misdatedDocuments: MisdatedDocumentsCard,
  mismatchedDecimals: MismatchedDecimalsCard,
  misorderedCount: MisorderedCountCard,
  negativeBatch: NegativeBatchCard,
  outdatedCashCount: OutdatedCashCountCard,
  outdatedSource: OutdatedSourceCard,
  overruledCorrection: OverruledCorrectionCard,
  repeatedEntry: RepeatedEntryCard,
  transitLoss: TransitLossCard,
  repeatedReconciliation: RepeatedReconciliationCard,
};

export function EntryCard({ entry }: { entry: ReviewEntry }): ReactElement {
  const KindCard = CARDS[entry.kind] as ComponentType<{ entry: ReviewEntry }>;
  return <KindCard entry={entry} />;
}
