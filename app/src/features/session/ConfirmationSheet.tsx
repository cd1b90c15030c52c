import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RefusalFigureList } from '../../components/RefusalFigureList';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { ConfirmationOptions } from '../../hooks/useDialogs';

export function ConfirmationSheet({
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
      <RefusalFigureList figures={options.figures} />
    </Sheet>
  );
}
