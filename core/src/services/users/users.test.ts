import { describe, expect, it } from 'vitest';
import { addParty, addUser } from '../../../test/fixtures';
import { createTestSession, OWNER_PIN } from '../../../test/testShop';
import { verifyPin } from '../startup';
import { listAuditEvents } from './auditLog';
import { changeOwnPin, resetUserPin } from './pinCommands';
import { saveUserPermissions } from './saveUserPermissions';
import { createUser, setUserActive, updateUser } from './userCommands';
import { getUser } from './userQueries';

const NEW_PIN = { newPin: '5678', pinConfirmation: '5678' };
const NEW_CASHIER = { id: 'huda', name: 'Huda', role: 'cashier', ...NEW_PIN };

async function readLastEvent(session) {
  return (await listAuditEvents(session, {})).rows[0];
}

describe('createUser', () => {
  it('lets the user unlock with their PIN', async () => {
    const session = await createTestSession();

    await createUser(session, NEW_CASHIER);

    expect(await verifyPin(session, { userId: 'huda', pin: '5678' })).toMatchObject({ id: 'huda' });
  });

  it("stores the defaults of the user's role", async () => {
    const session = await createTestSession();

    await createUser(session, NEW_CASHIER);

    expect(await getUser(session, 'huda')).toMatchObject({
      permissions: ['sales.create', 'sales.return', 'shifts.operate', 'ai.assist'],
      maxDiscountPercent: '10',
    });
  });

  it('audits the role and not the PIN', async () => {
    const session = await createTestSession();

    await createUser(session, NEW_CASHIER);

    expect((await readLastEvent(session)).details).toEqual({ change: 'created', role: 'cashier' });
  });

  it('refuses another spelling of an existing name', async () => {
    const session = await createTestSession({ ownerName: 'أحمد' });

    await expect(createUser(session, { ...NEW_CASHIER, name: 'احمد' })).rejects.toMatchObject({
      code: 'userNameTaken',
      field: 'name',
    });
  });

  it('refuses a pinConfirmation that differs from the PIN', async () => {
    await expect(
      createUser(await createTestSession(), { ...NEW_CASHIER, pinConfirmation: '5679' }),
    ).rejects.toMatchObject({
      issues: [{ field: 'pinConfirmation', code: 'pinMismatch' }],
    });
  });
});

describe('updateUser', () => {
  it('keeps the permissions of a renamed user', async () => {
    const session = await createTestSession();
    const { userId } = await addUser(session, 'cashier', { permissions: ['reports.view'] });

    expect(await updateUser(session, { id: userId, name: 'Huda', role: 'cashier' })).toMatchObject({
      name: 'Huda',
      permissions: ['reports.view'],
    });
  });

  it("replaces a demoted manager's permissions", async () => {
    const session = await createTestSession();
    const manager = await addUser(session, 'manager');

    await updateUser(session, { id: manager.userId, name: 'Huda', role: 'cashier' });

    await expect(addParty(manager)).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});

describe('the last active owner', () => {
  it('cannot be demoted', async () => {
    const session = await createTestSession();

    await expect(updateUser(session, { id: session.userId, name: 'Omar', role: 'manager' })).rejects.toMatchObject({
      code: 'lastOwner',
    });
  });

  it('cannot be disabled after the other owner was', async () => {
    const session = await createTestSession();
    await setUserActive(session, { userId: (await addUser(session, 'owner')).userId, isActive: false });

    await expect(setUserActive(session, { userId: session.userId, isActive: false })).rejects.toMatchObject({
      code: 'lastOwner',
    });
  });
});

describe('saveUserPermissions', () => {
  async function createCashierWithNewPermissions() {
    const session = await createTestSession();
    const cashier = await addUser(session, 'cashier', { permissions: ['sales.create', 'sales.return'] });
    await saveUserPermissions(session, {
      userId: cashier.userId,
      permissions: ['parties.manage', 'sales.create'],
      maxDiscountPercent: '٥',
    });
    return { session, cashier };
  }

  it('applies to an open session at once', async () => {
    const { cashier } = await createCashierWithNewPermissions();

    expect(await addParty(cashier)).toMatchObject({ name: 'Ali' });
  });

  it('audits what changed', async () => {
    const { session } = await createCashierWithNewPermissions();

    expect((await readLastEvent(session)).details).toEqual({
      granted: 'parties.manage',
      revoked: 'sales.return',
      oldMaxDiscount: '10',
      newMaxDiscount: '5',
    });
  });

  it('refuses an owner-only permission', async () => {
    const session = await createTestSession();
    const { userId } = await addUser(session, 'manager');

    await expect(
      saveUserPermissions(session, { userId, permissions: ['users.manage'], maxDiscountPercent: '0' }),
    ).rejects.toMatchObject({ name: 'InputValidationError' });
  });
});

describe('PINs', () => {
  it("resets another user's PIN", async () => {
    const session = await createTestSession();
    const { userId } = await addUser(session, 'cashier', { pin: '1111' });

    await resetUserPin(session, { userId, ...NEW_PIN });

    expect(await verifyPin(session, { userId, pin: '5678' })).toMatchObject({ id: userId });
  });

  it("refuses to reset one's own PIN without the current one", async () => {
    const session = await createTestSession();

    await expect(resetUserPin(session, { userId: session.userId, ...NEW_PIN })).rejects.toMatchObject({
      code: 'currentPinRequired',
    });
  });

  it('refuses the old PIN after a change', async () => {
    const session = await createTestSession();

    await changeOwnPin(session, { pin: OWNER_PIN, ...NEW_PIN });

    await expect(verifyPin(session, { userId: session.userId, pin: OWNER_PIN })).rejects.toMatchObject({
      code: 'wrongPin',
    });
  });

  it('refuses a change with a wrong current PIN', async () => {
    await expect(changeOwnPin(await createTestSession(), { pin: '0000', ...NEW_PIN })).rejects.toMatchObject({
      code: 'wrongPin',
      field: 'pin',
    });
  });
});
