import {
  getInvoiceTraits,
  getItemUnit,
  getSellingPrice,
  UNTRACKED_BATCH,
  type InvoiceReturnType,
  type Item,
} from '@retail/core/domain';
import {
  getUnlinkedReturnDraft,
  postUnlinkedPurchaseReturn,
  postUnlinkedSaleReturn,
  type UnlinkedReturnInput,
} from '@retail/core/services/invoices';
import { getItems } from '@retail/core/services/items';
import { getParty } from '@retail/core/services/parties';
import type { ItemSelection } from '@retail/core/services/scanning';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CurrencyField } from '../../../components/form/AmountField';
import { QueryScreen } from '../../../components/QueryView';
import { useFormat } from '../../../hooks/format/useFormat';
import { useDialogs } from '../../../hooks/useDialogs';
import { useNewId } from '../../../hooks/useNewId';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { ItemPickerSheet } from '../../itemPicker';
import { PartyField } from '../../partyPicker';
import { HiddenItemScanner } from '../../scanning';
import { RefundFields } from './RefundFields';
import { ReturnForm } from './ReturnForm';
import { UnlinkedReturnLine } from './UnlinkedReturnLine';

const RETURN_COMMANDS = { saleReturn: postUnlinkedSaleReturn, purchaseReturn: postUnlinkedPurchaseReturn };

function UnlinkedReturnFields({ type }: { type: InvoiceReturnType }): ReactElement {
  const { t } = useTranslation(['invoices', 'sales', 'purchases', 'common']);
  const { showToast } = useDialogs();
  const canApprove = usePermission('overrides.approve');
  const { getCurrency } = useFormat();
  const { control, setValue } = useFormContext<UnlinkedReturnInput>();
  const { fields: lines, append, remove } = useFieldArray({ control, name: 'lines' });
  const [partyId, currency] = useWatch({ control, name: ['partyId', 'currency'] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: items = [] } = useServiceQuery(
    getItems,
    lines.map((line) => line.itemId),
    { keepsPreviousData: true },
  );
  const priceTier = useServiceQuery(getParty, partyId ?? '', { enabled: !!partyId }).data?.party.priceTier ?? 'retail';
  const role = getInvoiceTraits(type).partyRole;

  /** The selling price for a sale return, and an empty string for a purchase return. */
  function suggestPrice(item: Item, unitId: string): string {
    if (role === 'supplier') return '';
    return getSellingPrice(item, getItemUnit(item, unitId), {
      priceTier,
      currency: getCurrency(currency ?? undefined),
      getCurrency,
    });
  }

  function addLine({ item, unitId, quantity, batch }: ItemSelection): void {
    append(
      {
        itemId: item.id,
        unitId,
        quantity: quantity ?? '1',
        unitPrice: suggestPrice(item, unitId),
        ...(batch ?? UNTRACKED_BATCH),
      },
      { shouldFocus: false },
    );
  }

  function addScannedLine([selection, ...otherSelections]: ItemSelection[]): void {
    if (selection && otherSelections.length === 0) return addLine(selection);
    showToast(t('returns.scanNotIdentified'));
    setIsPickerOpen(true);
  }

  function changeUnit(index: number, item: Item, unitId: string): void {
    setValue(`lines.${index}.unitId`, unitId);
    setValue(`lines.${index}.unitPrice`, suggestPrice(item, unitId));
  }

  return (
    <>
      {!canApprove && <Banner message={t('returns.withoutInvoiceMessage')} />}
      <PartyField
        control={control}
        name="partyId"
        label={t(role === 'customer' ? 'sales:customer' : 'purchases:supplier')}
        role={role}
        noPartyLabel={t('returns.noParty')}
      />
      {/* Entered prices are not converted, so the currency is chosen before the first line. */}
      {lines.length === 0 && <CurrencyField control={control} name="currency" label={t('common:currency')} />}
      {lines.map((line, index) => {
        const item = items.find(({ id }) => id === line.itemId);
        return (
          item && (
            <UnlinkedReturnLine
              key={line.id}
              type={type}
              item={item}
              index={index}
              onUnitChange={(unitId) => changeUnit(index, item, unitId)}
              onRemove={() => remove(index)}
            />
          )
        );
      })}
      <Button variant="tonal" icon="plus" label={t('returns.addItem')} onPress={() => setIsPickerOpen(true)} />
      {lines.length > 0 && <RefundFields hasParty={!!partyId} />}
      {isPickerOpen ? (
        <ItemPickerSheet
          includesInactive
          priceTier={priceTier}
          onSelect={addLine}
          onDismiss={() => setIsPickerOpen(false)}
        />
      ) : (
        <HiddenItemScanner onScan={addScannedLine} />
      )}
    </>
  );
}

export function UnlinkedReturnScreen({ route }: ScreenProps<'UnlinkedReturn'>): ReactElement {
  const { t } = useTranslation('invoices');
  const id = useNewId();
  const { type, corrects, batch } = route.params;
  return (
    <QueryScreen
      title={t(`documentTypes.${type}`)}
      query={useServiceQuery(getUnlinkedReturnDraft, { reissuedId: corrects?.id, batch })}
    >
      {(input) => (
        <ReturnForm type={type} command={RETURN_COMMANDS[type]} defaultValues={{ ...input, id }}>
          <UnlinkedReturnFields type={type} />
        </ReturnForm>
      )}
    </QueryScreen>
  );
}
