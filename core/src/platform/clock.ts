export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Offset of the device's time zone at `instant`, positive east of Greenwich. */
  getUtcOffsetMinutes(instant: number): number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  getUtcOffsetMinutes: (instant) => -new Date(instant).getTimezoneOffset(),
};
