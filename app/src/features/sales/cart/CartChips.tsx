import { priceTierSchema } from '@retail/core/domain';
import { setCartCurrency, setCartPriceTier, type Cart } from '@retail/core/domain/sales';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, type Option } from '../../../components/Chip';
import { Row } from '../../../components/Layout';
import { OptionSheet } from '../../../components/OptionSheet';
import { useCurrencyOptions, useWarehouseOptions } from '../../../components/useOptions';
import { useFormat } from '../../../hooks/format/useFormat';
import { useSessionState } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { useCartSettings, useCartStore } from './useCart';

interface MenuChipProps<Value> {
  title: string;
  /** Defaults to the label of the selected option. */
  label?: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** Renders nothing when `value` is the only option. */
function MenuChip<Value>({ label, ...props }: MenuChipProps<Value>): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  if (selectedOption && props.options.length === 1) return null;
  return (
    <>
      <Chip hasMenu label={label ?? selectedOption?.label ?? props.title} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

interface CartChipsProps {
  cart: Cart;
  heldCount: number;
  onOpenSheet: (sheet: 'customer' | 'details' | 'heldSales') => void;
}

/** The cart's customer, price tier, currency, warehouse, date and note, and the count of held sales. */
export function CartChips({ cart, heldCount, onOpenSheet }: CartChipsProps): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const { device } = useSessionState();
  const { formatDate, getCurrencySymbol } = useFormat();
  const currencyOptions = useCurrencyOptions();
  const warehouseOptions = useWarehouseOptions();
  const store = useCartStore();
  const settings = useCartSettings();
  const navigation = useAppNavigation();
  const { businessDate, note, quote } = cart;

  return (
    <Row wrap style={{ rowGap: 0 }}>
      <Chip
        icon="account-outline"
        label={cart.party?.name ?? t('walkInCustomer')}
        isSelected={!!cart.party}
        onPress={() => onOpenSheet('customer')}
      />
      <MenuChip
        title={t('common:priceTier')}
        options={priceTierSchema.options.map((tier) => ({ value: tier, label: t(`common:priceTiers.${tier}`) }))}
        value={cart.priceTier}
        onSelect={(priceTier) => store.updateCart((current) => setCartPriceTier(current, priceTier, settings))}
      />
      <MenuChip
        title={t('common:currency')}
        label={getCurrencySymbol(cart.currency)}
        options={currencyOptions}
        value={cart.currency}
        onSelect={(currency) => store.updateCart((current) => setCartCurrency(current, currency, settings))}
      />
      <MenuChip
        title={t('common:warehouse')}
        options={warehouseOptions}
        value={cart.warehouseId ?? device.warehouseId}
        onSelect={(warehouseId) => store.updateCart((current) => ({ ...current, warehouseId }))}
      />
      {!!businessDate && (
        <Chip isSelected icon="calendar-edit" label={formatDate(businessDate)} onPress={() => onOpenSheet('details')} />
      )}
      {!!note && <Chip icon="note-text-outline" label={note} onPress={() => onOpenSheet('details')} />}
      {quote && (
        <Chip
          isSelected
          icon="file-document-outline"
          label={t('quote.source', { number: quote.number })}
          onPress={() => navigation.navigate('DocumentDetail', { documentId: quote.id })}
        />
      )}
      {heldCount > 0 && (
        <Chip icon="pause" label={t('held.count', { heldCount })} onPress={() => onOpenSheet('heldSales')} />
      )}
    </Row>
  );
}
