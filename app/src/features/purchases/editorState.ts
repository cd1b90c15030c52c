import { addDraftLine, type DraftLine, type PurchaseDraft } from '@retail/core/domain/purchases';
import { isEqual } from 'es-toolkit';
import type { ErrorMessage } from '../../hooks/useErrorMessage';

/** A number is the index of the line being edited. */
export type EditorSheet = number | 'supplier' | 'currency' | 'details' | 'totals' | 'payment' | 'drafts';

export interface EditorState {
  draft: PurchaseDraft;
  /**
   * The errors of the last validation. Editing a line clears its errors, and editing a header field clears all header
   * errors.
   */
  errors: ErrorMessage[];
  sheet: EditorSheet | null;
  /** True while the sheet shows a line that was just added. */
  isNewLine: boolean;
}

export type EditorAction =
  | { type: 'openSheet'; sheet: EditorSheet | null }
  | { type: 'updateFields'; fields: Partial<PurchaseDraft> }
  | { type: 'addLine'; line: DraftLine }
  | { type: 'updateLine'; lineIndex: number; line: DraftLine }
  | { type: 'removeLine'; lineIndex: number }
  | { type: 'showErrors'; errors: ErrorMessage[] };

const SHEET_BY_FIELD: Partial<Record<string, EditorSheet>> = {
  externalNumber: 'details',
  businessDate: 'details',
  warehouseId: 'details',
  exchangeRate: 'details',
  note: 'details',
  discount: 'totals',
  freight: 'totals',
  partyId: 'payment',
  payments: 'payment',
  dueDate: 'payment',
};

export function createEditorState(draft: PurchaseDraft): EditorState {
  return { draft, errors: [], sheet: null, isNewLine: false };
}

export function findErrorSheet({ field = '' }: ErrorMessage): EditorSheet | null {
  const [name = '', index] = field.split('.');
  return name === 'lines' && index !== undefined ? Number(index) : (SHEET_BY_FIELD[name] ?? null);
}

function addLine(state: EditorState, line: DraftLine): EditorState {
  const { lines, lineIndex } = addDraftLine(state.draft.lines, line);
  // A GS1 scan of an item with a known price fills every field, so its sheet stays closed and scanning continues.
  const isComplete = line.unitPrice !== '' && line.lotNumber !== '' && line.expiryDate !== '';
  const opensSheet = lines.length > state.draft.lines.length && !isComplete;
  return { ...state, draft: { ...state.draft, lines }, sheet: opensSheet ? lineIndex : null, isNewLine: opensSheet };
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  const { draft, errors } = state;
  switch (action.type) {
    case 'openSheet':
      return { ...state, sheet: action.sheet, isNewLine: false };
    case 'updateFields': {
      const updatedDraft = { ...draft, ...action.fields };
      if (isEqual(updatedDraft, draft)) return state;
      return {
        ...state,
        draft: updatedDraft,
        errors: errors.filter((error) => typeof findErrorSheet(error) === 'number'),
      };
    }
    case 'addLine':
      return addLine(state, action.line);
    case 'updateLine': {
      if (isEqual(draft.lines[action.lineIndex], action.line)) return state;
      const lines = draft.lines.map((line, index) => (index === action.lineIndex ? action.line : line));
      const otherErrors = errors.filter((error) => findErrorSheet(error) !== action.lineIndex);
      return { ...state, draft: { ...draft, lines }, errors: otherErrors };
    }
    case 'removeLine': {
      const lines = draft.lines.filter((_line, index) => index !== action.lineIndex);
      return { draft: { ...draft, lines }, errors: [], sheet: null, isNewLine: false };
    }
    case 'showErrors':
      return { draft, errors: action.errors, sheet: action.errors.map(findErrorSheet)[0] ?? null, isNewLine: false };
  }
}
