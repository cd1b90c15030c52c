import { beforeEach, expect, it } from 'vitest';
import { addUser, runApproved } from '../../../test/fixtures';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { createId } from '../framework';
import { listAuditEvents } from '../users';
import { recordBlindCount } from './blindCount';
import { closeShift } from './closeShift';
import { getExpectedCash, getShift } from './shiftQueries';

let owner, hasan, zahra, shiftId;

beforeEach(async () => {
  owner = await createTestSession();
  hasan = await addUser(owner, 'cashier', { name: 'Hasan' });
  zahra = await addUser(owner, 'cashier', { name: 'Zahra' });
  shiftId = (await openTestShift(hasan, '50000')).id;
});

function buildCount(counted: string) {
  return { id: createId(owner.platform), shiftId, counts: [{ currency: 'IQD', counted }] };
}

it("needs a manager to count another user's shift, and does not show its expected cash", async () => {
  const refusal = await recordBlindCount(zahra, buildCount('0')).catch((error) => error);

  expect(refusal.code).toBe('countingOtherShift');
  expect(refusal.figures).toEqual([{ label: 'countedCash', value: '0', currency: 'IQD' }]);
});

it("hides the expected cash from a colleague after the shift's own cashier has counted", async () => {
  await recordBlindCount(hasan, buildCount('50000'));

  expect((await getExpectedCash(zahra, shiftId)).balances).toBeNull();
});

it("hides the expected cash from the shift's own cashier after a colleague has counted", async () => {
  await runApproved(recordBlindCount, zahra, buildCount('0'), owner);

  expect((await getExpectedCash(hasan, shiftId)).balances).toBeNull();
});

it("names the colleague and the manager of a count in the shift's report", async () => {
  await runApproved(recordBlindCount, zahra, buildCount('0'), owner);
  await recordBlindCount(hasan, buildCount('50000'));

  await closeTestShift(hasan, shiftId, '50000');

  expect((await getShift(owner, shiftId)).blindCounts).toMatchObject([
    { countedBy: { name: 'Zahra' }, approverName: 'Omar', counts: [{ counted: 0 }] },
  ]);
});

it("audits a colleague's count with its figure, although the shift stays open", async () => {
  await runApproved(recordBlindCount, zahra, buildCount('0'), owner);

  expect((await listAuditEvents(owner, { event: 'approval' })).rows).toMatchObject([
    { userName: 'Zahra', details: { holderName: 'Hasan', approverName: 'Omar' }, figures: [{ value: '0' }] },
  ]);
});

it("needs a manager to close another user's shift, and shows the shortage", async () => {
  await runApproved(recordBlindCount, zahra, buildCount('49000'), owner);

  await expect(closeShift(zahra, buildCount('49000'))).rejects.toMatchObject({
    code: 'closingOtherShift',
    figures: [
      { label: 'registerCash', before: '50,000', value: '49,000' },
      { label: 'difference', value: '-1,000' },
    ],
  });
});

it("names who closed another user's shift, and who approved", async () => {
  await runApproved(closeShift, zahra, buildCount('49000'), owner);

  expect((await getShift(owner, shiftId)).closing).toMatchObject({ userName: 'Zahra', approverName: 'Omar' });
});

it("lets a manager close another user's shift without a question", async () => {
  expect(await closeShift(owner, buildCount('49000'))).toMatchObject([{ counted: 49_000 }]);
});
