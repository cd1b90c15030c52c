export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Milliseconds since an arbitrary moment of this run of the app. Setting the device's clock does not change it. */
  getUptimeMs(): number;
  /** Offset of the device's time zone at `instant`, positive east of Greenwich. */
  getUtcOffsetMinutes(instant: number): number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  getUptimeMs: () => performance.now(),
  getUtcOffsetMinutes: (instant) => -new Date(instant).getTimezoneOffset(),
};
