import { expect, it } from 'vitest';
import { createTestCorePlatform } from '../../test/testShop';
import { getFileName } from './files';
import { createTemporaryFilePath, removeExpiredTemporaryFiles } from './temporaryFiles';

it.each([
  ['كشف حساب.pdf', 'كشف حساب.pdf'],
  ['../../shop.db', '__.._shop.db'],
  ['..', '_'],
  ['', '_'],
  ['A/B: "C"\n.csv', 'A_B_ _C__.csv'],
  ['\u2066M-12\u2069.pdf', 'M-12.pdf'],
  [`${'م'.repeat(300)}.xlsx`, `${'م'.repeat(58)}.xlsx`],
])('turns the name %j into %j', async (fileName, expectedName) => {
  const path = await createTemporaryFilePath(createTestCorePlatform(), fileName);

  expect(getFileName(path)).toBe(expectedName);
});

it('gives two files of one name different paths', async () => {
  const platform = createTestCorePlatform();

  expect(await createTemporaryFilePath(platform, 'a.csv')).not.toBe(await createTemporaryFilePath(platform, 'a.csv'));
});

it.each([
  { ageHours: 23, isKept: true },
  { ageHours: 25, isKept: false },
])('keeps a file that is $ageHours hours old: $isKept', async ({ ageHours, isKept }) => {
  const platform = createTestCorePlatform();
  const path = await createTemporaryFilePath(platform, 'a.csv');
  await platform.files.writeFile(path, Uint8Array.of(1));
  const laterClock = { ...platform.clock, now: () => platform.clock.now() + ageHours * 3_600_000 };

  await removeExpiredTemporaryFiles({ ...platform, clock: laterClock });

  expect(await platform.files.exists(path)).toBe(isKept);
});
