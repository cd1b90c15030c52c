import type { PurchaseDraft } from '@retail/core/domain/purchases';
import type { PurchaseSource } from '@retail/core/services/purchases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Screen } from '../../components/Screen';
import { ItemFinder } from '../items/ItemFinder';
import { DetailsSheet } from './DetailsSheet';
import { DraftActions } from './DraftActions';
import { LineSheet } from './LineSheet';
import { PaymentSheet } from './PaymentSheet';
import { PurchaseFooter } from './PurchaseFooter';
import { PurchaseLines } from './PurchaseLines';
import { TermsChips } from './TermsChips';
import { TotalsSheet } from './TotalsSheet';
import { usePurchaseActions } from './usePurchaseActions';
import { usePurchaseAutosave } from './usePurchaseAutosave';
import { usePurchaseEditor } from './usePurchaseEditor';

interface PurchaseEditorScreenProps {
  initialDraft: PurchaseDraft;
  /** Replaces this editor with one for another purchase. */
  onOpen: (source: PurchaseSource) => void;
  onPosted: () => unknown;
}

export function PurchaseEditorScreen({ initialDraft, onOpen, onPosted }: PurchaseEditorScreenProps): ReactElement {
  const { t } = useTranslation('purchases');
  const editor = usePurchaseEditor(initialDraft);
  const { addSelection, startPayment, postDraft, isPosting } = usePurchaseActions(editor, onPosted);
  const { flushAutosave, hasAutosaveFailed } = usePurchaseAutosave(editor.draft);
  const { sheet } = editor;

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      actions={<DraftActions editor={editor} flushAutosave={flushAutosave} onOpen={onOpen} />}
      footer={<PurchaseFooter editor={editor} onPay={startPayment} />}
    >
      {hasAutosaveFailed && <Banner tone="error" message={t('autosaveFailed')} />}
      <ItemFinder onSelect={addSelection} asksOpeningQuantity={false} isPaused={sheet !== null}>
        <TermsChips editor={editor} />
        <PurchaseLines editor={editor} />
      </ItemFinder>
      {typeof sheet === 'number' && <LineSheet key={sheet} editor={editor} lineIndex={sheet} />}
      {sheet === 'details' && <DetailsSheet editor={editor} />}
      {sheet === 'totals' && <TotalsSheet editor={editor} />}
      {sheet === 'payment' && <PaymentSheet editor={editor} onSubmit={postDraft} isPending={isPosting} />}
    </Screen>
  );
}
