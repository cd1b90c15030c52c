import { createQueryBuilder } from '../../../core/src/database/queryBuilder';

jest.mock('react-native-quick-crypto', () => ({ install: jest.fn() }));

it('lets Kysely compile SELECT DISTINCT on an engine without toSorted', () => {
  const query = createQueryBuilder({}).selectFrom('documents').select('type').distinct();
  delete Array.prototype.toSorted;
  expect(() => query.compile()).toThrow('toSorted');

  require('./installGlobals');

  expect(query.compile().sql).toBe('select distinct "type" from "documents"');
});
