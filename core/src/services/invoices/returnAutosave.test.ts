import { beforeEach, expect, it } from 'vitest';
import { addItem, addSale, addUser } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { voidDocument } from '../corrections';
import { createId } from '../framework';
import { postSaleReturn } from './postReturn';
import { listUnfinishedReturns, restoreReturnInput, saveReturnAutosave } from './returnAutosave';

let session;
let input;

beforeEach(async () => {
  session = await createTestSession();
  const { id: sourceId } = await addSale(session, [{ itemId: (await addItem(session)).id, quantity: '2' }]);
  const lines = [{ sourceLineIndex: 0, quantity: '1' }];
  input = { id: createId(session.platform), sourceId, lines, refund: { method: 'cash' } };
  await saveReturnAutosave(session, { type: 'saleReturn', sourceId, input });
});

it('lists an autosaved return with the number of its invoice', async () => {
  expect(await listUnfinishedReturns(session)).toMatchObject([{ sourceNumber: 'M-S-1', input }]);
});

it("omits another user's return", async () => {
  expect(await listUnfinishedReturns(await addUser(session, 'cashier'))).toEqual([]);
});

it('omits a return that was posted', async () => {
  await postSaleReturn(session, input);

  expect(await listUnfinishedReturns(session)).toEqual([]);
});

it('omits the return of a voided invoice', async () => {
  await voidDocument(session, { id: createId(session.platform), documentId: input.sourceId, reason: 'Wrong item' });

  expect(await listUnfinishedReturns(session)).toEqual([]);
});

it('restores a quantity to its own line after an earlier line was fully returned', () => {
  const blank = { ...input, lines: [{ sourceLineIndex: 1, quantity: '' }] };
  const autosaved = { ...input, lines: [...input.lines, { sourceLineIndex: 1, quantity: '3' }] };

  expect(restoreReturnInput(blank, autosaved).lines).toEqual([{ sourceLineIndex: 1, quantity: '3' }]);
});
