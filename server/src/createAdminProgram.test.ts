import { expect, it } from 'vitest';
import { createPayment, EMAIL, getLicense, signIn, startTestServer } from '../test/testServer';
import { createAdminProgram } from './createAdminProgram';

async function setUpAdmin() {
  const server = await startTestServer();
  const owner = await signIn(server);
  async function runAdmin(...commandArguments) {
    const outputs = [];
    const print = (output) => outputs.push(output);
    await createAdminProgram({ DATABASE_URL: server.databaseUrl }, { log: print, table: print }).parseAsync(
      commandArguments,
      { from: 'user' },
    );
    return outputs[0];
  }
  return { owner, runAdmin, ...(await createPayment(owner)) };
}

it('lists pending payments with their addresses', async () => {
  const { runAdmin, reference } = await setUpAdmin();

  expect(await runAdmin('list')).toMatchObject([{ reference, email: EMAIL }]);
});

it('confirms a reference typed in lower case', async () => {
  const { owner, runAdmin, reference } = await setUpAdmin();

  await runAdmin('confirm', reference.toLowerCase());

  expect((await getLicense(owner)).state).toBe('active');
});

it('refuses a payment with a reason', async () => {
  const { owner, runAdmin, reference } = await setUpAdmin();

  await runAdmin('refuse', reference, 'لم تصل الحوالة');

  expect((await getLicense(owner)).payment).toEqual({ reference, status: 'refused', refusalReason: 'لم تصل الحوالة' });
});

it('fails to refuse a confirmed payment', async () => {
  const { runAdmin, reference } = await setUpAdmin();
  await runAdmin('confirm', reference);

  await expect(runAdmin('refuse', reference, 'Mistake')).rejects.toThrow('A confirmed payment cannot be refused');
});

it('changes the device limit', async () => {
  const { owner, runAdmin } = await setUpAdmin();

  await runAdmin('set-device-limit', EMAIL, '12');

  expect((await getLicense(owner)).deviceLimit).toBe(12);
});

it("revokes an account's tokens", async () => {
  const { owner, runAdmin } = await setUpAdmin();

  await runAdmin('revoke-tokens', EMAIL);

  await owner.client.get('/license').expect(401);
});
