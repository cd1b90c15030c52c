import { BusinessRuleError, getItemUnit, MAX_INVOICE_LINE_COUNT } from '@retail/core/domain';
import { draftLineSchema, suggestPurchasePrice, type PurchaseDraft } from '@retail/core/domain/purchases';
import { parseInput } from '@retail/core/services/framework';
import { findLastPurchase, purchaseInputSchema } from '@retail/core/services/purchases';
import { useCommand, type CommandFunction } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useErrorMessages } from '../../hooks/useErrorMessage';
import { useSession } from '../../hooks/useSession';
import type { FoundItem } from '../itemPicker';
import { findErrorSheet } from './editorState';
import type { PurchaseEditor } from './usePurchaseEditor';

export interface PurchaseActions {
  addSelection: (selection: FoundItem) => void;
  /** Opens the payment sheet, or the sheet of the first error. */
  startPayment: () => void;
  postDraft: () => void;
  isPosting: boolean;
}

export function usePurchaseActions<Result>(
  editor: PurchaseEditor,
  postCommand: CommandFunction<PurchaseDraft, Result>,
  onPosted: (result: Result) => void,
): PurchaseActions {
  const { draft, pricing, totalsError, dispatch } = editor;
  const session = useSession();
  const { showError } = useDialogs();
  const getErrorMessages = useErrorMessages();

  function reportError(error: unknown): void {
    const errors = getErrorMessages(error).filter((message) => findErrorSheet(message) !== null);
    if (errors.length > 0) dispatch({ type: 'showErrors', errors });
    else showError(error);
  }

  const postDraftCommand = useCommand(postCommand, { onSuccess: onPosted, onError: reportError });

  async function addLine({ item, unitId, hasDefaultUnit, batch, quantity }: FoundItem): Promise<void> {
    if (draft.lines.length >= MAX_INVOICE_LINE_COUNT) throw new BusinessRuleError('tooManyLines');
    const lastPurchase = await findLastPurchase(session, item.id);
    const lastUnit = item.units.find(({ id }) => id === lastPurchase?.unitId);
    const unit = hasDefaultUnit && lastUnit ? lastUnit : getItemUnit(item, unitId);
    const unitPrice = suggestPurchasePrice(item, unit, lastPurchase, pricing);
    const line = draftLineSchema.parse({
      ...batch,
      itemId: item.id,
      unitId: unit.id,
      quantity: quantity ?? '1',
      unitPrice,
    });
    dispatch({ type: 'addLine', line });
  }

  function startPayment(): void {
    try {
      parseInput(purchaseInputSchema, { ...draft, payments: [], dueDate: '' });
    } catch (error) {
      return reportError(error);
    }
    if (totalsError) dispatch({ type: 'showErrors', errors: [totalsError] });
    else editor.openSheet('payment');
  }

  function postDraft(): void {
    const hasCredit = draft.payments.some(({ method }) => method === 'credit');
    postDraftCommand.runCommand({ ...draft, dueDate: hasCredit ? draft.dueDate : '' });
  }

  return {
    addSelection: (selection) => void addLine(selection).catch(showError),
    startPayment,
    postDraft,
    isPosting: postDraftCommand.isPending,
  };
}
