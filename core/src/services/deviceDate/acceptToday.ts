import { getToday } from '../../domain';
import type { TrustedDate } from '../../domain/clock';
import { assessDeviceDate, trustToday, type WriteContext } from '../framework';
import { recordMisdatedDocuments } from './misdatedDocuments';

/** Trusts today's date, and notes the documents that it shows to be misdated. */
export async function acceptToday(context: WriteContext, fields?: Pick<TrustedDate, 'isConfirmed'>): Promise<void> {
  const { trusted, problem } = await assessDeviceDate(context);
  await trustToday(context, trusted, fields);
  const hasJumpedAhead = problem !== null && trusted !== null && trusted.date < getToday(context.platform.clock);
  await recordMisdatedDocuments(context, hasJumpedAhead);
}
