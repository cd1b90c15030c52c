import {
  AnswerRequiredError,
  ApprovalRequiredError,
  BusinessRuleError,
  CountQuestionError,
  hasPermission,
  InputValidationError,
  type OverridableError,
  type User,
} from '@retail/core/domain';
import { cloneElement, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { SheetHost } from '../../components/SheetHost';
import { Text } from '../../components/Text';
import { Toast, type ToastMessage } from '../../components/Toast';
import { DialogsContext, type ConfirmationOptions, type Dialogs, type Notice } from '../../hooks/useDialogs';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSessionState } from '../../hooks/useSession';
import { ApprovalSheet } from './ApprovalSheet';
import { ConfirmationSheet } from './ConfirmationSheet';
import { CountQuestionSheet } from './CountQuestionSheet';
import { QuestionSheet } from './QuestionSheet';

/** Shows confirmations, approvals and errors one at a time, and toasts, above every screen. */
export function DialogsProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { user } = useSessionState();
  const getErrorMessage = useErrorMessage();
  const [dialogQueue, setDialogQueue] = useState<ReactElement[]>([]);
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const dialogCount = useRef(0);
  const lastApproverId = useRef<string | null>(null);

  const dialogs = useMemo((): Dialogs => {
    function openDialog<Answer>(
      renderDialog: (closeDialog: (answer: Answer) => void) => ReactElement,
    ): Promise<Answer> {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        const element = renderDialog((answer) => {
          setDialogQueue((queue) => queue.filter((queued) => queued !== dialog));
          resolve(answer);
        });
        // The key keeps a dialog from inheriting the state of the one before it.
        const dialog = cloneElement(element, { key: dialogCount.current++ });
        setDialogQueue((queue) => [...queue, dialog]);
      });
    }

    function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
      return openDialog((closeDialog) => <ConfirmationSheet {...options} onAnswer={closeDialog} />);
    }

    function showNotice({ title, message }: Notice): void {
      void openDialog<void>((closeDialog) => (
        <Sheet title={title} onDismiss={closeDialog} footer={<Button label={t('ok')} onPress={closeDialog} />}>
          <Text>{message}</Text>
        </Sheet>
      ));
    }

    async function requestApprover(refusal: OverridableError): Promise<User | null> {
      if (refusal instanceof ApprovalRequiredError && !hasPermission(user, 'overrides.approve')) {
        const approver = await openDialog<User | null>((closeDialog) => (
          <ApprovalSheet refusal={refusal} initialApproverId={lastApproverId.current} onAnswer={closeDialog} />
        ));
        if (approver) lastApproverId.current = approver.id;
        return approver;
      }
      const isConfirmed = await requestConfirmation({
        title: t('warning'),
        message: getErrorMessage(refusal),
        figures: refusal.figures,
        confirmLabel: t('continueAnyway'),
      });
      return isConfirmed ? user : null;
    }

    return {
      requestConfirmation,
      async requestApproval(refusal) {
        if (refusal instanceof CountQuestionError) {
          const uncountedKeys = await openDialog<string[] | null>((closeDialog) => (
            <CountQuestionSheet questions={refusal.questions} onAnswer={closeDialog} />
          ));
          return uncountedKeys && { code: refusal.code, parameters: refusal.parameters, user, uncountedKeys };
        }
        if (refusal instanceof AnswerRequiredError) {
          const answer = await openDialog<boolean | null>((closeDialog) => (
            <QuestionSheet question={refusal} onAnswer={closeDialog} />
          ));
          return answer === null ? null : { code: refusal.code, parameters: refusal.parameters, user, answer };
        }
        const approver = await requestApprover(refusal);
        return (
          approver && { code: refusal.code, parameters: refusal.parameters, figures: refusal.figures, user: approver }
        );
      },
      showNotice,
      showError(error) {
        if (!(error instanceof BusinessRuleError || error instanceof InputValidationError)) console.error(error);
        showNotice({ title: t('actionFailed'), message: getErrorMessage(error) });
      },
      showToast: (text) => setToast({ text }),
    };
  }, [t, user, getErrorMessage]);

  return (
    <DialogsContext value={dialogs}>
      <SheetHost>
        {children}
        {dialogQueue[0]}
      </SheetHost>
      <Toast message={toast} />
    </DialogsContext>
  );
}
