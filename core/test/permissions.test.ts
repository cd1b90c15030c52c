import { difference } from 'es-toolkit';
import { expect, it } from 'vitest';
import { GRANTABLE_PERMISSIONS } from '../src/domain';
import { addUser } from './fixtures';
import { createTestSession } from './testShop';

/** `defineCommand` and `defineQuery` attach `permission` to what they return. */
const services = Object.values(import.meta.glob('../src/services/*/index.ts', { eager: true }))
  .flatMap((serviceModule) => Object.entries(serviceModule))
  .filter(([, exported]) => typeof exported === 'function' && 'permission' in exported)
  .map(([name, service]) => ({ name, service }));

/**
 * Calls each service as a new user with the fields from `buildUser`, and returns the names of those that did not
 * refuse.
 */
async function listUnguardedServices(testedServices, buildUser) {
  const owner = await createTestSession();
  const names = [];
  for (const { name, service } of testedServices) {
    const session = await addUser(owner, 'manager', buildUser(service));
    const errorCode = await service(session).then(
      () => null,
      (error) => error.code,
    );
    if (errorCode !== 'permissionDenied') names.push(name);
  }
  return names;
}

it('discovers commands and queries', () => {
  expect(services.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['postSale', 'voidDocument', 'searchParties', 'saveUserPermissions']),
  );
});

it('refuses, in every service, a user who holds every permission except those that it accepts', async () => {
  const restrictedServices = services.filter(({ service }) => service.permission !== 'anyUser');

  const names = await listUnguardedServices(restrictedServices, ({ permission }) => ({
    permissions: difference(GRANTABLE_PERMISSIONS, [permission].flat()),
  }));

  expect(names).toEqual([]);
});

it('refuses, in every service, a disabled owner', async () => {
  expect(await listUnguardedServices(services, () => ({ role: 'owner', isActive: false }))).toEqual([]);
});
