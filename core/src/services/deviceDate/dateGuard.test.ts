import { beforeEach, describe, expect, it } from 'vitest';
import { addItem, addParty, addSale, addUser } from '../../../test/fixtures';
import { readCollection } from '../../../test/secondDevice';
import { createTestCorePlatform, createTestSession, openTestShop, setUpTestShop } from '../../../test/testShop';
import { runWrite, saveLocalValue } from '../framework';
import { getLockoutSeconds, verifyPin } from '../startup';
import { checkDeviceDate, confirmDeviceDate, confirmFirstRunDate } from '.';

const REFUSAL = { code: 'deviceDateImplausible' };

describe('a shop that was last used on 15 April 2027', () => {
  let owner, cashier, clock;
  beforeEach(async () => {
    owner = await createTestSession();
    cashier = await addUser(owner, 'cashier');
    clock = owner.platform.clock;
  });

  it.each(['1970-01-01', '2027-04-14', '2027-04-19', '2037-04-15'])('saves no customer on %s', async (date) => {
    clock.jumpTo(`${date}T09:00`);

    await expect(addParty(owner)).rejects.toMatchObject(REFUSAL);
  });

  it('posts no sale in 2037', async () => {
    const item = await addItem(owner, { isService: true });
    clock.jumpTo('2037-04-15T09:00');

    await expect(addSale(owner, [{ itemId: item.id, quantity: '1' }])).rejects.toMatchObject(REFUSAL);
  });

  it('writes again without a confirmation once the date is corrected', async () => {
    clock.jumpTo('2037-04-15T09:00');
    await checkDeviceDate(owner);
    clock.jumpTo('2027-04-16T09:00');

    expect(await addParty(owner)).toMatchObject({ name: 'Ali' });
  });

  it('accepts the day after a two-day weekend', async () => {
    clock.jumpTo('2027-04-18T09:00');

    expect(await checkDeviceDate(owner)).toBeNull();
  });

  it('counts the gap from the last check, though nothing was written', async () => {
    clock.jumpTo('2027-04-18T09:00');
    await checkDeviceDate(owner);
    clock.jumpTo('2027-04-21T09:00');

    expect(await checkDeviceDate(owner)).toBeNull();
  });

  it('accepts a month that passed while the app was running', async () => {
    clock.setLocalTime('2027-05-15T09:00');

    expect(await checkDeviceDate(owner)).toBeNull();
  });

  it('lets a cashier confirm a holiday of 14 days, and audits it', async () => {
    clock.jumpTo('2027-04-29T09:00');

    await confirmDeviceDate(cashier, { date: '2027-04-29' });

    expect(await checkDeviceDate(owner)).toBeNull();
    expect(await readCollection(owner, 'posted_documents')).toMatchObject([
      { event: 'dateConfirmation', subject: '2027-04-29', details: { previousDate: '2027-04-15' } },
    ]);
  });

  it.each(['2027-04-30', '2027-04-14'])('does not let a cashier confirm %s', async (date) => {
    clock.jumpTo(`${date}T09:00`);

    await expect(confirmDeviceDate(cashier, { date })).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it('lets the owner confirm an absence of a year', async () => {
    clock.jumpTo('2028-04-15T09:00');

    await confirmDeviceDate(owner, { date: '2028-04-15' });

    expect(await checkDeviceDate(owner)).toBeNull();
  });

  it('lets nobody confirm 1970', async () => {
    clock.jumpTo('1970-01-01T09:00');

    await expect(confirmDeviceDate(owner, { date: '1970-01-01' })).rejects.toMatchObject(REFUSAL);
  });

  it('does not confirm another date than the one that was shown', async () => {
    clock.jumpTo('2037-04-15T09:00');

    await expect(confirmDeviceDate(owner, { date: '2027-04-25' })).rejects.toMatchObject(REFUSAL);
  });

  it('lets a cashier return to the right date after the owner confirmed 2037', async () => {
    clock.jumpTo('2037-04-15T09:00');
    await confirmDeviceDate(owner, { date: '2037-04-15' });
    clock.jumpTo('2027-04-16T09:00');

    await confirmDeviceDate(cashier, { date: '2027-04-16' });

    expect(await checkDeviceDate(owner)).toBeNull();
  });

  it('still locks out five wrong PINs in 2037, without an audit event', async () => {
    clock.jumpTo('2037-04-15T09:00');

    for (let attempt = 0; attempt < 5; attempt += 1)
      await verifyPin(owner, { userId: owner.userId, pin: '0000' }).catch(() => null);

    expect(await getLockoutSeconds(owner)).toBe(60);
    expect(await readCollection(owner, 'posted_documents')).toEqual([]);
  });

  it('compares with the last posting date that schema version 2 stored', async () => {
    await runWrite(owner, (context) => saveLocalValue(context, 'lastPostingDate', '2027-03-01'));

    expect(await checkDeviceDate(owner)).toEqual({
      today: '2027-04-15',
      reference: { source: 'lastUse', date: '2027-03-01' },
      confirmer: 'owner',
    });
  });
});

describe('a first run on 15 April 2027', () => {
  it.each(['2027-05-01', '2024-01-01'])('is refused by a build of %s', async (buildDate) => {
    await expect(setUpTestShop({ ...createTestCorePlatform(), buildDate })).rejects.toMatchObject(REFUSAL);
  });

  it('is accepted by a build of that year', async () => {
    const shop = await openTestShop({ ...createTestCorePlatform(), buildDate: '2027-01-11' });

    expect(await checkDeviceDate(shop)).toBeNull();
  });

  it('can be confirmed, so an old build never locks out a correct clock', async () => {
    const shop = await openTestShop({ ...createTestCorePlatform(), buildDate: '2024-01-01' });

    await confirmFirstRunDate(shop, '2027-04-15');

    expect(await checkDeviceDate(shop)).toBeNull();
  });
});
