/** A clock in UTC+3 that moves only when the test moves it. Time really passes, except in `jumpTo`. */
export function createFakeClock(localDateTime = '2027-04-15T09:00') {
  let instant = Date.parse(`${localDateTime}+03:00`);
  let uptimeOrigin = 0;
  return {
    now: () => instant,
    getUptimeMs: () => instant - uptimeOrigin,
    getUtcOffsetMinutes: () => 180,
    setLocalTime(dateTime: string) {
      instant = Date.parse(`${dateTime}+03:00`);
    },
    /** Sets the clock as a user or a flat battery does, or restarts the app after an absence. */
    jumpTo(dateTime: string) {
      const target = Date.parse(`${dateTime}+03:00`);
      uptimeOrigin += target - instant;
      instant = target;
    },
    advanceBy(milliseconds: number) {
      instant += milliseconds;
    },
  };
}
