import { expect, it } from 'vitest';
import { addItem, addParty, addSale, readAccountTotals, readBatches } from '../../../../test/fixtures';
import { addDevice, copyMissingData, readCollection } from '../../../../test/secondDevice';
import { addCount, buildEntry } from '../../../../test/stockFixtures';
import { createTestSession } from '../../../../test/testShop';
import { runWrite } from '../../framework';
import { listReviewEntries } from '..';

async function createShop() {
  const host = await createTestSession();
  const { id: itemId } = await addItem(host, { name: 'Rice', cost: '600', openingQuantity: '100' });
  return { host, till: await addDevice(host), itemId };
}

async function editIn2037(till) {
  till.platform.clock.setLocalTime('2037-04-15T09:00');
  await addParty(till);
}

/** The till sells 30 of 100 offline in the morning, and the host counts 70 in the evening. */
async function sellAndCount({ host, till, itemId }) {
  till.platform.clock.setLocalTime('2027-04-16T09:00');
  await addSale(till, [{ itemId, quantity: '30' }]);
  host.platform.clock.setLocalTime('2027-04-16T20:00');
  await addCount(host, itemId, [buildEntry('70')]);
}

it("lists a count by a host that had not received the till's edit of 2037", async () => {
  const shop = await createShop();
  await editIn2037(shop.till);
  await sellAndCount(shop);

  await copyMissingData(shop.till, shop.host);

  expect(await listReviewEntries(shop.host)).toMatchObject([{ kind: 'misorderedCount', itemName: 'Rice' }]);
});

it('is repaired by a recount', async () => {
  const shop = await createShop();
  const { host, till, itemId } = shop;
  await editIn2037(till);
  await sellAndCount(shop);
  await copyMissingData(till, host);

  await addCount(host, itemId, [buildEntry('70')]);

  expect(await listReviewEntries(host)).toEqual([]);
  expect(await readBatches(host, itemId)).toMatchObject([{ quantityThousandths: 70_000 }]);
  expect((await readAccountTotals(host)).stockLosses).toBe(0);
});

it('lists nothing if the host had received the edit', async () => {
  const shop = await createShop();
  await editIn2037(shop.till);
  await copyMissingData(shop.till, shop.host);
  await sellAndCount(shop);

  await copyMissingData(shop.till, shop.host);

  expect(await listReviewEntries(shop.host)).toEqual([]);
});

it('lists a count that schema version 2 numbered from 2037', async () => {
  const shop = await createShop();
  const reader = await addDevice(shop.host, 'C');
  await sellAndCount(shop);
  const hlc = Date.parse('2037-04-15');
  const count = (await readCollection(shop.host, 'posted_documents')).findLast(({ type }) => type === 'stockCount');
  const lines = count.lines.map((line) => ({ ...line, countedAt: { ...line.countedAt, hlc } }));
  const sale = (await readCollection(shop.till, 'posted_documents')).at(-1);
  reader.platform.clock.setLocalTime('2027-04-17T09:00');

  await runWrite(reader, ({ transaction }) =>
    transaction.write('posted_documents', [
      { ...count, lines, hlc: hlc + 1 },
      { ...sale, hlc: hlc + 2 },
    ]),
  );

  expect(await listReviewEntries(reader)).toMatchObject([{ kind: 'misorderedCount' }]);
});

it("lists nothing for a late sale that has explained the count's difference", async () => {
  const { host, till, itemId } = await createShop();
  host.platform.clock.setLocalTime('2027-04-16T20:00');
  await addCount(host, itemId, [buildEntry('70')]);
  await copyMissingData(host, till);
  await editIn2037(till);
  till.platform.clock.setLocalTime('2027-04-17T09:00');
  await addSale(till, [{ itemId, quantity: '30' }], { businessDate: '2027-04-16' });

  await copyMissingData(till, host);

  expect(await listReviewEntries(host)).toEqual([]);
});
