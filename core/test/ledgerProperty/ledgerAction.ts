import fc from 'fast-check';
import type { Item, MoneyAccount, Party } from '../../src/domain';
import type { createTestSession } from '../testShop';

/** One device of a shop with 15% VAT, IQD rounded to 250, USD, three items, two parties and a bank account. */
export interface Scenario {
  session: Awaited<ReturnType<typeof createTestSession>>;
  items: Item[];
  parties: Party[];
  bankAccount: MoneyAccount;
}

export interface LedgerAction {
  name: string;
  parameters: unknown;
  /** May throw a `BusinessRuleError`. */
  run(scenario: Scenario): Promise<unknown>;
}

export function defineAction<Parameters>(
  name: string,
  parameterArbitraries: { [Key in keyof Parameters]: fc.Arbitrary<Parameters[Key]> },
  run: (scenario: Scenario, parameters: Parameters) => Promise<unknown>,
): fc.Arbitrary<LedgerAction> {
  return fc
    .record(parameterArbitraries)
    .map((parameters) => ({ name, parameters, run: (scenario) => run(scenario, parameters) }));
}

export function pickElement<Element>(elements: readonly Element[], index: number) {
  return elements[index % elements.length];
}

/** The ID of an effective document of one of `types`, or an ID that no document has. */
export async function pickDocumentId({ session }: Scenario, types: string[], index: number) {
  const rows = await session.database.reader
    .selectFrom('documents')
    .select('id')
    .where('type', 'in', types)
    .where('status', '=', 'effective')
    .orderBy('hlc')
    .orderBy('number')
    .execute();
  return pickElement(rows, index)?.id ?? 'missing';
}

export const indexArbitrary = fc.nat(50);
export const quantityArbitrary = fc.integer({ min: 1, max: 60 }).map((quarters) => String(quarters / 4));
export const amountArbitrary = fc.integer({ min: 1, max: 9999 }).map(String);
export const currencyArbitrary = fc.constantFrom('IQD', 'USD');
/** Null is today. */
export const businessDateArbitrary = fc.constantFrom(null, null, '2027-03-31', '2027-04-10');
export const batchArbitrary = fc.constantFrom(
  { lotNumber: '', expiryDate: null },
  { lotNumber: 'A', expiryDate: '2027-04-12' },
  { lotNumber: 'B', expiryDate: '2027-09-30' },
);
