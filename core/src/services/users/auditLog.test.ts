import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { addAuditEvent } from '../../../test/auditFixtures';
import { addUser } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { listAuditEvents } from './auditLog';

async function listSubjects(session, search) {
  return (await listAuditEvents(session, search)).rows.map(({ subject }) => subject);
}

it('filters by event', async () => {
  const session = await createTestSession();
  await addAuditEvent(session, { event: 'void', subject: 'A', details: { reason: 'Typo' } });
  await addAuditEvent(session, { event: 'lockout', subject: 'B' });

  expect(await listSubjects(session, { event: 'void' })).toEqual(['A']);
});

it('filters by user', async () => {
  const session = await createTestSession();
  const cashier = await addUser(session, 'cashier');
  await addAuditEvent(session, { subject: 'A' });
  await addAuditEvent(cashier, { subject: 'B' });

  expect(await listSubjects(session, { userId: cashier.userId })).toEqual(['B']);
});

it('filters by period', async () => {
  const session = await createTestSession();
  await addAuditEvent(session, { subject: 'A', businessDate: '2027-03-31' });
  await addAuditEvent(session, { subject: 'B', businessDate: '2027-04-01' });

  expect(await listSubjects(session, { range: { from: '2027-03-01', to: '2027-03-31' } })).toEqual(['A']);
});

it('shows a private event to the owner', async () => {
  const session = await createTestSession();
  await addAuditEvent(session, { subject: 'A', isPrivate: true });

  expect(await listSubjects(session, {})).toEqual(['A']);
});

it('hides a private event from a manager', async () => {
  const session = await createTestSession();
  await addAuditEvent(session, { subject: 'A', isPrivate: true });

  expect(await listSubjects(await addUser(session, 'manager'), {})).toEqual([]);
});

it('continues with older events on the next page', async () => {
  const session = await createTestSession();
  for (const index of range(52)) await addAuditEvent(session, { subject: String(index) });

  const { nextCursor } = await listAuditEvents(session, {});

  expect(await listSubjects(session, { cursor: nextCursor })).toEqual(['1', '0']);
});
