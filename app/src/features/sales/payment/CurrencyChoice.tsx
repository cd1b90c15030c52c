import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/Chip';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/format/useFormat';
import type { PaymentDraft } from './usePaymentDraft';

interface CurrencyChoiceProps {
  draft: PaymentDraft;
  name: 'currency' | 'changeCurrency';
}

/** Renders nothing in a shop with one currency. */
export function CurrencyChoice({ draft, name }: CurrencyChoiceProps): ReactElement | null {
  const { t } = useTranslation('sales');
  const { getCurrencySymbol } = useFormat();
  if (draft.currencies.length < 2) return null;
  return (
    <Row>
      <Text variant="label" color="secondaryText" style={{ minWidth: 80 }}>
        {t(`payment.${name}`)}
      </Text>
      <Column grow>
        <ChipGroup
          options={draft.currencies.map(({ id }) => ({ value: id, label: getCurrencySymbol(id) }))}
          value={draft[name]}
          onChange={(currency) => draft.updateChoices({ [name]: currency })}
        />
      </Column>
    </Row>
  );
}
