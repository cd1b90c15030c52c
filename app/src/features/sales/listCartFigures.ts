import { BusinessRuleError, formatAmount, type RefusalFigure } from '@retail/core/domain';
import { priceCart, type Cart, type CartSettings } from '@retail/core/domain/sales';
import { buildItemCountFigure } from '../../components/RefusalFigureList';

/** Identifies a cart in a confirmation. A cart with an invalid line has no total. */
export function listCartFigures(cart: Cart, settings: CartSettings): RefusalFigure[] {
  const { currency, lines, party } = cart;
  const { totals } = priceCart(cart, settings);
  const countFigure = buildItemCountFigure(lines.length, party?.name);
  if (totals instanceof BusinessRuleError) return [countFigure];
  return [countFigure, { label: 'total', value: formatAmount(totals.total, settings.getCurrency(currency)), currency }];
}
