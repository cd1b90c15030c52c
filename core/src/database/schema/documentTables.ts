import type { ChequeSummary, DocumentStatus, DocumentType, IsoDate } from '../../domain';
import { integer, nullable, text, type TableDefinition } from './tableDefinition';

/** The header and the `DocumentSummary` of each posted document, whatever its status. */
export const DOCUMENT_TABLES = {
  documents: {
    key: { id: text() },
    values: {
      type: text<DocumentType>(),
      status: text<DocumentStatus>(),
      number: nullable(text()),
      businessDate: text<IsoDate>(),
      hlc: integer(),
      postedAt: integer(),
      userId: text(),
      deviceId: text(),
      shiftId: nullable(text()),
      /** See `getBranchKey`. */
      branchKey: text(),
      deduplicationKey: nullable(text()),
      title: nullable(text()),
      partyId: nullable(text()),
      referenceId: nullable(text()),
      externalNumber: nullable(text()),
      dueDate: nullable(text<IsoDate>()),
      currency: text(),
      total: integer(),
      baseTotal: integer(),
      isPrivate: integer(),
      /** What is still owed on a sale or purchase, in its currency. 0 for other types. */
      openAmount: integer(),
    },
    // The rowid keeps the many indexes small, and orders the rows by arrival.
    hasRowid: true,
    indexes: {
      documents_by_date: '(businessDate, hlc)',
      documents_by_type: '(type, businessDate, hlc)',
      documents_by_number: '(number) WHERE number IS NOT NULL',
      documents_by_party: '(partyId, type, businessDate, hlc) WHERE partyId IS NOT NULL',
      documents_by_shift: '(shiftId, userId)',
      documents_by_reference: '(referenceId, type) WHERE referenceId IS NOT NULL',
      documents_by_deduplication_key: '(deduplicationKey) WHERE deduplicationKey IS NOT NULL',
      shifts_by_device: `(type, deviceId, hlc) WHERE type = 'shiftOpen'`,
      documents_by_external_number: '(externalNumber COLLATE NOCASE, partyId) WHERE externalNumber IS NOT NULL',
      documents_by_user: '(userId, type, businessDate, hlc)',
      voided_documents_by_type: `(type, businessDate, hlc) WHERE status = 'voided'`,
      unpaid_documents_by_type: '(type, businessDate, hlc) WHERE openAmount > 0',
      unpaid_documents_by_party: '(partyId, type, businessDate, hlc) WHERE openAmount > 0',
      unpaid_documents_by_user: '(userId, type, businessDate, hlc) WHERE openAmount > 0',
      endorsements_by_due_date: `(type, dueDate) WHERE type = 'payment' AND referenceId IS NOT NULL`,
    },
  },

  // What only a few types have is in tables of its own, so that it adds nothing to the row of a sale.
  document_cheques: {
    key: { documentId: text() },
    values: {
      direction: text<ChequeSummary['direction']>(),
      number: text(),
      dueDate: text<IsoDate>(),
      bankAccountId: nullable(text()),
    },
    indexes: { issued_cheques_by_number: `(bankAccountId, ltrim(number, '0')) WHERE bankAccountId IS NOT NULL` },
  },
  expense_entries: { key: { documentId: text() }, values: { categoryId: text(), baseVat: integer() } },
  audit_events: { key: { documentId: text() }, values: { event: text() } },
  /** Each pair of `DocumentSummary.companionIds`. */
  document_companions: {
    key: { documentId: text(), companionId: text() },
    values: {},
    indexes: { documents_by_companion: '(companionId)' },
  },
  /** The documents that have a `CorrectionMark`. */
  correction_documents: {
    key: { documentId: text() },
    values: {
      firstVersionId: text(),
      /** The IDs of the mark's `path`, each followed by a slash. */
      path: text(),
      /** Null unless the document is a replacement. */
      replacedId: nullable(text()),
      businessDate: text<IsoDate>(),
      /** The party and the currency of the debt that the document could have. */
      partyId: nullable(text()),
      currency: text(),
      /** 1 if another device's correction of the same version is earlier. */
      isOverruled: integer(),
    },
    indexes: {
      corrections_by_first_version: '(firstVersionId, path)',
      overruled_corrections: '(firstVersionId) WHERE isOverruled = 1',
    },
  },
  /** What a document concerns: one of `SUBJECT_PREFIXES`, followed by an ID or a key. A plain sale has no row. */
  document_subjects: { key: { subject: text(), documentId: text() }, values: { deviceId: text() } },
  /** The subjects that have rows of several devices. */
  shared_subjects: { key: { subject: text() }, values: {} },

  /** The highest `hlc` of any record, and the highest sequence of each number prefix such as `M-S`. */
  high_water_marks: { key: { name: text() }, values: { value: integer() } },
} satisfies Record<string, TableDefinition>;

export const HLC_MARK_NAME = 'hlc';

/** For a document's `referenceId`, its `deduplicationKey`, and while it is effective its `buildEventKeys`. */
export const SUBJECT_PREFIXES = { reference: 'reference:', deduplication: 'deduplication:', event: 'event:' } as const;
