import { isolateLeftToRight } from '@retail/common/text';
import { parseDateText, type Party } from '@retail/core/domain';
import { convertDraftAmounts } from '@retail/core/domain/purchases';
import { getParty } from '@retail/core/services/parties';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { OptionSheet } from '../../components/OptionSheet';
import { useDialogs } from '../../hooks/useDialogs';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSessionState } from '../../hooks/useSession';
import { useFormat } from '../../i18n/useFormat';
import { PartyPickerSheet } from '../parties/PartyPickerSheet';
import type { PurchaseEditor } from './usePurchaseEditor';

function CurrencyChip({ editor }: { editor: PurchaseEditor }): ReactElement | null {
  const { t } = useTranslation(['purchases', 'common']);
  const { requestConfirmation } = useDialogs();
  const { getCurrency, getCurrencyName, getCurrencySymbol } = useFormat();
  const { draft, terms, dispatch } = editor;
  const options = useSessionState()
    .currencies.filter(({ id, isDeleted }) => !isDeleted || id === draft.currency)
    .map(({ id }) => ({ value: id, label: getCurrencyName(id) }));

  async function changeCurrency(currency: string): Promise<void> {
    if (currency === draft.currency) return;
    const convertsAmounts =
      draft.lines.length > 0 &&
      (await requestConfirmation({
        title: t('conversion.title', { currencyName: getCurrencyName(currency) }),
        message: t('conversion.message'),
        confirmLabel: t('conversion.confirm'),
        cancelLabel: t('conversion.cancel'),
      }));
    const amounts = convertsAmounts ? convertDraftAmounts(draft, terms.currency, getCurrency(currency)) : {};
    // An entered part of the payment is money that was paid, so it stays in the currency that it was entered in.
    const payments = draft.payments.map((payment) =>
      convertsAmounts && payment.amount !== '' ? { ...payment, currency: payment.currency || draft.currency } : payment,
    );
    dispatch({ type: 'updateFields', fields: { ...amounts, payments, currency, exchangeRate: null } });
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
          onSelect={(currency) => void changeCurrency(currency)}
          onDismiss={editor.closeSheet}
        />
      )}
    </>
  );
}

/** The supplier, the invoice's number, date and warehouse, and its currency. */
export function TermsChips({ editor }: { editor: PurchaseEditor }): ReactElement {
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
    // Once there are prices, the currency changes only when the user asks for it.
    const adoptsCurrency = party !== null && draft.lines.length === 0 && party.currency !== draft.currency;
    const currencyFields = adoptsCurrency ? { currency: party.currency, exchangeRate: null } : {};
    dispatch({ type: 'updateFields', fields: { ...currencyFields, partyId: party?.id ?? '' } });
  }

  return (
    <Row wrap style={styles.chips}>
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
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
  // A long name is shortened before the other chips wrap.
  supplier: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
