import type { Item } from '@retail/core/domain';
import {
  buildDraftTerms,
  calculateDraftTotals,
  type DraftTerms,
  type DraftTotals,
  type PurchaseDraft,
} from '@retail/core/domain/purchases';
import { getItems } from '@retail/core/services/items';
import { uniq } from 'es-toolkit';
import { useCallback, useMemo, useReducer, type Dispatch } from 'react';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSessionState } from '../../hooks/useSession';
import { useErrorMessages, type ErrorMessage } from '../../i18n/useErrorMessage';
import { reduceEditorState, type EditorAction, type EditorSheet, type EditorState } from './editorState';

export interface PurchaseEditor extends EditorState {
  terms: DraftTerms;
  itemById: ReadonlyMap<string, Item>;
  /** True until the items of a restored draft, which decide its VAT, have loaded. */
  isLoading: boolean;
  /** Undefined while `totalsError` is set. */
  totals: DraftTotals | undefined;
  totalsError: ErrorMessage | undefined;
  dispatch: Dispatch<EditorAction>;
  openSheet: (sheet: EditorSheet) => void;
  closeSheet: () => void;
}

export function usePurchaseEditor(initialDraft: PurchaseDraft): PurchaseEditor {
  const sessionState = useSessionState();
  const getErrorMessages = useErrorMessages();
  const [state, dispatch] = useReducer(reduceEditorState, {
    draft: initialDraft,
    errors: [],
    sheet: null,
    isNewLine: false,
  });
  const { draft } = state;

  const itemIds = uniq(draft.lines.map((line) => line.itemId));
  const { data: items, error: itemsError } = useServiceQuery(getItems, itemIds, { keepsPreviousData: true });
  const itemById = useMemo(() => new Map(items?.map((item) => [item.id, item])), [items]);
  const terms = useMemo(() => buildDraftTerms(draft, sessionState), [draft, sessionState]);
  const { totals, error } = useMemo(() => calculateDraftTotals(draft, terms, itemById), [draft, terms, itemById]);

  const openSheet = useCallback((sheet: EditorSheet) => dispatch({ type: 'openSheet', sheet }), []);
  const closeSheet = useCallback(() => dispatch({ type: 'openSheet', sheet: null }), []);
  // The screen's error boundary offers a retry, which restores the autosave.
  if (itemsError) throw itemsError;
  const totalsError = error && getErrorMessages(error)[0];
  return {
    ...state,
    terms,
    itemById,
    isLoading: !items && itemIds.length > 0,
    totals,
    totalsError,
    dispatch,
    openSheet,
    closeSheet,
  };
}
