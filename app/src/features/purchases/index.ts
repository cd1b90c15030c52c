export { EditorSheets } from './EditorSheets';
export {
  createEditorState,
  findErrorLineIndex,
  reduceEditorState,
  type EditorAction,
  type EditorState,
} from './editorState';
export { FormSheet } from './FormSheet';
export { PaymentSheet, type PaymentSheetProps } from './PaymentSheet';
export { PostedState } from './PostedState';
export { PurchaseFooter } from './PurchaseFooter';
export { PurchaseHeaderChips } from './PurchaseHeaderChips';
export { LineRow } from './PurchaseLines';
export { purchasesScreens, type PurchasesRoutes } from './routes';
export { usePurchaseActions, type PurchaseActions } from './usePurchaseActions';
export { useDerivedEditor, type PurchaseEditor } from './usePurchaseEditor';
export { useDraftFieldsForm } from './useSheetForm';
