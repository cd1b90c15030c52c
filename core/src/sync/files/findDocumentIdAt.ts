import type { Db } from '../../database';

export async function findDocumentIdAt(db: Db, sequence: number): Promise<string | null> {
  const query = db.selectFrom('posted_documents').select('id').where('sequence', '=', sequence);
  return (await query.executeTakeFirst())?.id ?? null;
}
