import { expect, it } from 'vitest';
import { addBankAccount, addUser } from '../../../test/fixtures';
import { addDevice } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import { OWNER_BOX_ID } from '../../domain';
import { defineQuery, getCurrentDevice } from '../framework';
import { resolveMoneyAccount } from './moneyAccounts';

const resolveAccount = defineQuery({
  permission: 'anyUser',
  run: (context, { accountId, ...options }) => resolveMoneyAccount(context, accountId, options),
});

it("refuses another device's cash register", async () => {
  const session = await createTestSession();
  const { deviceId } = await addDevice(session);
  const { cashRegisterId } = await getCurrentDevice({ db: session.database.reader, deviceId });

  await expect(resolveAccount(session, { accountId: cashRegisterId })).rejects.toMatchObject({
    code: 'cashRegisterOfAnotherDevice',
  });
});

it('refuses the owner box to a manager', async () => {
  const manager = await addUser(await createTestSession(), 'manager');

  await expect(resolveAccount(manager, { accountId: OWNER_BOX_ID, types: ['ownerBox'] })).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

it('refuses a deleted bank account', async () => {
  const session = await createTestSession();
  const bank = await addBankAccount(session, { isDeleted: true });

  await expect(resolveAccount(session, { accountId: bank.id })).rejects.toMatchObject({ code: 'moneyAccountRequired' });
});
