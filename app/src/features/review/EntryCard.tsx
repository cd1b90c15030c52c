import type { ReviewEntry, ReviewKindName } from '@retail/core/services/review';
import type { ComponentType, ReactElement } from 'react';
import { ChequeOutcomeCard } from './cards/ChequeOutcomeCard';
import { ClosedPeriodCard } from './cards/ClosedPeriodCard';
import { DeadLetterCard } from './cards/DeadLetterCard';
import { DuplicateBarcodeCard } from './cards/DuplicateBarcodeCard';
import { ExcessPaymentCard } from './cards/ExcessPaymentCard';
import { ExcessReturnCard } from './cards/ExcessReturnCard';
import { NegativeBatchCard } from './cards/NegativeBatchCard';
import type { EntryCardProps } from './ReviewCard';

const CARDS: { [Kind in ReviewKindName]: ComponentType<EntryCardProps<Kind>> } = {
  chequeOutcome: ChequeOutcomeCard,
  closedPeriod: ClosedPeriodCard,
  deadLetter: DeadLetterCard,
  duplicateBarcode: DuplicateBarcodeCard,
  excessPayment: ExcessPaymentCard,
  excessReturn: ExcessReturnCard,
  negativeBatch: NegativeBatchCard,
};

export function EntryCard({ entry }: { entry: ReviewEntry }): ReactElement {
  const KindCard = CARDS[entry.kind] as ComponentType<{ entry: ReviewEntry }>;
  return <KindCard entry={entry} />;
}
