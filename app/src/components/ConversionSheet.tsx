import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConversionSheetProps {
  currencyName: string;
  onAnswer: (convertsAmounts: boolean) => void;
  onDismiss: () => void;
}

/** Not a confirmation dialog: both answers change the currency, and dismissing it must not. */
export function ConversionSheet({ currencyName, onAnswer, onDismiss }: ConversionSheetProps): ReactElement {
  const { t } = useTranslation('currencies', { keyPrefix: 'conversion' });
  const buttons = (
    <>
      <Button label={t('confirm')} onPress={() => onAnswer(true)} />
      <Button variant="text" label={t('cancel')} onPress={() => onAnswer(false)} />
    </>
  );
  return (
    <Sheet title={t('title', { currencyName })} onDismiss={onDismiss} footer={buttons}>
      <Text>{t('message')}</Text>
    </Sheet>
  );
}
