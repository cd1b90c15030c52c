import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { registerDevice } from '../../src/accounts/devices';
import { extendLicense, findOrCreateAccount } from '../../src/accounts/licenses';
import { createSession } from '../../src/accounts/sessions';
import { settingsSchema } from '../../src/configuration';
import { openDatabase } from '../../src/database/openDatabase';
import { createLogger } from '../../src/logger';

/** Creates activated accounts in the database, since one IP address gets only 30 login codes an hour. */
export async function createActiveTokens(
  environment: { DATABASE_URL: string; AUTH_SECRET: string },
  accountCount: number,
): Promise<string[]> {
  const { database, pool } = await openDatabase(environment.DATABASE_URL, createLogger('warn'));
  const dependencies = { database, settings: settingsSchema.parse(environment) };
  const tokens: string[] = [];
  for (const index of range(accountCount)) {
    const deviceId = randomUUID();
    const accountId = await findOrCreateAccount(dependencies, `owner${index}@example.com`);
    await registerDevice(database, accountId, { deviceId, deviceName: 'Counter' });
    await database.transaction().execute((transaction) => extendLicense(transaction, accountId, 1));
    tokens.push((await createSession(dependencies, { accountId, deviceId, role: 'owner' })).token);
  }
  await pool.end();
  return tokens;
}
