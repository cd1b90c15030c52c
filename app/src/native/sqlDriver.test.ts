import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { createNativeSqlDriver } from './sqlDriver';

jest.mock('@op-engineering/op-sqlite', () => ({ isSQLCipher: jest.fn(), open: jest.fn() }));

const driver = createNativeSqlDriver('/databases');
const database = { execute: jest.fn(), delete: jest.fn() };
const file = { fileName: 'shop.db', key: "x'00'" };

beforeEach(() => {
  jest.clearAllMocks();
  isSQLCipher.mockReturnValue(true);
  open.mockReturnValue(database);
});

it('opens the file in its directory with the key', async () => {
  await driver.openConnection(file);

  expect(open).toHaveBeenCalledWith({ name: 'shop.db', location: '/databases', encryptionKey: "x'00'" });
});

it('opens nothing in a build without SQLCipher', async () => {
  isSQLCipher.mockReturnValue(false);

  await expect(driver.openConnection(file)).rejects.toThrow('without SQLCipher');
  expect(open).not.toHaveBeenCalled();
});

it('returns the rows of a statement', async () => {
  database.execute.mockResolvedValue({ rowsAffected: 0, rows: [{ total: 5 }] });
  const connection = await driver.openConnection(file);

  expect(await connection.execute('SELECT ? AS total', [5])).toEqual([{ total: 5 }]);
  expect(database.execute).toHaveBeenCalledWith('SELECT ? AS total', [5]);
});

it('deletes the file in its directory', async () => {
  await driver.deleteDatabase('old.db');

  expect(open).toHaveBeenCalledWith({ name: 'old.db', location: '/databases' });
  expect(database.delete).toHaveBeenCalled();
});
