import { fromIsoDate, type IsoDate } from '@retail/core/domain';
import { systemClock, type Clock } from '@retail/core/platform';

export interface SimulatedClock extends Clock {
  /** Never moves past the real time, so that the app's next document sorts after the seeded ones. */
  moveTo(date: IsoDate, hour: number): void;
}

export function createSimulatedClock(): SimulatedClock {
  let instant = Date.now();
  return {
    ...systemClock,
    now: () => instant,
    getUptimeMs: () => instant,
    moveTo(date, hour) {
      instant = Math.min(fromIsoDate(date).getTime() + Math.round(hour * 3_600_000), Date.now());
    },
  };
}
