import { isolateLeftToRight } from '@retail/common/text';
import { parseDateText, type Party } from '@retail/core/domain';
import { convertDraftAmounts, hasDraftAmounts } from '@retail/core/domain/purchases';
import { getParty } from '@retail/core/services/parties';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { ConversionSheet } from '../../components/ConversionSheet';
import { Row } from '../../components/Layout';
import { OptionSheet } from '../../components/OptionSheet';
import { useFormat } from '../../hooks/format/useFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSessionState } from '../../hooks/useSession';
import { PartyPickerSheet } from '../partyPicker';
import type { PurchaseEditor } from './usePurchaseEditor';

function CurrencyChip({ editor }: { editor: PurchaseEditor }): ReactElement | null {
  const { t } = useTranslation(['purchases', 'common']);
  const [requestedCurrency, setRequestedCurrency] = useState<string | null>(null);
  const { getCurrency, getCurrencyName, getCurrencySymbol } = useFormat();
  const { draft, pricing, dispatch } = editor;
  const options = useSessionState()
    .currencies.filter(({ id, isDeleted }) => !isDeleted || id === draft.currency)
    .map(({ id }) => ({ value: id, label: getCurrencyName(id) }));

  function changeCurrency(currency: string, { convertsAmounts = false } = {}): void {
    setRequestedCurrency(null);
    const amounts = convertsAmounts ? convertDraftAmounts(draft, pricing.currency, getCurrency(currency)) : {};
    // A payment with an `amount` is not converted, so its blank `currency` is set to the draft's previous currency.
    const payments = draft.payments.map((payment) =>
      convertsAmounts && payment.amount !== '' ? { ...payment, currency: payment.currency || draft.currency } : payment,
    );
    dispatch({ type: 'updateFields', fields: { ...amounts, payments, currency, exchangeRate: null } });
  }

  function selectCurrency(currency: string): void {
    if (currency === draft.currency) return;
    if (hasDraftAmounts(draft)) setRequestedCurrency(currency);
    else changeCurrency(currency);
  }

  if (options.length < 2) return null;
  return (
    <>
      <Chip label={getCurrencySymbol(draft.currency)} hasMenu onPress={() => editor.openSheet('currency')} />
      {editor.sheet === 'currency' && (
        <OptionSheet
          title={t('common:currency')}
          options={options}
          value={draft.currency}
          onSelect={selectCurrency}
          onDismiss={editor.closeSheet}
        />
      )}
      {requestedCurrency && (
        <ConversionSheet
          currencyName={getCurrencyName(requestedCurrency)}
          onAnswer={(convertsAmounts) => changeCurrency(requestedCurrency, { convertsAmounts })}
          onDismiss={() => setRequestedCurrency(null)}
        />
      )}
    </>
  );
}

/** The supplier, the invoice's number, date and warehouse, and its currency. */
export function PurchaseHeaderChips({ editor }: { editor: PurchaseEditor }): ReactElement {
  const { t } = useTranslation('purchases');
  const { formatRelativeDate, getWarehouseName } = useFormat();
  const { warehouses } = useSessionState();
  const { draft, dispatch, openSheet } = editor;
  const { data: supplier } = useServiceQuery(getParty, draft.partyId, { enabled: draft.partyId !== '' });
  const date = parseDateText(draft.businessDate);
  const details = compact([
    draft.externalNumber && isolateLeftToRight(draft.externalNumber),
    date && formatRelativeDate(date),
  ]);
  const warehouse = warehouses.find(({ id }) => id === draft.warehouseId);

  function selectSupplier(party: Party | null): void {
    // Only a draft without amounts takes the supplier's currency, since they would need converting.
    const usesSupplierCurrency = party !== null && !hasDraftAmounts(draft) && party.currency !== draft.currency;
    const currencyFields = usesSupplierCurrency ? { currency: party.currency, exchangeRate: null } : {};
    dispatch({ type: 'updateFields', fields: { ...currencyFields, partyId: party?.id ?? '' } });
  }

  return (
    <ChipRow>
      <Row style={styles.supplier}>
        <Chip
          icon="truck-outline"
          grow
          label={supplier?.party.name ?? t('chooseSupplier')}
          onPress={() => openSheet('supplier')}
        />
      </Row>
      <Chip label={details.join(' · ') || t('details.open')} hasMenu onPress={() => openSheet('details')} />
      <CurrencyChip editor={editor} />
      {warehouse && warehouses.length > 1 && (
        <Chip icon="warehouse" label={getWarehouseName(warehouse)} onPress={() => openSheet('details')} />
      )}
      {editor.sheet === 'supplier' && (
        <PartyPickerSheet
          role="supplier"
          noPartyLabel={t('noSupplier')}
          onSelect={selectSupplier}
          onDismiss={editor.closeSheet}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  // A long name is shortened before the other chips wrap.
  supplier: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
