import { applyOriginalItem, parseDateText, type ExchangeRate, type Invoice, type Item } from '@retail/core/domain';
import {
  buildDraftPricing,
  calculateDraftTotals,
  type DraftPricing,
  type DraftTotals,
  type PurchaseDraft,
} from '@retail/core/domain/purchases';
import { listCurrenciesOnDate } from '@retail/core/services/invoices';
import { getItems } from '@retail/core/services/items';
import { compact, difference, uniq } from 'es-toolkit';
import { useCallback, useMemo, useReducer, type Dispatch } from 'react';
import { useErrorMessages, type ErrorMessage } from '../../hooks/useErrorMessage';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSessionState } from '../../hooks/useSession';
import {
  createEditorState,
  reduceEditorState,
  type EditorAction,
  type EditorSheet,
  type EditorState,
} from './editorState';

export interface PurchaseEditor extends EditorState {
  pricing: DraftPricing;
  /** The shop's rate of `draft.currency` on `draft.businessDate`. It applies while `draft.exchangeRate` is null. */
  defaultRate: ExchangeRate;
  itemById: ReadonlyMap<string, Item>;
  /** True until the items of a restored draft, which decide its VAT, have loaded. */
  isLoading: boolean;
  /** Undefined while `totalsError` is set. */
  totals: DraftTotals | undefined;
  totalsError: ErrorMessage | undefined;
  dispatch: Dispatch<EditorAction>;
  openSheet: (sheet: Exclude<EditorSheet, 'line'>) => void;
  /** Keeps its identity, so that a memoized `LineRow` does not render again. */
  openLine: (lineIndex: number) => void;
  closeSheet: () => void;
}

const NO_UNSAVED_ITEMS: Item[] = [];

/** Adds the items and totals to an editor's state. A line can have one of `unsavedItems`, or no item yet. */
export function useDerivedEditor(
  state: EditorState,
  dispatch: Dispatch<EditorAction>,
  unsavedItems: Item[],
  original?: Invoice,
): PurchaseEditor {
  const sessionState = useSessionState();
  const getErrorMessages = useErrorMessages();
  const { draft } = state;

  const itemIds = difference(
    uniq(compact(draft.lines.map((line) => line.itemId))),
    unsavedItems.map(({ id }) => id),
  );
  const { data: items, error: itemsError } = useServiceQuery(getItems, itemIds, { keepsPreviousData: true });
  const itemById = useMemo(
    () => new Map([...(items ?? []), ...unsavedItems].map((item) => [item.id, applyOriginalItem(item, original)])),
    [items, unsavedItems, original],
  );
  const date = parseDateText(draft.businessDate);
  const { data: currencies = sessionState.currencies } = useServiceQuery(listCurrenciesOnDate, date, {
    enabled: date !== null,
  });
  const shop = useMemo(() => ({ ...sessionState, currencies }), [sessionState, currencies]);
  const pricing = useMemo(() => buildDraftPricing(draft, shop), [draft, shop]);
  const { totals, error } = useMemo(() => calculateDraftTotals(draft, pricing, itemById), [draft, pricing, itemById]);

  const openLine = useCallback((lineIndex: number) => dispatch({ type: 'openLine', lineIndex }), [dispatch]);
  // The screen's error boundary offers a retry, which restores the autosave.
  if (itemsError) throw itemsError;
  const totalsError = error && getErrorMessages(error)[0];
  return {
    ...state,
    pricing,
    defaultRate: buildDraftPricing({ ...draft, exchangeRate: null }, shop).currency.exchangeRate,
    itemById,
    isLoading: !items && itemIds.length > 0,
    totals,
    totalsError,
    dispatch,
    openSheet: (sheet) => dispatch({ type: 'openSheet', sheet }),
    openLine,
    closeSheet: () => dispatch({ type: 'openSheet', sheet: null }),
  };
}

/** `original` is the purchase that is being corrected. */
export function usePurchaseEditor(initialDraft: PurchaseDraft, original?: Invoice): PurchaseEditor {
  const [state, dispatch] = useReducer(reduceEditorState, initialDraft, createEditorState);
  return useDerivedEditor(state, dispatch, NO_UNSAVED_ITEMS, original);
}
