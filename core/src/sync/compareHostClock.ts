import { BusinessRuleError } from '../domain';
import { compareClock, disputeDeviceDate } from '../services/deviceDate';
import type { Shop } from '../services/framework';
import type { HostConnection } from './connectToHost';
import { HTTP_STATUS, TransportError } from './transport/HttpConnection';

/** Refuses to sync while the two clocks differ, so that neither device moves the other's `hlc`. */
export async function compareHostClock(shop: Shop, host: HostConnection): Promise<void> {
  const { time, isPlausible } = await host
    .call('clock', { time: shop.platform.clock.now() })
    .catch((error: unknown) => {
      const isUnknownEndpoint = error instanceof TransportError && error.status === HTTP_STATUS.notFound;
      throw isUnknownEndpoint ? new BusinessRuleError('hostOutdated') : error;
    });
  if (await compareClock(shop, time)) return;
  if (isPlausible) await disputeDeviceDate(shop, 'host', time);
  throw new BusinessRuleError('syncClockMismatch');
}
