import { getListPrice, type Item, type ItemUnit, type PriceTier } from '@retail/core/domain';
import { splitQuantity } from '@retail/core/domain/items';
import { isolateUserText } from '@retail/core/formats/userText';
import { useTranslation } from 'react-i18next';
import { useSessionState } from '../useSession';
import { useFormat } from './useFormat';

type QuantityFormatter = (item: Pick<Item, 'units'>, quantityThousandths: number) => string;

interface ItemFormatter {
  /** `41 piece` */
  formatBaseQuantity: QuantityFormatter;
  /** `piece (3 carton and 5 piece)`, the text that follows the number. */
  formatUnitBreakdown: QuantityFormatter;
  /** `41 piece (3 carton and 5 piece)` */
  formatItemQuantity: QuantityFormatter;
  /** Names the currency only when it is foreign. */
  formatItemPrice: (item: Pick<Item, 'priceCurrency'>, price: string) => string;
  /** `unit` defaults to the base unit. */
  formatListPrice: (item: Item, priceTier: PriceTier, unit?: ItemUnit) => string;
}

export function useItemFormat(): ItemFormatter {
  const { t } = useTranslation('items');
  const { formatQuantity, formatPrice, getCurrencySymbol } = useFormat();
  const { baseCurrency } = useSessionState();

  const formatUnitBreakdown: QuantityFormatter = (item, quantityThousandths) => {
    const baseUnitName = item.units[0].name;
    const parts = splitQuantity(item, quantityThousandths);
    if (parts[0]?.unitName === baseUnitName) return baseUnitName;
    const texts = parts.map((part) => `${formatQuantity(part.quantityThousandths)} ${isolateUserText(part.unitName)}`);
    return `${isolateUserText(baseUnitName)} (${texts.join(t('unitSeparator'))})`;
  };

  function formatItemPrice({ priceCurrency }: Pick<Item, 'priceCurrency'>, price: string): string {
    const text = formatPrice(price, priceCurrency);
    return priceCurrency === baseCurrency.id ? text : `${text} ${getCurrencySymbol(priceCurrency)}`;
  }

  return {
    formatUnitBreakdown,
    formatBaseQuantity: (item, quantity) => `${formatQuantity(quantity)} ${item.units[0].name}`,
    formatItemQuantity: (item, quantity) => `${formatQuantity(quantity)} ${formatUnitBreakdown(item, quantity)}`,
    formatItemPrice,
    formatListPrice: (item, priceTier, unit = item.units[0]) =>
      formatItemPrice(item, getListPrice(item, unit, priceTier)),
  };
}
