import {
  getMasterRecord,
  runWrite,
  writeAuditEvent,
  type DocumentFields,
  type Session,
} from '../src/services/framework';

export function addAuditEvent(session: Session, fields: Partial<DocumentFields<'audit'>>) {
  return runWrite(session, async (context) => {
    const user = await getMasterRecord(context.db, 'user', session.userId);
    await writeAuditEvent({ ...context, user }, { event: 'lockout', subject: '', details: {}, ...fields });
  });
}
