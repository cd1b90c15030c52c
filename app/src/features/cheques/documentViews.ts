import type { DocumentViews } from '../documents/documentView';
import { ChequeEventView } from './ChequeEventView';
import { OpeningChequeView } from './OpeningChequeView';

export const chequeDocumentViews: DocumentViews = {
  openingCheque: OpeningChequeView,
  chequeDeposit: ChequeEventView,
  chequeClearance: ChequeEventView,
  chequeBounce: ChequeEventView,
};
