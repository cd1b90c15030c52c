import { canRequestVoid, type DocumentLink, type MoneyAnswer } from '@retail/core/domain';
import { checkCorrectable, previewVoid, type CorrectionEffects } from '@retail/core/services/corrections';
import type { Approval, StoredDocument } from '@retail/core/services/framework';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/ActionMenu';
import { useCommand } from '../../hooks/useCommand';
import { useSessionState } from '../../hooks/useSession';
import { previewBothAnswers } from '../corrections';
import { RefusalSheet } from './RefusalSheet';
import { VoidSheet } from './VoidSheet';

interface VoidActionOptions extends StoredDocument {
  isReplaced: boolean;
  onCorrect?: (corrects: DocumentLink) => void;
}

interface VoidPreview {
  previews: Record<MoneyAnswer, CorrectionEffects>;
  approvals: readonly Approval[];
}

/** The menu actions that correct and void a document, and the sheet that one of them has opened. */
export function useVoidActions({ document, status, isReplaced, onCorrect }: VoidActionOptions): {
  actions: (MenuAction | false)[];
  sheet: ReactNode;
} {
  const { t } = useTranslation(['documents', 'corrections']);
  const { user } = useSessionState();
  const [voidPreview, setVoidPreview] = useState<VoidPreview | null>(null);
  const [refusal, setRefusal] = useState<{ title: string; error: unknown } | null>(null);
  const { id: documentId, number } = document;

  const correctCommand = useCommand(checkCorrectable, {
    onSuccess: () => onCorrect?.({ id: documentId, number }),
    onError: (error) => setRefusal({ title: t('corrections:refused'), error }),
  });
  const voidCommand = useCommand<void, VoidPreview>(
    async (session, _, approvals = []) => ({
      previews: await previewBothAnswers((moneyAnswer) => previewVoid(session, { documentId, moneyAnswer }, approvals)),
      approvals,
    }),
    { onSuccess: setVoidPreview, onError: (error) => setRefusal({ title: t('void.refused'), error }) },
  );

  const isPermitted = canRequestVoid(user, document);
  return {
    actions: [
      isPermitted &&
        !!onCorrect &&
        status !== 'duplicate' &&
        !isReplaced && {
          label: t(status === 'voided' ? 'void.reissue' : 'corrections:action'),
          icon: 'file-replace-outline',
          onPress: () => correctCommand.runCommand(documentId),
        },
      isPermitted &&
        status !== 'voided' && {
          label: t('void.action'),
          icon: 'cancel',
          isDestructive: true,
          onPress: () => voidCommand.runCommand(),
        },
    ],
    sheet: (
      <>
        {voidPreview && <VoidSheet document={document} {...voidPreview} onDismiss={() => setVoidPreview(null)} />}
        {refusal && <RefusalSheet {...refusal} onDismiss={() => setRefusal(null)} />}
      </>
    ),
  };
}
