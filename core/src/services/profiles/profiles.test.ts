import { beforeEach, describe, expect, it } from 'vitest';
import { activateTestShop } from '../../../test/licenseFixtures';
import { createTestSession, openTestShop, setUpTestShop } from '../../../test/testShop';
import { findShopSettings } from '../startup';
import { addBusiness, listOtherBusinesses, switchBusiness } from './businesses';
import { getLetterhead, saveLetterhead } from './letterhead';

let session;
beforeEach(async () => {
  session = await createTestSession();
});

describe('without activation', () => {
  it('refuses a letterhead', async () => {
    await expect(saveLetterhead(session, { address: 'Karrada' })).rejects.toMatchObject({ code: 'activationRequired' });
  });

  it('refuses a second business', async () => {
    await expect(addBusiness(session)).rejects.toMatchObject({ code: 'activationRequired' });
  });
});

describe('the letterhead', () => {
  beforeEach(async () => void (await activateTestShop(session)));

  it('is returned as saved', async () => {
    const letterhead = {
      logoUri: 'data:image/jpeg;base64,/9j/4A==',
      address: 'Karrada',
      phone: '0770',
      footer: 'Thanks',
    };

    await saveLetterhead(session, letterhead);

    expect(await getLetterhead(session)).toEqual(letterhead);
  });

  it('is empty after the activation expires', async () => {
    await saveLetterhead(session, { address: 'Karrada' });

    session.platform.clock.setLocalTime('2027-09-01T09:00');

    expect(await getLetterhead(session)).toEqual({ logoUri: null, address: '', phone: '', footer: '' });
  });

  it('refuses a logo that contains markup', async () => {
    await expect(saveLetterhead(session, { logoUri: 'data:image/jpeg;base64,/9j/"><b>' })).rejects.toMatchObject({
      issues: [{ field: 'logoUri', code: 'invalidLogo' }],
    });
  });
});

describe('a second business', () => {
  beforeEach(async () => {
    await activateTestShop(session);
    await addBusiness(session);
  });

  it('starts with an empty database', async () => {
    expect(await findShopSettings(await openTestShop(session.platform))).toBeNull();
  });

  it('is listed by name after switching back', async () => {
    const pharmacy = await setUpTestShop(session.platform, { businessName: 'Pharmacy' });

    await switchBusiness(session.platform, 'shop.db', pharmacy);

    expect(await listOtherBusinesses(session.platform)).toMatchObject([{ name: 'Pharmacy' }]);
  });

  it('keeps the first one listed after its file is deleted, so that it can be restored', async () => {
    await session.database.close();

    await session.platform.sql.deleteDatabase('shop.db');

    expect(await listOtherBusinesses(session.platform)).toMatchObject([{ name: 'Al Noor' }]);
  });

  it('is no longer listed after switching back before its setup', async () => {
    await switchBusiness(session.platform, 'shop.db', await openTestShop(session.platform));

    expect(await listOtherBusinesses(session.platform)).toEqual([]);
  });
});
