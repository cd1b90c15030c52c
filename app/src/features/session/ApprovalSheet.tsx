import type { ApprovalRequiredError, User } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { RefusalFigureList } from '../../components/RefusalFigureList';
import { Sheet } from '../../components/Sheet';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLock } from '../../hooks/useSession';
import { PinEntry } from './PinEntry';

interface ApprovalSheetProps {
  refusal: ApprovalRequiredError;
  initialApproverId: string | null;
  /** Called with null when the user cancels. */
  onAnswer: (approver: User | null) => void;
}

export function ApprovalSheet({ refusal, initialApproverId, onAnswer }: ApprovalSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { isLocked } = useLock();
  return (
    <Sheet title={t('managerApproval')} onDismiss={() => onAnswer(null)}>
      <Banner tone="warning" message={getErrorMessage(refusal)} />
      <RefusalFigureList figures={refusal.figures} />
      {/* Unmounting discards the typed PIN, which the cashier could otherwise confirm after unlocking. */}
      {!isLocked && <PinEntry userRule="overrides.approve" initialUserId={initialApproverId} onVerify={onAnswer} />}
    </Sheet>
  );
}
