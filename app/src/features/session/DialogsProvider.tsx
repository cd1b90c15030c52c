import {
  ApprovalRequiredError,
  BusinessRuleError,
  hasPermission,
  InputValidationError,
  type User,
} from '@retail/core/domain';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Toast, type ToastMessage } from '../../components/Toast';
import { DialogsContext, type ConfirmationOptions, type Dialogs, type Notice } from '../../hooks/useDialogs';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSessionState } from '../../hooks/useSession';
import { PinEntry } from './PinEntry';

function ConfirmationSheet({
  onAnswer,
  ...options
}: ConfirmationOptions & { onAnswer: (isConfirmed: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button
        variant={options.isDestructive ? 'destructive' : 'primary'}
        label={options.confirmLabel}
        onPress={() => onAnswer(true)}
      />
      <Button variant="text" label={options.cancelLabel ?? t('cancel')} onPress={() => onAnswer(false)} />
    </>
  );
  return (
    <Sheet title={options.title} onDismiss={() => onAnswer(false)} footer={buttons}>
      {!!options.message && <Text>{options.message}</Text>}
    </Sheet>
  );
}

/** Shows confirmations, approvals and errors one at a time, and toasts, above every screen. */
export function DialogsProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { user } = useSessionState();
  const getErrorMessage = useErrorMessage();
  const [dialogQueue, setDialogQueue] = useState<ReactElement[]>([]);
  const [toast, setToast] = useState<ToastMessage | null>(null);

  const dialogs = useMemo((): Dialogs => {
    function openDialog<Answer>(
      renderDialog: (closeDialog: (answer: Answer) => void) => ReactElement,
    ): Promise<Answer> {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        const dialog = renderDialog((answer) => {
          setDialogQueue((queue) => queue.filter((queued) => queued !== dialog));
          resolve(answer);
        });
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

    async function requestApprover(refusal: BusinessRuleError): Promise<User | null> {
      const message = getErrorMessage(refusal);
      if (refusal instanceof ApprovalRequiredError && !hasPermission(user, 'overrides.approve')) {
        return openDialog((closeDialog) => (
          <Sheet title={t('managerApproval')} onDismiss={() => closeDialog(null)}>
            <Banner tone="warning" message={message} />
            <PinEntry userRule="overrides.approve" onVerify={closeDialog} />
          </Sheet>
        ));
      }
      return (await requestConfirmation({ title: t('warning'), message, confirmLabel: t('continueAnyway') }))
        ? user
        : null;
    }

    return {
      requestConfirmation,
      async requestApproval(refusal) {
        const approver = await requestApprover(refusal);
        return approver && { code: refusal.code, parameters: refusal.parameters, user: approver };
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
      <Portal.Host>
        {children}
        {dialogQueue[0]}
      </Portal.Host>
      <Toast message={toast} />
    </DialogsContext>
  );
}
