import { normalizeDigits } from '@retail/common/text';
import type { SelectQueryBuilder } from 'kysely';
import { ignoreCase, withIndex, type Db, type DocumentRow, type Tables } from '../../database';
import { getDocument, listTotalFigures, requireConfirmation, type CommandContext } from '../framework';

type SupplierDocumentType = 'purchase' | 'purchaseReturn';

interface SupplierReference {
  partyId: string | null;
  externalNumber: string;
}

/** The effective documents of `type` that have this supplier's invoice number, in any digits and letter case. */
export function selectByExternalNumber(
  db: Db,
  type: SupplierDocumentType,
  externalNumber: string,
): SelectQueryBuilder<Tables, 'documents', Pick<DocumentRow, 'id' | 'number'>> {
  return (
    db
      // Without the hint, SQLite chooses the index on `type`, and reads every purchase.
      .selectFrom(withIndex('documents', 'documents_by_external_number'))
      .select(['id', 'number'])
      .where('externalNumber', '=', ignoreCase(normalizeDigits(externalNumber)))
      .where('type', '=', type)
      .where('status', '=', 'effective')
  );
}

/** Returns the latest match, since suppliers restart their numbering. */
export function findSupplierDocument(
  db: Db,
  type: SupplierDocumentType,
  { partyId, externalNumber }: SupplierReference,
): Promise<Pick<DocumentRow, 'id' | 'number'> | undefined> {
  return selectByExternalNumber(db, type, externalNumber)
    .where('partyId', 'is', partyId || null)
    .orderBy('businessDate', 'desc')
    .executeTakeFirst();
}

export async function confirmRepeatedNumber(
  context: CommandContext,
  type: SupplierDocumentType,
  reference: SupplierReference,
): Promise<void> {
  const { externalNumber } = reference;
  if (externalNumber === '') return;
  const previous = await findSupplierDocument(context.db, type, reference);
  if (!previous) return;
  const { document } = await getDocument(context.db, previous.id);
  requireConfirmation(context, 'supplierNumberRepeated', { externalNumber, number: previous.number ?? '' }, [
    ...(await listTotalFigures(context, document)),
    { label: 'date', value: document.businessDate },
  ]);
}
