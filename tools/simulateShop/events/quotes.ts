import type { SaleEntry } from '../forms/saleCart';
import { quoteForm, saleForm } from '../forms/saleForms';
import { PARTIES } from '../model/catalog';
import { completePaperwork, listPapers } from '../staff/paperwork';
import type { Device, Simulation } from '../staff/simulation';
import { submitPaper } from '../staff/submitPaper';
import { pickSale, sellGoods } from './sales';
import type { ShopEvents } from './shopEvent';

const LOCAL_CUSTOMERS = PARTIES.filter(({ role, usesDollars }) => role === 'customer' && !usesDollars);

async function giveQuote(simulation: Simulation, device: Device): Promise<boolean> {
  const { random, shop } = simulation;
  const quote = pickSale(simulation, device, random.pickElement([null, 'Karim', 'Nadia']));
  if (!quote) return false;
  await submitPaper(simulation, device, quoteForm, quote, shop.recordTransaction({}));
  return true;
}

/** The customer gets the quoted prices and discounts, also for less than was quoted, or after giving their name. */
async function acceptQuote(simulation: Simulation, device: Device): Promise<boolean> {
  const { random, shop } = simulation;
  const acceptedQuotes = listPapers(simulation, saleForm).map(({ entry }) => entry.quote);
  const quote = listPapers(simulation, quoteForm)
    .reverse()
    .find((paper) => !acceptedQuotes.includes(paper));
  // Another size of pack is another offer.
  if (
    !quote ||
    quote.entry.lines.some((line) => line.unitId === 'pack' && line.unitSize !== shop.getItem(line.itemId).packSize)
  )
    return false;
  const lines = quote.entry.lines.map((line) =>
    random.nextBoolean(0.5) ? { ...line, quantityThousandths: Math.min(line.quantityThousandths, 1000) } : line,
  );
  const partyId = quote.entry.partyId ?? random.pickElement(LOCAL_CUSTOMERS).id;
  const sale: SaleEntry = { ...quote.entry, date: shop.today, drawerId: device.drawerId, partyId, lines, quote };
  await completePaperwork(simulation, [quote]);
  return sellGoods(simulation, device, sale);
}

export const QUOTE_EVENTS: ShopEvents = {
  quote: { weight: 3, run: giveQuote },
  'accepted quote': { weight: 5, run: acceptQuote },
};
