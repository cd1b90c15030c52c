import type { IsoDate } from '../../../domain';

const DAY_MS = 24 * 60 * 60 * 1000;
/** Excel stores a date as the number of days since this instant. The fraction is the time of day. */
const SERIAL_EPOCH = Date.parse('1899-12-30');

export function toDateSerial(date: IsoDate): number {
  return (Date.parse(date) - SERIAL_EPOCH) / DAY_MS;
}

export function fromDateSerial(serial: number): IsoDate {
  return new Date(SERIAL_EPOCH + Math.floor(serial) * DAY_MS).toISOString().slice(0, 10);
}
