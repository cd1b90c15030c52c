import type { ColumnKey, ReportName, ReportRequest, ReportRow } from '../src/domain/reports';
import { saveItemGroup } from '../src/services/items';
import { getReport, listReportRows } from '../src/services/reports';
import { collectPages } from '../src/services/reports/reportRows';
import { createId, type Session } from '../src/services/framework';
import { addItem, addParty, addPurchase, addSale, addVoid } from './fixtures';
import { addReturn } from './returnFixtures';
import { createTestSession } from './testShop';

export const APRIL = { from: '2027-04-01', to: '2027-04-30' };

/** An English report for April 2027. */
export function buildReportRequest(name: ReportName, request: Partial<ReportRequest> = {}): ReportRequest {
  return { name, range: APRIL, language: 'en', ...request };
}

export function readReport(session: Session, name: ReportName, request: Partial<ReportRequest> = {}) {
  return getReport(session, buildReportRequest(name, request));
}

function toCellTable(rows: ReportRow[], keys: ColumnKey[]) {
  return rows.map((row) => keys.map((key) => row.cells[key]));
}

/** The cells in the columns `keys` of every row, whether the report is paged or not. */
export async function readCells(
  session: Session,
  name: ReportName,
  keys: ColumnKey[],
  options: Partial<ReportRequest> & { searchText?: string } = {},
) {
  const request = buildReportRequest(name, options);
  const pagedRows = await collectPages((cursor) => listReportRows(session, { ...request, cursor }));
  return toCellTable([...(await getReport(session, request)).rows, ...pagedRows], keys);
}

/**
 * A shop with 10% VAT. In March it buys 100 Water at 600 on credit and 10 Rice at 3,000 in cash, and sells 10 Water at
 * 1,000. On 15 April it sells 20 Water in cash, sells Ali 3 Rice at 5,000 on credit, takes 1 Rice back and voids a
 * sale.
 */
export async function createTradingShop(createSession = createTestSession) {
  const owner = await createSession({ vatRate: '10' });
  const drinks = await saveItemGroup(owner, { id: createId(owner.platform), name: 'Drinks' });
  const water = await addItem(owner, { groupId: drinks.id });
  const rice = await addItem(owner, { name: 'Rice', retailPrice: '5000' });
  const customer = await addParty(owner);
  const supplier = await addParty(owner, { name: 'Baghdad Foods' });

  owner.platform.clock.setLocalTime('2027-03-10T09:00');
  const onCredit = { partyId: supplier.id, payments: [{ method: 'credit' as const }] };
  await addPurchase(owner, [{ itemId: water.id, quantity: '100', unitPrice: '600' }], onCredit);
  await addPurchase(owner, [{ itemId: rice.id, quantity: '10', unitPrice: '3000' }]);
  await addSale(owner, [{ itemId: water.id, quantity: '10' }]);

  owner.platform.clock.setLocalTime('2027-04-15T09:00');
  await addSale(owner, [{ itemId: water.id, quantity: '20' }]);
  const creditSale = await addSale(owner, [{ itemId: rice.id, quantity: '3' }], { ...onCredit, partyId: customer.id });
  await addReturn(owner, creditSale, ['1']);
  await addVoid(owner, (await addSale(owner, [{ itemId: water.id, quantity: '7' }])).id);
  return { owner, drinks, water, rice, customer, supplier };
}
