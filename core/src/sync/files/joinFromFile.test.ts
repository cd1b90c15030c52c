import { expect, it } from 'vitest';
import {
  copyToDevice,
  createShopWithVan,
  getBranchStatus,
  joinFromTestFile,
  sendChanges,
  writeTestFile,
} from '../../../test/changeFileFixtures';
import { joinTestDevice, listDocumentNumbers, startTestHost, syncDevices } from '../../../test/syncFixtures';
import { createTestCorePlatform, createTestSession, openTestShop } from '../../../test/testShop';
import { MAIN_WAREHOUSE_ID } from '../../domain';
import { generateRecoveryCode } from '../../services/backup';
import { getCurrentDevice, type Shop } from '../../services/framework';
import { findShopSettings } from '../../services/startup';
import { addBranch, getBranchCode } from './branchCommands';
import { joinShopFromFile } from './joinFromFile';

function readDevice({ database, deviceId }: Shop) {
  return getCurrentDevice({ db: database.reader, deviceId });
}

it("sells from the branch's warehouse, and names the other end", async () => {
  const { home, van } = await createShopWithVan();

  expect(await getBranchStatus(home)).toMatchObject({
    warehouseId: (await readDevice(van)).warehouseId,
    warehouseName: 'Van',
  });
  expect(await getBranchStatus(van)).toMatchObject({ warehouseId: MAIN_WAREHOUSE_ID });
});

it('gives two phones that join from one file a register each', async () => {
  const home = await createTestSession();
  const code = await getBranchCode(home, await addBranch(home, { isNewWarehouse: true, name: 'Van' }));
  const path = await writeTestFile(home);

  const first = await readDevice(await joinFromTestFile(path, code));
  const second = await readDevice(await joinFromTestFile(path, code));

  expect(first.cashRegisterId).not.toBe(second.cashRegisterId);
});

it('reads a code that is typed in Arabic digits without dashes', async () => {
  const { home, code } = await createShopWithVan();
  const typedCode = code.replaceAll('-', '').replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

  const phone = await joinFromTestFile(await writeTestFile(home, true), typedCode);

  expect(await findShopSettings(phone)).toMatchObject({ businessName: 'Al Noor' });
});

it('tells a mistyped code from the code of another link', async () => {
  const { home } = await createShopWithVan();
  const path = await writeTestFile(home, true);

  await expect(joinFromTestFile(path, '1234')).rejects.toMatchObject({ code: 'branchCodeMistyped' });
  await expect(joinFromTestFile(path, generateRecoveryCode(home.platform.crypto))).rejects.toMatchObject({
    code: 'branchCodeWrong',
  });
});

it('refuses a file that has only recent changes', async () => {
  const { home, code } = await createShopWithVan();

  await expect(joinFromTestFile(await writeTestFile(home), code)).rejects.toMatchObject({ code: 'changeFilePartial' });
});

it('leaves the phone empty when the join is cancelled', async () => {
  const { home, code } = await createShopWithVan();
  const platform = createTestCorePlatform();
  const shop = await openTestShop(platform);
  const path = await copyToDevice(platform, await writeTestFile(home, true));
  const onProgress = () => {
    throw new Error('Cancelled');
  };

  await expect(joinShopFromFile(shop, { path, code, onProgress })).rejects.toThrow('Cancelled');
  await shop.database.close();

  expect(await findShopSettings(await openTestShop(platform))).toBeNull();
});

it("refuses a branch in this device's own warehouse", async () => {
  const { home } = await createShopWithVan();

  await expect(addBranch(home, { isNewWarehouse: false, warehouseId: MAIN_WAREHOUSE_ID })).rejects.toMatchObject({
    code: 'branchWarehouseInUse',
  });
});

it('carries the sales of a phone that pairs with the branch over Wi-Fi', async () => {
  const { home, van, sellItem } = await createShopWithVan();
  const till = await joinTestDevice(await startTestHost(van));
  const sale = await sellItem(till);
  await syncDevices(till);

  await sendChanges(van, home);

  expect(await listDocumentNumbers(home)).toEqual([sale.number]);
  expect((await readDevice(till)).warehouseId).toBe((await readDevice(van)).warehouseId);
});

it('lets another phone of the branch take over the exchange', async () => {
  const { home, van, sellItem } = await createShopWithVan();
  const till = await joinTestDevice(await startTestHost(van));
  await sellItem(till);
  await sellItem(home);

  await sendChanges(till, home);
  await sendChanges(home, till);
  await syncDevices(till);

  expect(await listDocumentNumbers(van)).toHaveLength(2);
});
