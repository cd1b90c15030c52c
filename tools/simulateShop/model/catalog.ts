// Amounts are minor units of their currency, and quantities are thousandths of a unit.

/** About half of the runs cross into the next year. */
export const FIRST_DATE = '2027-10-28';
export const LAST_DATE_OF_FIRST_YEAR = '2027-12-31';
export const DOLLAR = 'USD';
export const MAIN_WAREHOUSE = 'main';
export const STOREROOM = 'storeroom';
export const WAREHOUSE_IDS = [MAIN_WAREHOUSE, STOREROOM];
export const LOCAL_BANK = 'localBank';
export const DOLLAR_BANK = 'dollarBank';
/** The model keeps uncleared cheques as two accounts. That of issued cheques is negative. */
export const RECEIVED_CHEQUES = 'receivedCheques';
export const ISSUED_CHEQUES = 'issuedCheques';
/** Negative while the shop holds money that it will hand back. */
export const OWED_REFUNDS = 'owedRefunds';

export interface Settings {
  currency: 'IQD' | 'SAR';
  decimals: number;
  /** The smallest coin or banknote of `currency`. */
  cashIncrement: number;
  /** The price of one dollar on the first day. */
  dollarRate: number;
  vatPercent: number;
  pricesIncludeVat: boolean;
}

export const SHOP_SETTINGS: Settings[] = [
  { currency: 'IQD', decimals: 0, cashIncrement: 250, dollarRate: 1520, vatPercent: 0, pricesIncludeVat: false },
  { currency: 'IQD', decimals: 0, cashIncrement: 250, dollarRate: 1465, vatPercent: 5, pricesIncludeVat: true },
  { currency: 'SAR', decimals: 2, cashIncrement: 1, dollarRate: 375, vatPercent: 15, pricesIncludeVat: false },
  { currency: 'SAR', decimals: 2, cashIncrement: 25, dollarRate: 375, vatPercent: 15, pricesIncludeVat: true },
];

export interface Item {
  id: string;
  /** How packs of the item differ. A service has no stock. */
  tracking: 'none' | 'expiry' | 'lot' | 'service';
  isWeighed: boolean;
  isTaxed: boolean;
  /** The prices of one base unit, in the shop's currency. */
  retailPrice: number;
  wholesalePrice: number;
  /** The number of base units in the unit `pack`. */
  packSize: number;
  /** 4 once the item is also sold in quarters. The app then counts quarters, and the model still base units. */
  unitScale: 1 | 4;
}

export type UnitId = 'base' | 'pack' | 'quarter';

export function createItems(): Item[] {
  const item = { tracking: 'none', isWeighed: false, isTaxed: true, unitScale: 1 } as const;
  return [
    { ...item, id: 'water', retailPrice: 500, wholesalePrice: 435, packSize: 12 },
    { ...item, id: 'soap', retailPrice: 1299, wholesalePrice: 1150, packSize: 6 },
    { ...item, id: 'rice', retailPrice: 2350, wholesalePrice: 2125, packSize: 5, isWeighed: true, isTaxed: false },
    { ...item, id: 'milk', retailPrice: 1750, wholesalePrice: 1600, packSize: 4, tracking: 'expiry' },
    { ...item, id: 'aspirin', retailPrice: 875, wholesalePrice: 810, packSize: 10, tracking: 'lot', isTaxed: false },
    { ...item, id: 'syrup', retailPrice: 4333, wholesalePrice: 4000, packSize: 3, tracking: 'lot' },
    { ...item, id: 'delivery', retailPrice: 2000, wholesalePrice: 2000, packSize: 2, tracking: 'service' },
  ];
}

export interface Party {
  id: string;
  role: 'customer' | 'supplier';
  usesDollars: boolean;
  paysWholesale: boolean;
  paymentTermDays: number | null;
}

const PARTY = { usesDollars: false, paysWholesale: false, paymentTermDays: null };

export const PARTIES: Party[] = [
  { ...PARTY, id: 'Ali', role: 'customer' },
  { ...PARTY, id: 'Huda', role: 'customer', paymentTermDays: 30 },
  { ...PARTY, id: 'Karim', role: 'customer', paysWholesale: true, paymentTermDays: 7 },
  { ...PARTY, id: 'Nadia', role: 'customer', usesDollars: true },
  { ...PARTY, id: 'Tigris', role: 'supplier', paymentTermDays: 14 },
  { ...PARTY, id: 'Basra', role: 'supplier' },
  { ...PARTY, id: 'Gulf', role: 'supplier', usesDollars: true },
];

/** What is printed on a pack. */
export interface Lot {
  lotNumber: string;
  expiryDate: string | null;
}

export const NO_LOT: Lot = { lotNumber: '', expiryDate: null };

export function formatLot({ lotNumber, expiryDate }: Lot): string {
  return `${lotNumber || 'no lot'}/${expiryDate ?? 'no expiry'}`;
}
