import type { ReactElement } from 'react';
import { DetailsSheet } from './DetailsSheet';
import { LineSheet } from './LineSheet';
import { TotalsSheet } from './TotalsSheet';
import type { PurchaseEditor } from './usePurchaseEditor';

interface EditorSheetsProps {
  editor: PurchaseEditor;
  paymentSheet: ReactElement;
  /** Shown in the sheet of the line being edited. */
  lineNote?: string;
}

export function EditorSheets({ editor, paymentSheet, lineNote }: EditorSheetsProps): ReactElement {
  const { sheet, editedLineIndex } = editor;
  return (
    <>
      {editedLineIndex !== null && (
        <LineSheet key={editedLineIndex} editor={editor} lineIndex={editedLineIndex} note={lineNote} />
      )}
      {sheet === 'details' && <DetailsSheet editor={editor} />}
      {sheet === 'totals' && <TotalsSheet editor={editor} />}
      {sheet === 'payment' && paymentSheet}
    </>
  );
}
