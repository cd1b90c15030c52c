import { formatAmount, formatQuantity, type Currency, type RefusalFigure } from '../../domain';

interface FigureNumbers {
  name?: string;
  before?: number;
  value: number;
}

/** `before` and `value` are in minor units. */
export function buildAmountFigure(
  label: RefusalFigure['label'],
  currency: Pick<Currency, 'id' | 'decimals'>,
  { name, before, value }: FigureNumbers,
): RefusalFigure {
  return {
    label,
    name,
    before: before === undefined ? undefined : formatAmount(before, currency),
    value: formatAmount(value, currency),
    currency: currency.id,
  };
}

/** `before` and `value` are in thousandths. */
export function buildQuantityFigure(
  label: RefusalFigure['label'],
  unitName: string,
  { name, before, value }: FigureNumbers,
): RefusalFigure {
  return {
    label,
    name,
    before: before === undefined ? undefined : formatQuantity(before),
    value: formatQuantity(value),
    unitName,
  };
}
