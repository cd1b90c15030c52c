import type { Item } from '@retail/core/domain';
import {
  fillReviewLinks,
  getGoodsKey,
  linkReviewLine,
  type InvoiceReview,
  type ItemLink,
} from '@retail/core/domain/invoiceReading';
import type { ItemMatches } from '@retail/core/services/invoiceReading';
import { difference, union, unionBy } from 'es-toolkit';
import { reduceEditorState, type EditorAction, type EditorState } from '../../purchases';

export type ReviewState = EditorState & InvoiceReview;

export type ReviewAction =
  | EditorAction
  | { type: 'linkLine'; lineIndex: number; link: ItemLink }
  | { type: 'toggleRebate'; lineIndex: number }
  | { type: 'choosePurchase'; creditedPurchaseId: string }
  | { type: 'storeNewItems'; items: Item[] }
  /** Ignored unless `sourceLines`, for which `matches` were computed, are still the state's lines. */
  | { type: 'applyMatches'; matches: ItemMatches; sourceLines: InvoiceReview['sourceLines'] };

function listGoodsKeys({ sourceLines }: ReviewState, lineIndex: number): string[] {
  const sourceLine = sourceLines[lineIndex];
  return sourceLine ? [getGoodsKey(sourceLine)] : [];
}

/** Extends the purchase editor's reducer, and keeps `sourceLines` parallel to the draft's lines. */
export function reduceReviewState(state: ReviewState, action: ReviewAction): ReviewState {
  const { draft, sourceLines, checkedGoodsKeys } = state;
  switch (action.type) {
    case 'linkLine':
      return {
        ...state,
        draft: linkReviewLine(state, action.lineIndex, action.link),
        checkedGoodsKeys: difference(checkedGoodsKeys, listGoodsKeys(state, action.lineIndex)),
        errors: [],
      };
    case 'toggleRebate':
      return {
        ...state,
        sourceLines: sourceLines.map((line, index) =>
          line && index === action.lineIndex ? { ...line, isService: !line.isService } : line,
        ),
        errors: [],
      };
    case 'choosePurchase':
      return { ...state, creditedPurchaseId: action.creditedPurchaseId, errors: [] };
    case 'storeNewItems':
      return { ...state, newItems: unionBy(action.items, state.newItems, ({ id }) => id) };
    case 'applyMatches':
      if (action.sourceLines !== sourceLines) return state;
      return {
        ...state,
        draft: fillReviewLinks(draft, action.matches.links),
        checkedGoodsKeys: union(checkedGoodsKeys, action.matches.checkedGoodsKeys),
      };
    case 'addLine':
      return {
        ...state,
        draft: { ...draft, lines: [...draft.lines, action.line] },
        sourceLines: [...sourceLines, null],
        sheet: 'line',
        editedLineIndex: draft.lines.length,
        isNewLine: true,
      };
    case 'removeLine':
      return {
        ...state,
        ...reduceEditorState(state, action),
        sourceLines: sourceLines.filter((_line, index) => index !== action.lineIndex),
      };
    case 'openLine': {
      const openedKeys = listGoodsKeys(state, action.lineIndex);
      return { ...state, ...reduceEditorState(state, action), checkedGoodsKeys: union(checkedGoodsKeys, openedKeys) };
    }
    default:
      return { ...state, ...reduceEditorState(state, action) };
  }
}
