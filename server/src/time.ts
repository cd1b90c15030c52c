const DAY_MS = 24 * 60 * 60 * 1000;

export function addDays(instant: Date, dayCount: number): Date {
  return new Date(instant.getTime() + dayCount * DAY_MS);
}
