import type { Clerk } from '../staff/simulation';
import { compareCatalog } from './catalog';
import { compareCheques } from './cheques';
import type { Figure } from './comparison';
import { compareDebts } from './debts';
import { compareFiscalYears } from './fiscalYears';
import { compareInvariants } from './invariants';
import { compareMoney } from './money';
import { compareProfit } from './profit';
import { compareShelves } from './shelves';
import { compareShifts } from './shifts';
import { compareStockValue } from './stockValue';
import { compareVat } from './vat';

const COMPARISONS = [
  compareShelves,
  compareStockValue,
  compareMoney,
  compareShifts,
  compareCheques,
  compareDebts,
  compareVat,
  compareProfit,
  compareFiscalYears,
  compareCatalog,
  compareInvariants,
];

/** The figures in which the books differ from the model at the end of `date`. */
export async function listDifferences(clerk: Clerk, date: string): Promise<Figure[]> {
  const figures: Figure[] = [];
  for (const compare of COMPARISONS) figures.push(...(await compare(clerk, date)));
  return figures.filter(({ model, books }) => model !== books);
}
