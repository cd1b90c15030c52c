import { DEBT_EVENTS } from './debts';
import { MONEY_EVENTS } from './money';
import { PURCHASE_EVENTS } from './purchases';
import { RETURN_EVENTS } from './returns';
import { SALE_EVENTS } from './sales';
import { SHIFT_EVENTS } from './shifts';
import type { ShopEvents } from './shopEvent';
import { STOCK_EVENTS } from './stock';

export const SHOP_EVENTS: ShopEvents = {
  ...SALE_EVENTS,
  ...PURCHASE_EVENTS,
  ...RETURN_EVENTS,
  ...DEBT_EVENTS,
  ...MONEY_EVENTS,
  ...STOCK_EVENTS,
  ...SHIFT_EVENTS,
};
