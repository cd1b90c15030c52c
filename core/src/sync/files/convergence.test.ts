import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestBackup, restoreOver } from '../../../test/backupFixtures';
import { addTestBranch, createShopWithVan, readSyncedRows, receiveTestFile } from '../../../test/changeFileFixtures';
import { runCleanups } from '../../../test/cleanup';
import { editRecord } from '../../../test/syncedShop';
import { listDocumentNumbers } from '../../../test/syncFixtures';
import { writeChangeFile } from './writeChangeFile';

const STEP_COUNT = 30;
const SETTLING_ROUND_COUNT = 4;
/** The shop is site 0, and each of its two links has a route in both directions. */
const ROUTES = [
  { from: 1, to: 0, linkIndex: 0 },
  { from: 2, to: 0, linkIndex: 1 },
  { from: 0, to: 1, linkIndex: 0 },
  { from: 0, to: 2, linkIndex: 1 },
];

const stepArbitrary = fc.record({
  action: fc.constantFrom('sell', 'sell', 'edit', 'send', 'send', 'lose', 'receiveEarlier', 'restore'),
  route: fc.constantFrom(...ROUTES),
  value: fc.nat(1000),
});

async function runSteps(steps) {
  const { home, van, linkId, item, sellItem } = await createShopWithVan();
  const second = await addTestBranch(home, 'Basra');
  const sites = [home, van, second.branch];
  const linkIds = [linkId, second.linkId];
  const writtenFiles = [];
  const saleNumbers = [];

  async function writeFile({ from, to, linkIndex }) {
    const { path } = await writeChangeFile(sites[from], { linkId: linkIds[linkIndex] });
    return writtenFiles[writtenFiles.push({ path, to }) - 1];
  }
  const receiveFile = ({ path, to }) => receiveTestFile(sites[to], path, { restoreDecision: { keepsRestored: false } });
  const actions = {
    sell: async ({ from }) => saleNumbers.push((await sellItem(sites[from])).number),
    edit: ({ from }, value) =>
      editRecord(sites[from], item, value % 2 ? { name: `${value}` } : { minimumStockThousandths: value }),
    send: async (route) => receiveFile(await writeFile(route)),
    lose: writeFile,
    receiveEarlier: (_route, value) =>
      writtenFiles.length > 0 && receiveFile(writtenFiles[value % writtenFiles.length]),
    restore: async ({ from }) => (sites[from] = await restoreOver(sites[from], await createTestBackup(sites[from]))),
  };

  for (const { action, route, value } of steps) {
    for (const { platform } of sites) platform.clock.advanceBy(60_000);
    await actions[action](route, value);
  }
  for (let round = 0; round < SETTLING_ROUND_COUNT; round += 1) for (const route of ROUTES) await actions.send(route);
  return { sites, saleNumbers };
}

it('converges on three sites, with lost, late and repeated files and restores', { timeout: 300_000 }, async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { sites, saleNumbers } = await runSteps(steps);
    const [home, ...branches] = await Promise.all(sites.map(readSyncedRows));

    expect(branches).toEqual([home, home]);
    expect(await listDocumentNumbers(sites[0])).toEqual(saleNumbers.sort());
  });

  await fc.assert(property.afterEach(runCleanups), { seed: 1, numRuns: 1, endOnFailure: true });
});
