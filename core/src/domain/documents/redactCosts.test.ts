import { uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { itemSchema } from '../masterData';
import { COLUMN_TYPES, COST_COLUMNS } from '../reports';
import { amountSchema, costAmountSchema, listSchemaFields, numberRegistry, unitCostSchema } from '../values';
import { DOCUMENT_TYPES, postedDocumentSchema } from './postedDocument';
import { redactCosts } from './redactCosts';

const COST_LIKE_NAME = /cost|profit|margin|markup|purchasePrice|stockValue/i;
const CASHIER = { role: 'cashier', permissions: [] };

const REDACTED_SCHEMAS = [
  ...DOCUMENT_TYPES.map((name) => ({ name, schema: z.getDiscriminatedOption(postedDocumentSchema, name) })),
  { name: 'item', schema: itemSchema },
];

/** True for a number, and for a string that must be a decimal. */
function isNumeric(schema) {
  return schema.type === 'number' || (schema.safeParse('1.5').success && !schema.safeParse('text').success);
}

function listPaths(fields) {
  return uniq(fields.map(({ path }) => path.join('.')));
}

describe.each(REDACTED_SCHEMAS)('the schema of $name', ({ schema }) => {
  const fields = listSchemaFields(schema);

  it('declares every number with a schema of storedNumbers.ts', () => {
    const undeclaredFields = fields.filter((field) => isNumeric(field.schema) && !numberRegistry.get(field.schema));

    expect(listPaths(undeclaredFields)).toEqual([]);
  });

  it('declares every field that is named like a cost as a cost', () => {
    const costLikeFields = fields.filter(({ path }) => COST_LIKE_NAME.test(path.join('.')));

    const exposedFields = costLikeFields.filter(
      (field) => ['number', 'string'].includes(field.schema.type) && !numberRegistry.get(field.schema)?.isCost,
    );

    expect(listPaths(exposedFields)).toEqual([]);
  });
});

it('lists every report column that is named like a cost in COST_COLUMNS', () => {
  const costLikeColumns = Object.keys(COLUMN_TYPES).filter((key) => COST_LIKE_NAME.test(key));

  expect(COST_COLUMNS).toEqual(expect.arrayContaining(costLikeColumns));
});

describe('redactCosts', () => {
  const schema = z.object({
    total: amountSchema,
    duty: costAmountSchema.positive().optional(),
    lines: z.array(z.object({ total: costAmountSchema, landed: unitCostSchema.nullable() })),
  });

  it('replaces the declared costs, whatever their names', () => {
    const value = { total: 900, duty: 50, lines: [{ total: 400, landed: '12.5' }] };

    expect(redactCosts(CASHIER, schema, value)).toEqual({ total: 900, duty: 0, lines: [{ total: 0, landed: '0' }] });
  });

  it('leaves an absent or null cost as it is', () => {
    const value = { total: 900, lines: [{ total: 0, landed: null }] };

    expect(redactCosts(CASHIER, schema, value)).toStrictEqual({ total: 900, lines: [{ total: 0, landed: null }] });
  });

  it('does not modify its argument', () => {
    const value = { total: 900, lines: [{ total: 400, landed: '12.5' }] };

    redactCosts(CASHIER, schema, value);

    expect(value.lines).toEqual([{ total: 400, landed: '12.5' }]);
  });

  it('keeps the costs for a user with costs.view', () => {
    const accountant = { role: 'accountant', permissions: ['costs.view'] };

    expect(redactCosts(accountant, schema, { total: 900, duty: 50, lines: [] }).duty).toBe(50);
  });

  it('throws for a schema whose fields it cannot list', () => {
    const recordSchema = z.object({ costs: z.record(z.string(), costAmountSchema) });

    expect(() => redactCosts(CASHIER, recordSchema, { costs: {} })).toThrow('type=record, path=costs');
  });
});
