import { difference, orderBy, uniqBy } from 'es-toolkit';
import type { IsoDate } from '../../domain';

const KEPT_DAY_COUNT = 7;
const KEPT_MONTH_COUNT = 3;

export interface DatedBackup {
  date: IsoDate;
  createdAt: number;
}

/**
 * Keeps the newest backup, the first of each of the latest seven days, and the last of each of the latest three months.
 * Backups dated after `now` are kept without being counted, so a clock that was set back cannot expire a new file.
 */
export function selectExpiredBackups<Backup extends DatedBackup>(backups: Backup[], now: number): Backup[] {
  const pastBackups = backups.filter(({ createdAt }) => createdAt <= now);
  const newestFirst = orderBy(pastBackups, ['createdAt'], ['desc']);
  // Keeps each day's first backup, so a manual backup after a mistake does not expire the one from before the mistake.
  const daily = uniqBy(orderBy(pastBackups, ['date', 'createdAt'], ['desc', 'asc']), ({ date }) => date);
  const monthly = uniqBy(newestFirst, ({ date }) => date.slice(0, 7));
  return difference(newestFirst, [...daily.slice(0, KEPT_DAY_COUNT), ...monthly.slice(0, KEPT_MONTH_COUNT)]);
}
