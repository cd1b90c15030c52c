import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerInput } from '../../components/form/PickerInput';
import { OptionSheet } from '../../components/OptionSheet';
import { useCurrencyOptions } from '../../components/useOptions';
import { useFormat } from '../../hooks/format/useFormat';

interface DebtCurrencyFieldProps {
  value: string;
  onSelect: (debtCurrency: string) => void;
}

/** For an advance in a currency in which the party has no balance. Renders nothing in a shop with one currency. */
export function DebtCurrencyField({ value, onSelect }: DebtCurrencyFieldProps): ReactElement | null {
  const { t } = useTranslation('debts', { keyPrefix: 'voucher' });
  const { getCurrencyName } = useFormat();
  const options = useCurrencyOptions();
  const [isOpen, setIsOpen] = useState(false);
  if (options.length < 2) return null;
  return (
    <>
      <PickerInput label={t('debtCurrency')} valueText={getCurrencyName(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('debtCurrency')}
          options={options}
          value={value}
          onSelect={onSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
