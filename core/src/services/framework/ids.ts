import { v5 as createUuidV5, v7 as createUuidV7 } from 'uuid';
import { HLC_MARK_NAME, precompileQuery, type Db, type ParameterBinder } from '../../database';
import { calculateNextHlc } from '../../domain/clock';
import type { CorePlatform } from '../../platform';
import type { WriteContext } from './context';
import { requirePlausibleDate } from './dateGuard';

export function createId({ crypto, clock }: Pick<CorePlatform, 'crypto' | 'clock'>): string {
  return createUuidV7({ msecs: clock.now(), random: crypto.getRandomValues(new Uint8Array(16)) });
}

/** The same ID on every device for the same JSON `content`. */
export function deriveId(content: unknown): string {
  return createUuidV5(JSON.stringify(content), createUuidV5.URL);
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

/** The `hlc` that a write would get now. For a preview, which stores nothing. */
export async function peekNextHlc({ db, platform }: Pick<WriteContext, 'db' | 'platform'>): Promise<number> {
  return calculateNextHlc((await loadHighWaterMarks(db)).get(HLC_MARK_NAME) ?? 0, platform.clock.now());
}

/** Every document and master record gets its `hlc` here, so this is where an implausible date stops them. */
export async function getNextHlc(context: WriteContext, loadedMarks?: HighWaterMarks): Promise<number> {
  await requirePlausibleDate(context);
  const marks = loadedMarks ?? (await loadHighWaterMarks(context.db));
  return calculateNextHlc(marks.get(HLC_MARK_NAME) ?? 0, context.platform.clock.now());
}
