import type { Router } from '@koa/router';
import { ApiError, ENDPOINTS } from '@retail/common/api';
import { getUsage } from '../ai/quotas';
import type { Dependencies } from '../dependencies';
import { addEndpoint } from '../http/addEndpoint';
import { findLatestPayment } from '../payments/payments';
import { listDevices, registerDevice, removeDevice } from './devices';
import { getLicense } from './licenses';
import { createSession, requireOwnerSession, requireSession } from './sessions';

export function addLicenseRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  addEndpoint(router, ENDPOINTS.getLicense, async (context) => {
    const session = await requireSession(dependencies, context);
    // `payment` is read before `license`, so that a confirmed payment is never returned with a licence that is not yet
    // active.
    const payment = session.role === 'owner' ? await findLatestPayment(database, session.accountId) : null;
    const license = await getLicense(database, session);
    return { ...license, usage: await getUsage(dependencies, session.accountId), payment };
  });

  addEndpoint(router, ENDPOINTS.listDevices, async (context) => {
    const { accountId } = await requireOwnerSession(dependencies, context);
    return { devices: await listDevices(database, accountId) };
  });

  addEndpoint(router, ENDPOINTS.registerDevice, async (context, device) => {
    const session = await requireOwnerSession(dependencies, context);
    const isRegistered = await registerDevice(database, session.accountId, device);
    if (!isRegistered) {
      const { deviceLimit } = await getLicense(database, session);
      throw new ApiError('deviceLimitReached', { limit: deviceLimit });
    }
    return createSession(dependencies, { accountId: session.accountId, deviceId: device.deviceId, role: 'device' });
  });

  addEndpoint(router, ENDPOINTS.removeDevice, async (context, { deviceId }) => {
    const { accountId } = await requireOwnerSession(dependencies, context);
    await removeDevice(database, accountId, deviceId);
    return {};
  });
}
