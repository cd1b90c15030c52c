import type { CachedLicense } from '../src/domain/licensing';
import { storeLicense } from '../src/services/licensing';
import type { Shop } from '../src/services/shared';

export const TEST_ACCOUNT_ID = '01900000-0000-7000-8000-000000000001';

/** Stores an active licence that was verified just now. Call it again after moving the clock by 30 days or more. */
export function activateTestShop(shop: Shop, license: Partial<CachedLicense> = {}) {
  return storeLicense(shop, {
    accountId: TEST_ACCOUNT_ID,
    state: 'active',
    activatedAt: '2027-01-01T00:00:00.000Z',
    expiresAt: '2030-01-01T00:00:00.000Z',
    verifiedAt: shop.platform.clock.now(),
    ...license,
  });
}
