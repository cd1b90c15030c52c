import type { PaymentInput } from '@retail/core/services/invoices';

export interface ShopProfile {
  businessName: string;
  vatRate: string;
  saleLineCount: number;
  /** The `skew` of `pickElement`. Above 1, the first items are sold most often. */
  popularitySkew: number;
  /** Multiplies the quantity of each sale line. */
  quantityFactor: number;
  /** The most frequent first. */
  paymentMethods: PaymentInput['method'][];
  /** Every third customer is invoiced in US dollars. */
  hasForeignCustomers: boolean;
  /** Gives lots to the products that have no shelf life of their own. */
  defaultShelfLifeDays?: number;
  lotsPerPurchase: number;
}

const PROFILES = {
  grocery: {
    businessName: 'أسواق النور',
    vatRate: '0',
    saleLineCount: 5,
    popularitySkew: 4,
    quantityFactor: 1,
    paymentMethods: ['cash', 'bank', 'credit'],
    hasForeignCustomers: false,
    lotsPerPurchase: 1,
  },
  wholesaler: {
    businessName: 'مخازن النور للجملة',
    vatRate: '15',
    saleLineCount: 200,
    popularitySkew: 2,
    quantityFactor: 12,
    paymentMethods: ['credit', 'bank', 'cash'],
    hasForeignCustomers: true,
    defaultShelfLifeDays: 720,
    lotsPerPurchase: 3,
  },
} satisfies Record<string, ShopProfile>;

export type ProfileName = keyof typeof PROFILES;
export const SHOP_PROFILES: Record<ProfileName, ShopProfile> = PROFILES;
export const PROFILE_NAMES = Object.keys(PROFILES) as ProfileName[];
