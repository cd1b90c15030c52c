/** `private` accounts belong to the owner and stay outside the shop's statements. Together they sum to zero. */
export type AccountCategory = 'asset' | 'liability' | 'equity' | 'income' | 'expense' | 'private';

export const CHART_OF_ACCOUNTS = {
  cashRegister: { number: 1100, category: 'asset' },
  bank: { number: 1200, category: 'asset' },
  chequesReceivable: { number: 1300, category: 'asset' },
  receivable: { number: 1400, category: 'asset' },
  inventory: { number: 1500, category: 'asset' },
  inputVat: { number: 1600, category: 'asset' },
  revaluationAdjustment: { number: 1900, category: 'asset' },
  payable: { number: 2100, category: 'liability' },
  chequesPayable: { number: 2200, category: 'liability' },
  outputVat: { number: 2300, category: 'liability' },
  correctionDifferences: { number: 2900, category: 'liability' },
  openingEquity: { number: 3100, category: 'equity' },
  capital: { number: 3200, category: 'equity' },
  drawings: { number: 3300, category: 'equity' },
  sales: { number: 4100, category: 'income' },
  salesReturns: { number: 4200, category: 'income' },
  otherIncome: { number: 4300, category: 'income' },
  costOfGoodsSold: { number: 5100, category: 'expense' },
  expenses: { number: 5200, category: 'expense' },
  stockLosses: { number: 5300, category: 'expense' },
  exchangeDifferences: { number: 5400, category: 'expense' },
  cashOverAndShort: { number: 5500, category: 'expense' },
  rounding: { number: 5600, category: 'expense' },
  settlementDiscounts: { number: 5700, category: 'expense' },
  ownerBox: { number: 9100, category: 'private' },
  ownerFunds: { number: 9200, category: 'private' },
} as const satisfies Record<string, { number: number; category: AccountCategory }>;

export type LedgerAccount = keyof typeof CHART_OF_ACCOUNTS;
export const LEDGER_ACCOUNTS = Object.keys(CHART_OF_ACCOUNTS) as LedgerAccount[];

export const PARTY_ACCOUNTS = ['receivable', 'payable'] as const;
export type PartyAccount = (typeof PARTY_ACCOUNTS)[number];

export function isPartyAccount(account: LedgerAccount): account is PartyAccount {
  return account === 'receivable' || account === 'payable';
}
