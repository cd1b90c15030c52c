import {
  API_ERROR_STATUSES,
  ApiError,
  createScanLine,
  createScanResponse,
  ENDPOINTS,
  type EndpointName,
  type LicenseResponse,
} from '@retail/common/api';
import { findKey } from 'es-toolkit';
import { cachedLicenseSchema, type CachedLicense } from '../src/domain/licensing';
import type { HttpClientRequest } from '../src/platform';
import { refreshAccount, signIn, storeLicense } from '../src/services/licensing';
import { getMasterRecord, runWrite, saveMasterRecord, type Session, type Shop } from '../src/services/framework';

const SERVER_URL = 'https://server.test';
const TOKEN = { token: 'test-token', expiresAt: '2030-01-01T00:00:00.000Z' };

export const ACTIVE_LICENSE: LicenseResponse = {
  accountId: '01900000-0000-7000-8000-000000000001',
  state: 'active',
  activatedAt: '2027-01-01T00:00:00.000Z',
  expiresAt: '2030-01-01T00:00:00.000Z',
  deviceCount: 1,
  deviceLimit: 5,
  isDeviceRegistered: true,
  usage: { month: '2027-04', scans: { used: 3, limit: 200 }, chats: { used: 0, limit: 1000 } },
  payment: null,
};

export const THREE_LINE_SCAN = createScanResponse({
  invoiceNo: 'INV-4471',
  date: '2027-04-02',
  supplierName: 'Tigris Foods',
  lines: [
    createScanLine({ name: 'Rice 5kg', qty: 10, unit: 'bag', unitPrice: 7500, lineTotal: 75_000 }),
    createScanLine({ name: 'SUNFLWR 1L', qty: 24, unitPrice: 3000, lineTotal: 72_000 }),
    createScanLine({ name: 'Milk powder', qty: 6, unitPrice: 12_000, lineTotal: 72_000 }),
  ],
  total: 219_000,
});

/**
 * Stores an active licence that was verified at the clock's current time. Call it again after moving the clock by 30
 * days or more.
 */
export function activateTestShop(shop: Shop, license: Partial<CachedLicense> = {}) {
  const verifiedAt = shop.platform.clock.now();
  return storeLicense(shop, cachedLicenseSchema.parse({ ...ACTIVE_LICENSE, verifiedAt, ...license }));
}

export async function markRevoked(session: Session, deviceId: string) {
  const device = await getMasterRecord(session.database.reader, 'device', deviceId);
  await runWrite(session, (context) => saveMasterRecord(context, 'device', { ...device, isRevoked: true }));
}

type Handlers = Partial<Record<EndpointName, (request: HttpClientRequest) => unknown>>;

/** A server whose `handlers` return a response body or throw an `ApiError`. By default the account is active. */
export function createFakeServer(overrides: Handlers = {}) {
  const requests: (HttpClientRequest & { name: EndpointName })[] = [];
  const handlers: Handlers = {
    requestLoginCode: () => ({ expiresInSeconds: 600, resendAfterSeconds: 60 }),
    signIn: () => TOKEN,
    refreshToken: () => TOKEN,
    signOut: () => ({}),
    getLicense: () => ACTIVE_LICENSE,
    listDevices: () => ({ devices: [] }),
    ...overrides,
  };

  async function sendRequest(request: HttpClientRequest) {
    const name = findKey(
      ENDPOINTS,
      ({ method, path }) => method === request.method && path === new URL(request.url).pathname,
    );
    if (!name) throw new Error(`Unknown endpoint: url=${request.url}`);
    requests.push({ ...request, name });
    const handleRequest = handlers[name];
    if (!handleRequest) throw new Error(`Missing handler: name=${name}`);
    try {
      return { status: 200, body: JSON.stringify(await handleRequest(request)) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { status: API_ERROR_STATUSES[error.code], body: JSON.stringify(error.toResponse()) };
    }
  }
  return { serverUrl: SERVER_URL, httpClient: { sendRequest }, handlers, requests };
}

/** Gives the session's platform a fake server. */
export function connectFakeServer({ platform }: Session, handlers: Handlers = {}) {
  const server = createFakeServer(handlers);
  Object.assign(platform, { serverUrl: server.serverUrl, httpClient: server.httpClient });
  return server;
}

/** Connects a fake server, signs the owner in and caches the licence. */
export async function signInToFakeServer(session: Session, handlers: Handlers = {}) {
  const server = connectFakeServer(session, handlers);
  await signIn(session, { email: 'owner@example.com', code: '123456' }, { server });
  await refreshAccount(session, undefined, { server });
  server.requests.length = 0;
  return server;
}
