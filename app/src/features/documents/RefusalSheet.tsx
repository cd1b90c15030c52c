import { BusinessRuleError } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppNavigation } from '../../navigation/screenDefinition';

interface RefusalSheetProps {
  title: string;
  error: unknown;
  onDismiss: () => void;
}

/** Says why a document cannot be voided or corrected, and opens the document that blocks it. */
export function RefusalSheet({ title, error, onDismiss }: RefusalSheetProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  // The default message of `periodLocked` asks for another date, but a void always has the date of its document.
  const isPeriodLocked = error instanceof BusinessRuleError && error.code === 'periodLocked';
  const blockingDocument =
    error instanceof BusinessRuleError && error.code === 'voidBlockedByDocument' && error.parameters;

  function openDocument(documentId: string): void {
    onDismiss();
    navigation.push('DocumentDetail', { documentId });
  }

  return (
    <Sheet title={title} onDismiss={onDismiss} footer={<Button label={t('common:ok')} onPress={onDismiss} />}>
      <Banner
        tone="warning"
        message={
          isPeriodLocked
            ? t('void.periodLocked', { lockedThrough: error.parameters.lockedThrough })
            : getErrorMessage(error)
        }
      >
        {blockingDocument && (
          <Button
            variant="text"
            label={t('void.openDependent', { number: blockingDocument.number })}
            onPress={() => openDocument(String(blockingDocument.documentId))}
          />
        )}
      </Banner>
    </Sheet>
  );
}
