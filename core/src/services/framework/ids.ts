import { v7 as createUuidV7 } from 'uuid';
import { HLC_MARK_NAME, type Db } from '../../database';
import type { CorePlatform } from '../../platform';

export function createId({ crypto, clock }: Pick<CorePlatform, 'crypto' | 'clock'>): string {
  return createUuidV7({ msecs: clock.now(), random: crypto.getRandomValues(new Uint8Array(16)) });
}

export async function getHighWaterMark(db: Db, name: string): Promise<number> {
  const row = await db.selectFrom('high_water_marks').select('value').where('name', '=', name).executeTakeFirst();
  return row?.value ?? 0;
}

/** The hybrid logical clock: later than everything that this database has stored, whatever the device clock says. */
export async function getNextHlc({ db, platform }: { db: Db; platform: CorePlatform }): Promise<number> {
  return Math.max(platform.clock.now(), (await getHighWaterMark(db, HLC_MARK_NAME)) + 1);
}
