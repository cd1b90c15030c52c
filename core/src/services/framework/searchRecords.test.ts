import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';
import { addItem, addParty, addSale } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { searchItems } from '../items';
import { searchParties } from '../parties';
import { PAGE_SIZE } from './pagination';

let session;
beforeEach(async () => {
  session = await createTestSession();
});

async function addItems(names: string[]) {
  const items = [];
  for (const name of names) items.push(await addItem(session, { name }));
  return items;
}

async function searchNames(searchText: string) {
  return (await searchItems(session, { searchText })).rows.map(({ item }) => item.name);
}

it('ranks the exact name, then a leading match, then a leading word', async () => {
  await addItems(['فستق مملح', 'بسكويت ملح', 'ملح طعام', 'ملح']);

  expect(await searchNames('ملح')).toEqual(['ملح', 'ملح طعام', 'بسكويت ملح', 'فستق مملح']);
});

it('ranks the most recently sold of equal matches first', async () => {
  const [, soldEarlier, soldToday] = await addItems(['رز أ', 'رز ب', 'رز ج']);
  await addSale(session, [{ itemId: soldEarlier.id, quantity: '1' }], { businessDate: '2027-04-10' });
  await addSale(session, [{ itemId: soldToday.id, quantity: '1' }]);

  expect(await searchNames('الرز')).toEqual(['رز ج', 'رز ب', 'رز أ']);
});

it('continues with the other matches after a page of leading ones', async () => {
  await addItems(['Green tea', ...range(PAGE_SIZE + 1).map((index) => `Tea ${100 + index}`)]);
  const { nextCursor } = await searchItems(session, { searchText: 'tea' });

  const { rows } = await searchItems(session, { searchText: 'tea', cursor: nextCursor });

  expect(rows.map(({ item }) => item.name)).toEqual(['Tea 150', 'Green tea']);
});

it('finds a name with a dialect letter', async () => {
  await addItems(['گيمر']);

  expect(await searchNames('كيمر')).toEqual(['گيمر']);
});

it('offers near matches if nothing matches', async () => {
  await addItems(['طحين فاخر', 'طحينية', 'سكر']);

  const { rows } = await searchItems(session, { searchText: 'طحبن فاخر' });

  expect(rows).toMatchObject([{ item: { name: 'طحين فاخر' }, isNearMatch: true }]);
});

it.each(['0780 111 2233', '+9647801112233'])('finds the phone number %s by its national form', async (phone) => {
  await addParty(session, { name: 'Karim', phone });

  const { rows } = await searchParties(session, { searchText: '07801112233' });

  expect(rows).toMatchObject([{ party: { name: 'Karim' }, isNearMatch: false }]);
});
