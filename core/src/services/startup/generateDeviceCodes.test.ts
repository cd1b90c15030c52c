import { expect, it } from 'vitest';
import { addDevice } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import { generateDeviceCodes } from './generateDeviceCodes';

async function generateFirstCode({ platform, database }) {
  return (await generateDeviceCodes({ platform, db: database.reader }))[0];
}

it('offers letters in sequence on the device that created the business', async () => {
  expect(await generateFirstCode(await createTestSession())).toBe('A');
});

it('offers a random code on any other device', async () => {
  const otherDevice = await addDevice(await createTestSession());

  expect(await generateFirstCode(otherDevice)).toMatch(/^[A-Z]{3}$/);
});
