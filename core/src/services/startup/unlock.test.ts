import { expect, it } from 'vitest';
import { addUser } from '../../../test/fixtures';
import { createTestSession, OWNER_PIN } from '../../../test/testShop';
import { getLockoutSeconds, verifyPin } from './unlock';

async function enterWrongPins(session, count: number) {
  for (let attempt = 0; attempt < count; attempt++) {
    await expect(verifyPin(session, { userId: session.userId, pin: '0000' })).rejects.toThrow();
  }
}

it('accepts the PIN in Arabic digits', async () => {
  const session = await createTestSession();

  expect(await verifyPin(session, { userId: session.userId, pin: '١٢٣٤' })).toMatchObject({ role: 'owner' });
});

it('refuses the right PIN after five failures', async () => {
  const session = await createTestSession();
  await enterWrongPins(session, 5);

  await expect(verifyPin(session, { userId: session.userId, pin: OWNER_PIN })).rejects.toMatchObject({
    code: 'pinLockedOut',
    parameters: { seconds: 60 },
  });
});

it('ends the lockout after 60 seconds', async () => {
  const session = await createTestSession();
  await enterWrongPins(session, 5);
  session.platform.clock.advanceBy(60_000);

  expect(await verifyPin(session, { userId: session.userId, pin: OWNER_PIN })).toMatchObject({ role: 'owner' });
});

it('limits the lockout to 60 seconds after the clock moves back', async () => {
  const session = await createTestSession();
  await enterWrongPins(session, 5);
  session.platform.clock.advanceBy(-86_400_000);

  expect(await getLockoutSeconds(session)).toBe(60);
});

it('keeps counting failures on one user when another user signs in', async () => {
  const session = await createTestSession();
  const cashier = await addUser(session, 'cashier', { pin: '5678' });
  await enterWrongPins(session, 4);
  await verifyPin(session, { userId: cashier.userId, pin: '5678' });

  await enterWrongPins(session, 1);

  expect(await getLockoutSeconds(session)).toBe(60);
});
