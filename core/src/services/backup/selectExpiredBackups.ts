import { difference, orderBy, uniqBy } from 'es-toolkit';
import type { IsoDate } from '../../domain';

const KEPT_DAY_COUNT = 7;
const KEPT_MONTH_COUNT = 3;

export interface DatedBackup {
  date: IsoDate;
  createdAt: number;
}

/**
 * Keeps the last backup of each of the latest seven days and three months that have one. Backups dated after `now` are
 * kept without being counted, so a clock that was set back cannot expire the newest file.
 */
export function selectExpiredBackups<Backup extends DatedBackup>(backups: Backup[], now: number): Backup[] {
  const pastBackups = backups.filter(({ createdAt }) => createdAt <= now);
  const newestFirst = orderBy(pastBackups, ['createdAt'], ['desc']);
  const daily = uniqBy(newestFirst, ({ date }) => date).slice(0, KEPT_DAY_COUNT);
  const monthly = uniqBy(newestFirst, ({ date }) => date.slice(0, 7)).slice(0, KEPT_MONTH_COUNT);
  return difference(newestFirst, [...daily, ...monthly]);
}
