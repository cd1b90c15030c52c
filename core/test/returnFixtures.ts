import type { Invoice } from '../src/domain';
import {
  postPurchaseReturn,
  postSaleReturn,
  type ReturnInput,
  type UnlinkedReturnInput,
} from '../src/services/invoices';
import { createId, type Session } from '../src/services/framework';
import { runApproved } from './fixtures';

/** A cash return of `quantities`, which are in the order of the invoice's lines. */
export function buildReturnInput(
  session: Session,
  source: Invoice,
  quantities: string[],
  input: Partial<ReturnInput> = {},
): ReturnInput {
  const lines = quantities.map((quantity, sourceLineIndex) => ({ sourceLineIndex, quantity }));
  return { id: createId(session.platform), sourceId: source.id, lines, refund: { method: 'cash' }, ...input };
}

/** Posts a return against a sale or purchase, approving any override. */
export function addReturn(session: Session, source: Invoice, quantities: string[], input: Partial<ReturnInput> = {}) {
  const command = source.type === 'sale' ? postSaleReturn : postPurchaseReturn;
  return runApproved(command, session, buildReturnInput(session, source, quantities, input));
}

export function buildUnlinkedReturnInput(
  session: Session,
  lines: UnlinkedReturnInput['lines'],
  input: Partial<UnlinkedReturnInput> = {},
): UnlinkedReturnInput {
  return { id: createId(session.platform), lines, refund: { method: 'cash' }, ...input };
}
