import { canSaveAsDraft, type InvoiceReview } from '@retail/core/domain/invoiceReading';
import { autosaveInvoiceReview } from '@retail/core/services/invoiceReading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { VirtualList } from '../../../components/VirtualList';
import { useAutosave } from '../../../hooks/useAutosave';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { EditorSheets, PaymentSheet, PurchaseFooter, PurchaseHeaderChips } from '../../purchases';
import { ItemSheets } from './ItemSheets';
import { RefundSheet } from './RefundSheet';
import { ReviewLineRow } from './ReviewLineRow';
import { ReviewNotices } from './ReviewNotices';
import { SourcePanel } from './SourcePanel';
import { useReviewActions } from './useReviewActions';
import { useReviewEditor, type ReviewEditor } from './useReviewEditor';
import { useSourceLineText } from './useSourceLineText';

function ReviewLines({ editor }: { editor: ReviewEditor }): ReactElement {
  const { t } = useTranslation('invoiceReading');
  return (
    <VirtualList
      rows={editor.draft.lines}
      getKey={(_line, lineIndex) => String(lineIndex)}
      renderRow={(line, lineIndex) => <ReviewLineRow editor={editor} lineIndex={lineIndex} line={line} />}
      header={
        <Column gap="xs">
          <PurchaseHeaderChips editor={editor} />
          <ReviewNotices editor={editor} />
        </Column>
      }
      footer={
        <Button
          variant="text"
          icon="plus"
          label={t('review.addLine')}
          onPress={() => editor.setItemSheet({ type: 'addLine' })}
        />
      }
      emptyState={null}
    />
  );
}

export function ReviewEditorScreen({
  initialReview,
  onPosted,
}: {
  initialReview: InvoiceReview;
  onPosted: () => unknown;
}): ReactElement {
  const { t } = useTranslation(['invoiceReading', 'purchases']);
  const { describeLine } = useSourceLineText();
  const editor = useReviewEditor(initialReview);
  const actions = useReviewActions(editor, onPosted);
  const { hasAutosaveFailed } = useAutosave(autosaveInvoiceReview, editor.review);
  const { files, sourceLines, source } = editor.review;
  const isSideBySide = useIsTablet() && files.some(({ type }) => type === 'jpeg');
  const SettlementSheet = source.isCreditNote ? RefundSheet : PaymentSheet;
  const editedSourceLine = editor.editedLineIndex === null ? null : sourceLines[editor.editedLineIndex];

  return (
    <Screen
      title={t(source.isCreditNote ? 'review.creditNoteTitle' : 'review.title')}
      scrolls={false}
      isWide={isSideBySide}
      actions={<IconButton icon="trash-can-outline" label={t('review.delete')} onPress={actions.confirmDeletion} />}
      footer={
        <PurchaseFooter
          editor={editor}
          label={t(source.isCreditNote ? 'review.saveReturn' : 'review.savePurchase')}
          onPress={actions.startPayment}
        >
          {canSaveAsDraft(editor.review) && (
            <Button variant="tonal" label={t('review.saveDraft')} onPress={actions.saveDraft} />
          )}
        </PurchaseFooter>
      }
    >
      {hasAutosaveFailed && <Banner tone="error" message={t('purchases:autosaveFailed')} />}
      <Column grow gap={isSideBySide ? 'lg' : 'xs'} style={isSideBySide && { flexDirection: 'row' }}>
        <SourcePanel files={files} isSideBySide={isSideBySide} />
        <Column grow>
          <ReviewLines editor={editor} />
        </Column>
      </Column>
      <EditorSheets
        editor={editor}
        paymentSheet={<SettlementSheet editor={editor} onSubmit={actions.postDraft} isPending={actions.isPosting} />}
        lineNote={editedSourceLine ? describeLine(editedSourceLine) : undefined}
      />
      <ItemSheets editor={editor} onAddLine={actions.addSelection} />
    </Screen>
  );
}
