import { addDays } from '../model/arithmetic';
import { NO_LOT, PARTIES, type Lot } from '../model/catalog';
import { isInvoiceValid, selectUnit, type Invoice, type InvoiceLine } from '../model/invoices';
import type { Simulation } from '../staff/simulation';

/** A digit too many, a digit too few, or a near miss. */
export function mistypeNumber({ random }: Simulation, value: number, step = 1): number {
  const candidates = [value * 10, Math.ceil(value / 10 / step) * step, value + step * random.nextInteger(1, 9)];
  return random.pickElement(candidates.filter((candidate) => candidate !== value));
}

export function mistypeDate<Entry extends { date: string }>(entry: Entry, { random, shop }: Simulation): Entry {
  const date = addDays(entry.date, random.pickElement([-30, -3, -1, 1, 2]));
  // The app refuses a future date, and one in a closed year.
  return date <= shop.today && date > shop.lockedThrough ? { ...entry, date } : entry;
}

/** Another party with the same role and currency, if there is one. */
export function mistypeParty<Entry extends { partyId: string | null }>(
  entry: Entry,
  { random, shop }: Simulation,
): Entry | null {
  if (entry.partyId === null) return null;
  const { id, role, usesDollars } = shop.getParty(entry.partyId);
  const others = PARTIES.filter((party) => party.id !== id && party.role === role && party.usesDollars === usesDollars);
  return others.length > 0 ? { ...entry, partyId: random.pickElement(others).id } : null;
}

export function mistypeLotNumber(lot: Lot): Lot {
  return { ...lot, lotNumber: lot.lotNumber && `${lot.lotNumber}0` };
}

export function mistypeExpiry(lot: Lot): Lot {
  return { ...lot, expiryDate: lot.expiryDate && addDays(lot.expiryDate, 3653) };
}

type InvoiceTypo = <Entry extends Invoice>(entry: Entry, simulation: Simulation) => Entry | null;

/** Mistypes the last line: a screen appends the line that replaces it, so the order of the lines stays. */
export function defineLineTypo(
  mistype: (line: InvoiceLine, simulation: Simulation, invoice: Invoice) => Partial<InvoiceLine>,
): InvoiceTypo {
  return (entry, simulation) => {
    const lines = entry.lines.map((line) =>
      line === entry.lines.at(-1) ? { ...line, ...mistype(line, simulation, entry) } : line,
    );
    // The screen would refuse an invalid invoice, and the clerk would notice the mistake.
    return isInvoiceValid(simulation.shop, { ...entry, lines }) ? { ...entry, lines } : null;
  };
}

const mistypeTender: InvoiceTypo = (entry, { random }) => {
  const methods = (['cash', 'bank', 'credit'] as const).filter(
    (method) => method !== entry.payment.method && (method !== 'credit' || entry.partyId !== null),
  );
  const payment = { deposit: 0, method: random.pickElement(methods), currency: entry.currency, dollarNotes: 0 };
  return { ...entry, payment };
};

export const INVOICE_TYPOS = {
  quantity: defineLineTypo((line, simulation) => ({
    quantityThousandths: mistypeNumber(simulation, line.quantityThousandths, 1000),
  })),
  unit: defineLineTypo(({ itemId, unitId }, { shop }) =>
    selectUnit(shop.getItem(itemId), unitId === 'base' ? 'pack' : 'base'),
  ),
  price: defineLineTypo((line, simulation) => ({ unitPrice: mistypeNumber(simulation, line.unitPrice) })),
  item: defineLineTypo((_line, { random, shop }, invoice) => {
    const otherItems = shop.listGoods().filter(({ id }) => !invoice.lines.some(({ itemId }) => itemId === id));
    return { ...selectUnit(random.pickElement(otherItems), 'base'), lot: NO_LOT };
  }),
  party: mistypeParty,
  tender: mistypeTender,
  date: (entry, simulation) => {
    const typed = mistypeDate(entry, simulation);
    return isInvoiceValid(simulation.shop, typed) ? typed : null;
  },
} satisfies Record<string, InvoiceTypo>;
