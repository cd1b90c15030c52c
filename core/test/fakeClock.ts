/** A clock in UTC+3 that moves only when the test moves it. */
export function createFakeClock(localDateTime = '2027-04-15T09:00') {
  let instant = Date.parse(`${localDateTime}+03:00`);
  return {
    now: () => instant,
    getUtcOffsetMinutes: () => 180,
    setLocalTime(dateTime: string) {
      instant = Date.parse(`${dateTime}+03:00`);
    },
    advanceBy(milliseconds: number) {
      instant += milliseconds;
    },
  };
}
