import { v7 as createUuidV7 } from 'uuid';
import { HLC_MARK_NAME, precompileQuery, type Db, type ParameterBinder } from '../../database';
import type { Clock, CorePlatform } from '../../platform';

export function createId({ crypto, clock }: Pick<CorePlatform, 'crypto' | 'clock'>): string {
  return createUuidV7({ msecs: clock.now(), random: crypto.getRandomValues(new Uint8Array(16)) });
}

/** By name. A mark that nothing has raised yet is absent. */
export type HighWaterMarks = ReadonlyMap<string, number>;

const selectMarks = precompileQuery((db, bind: ParameterBinder<{ names: string[] }>) =>
  db.selectFrom('high_water_marks').selectAll().where('name', 'in', bind.list('names')),
);

/** The mark of the hybrid logical clock and those of `numberPrefixes`, in one statement. */
export async function loadHighWaterMarks(db: Db, numberPrefixes: readonly string[] = []): Promise<HighWaterMarks> {
  const rows = await selectMarks(db, { names: [HLC_MARK_NAME, ...numberPrefixes] });
  return new Map(rows.map(({ name, value }) => [name, value]));
}

/** The hybrid logical clock: later than everything that this database has stored, whatever the device clock says. */
export function calculateNextHlc(clock: Clock, marks: HighWaterMarks): number {
  return Math.max(clock.now(), (marks.get(HLC_MARK_NAME) ?? 0) + 1);
}

export async function getNextHlc({ db, platform }: { db: Db; platform: CorePlatform }): Promise<number> {
  return calculateNextHlc(platform.clock, await loadHighWaterMarks(db));
}
