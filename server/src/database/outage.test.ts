import { beforeEach, expect, it } from 'vitest';
import { startDatabaseProxy } from '../../test/databaseProxy';
import { createDatabaseUrl, createDevice, getLicense, signInAndActivate, startTestServer } from '../../test/testServer';

let proxy, server, owner;
beforeEach(async () => {
  proxy = await startDatabaseProxy(await createDatabaseUrl());
  server = await startTestServer({ databaseUrl: proxy.databaseUrl });
  owner = await signInAndActivate(server);
});

it('fails the health check during an outage', async () => {
  proxy.startOutage();

  await server.client.get('/health').expect(503, { error: 'busy' });
});

it('responds to a valid token with 500 during an outage, since 401 would sign the owner out', async () => {
  proxy.startOutage();

  await owner.client.get('/license').expect(500, { error: 'internal' });
});

it('recovers from an outage that closed its idle connections', async () => {
  proxy.startOutage();
  await server.client.get('/health').expect(503);

  proxy.endOutage();

  expect(await getLicense(owner)).toMatchObject({ state: 'active' });
});

it('rolls back a transaction that an outage interrupts', async () => {
  proxy.scheduleOutage('insert into "devices"');
  await owner.client.post('/devices').send(createDevice()).expect(500);

  proxy.endOutage();

  expect(await getLicense(owner)).toMatchObject({ deviceCount: 1 });
});
