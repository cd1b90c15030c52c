import type { NotNull } from 'kysely';
import { getPrefixEnd, type Db } from '../../database';
import { IDENTICAL_COPY_PREFIX } from '../../domain';
import { writeAuditEvent, type CommandContext } from '../framework';

// A dismissal is an audit event, so it reaches every device. Its `deduplicationKey` names the entry.

const KEY_PREFIX = `${IDENTICAL_COPY_PREFIX}reviewDismissal:`;

/** `subject` names the entry in the audit log, where only the owner sees it, since it can contain a cost. */
export function writeDismissal(
  context: CommandContext,
  { kind, key, subject }: { kind: string; key: string; subject: string },
): Promise<void> {
  const deduplicationKey = `${KEY_PREFIX}${kind}:${key}`;
  return writeAuditEvent(context, {
    event: 'reviewDismissal',
    subject,
    details: {},
    deduplicationKey,
    isPrivate: true,
  });
}

export async function loadDismissedKeys(db: Db, kind: string): Promise<Set<string>> {
  const prefix = `${KEY_PREFIX}${kind}:`;
  const rows = await db
    .selectFrom('documents')
    .select('deduplicationKey')
    .$narrowType<{ deduplicationKey: NotNull }>()
    .where('deduplicationKey', '>=', prefix)
    .where('deduplicationKey', '<', getPrefixEnd(prefix))
    .execute();
  return new Set(rows.map(({ deduplicationKey }) => deduplicationKey.slice(prefix.length)));
}
