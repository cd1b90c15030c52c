import { sql } from 'kysely';
import { checkLimit } from '../../../common/test/checkLimit';
import type { Shop } from '../../src/services/framework';

export const MEGABYTE = 1024 * 1024;

async function countWrites({ database }: Shop) {
  const { rows } = await sql`SELECT sum(seq) AS writeCount FROM sqlite_sequence`.execute(database.reader);
  return rows[0].writeCount;
}

/** Like `checkLimit`, and also fails if `runJob` throws after writing to `shop`. */
export function checkShopLimit(shop: Shop, name: string, expected: string, runJob: () => Promise<unknown>) {
  async function run() {
    const writeCount = await countWrites(shop);
    try {
      await runJob();
      return 'completed';
    } catch (error) {
      const code = String(error.issues?.[0].code ?? error.code ?? error.status ?? error);
      return (await countWrites(shop)) === writeCount ? code : `${code} after a write`;
    }
  }
  return checkLimit({ name, expected, run });
}
