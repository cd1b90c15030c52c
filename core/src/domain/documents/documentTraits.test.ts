import { readFileSync } from 'node:fs';
import { groupBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { DEBT_INVOICE_TYPES, PURCHASE_TYPES, RETURN_TYPES, SALE_TYPES } from '../invoices';
import { documentHeaderSchema } from '../ledger';
import { hasPermission, ROLE_DEFAULTS } from '../masterData';
import { listSchemaFields } from '../values';
import { getDocumentTraits, listDocumentTypes } from './documentTraits';
import { DOCUMENT_TYPES, getDocumentEffects, postedDocumentSchema } from './postedDocument';

const NUMBERED_TYPES = listDocumentTypes(({ numberLetter }) => numberLetter !== null);

describe('hasLedgerEffects', () => {
  it('is true for exactly the types that build journal lines or stock moves', () => {
    const typesWithBuilders = DOCUMENT_TYPES.filter(
      (type) => getDocumentEffects(type).buildJournalLines ?? getDocumentEffects(type).buildStockMoves,
    );

    expect(listDocumentTypes(({ hasLedgerEffects }) => hasLedgerEffects)).toEqual(typesWithBuilders);
  });
});

describe('partyRole', () => {
  it('is set for exactly the types whose schema has a party', () => {
    const typesWithParty = DOCUMENT_TYPES.filter((type) =>
      listSchemaFields(z.getDiscriminatedOption(postedDocumentSchema, type)).some(
        ({ path }) => path.includes('party') || path.includes('partyId'),
      ),
    );

    expect(listDocumentTypes(({ partyRole }) => partyRole !== null)).toEqual(typesWithParty);
  });
});

describe('numberLetter', () => {
  it.each(NUMBERED_TYPES)('gives %s a valid document number', (type) => {
    const number = `A-${getDocumentTraits(type).numberLetter}-1`;

    expect(documentHeaderSchema.shape.number.safeParse(number).success).toBe(true);
  });

  it('is shared only by these types', () => {
    const typesByLetter = groupBy(NUMBERED_TYPES, (type) => getDocumentTraits(type).numberLetter);

    const sharedEntries = Object.entries(typesByLetter).filter(([, types]) => types.length > 1);

    expect(Object.fromEntries(sharedEntries)).toEqual({
      A: ['batchCorrection', 'costCorrection', 'unitConversion', 'partyMerge', 'itemMerge'],
      AO: ['accountOpening', 'openingVat'],
      CA: ['creditAllocation', 'currencyOffset'],
      CH: ['chequeDeposit', 'chequeClearance', 'chequeBounce'],
      FX: ['exchangeAdjustment', 'revaluation'],
      K: ['cashReconciliation', 'bankReconciliation'],
      X: ['moneyTransfer', 'drawing', 'capitalDeposit'],
    });
  });
});

describe('viewPermission', () => {
  const cashier = { role: 'cashier', permissions: ROLE_DEFAULTS.cashier.permissions };

  it.each(listDocumentTypes(({ partyRole }) => partyRole === 'supplier'))(
    "hides %s, which has a supplier's prices, from a cashier",
    (type) => {
      expect(hasPermission(cashier, getDocumentTraits(type).viewPermission)).toBe(false);
    },
  );
});

describe('the lists of invoice types', () => {
  it.each([
    { name: 'SALE_TYPES', types: SALE_TYPES, expected: ['sale', 'saleReturn'] },
    { name: 'PURCHASE_TYPES', types: PURCHASE_TYPES, expected: ['purchase', 'purchaseReturn'] },
    { name: 'DEBT_INVOICE_TYPES', types: DEBT_INVOICE_TYPES, expected: ['sale', 'purchase'] },
    { name: 'RETURN_TYPES', types: RETURN_TYPES, expected: ['saleReturn', 'purchaseReturn'] },
  ])('derives $name from the traits', ({ types, expected }) => {
    expect(types).toEqual(expected);
  });
});

describe('docs/accounting.md', () => {
  const text = readFileSync(new URL('../../../../docs/accounting.md', import.meta.url), 'utf8');

  it.each(DOCUMENT_TYPES)('lists %s with its number letter', (type) => {
    const letter = getDocumentTraits(type).numberLetter ?? 'None';

    expect(text).toMatch(new RegExp(`^\\|[^|]*\`${type}\`[^|]*\\| ${letter} `, 'm'));
  });
});
