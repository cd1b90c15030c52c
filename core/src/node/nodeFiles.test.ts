import { expect, it } from 'vitest';
import { registerCleanup } from '../../test/cleanup';
import { createTestCorePlatform } from '../../test/testShop';

it('appends to a file in a directory that it creates', async () => {
  const { files } = createTestCorePlatform();
  const path = `${files.persistentDirectory}/exports/journal.csv`;

  await files.appendFile(path, Uint8Array.of(1, 255));
  await files.appendFile(path, Uint8Array.of(3));

  expect(await files.readFile(path)).toEqual(Uint8Array.of(1, 255, 3));
});

it('lists no entries for a missing directory', async () => {
  const { files } = createTestCorePlatform();

  expect(await files.listDirectory(`${files.persistentDirectory}/backups`)).toEqual([]);
});

it.each(['/files/../../other', '-sibling/file', ''])('refuses the data directory followed by "%s"', async (suffix) => {
  const { files, dataDirectory } = createTestCorePlatform();

  await expect(files.exists(dataDirectory + suffix)).rejects.toThrow('Path is outside the data directory');
});

it('opens by name a database that was attached by its path', async () => {
  const { sql, files } = createTestCorePlatform();
  const backupPath = `${files.persistentDirectory}/backup.db`;
  const source = await sql.openConnection({ fileName: 'shop.db', key: 'source key' });
  await source.execute('ATTACH ? AS backup KEY ?', [backupPath, 'backup password']);
  await source.execute(`CREATE TABLE backup.manifest AS SELECT 'Al Noor' AS name`);
  await source.close();

  await files.copyFile(backupPath, sql.getDatabasePath('restored.db'));
  const restored = await sql.openConnection({ fileName: 'restored.db', key: 'backup password' });
  registerCleanup(() => restored.close());

  expect(await restored.execute('SELECT name FROM manifest')).toEqual([{ name: 'Al Noor' }]);
});
