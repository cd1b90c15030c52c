import type { Item } from '@retail/core/domain';
import { calculateReviewTotals, findLineUnit, type InvoiceReview } from '@retail/core/domain/invoiceReading';
import { findItemLinks } from '@retail/core/services/invoiceReading';
import { useEffect, useEffectEvent, useMemo, useReducer, useState, type Dispatch } from 'react';
import { useDialogs } from '../../../hooks/useDialogs';
import { useErrorMessages } from '../../../hooks/useErrorMessage';
import { useSession } from '../../../hooks/useSession';
import { createEditorState, useDerivedEditor, type PurchaseEditor } from '../../purchases';
import { reduceReviewState, type ReviewAction } from './reviewState';

/** The sheets that choose or create items. The purchase editor's own sheets edit everything else. */
export type ItemSheet =
  { type: 'choices' | 'search' | 'newItem'; lineIndex: number } | { type: 'newItems' | 'addLine' };

export interface ReviewEditor extends PurchaseEditor {
  review: InvoiceReview;
  dispatch: Dispatch<ReviewAction>;
  itemSheet: ItemSheet | null;
  setItemSheet: (sheet: ItemSheet | null) => void;
  /** Sets the line's item. Opens the line's sheet if the item has several units and none matches the source line. */
  linkLine: (lineIndex: number, item: Item) => void;
}

export function useReviewEditor(initialReview: InvoiceReview): ReviewEditor {
  const session = useSession();
  const { showError } = useDialogs();
  const getErrorMessages = useErrorMessages();
  const [state, dispatch] = useReducer(reduceReviewState, {
    ...initialReview,
    ...createEditorState(initialReview.draft),
  });
  const [itemSheet, setItemSheet] = useState<ItemSheet | null>(null);
  const { source, files, draft, sourceLines, checkedGoodsKeys, newItems, creditedPurchaseId } = state;
  const editor = useDerivedEditor(state, dispatch, newItems);
  const review = useMemo(
    () => ({ source, files, draft, sourceLines, checkedGoodsKeys, newItems, creditedPurchaseId }),
    [source, files, draft, sourceLines, checkedGoodsKeys, newItems, creditedPurchaseId],
  );
  const { pricing, itemById } = editor;
  const { totals, error } = useMemo(
    () => calculateReviewTotals(review, pricing, itemById),
    [review, pricing, itemById],
  );
  const totalsError = error && getErrorMessages(error)[0];

  const matchUnlinkedLines = useEffectEvent((partyId: string) => {
    const unlinkedLines = sourceLines.map((line, index) => (draft.lines[index]?.itemId === '' ? line : null));
    findItemLinks(session, { partyId, sourceLines: unlinkedLines }).then(
      (matches) => dispatch({ type: 'applyMatches', matches, sourceLines }),
      showError,
    );
  });
  useEffect(() => matchUnlinkedLines(draft.partyId), [draft.partyId]);

  function linkLine(lineIndex: number, item: Item): void {
    const sourceLine = sourceLines[lineIndex];
    const unit = sourceLine && findLineUnit(item, sourceLine);
    dispatch({ type: 'linkLine', lineIndex, link: { itemId: item.id, unitId: unit?.id ?? item.units[0].id } });
    setItemSheet(null);
    if (!unit && item.units.length > 1) editor.openLine(lineIndex);
  }

  return { ...editor, totals, totalsError, review, dispatch, itemSheet, setItemSheet, linkLine };
}
