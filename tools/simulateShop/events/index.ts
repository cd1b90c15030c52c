import { CATALOG_EVENTS } from './catalog';
import { CHEQUE_EVENTS } from './cheques';
import { CONFLICT_EVENTS } from './conflicts';
import { COUNT_EVENTS } from './counts';
import { DEBT_EVENTS } from './debts';
import { DEVICE_EVENTS } from './devices';
import { MONEY_EVENTS } from './money';
import { PERIOD_EVENTS } from './periods';
import { PURCHASE_EVENTS } from './purchases';
import { QUOTE_EVENTS } from './quotes';
import { REFUND_EVENTS } from './refunds';
import { RENT_EVENTS } from './rent';
import { RETURN_EVENTS } from './returns';
import { SALE_EVENTS } from './sales';
import { SHIFT_EVENTS } from './shifts';
import type { ShopEvents } from './shopEvent';
import { STOCK_EVENTS } from './stock';

export const SHOP_EVENTS: ShopEvents = {
  ...SALE_EVENTS,
  ...PURCHASE_EVENTS,
  ...RETURN_EVENTS,
  ...REFUND_EVENTS,
  ...DEBT_EVENTS,
  ...MONEY_EVENTS,
  ...STOCK_EVENTS,
  ...COUNT_EVENTS,
  ...SHIFT_EVENTS,
  ...QUOTE_EVENTS,
  ...CHEQUE_EVENTS,
  ...RENT_EVENTS,
  ...CATALOG_EVENTS,
  ...PERIOD_EVENTS,
  ...DEVICE_EVENTS,
  ...CONFLICT_EVENTS,
};
