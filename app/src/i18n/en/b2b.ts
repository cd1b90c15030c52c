import { UBL_LABELS } from '@retail/core/formats/ubl';

export const b2b = {
  title: 'Invoices between merchants',
  import: "Import a supplier's invoice",
  importHint: 'An invoice or credit note in an XML (UBL) file',
  export: 'Send as a file to a merchant',
  exportHint: 'To send your own invoice, open the sale or return and choose “Send as a file to a merchant”.',
  errors: UBL_LABELS.en.errors,
};
