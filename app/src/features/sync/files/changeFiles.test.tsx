import { readFileSync, writeFileSync } from 'node:fs';
import { addBranch, getBranchCode } from '@retail/core/sync';
import { createTestBackup, restoreOver } from '@retail/core/test/backupFixtures';
import {
  addTestBranch,
  getBranchStatus,
  joinFromTestFile,
  sendChanges,
  writeTestFile,
} from '@retail/core/test/changeFileFixtures';
import { createTemporaryDirectory } from '@retail/core/test/cleanup';
import { addItem, addSale, addUser } from '@retail/core/test/fixtures';
import { editRecord, readRecord } from '@retail/core/test/syncedShop';
import { createTestSession, OWNER_PIN } from '@retail/core/test/testShop';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestPlatform } from '../../../../test/support/createTestPlatform';
import {
  expectValue,
  fillField,
  listVisibleTexts,
  openDrawerEntry,
  pressButton,
  TEXT_OPTIONS,
  toggleSwitch,
} from '../../../../test/support/interactions';
import { createAppSession, launchApp, launchUnlockedApp, unlockApp } from '../../../../test/support/launchApp';

const BRANCH_CODE = /\d{4}(-\d{4}){4}/;

function queueFile({ filePicker }, path: string) {
  filePicker.queueFiles({ name: 'Van.retailchanges', bytes: readFileSync(path) });
}

async function openBranchList(session) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Settings');
  await pressButton('Sync');
  await pressButton(/Branches and vans/);
}

it('adds a van, and shares a file that its code opens', async () => {
  const home = await createAppSession();
  const { sentFiles } = home.platform.sharing;
  await openBranchList(home);

  await pressButton('Add a branch or van');
  await fillField('Name of the branch or van', 'Van');
  await pressButton('Add');
  await screen.findByText(BRANCH_CODE);
  await pressButton('Send changes');
  await waitFor(() => expect(sentFiles).toMatchObject([{ name: 'Van-2027-04-15-0900.retailchanges' }]));

  const path = `${createTemporaryDirectory()}/sent`;
  writeFileSync(path, sentFiles[0].bytes);
  const van = await joinFromTestFile(
    path,
    listVisibleTexts().find((text) => BRANCH_CODE.test(text)),
  );
  expect(van.userId).toBe(home.userId);
});

it('joins from the first screen, after a mistyped code', async () => {
  const home = await createTestSession();
  const code = await getBranchCode(home, await addBranch(home, { isNewWarehouse: true, name: 'Van' }));
  const platform = createTestPlatform();
  queueFile(platform, await writeTestFile(home));
  await launchApp(platform);

  await pressButton('Join an existing shop');
  await pressButton(/Join with a file/);
  await pressButton('Choose the file');
  await fillField('Branch code', '1234');
  await pressButton('Join');
  await screen.findByText('The code has a wrong or missing digit. It has twenty digits.');
  await fillField('Branch code', code);
  await pressButton('Join');
  await unlockApp('Omar', OWNER_PIN);

  expect(await screen.findByText('Exchange changes with Main warehouse', TEXT_OPTIONS)).toBeVisible();
});

it("lets a cashier receive a file from Home's reminder, and lists what it brought", async () => {
  const home = await createAppSession();
  const item = await addItem(home, { isService: true });
  const { branch } = await addTestBranch(home, 'Van');
  await addSale(branch, [{ itemId: item.id, quantity: '1' }]);
  queueFile(home.platform, await writeTestFile(branch));
  home.platform.clock.setLocalTime('2027-04-23T09:00');
  await writeTestFile(home);
  await launchUnlockedApp(await addUser(home, 'cashier', { pin: OWNER_PIN }));

  await screen.findByText(/No file has come from Van for a week/, TEXT_OPTIONS);
  await pressButton('Receive a file');
  await screen.findByText('Last file received');
  await pressButton('Receive a file');

  await screen.findByText('Changes from Van received', TEXT_OPTIONS);
  await expectValue('Sale', '1');
  expect(await getBranchStatus(home)).toMatchObject({ overdueStep: null });
});

it('says why a file is refused', async () => {
  const home = await createAppSession();
  await addBranch(home, { isNewWarehouse: true, name: 'Van' });
  home.platform.filePicker.queueFiles({ name: 'photo.jpg', bytes: Uint8Array.of(1, 2, 3) });
  await openBranchList(home);

  await pressButton('Receive a file');

  expect(await screen.findByText(/The file is incomplete, or is not a file of changes/)).toBeVisible();
});

it('lets the owner keep a restored record that the file would delete again', async () => {
  const home = await createAppSession();
  const item = await addItem(home);
  const { branch } = await addTestBranch(home, 'Van');
  const backup = await createTestBackup(home);
  await editRecord(branch, item, { isDeleted: true });
  const restored = await restoreOver(home, backup);
  await sendChanges(restored, branch);
  queueFile(restored.platform, await writeTestFile(branch));
  await openBranchList(restored);

  await pressButton('Receive a file');
  await toggleSwitch('Keep everything as restored');
  await pressButton('Continue syncing');

  await screen.findByText('Changes from Van received', TEXT_OPTIONS);
  expect(await readRecord(restored, item)).toMatchObject({ isDeleted: false });
});
