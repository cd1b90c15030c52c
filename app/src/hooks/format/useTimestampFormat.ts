import { isolateLeftToRight } from '@retail/common/text';
import { getLocalDateTime } from '@retail/core/domain';
import { usePlatform } from '../usePlatform';

/** Formats an instant as `2027-04-15 09:00`. Unlike `useFormat`, it needs no session. */
export function useTimestampFormat(): (instant: number) => string {
  const { clock } = usePlatform();
  return (instant) => {
    const { date, time } = getLocalDateTime(clock, instant);
    return isolateLeftToRight(`${date} ${time}`);
  };
}
