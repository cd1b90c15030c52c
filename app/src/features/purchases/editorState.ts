import { addDraftLine, type DraftLine, type PurchaseDraft } from '@retail/core/domain/purchases';
import { isEqual } from 'es-toolkit';
import type { ErrorMessage } from '../../hooks/useErrorMessage';

export type EditorSheet = 'line' | 'supplier' | 'currency' | 'details' | 'totals' | 'payment' | 'drafts';

export interface EditorState {
  draft: PurchaseDraft;
  /**
   * The errors of the last validation. Editing a line clears its errors, and editing a header field clears all header
   * errors.
   */
  errors: ErrorMessage[];
  sheet: EditorSheet | null;
  /** The line in the `line` sheet. Null while `sheet` has any other value. */
  editedLineIndex: number | null;
  /** True while the sheet shows a line that was just added. */
  isNewLine: boolean;
}

export type EditorAction =
  | { type: 'openSheet'; sheet: Exclude<EditorSheet, 'line'> | null }
  | { type: 'openLine'; lineIndex: number }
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

const CLOSED_SHEET = { sheet: null, editedLineIndex: null, isNewLine: false };

export function createEditorState(draft: PurchaseDraft): EditorState {
  return { draft, errors: [], ...CLOSED_SHEET };
}

/** The index in a `field` such as `lines.2.quantity`. Null for an error that belongs to no line. */
export function findErrorLineIndex({ field = '' }: ErrorMessage): number | null {
  const [name, index] = field.split('.');
  return name === 'lines' && index !== undefined ? Number(index) : null;
}

/** The sheet that contains the field of `error`. */
export function findErrorSheet(error: ErrorMessage): EditorSheet | null {
  if (findErrorLineIndex(error) !== null) return 'line';
  const [name = ''] = (error.field ?? '').split('.');
  return SHEET_BY_FIELD[name] ?? null;
}

function addLine(state: EditorState, line: DraftLine): EditorState {
  const { lines, lineIndex } = addDraftLine(state.draft.lines, line);
  // A GS1 scan of an item with a known price fills every field, so its sheet stays closed and scanning continues.
  const isComplete = line.unitPrice !== '' && line.lotNumber !== '' && line.expiryDate !== '';
  const opensSheet = lines.length > state.draft.lines.length && !isComplete;
  const updatedState = { ...state, draft: { ...state.draft, lines }, ...CLOSED_SHEET };
  return opensSheet ? { ...updatedState, sheet: 'line', editedLineIndex: lineIndex, isNewLine: true } : updatedState;
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  const { draft, errors } = state;
  switch (action.type) {
    case 'openSheet':
      return { ...state, ...CLOSED_SHEET, sheet: action.sheet };
    case 'openLine':
      return { ...state, sheet: 'line', editedLineIndex: action.lineIndex, isNewLine: false };
    case 'updateFields': {
      const updatedDraft = { ...draft, ...action.fields };
      if (isEqual(updatedDraft, draft)) return state;
      return {
        ...state,
        draft: updatedDraft,
        errors: errors.filter((error) => findErrorSheet(error) === 'line'),
      };
    }
    case 'addLine':
      return addLine(state, action.line);
    case 'updateLine': {
      if (isEqual(draft.lines[action.lineIndex], action.line)) return state;
      const lines = draft.lines.map((line, index) => (index === action.lineIndex ? action.line : line));
      const otherErrors = errors.filter((error) => findErrorLineIndex(error) !== action.lineIndex);
      return { ...state, draft: { ...draft, lines }, errors: otherErrors };
    }
    case 'removeLine': {
      const lines = draft.lines.filter((_line, index) => index !== action.lineIndex);
      return { draft: { ...draft, lines }, errors: [], ...CLOSED_SHEET };
    }
    case 'showErrors': {
      const [firstError] = action.errors;
      return {
        draft,
        errors: action.errors,
        sheet: firstError ? findErrorSheet(firstError) : null,
        editedLineIndex: firstError ? findErrorLineIndex(firstError) : null,
        isNewLine: false,
      };
    }
  }
}
