import { expect, it } from 'vitest';
import { addSale, addUser, addVoid } from '../../../test/fixtures';
import { createTradingShop } from '../../../test/reportFixtures';
import { getSavedReport, listInbox } from './inbox';
import { createReportSchedule, deleteReportSchedule, runReportSchedules } from './schedules';

const DAILY_PROFIT = { name: 'profit-and-loss', frequency: 'daily' } as const;

function runSchedulesOn(session, date: string) {
  session.platform.clock.setLocalTime(`${date}T08:00`);
  return runReportSchedules(session, 'en');
}

async function createScheduledShop() {
  const shop = await createTradingShop();
  return { ...shop, schedule: await createReportSchedule(shop.owner, DAILY_PROFIT) };
}

async function readLatestReport(session) {
  return getSavedReport(session, (await listInbox(session))[0].id);
}

it('saves a report for each missed day', async () => {
  const { owner } = await createScheduledShop();

  await runSchedulesOn(owner, '2027-04-18');

  expect((await listInbox(owner)).map(({ range }) => range.to)).toEqual(['2027-04-17', '2027-04-16', '2027-04-15']);
});

it('saves nothing in a second run on the same day', async () => {
  const { owner } = await createScheduledShop();

  expect([await runSchedulesOn(owner, '2027-04-18'), await runSchedulesOn(owner, '2027-04-18')]).toEqual([3, 0]);
});

it('keeps the saved amounts after a later void', async () => {
  const { owner, water } = await createScheduledShop();
  const sale = await addSale(owner, [{ itemId: water.id, quantity: '1' }]);
  await runSchedulesOn(owner, '2027-04-16');

  await addVoid(owner, sale.id);

  expect((await readLatestReport(owner)).headline.amount).toBe(12_400);
});

it('keeps the latest 60 reports of a schedule', async () => {
  const { owner } = await createScheduledShop();
  await runSchedulesOn(owner, '2027-04-17');

  await runSchedulesOn(owner, '2027-12-31');

  expect((await listInbox(owner)).at(-1).range.to).toBe('2027-11-01');
});

it('resumes after the device date is corrected backwards', async () => {
  const { owner } = await createScheduledShop();
  await runSchedulesOn(owner, '2027-04-20');
  await runSchedulesOn(owner, '2027-04-15');

  expect(await runSchedulesOn(owner, '2027-04-16')).toBe(1);
});

it('stops when the schedule is deleted', async () => {
  const { owner, schedule } = await createScheduledShop();
  await deleteReportSchedule(owner, schedule.id);

  expect(await runSchedulesOn(owner, '2027-04-16')).toBe(0);
});

it('refuses the same schedule twice', async () => {
  const { owner } = await createScheduledShop();

  await expect(createReportSchedule(owner, DAILY_PROFIT)).rejects.toMatchObject({ code: 'reportAlreadyScheduled' });
});

it("hides one user's saved reports from another", async () => {
  const { owner } = await createScheduledShop();
  await runSchedulesOn(owner, '2027-04-16');
  const [entry] = await listInbox(owner);

  await expect(getSavedReport(await addUser(owner, 'manager'), entry.id)).rejects.toMatchObject({
    code: 'recordNotFound',
  });
});

it('removes costs from a saved report once the user may no longer see them', async () => {
  const { owner } = await createTradingShop();
  const manager = await addUser(owner, 'manager');
  await createReportSchedule(manager, { name: 'slow-moving-stock', frequency: 'monthly' });
  await runSchedulesOn(owner, '2027-08-01');

  await addUser(owner, 'manager', { id: manager.userId, permissions: ['reports.view'] });

  const { headline, rows } = await readLatestReport(manager);
  expect(headline).toBeUndefined();
  expect(rows.map(({ cells }) => cells)).toEqual([
    { item: 'Water', quantity: 70_000, unit: 'piece', lastSaleDate: '2027-04-15' },
    { item: 'Rice', quantity: 8_000, unit: 'piece', lastSaleDate: '2027-04-15' },
  ]);
});
