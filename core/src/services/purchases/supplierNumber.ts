import { normalizeDigits } from '@retail/common/text';
import { sql } from 'kysely';
import type { Db } from '../../database';
import type { DocumentOf } from '../../domain';
import { requireConfirmation, type CommandContext } from '../framework';

type SupplierDocumentType = 'purchase' | 'purchaseReturn';

interface SupplierReference {
  partyId: string | null;
  externalNumber: string;
}

/** The effective document with a supplier's number. Suppliers restart their numbers, so the latest one wins. */
export function findSupplierDocument(
  db: Db,
  type: SupplierDocumentType,
  { partyId, externalNumber }: SupplierReference,
): Promise<Pick<DocumentOf<'purchase'>, 'id' | 'number'> | undefined> {
  return (
    db
      .selectFrom('documents')
      .select(['id', 'number'])
      .where('externalNumber', '=', sql<string>`${normalizeDigits(externalNumber)} COLLATE NOCASE`)
      // The unary plus keeps SQLite on the index of `externalNumber`.
      .where(sql<boolean>`+partyId IS ${partyId || null} AND +type = ${type} AND status = 'effective'`)
      .orderBy(sql`+businessDate`, 'desc')
      .executeTakeFirst()
  );
}

export async function confirmRepeatedNumber(
  context: CommandContext,
  type: SupplierDocumentType,
  reference: SupplierReference,
): Promise<void> {
  const { externalNumber } = reference;
  if (externalNumber === '') return;
  const previous = await findSupplierDocument(context.db, type, reference);
  if (previous)
    requireConfirmation(context, 'supplierNumberRepeated', { externalNumber, number: previous.number ?? '' });
}
