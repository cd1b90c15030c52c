import { VOUCHER_TYPES, type MoneyDirection } from '@retail/core/domain/debts';
import { getVoucherDraft } from '@retail/core/services/debts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { DebtList } from '../debts';
import { PartyPickerSheet } from '../partyPicker';
import { VoucherForm } from './VoucherForm';

interface PartyChoiceProps {
  title: string;
  direction: MoneyDirection;
  onSelect: (partyId: string, currency?: string) => void;
}

function PartyChoice({ title, direction, onSelect }: PartyChoiceProps): ReactElement {
  const { t } = useTranslation('debts');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Screen
      title={title}
      scrolls={false}
      footer={
        <Button
          variant="tonal"
          icon="account-search-outline"
          label={t('voucher.otherParty')}
          onPress={() => setIsPickerOpen(true)}
        />
      }
    >
      <DebtList direction={direction} onSelect={onSelect} />
      {isPickerOpen && (
        <PartyPickerSheet onSelect={(party) => party && onSelect(party.id)} onDismiss={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  );
}

export function VoucherScreen({ route, navigation }: ScreenProps<'Voucher'>): ReactElement {
  const { t } = useTranslation('documentTypes');
  const { initialValues, corrects, ...parameters } = route.params;
  const request = { ...parameters, sourceDocumentId: corrects?.id };
  const { direction } = request;
  const title = t(VOUCHER_TYPES[direction]);
  const hasParty = !!(request.partyId ?? request.sourceDocumentId);
  const query = useServiceQuery(getVoucherDraft, request, { enabled: hasParty });
  if (!hasParty)
    return (
      <PartyChoice
        title={title}
        direction={direction}
        onSelect={(partyId, currency) => navigation.setParams({ partyId, currency })}
      />
    );
  return (
    <QueryScreen title={title} query={query}>
      {(draft) => <VoucherForm title={title} direction={direction} draft={{ ...draft, ...initialValues }} />}
    </QueryScreen>
  );
}
