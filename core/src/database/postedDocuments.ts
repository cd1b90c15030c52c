import { sql, type SelectQueryBuilder } from 'kysely';
import { listPartyIds, mapPartyIds, type DocumentOf, type DocumentType, type PostedDocument } from '../domain';
import { toSqlList, type Db } from './queryBuilder';
import { parseRecord } from './storage/recordData';

// Services read whole posted documents only through this module, so they do not depend on how a document is stored.
// None of these functions checks that the user may see a document. All but `loadStatedDocuments` give a document of a
// merged party the ID of the party that was kept.

const DOCUMENT_DATA = sql<string>`(SELECT data FROM posted_documents WHERE posted_documents.id = documents.id)`;

function parseDocument<Type extends DocumentType>(data: string, types?: readonly Type[]): DocumentOf<Type> {
  const document = parseRecord<PostedDocument>(data);
  if (types && !types.includes(document.type as Type))
    throw new Error(`Unexpected document type: id=${document.id}, type=${document.type}, expected=${types.join()}`);
  return document as DocumentOf<Type>;
}

function setKeptPartyId<Document extends PostedDocument>(document: Document, keptId: string | null): Document {
  const [statedId] = listPartyIds(document);
  if (keptId === null || keptId === statedId) return document;
  return mapPartyIds(document, (partyId) => (partyId === statedId ? keptId : partyId));
}

/** Runs `query`, whose tables include `documents`, and adds its document to each row. Throws if one is not of `types`. */
export async function loadRowsWithDocuments<Schema, TableName extends keyof Schema, Row, Type extends DocumentType>(
  query: SelectQueryBuilder<Schema, TableName, Row>,
  types?: readonly Type[],
): Promise<(Row & { document: DocumentOf<Type> })[]> {
  const rows = await query
    .select([DOCUMENT_DATA.as('documentData'), sql`documents.partyId`.as('keptPartyId')])
    .$castTo<{ documentData: string; keptPartyId: string | null }>()
    .execute();
  return rows.map(({ documentData, keptPartyId, ...row }) => ({
    ...(row as Row),
    document: setKeptPartyId(parseDocument(documentData, types), keptPartyId),
  }));
}

/** The documents that `query` selects, in its order. Throws if one is not of `types`. */
export async function loadDocuments<Schema, TableName extends keyof Schema, Row, Type extends DocumentType>(
  query: SelectQueryBuilder<Schema, TableName, Row>,
  types?: readonly Type[],
): Promise<DocumentOf<Type>[]> {
  return (await loadRowsWithDocuments(query, types)).map(({ document }) => document);
}

/** The stored documents among `ids`, in no particular order. Throws if one is not of `types`. */
export async function loadDocumentsByIds<Type extends DocumentType>(
  db: Db,
  ids: readonly string[],
  types?: readonly Type[],
): Promise<DocumentOf<Type>[]> {
  if (ids.length === 0) return [];
  return loadDocuments(db.selectFrom('documents').where('id', 'in', toSqlList(ids)), types);
}

/** The stored documents among `ids`, exactly as they were posted. */
export async function loadStatedDocuments(db: Db, ids: readonly string[]): Promise<PostedDocument[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('posted_documents').select('data').where('id', 'in', toSqlList(ids)).execute();
  return rows.map(({ data }) => parseDocument(data));
}
