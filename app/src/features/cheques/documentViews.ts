import type { DocumentViews } from '../documents';
import { ChequeEventView } from './ChequeEventView';
import { OpeningChequeView } from './OpeningChequeView';

export const chequeDocumentViews = {
  openingCheque: OpeningChequeView,
  chequeDeposit: ChequeEventView,
  chequeClearance: ChequeEventView,
  chequeBounce: ChequeEventView,
} satisfies DocumentViews;
