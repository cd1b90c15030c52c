import { ublText } from '@retail/core/formats/i18n/en';

export const b2b = {
  title: 'Invoices between merchants',
  import: "Import a supplier's invoice",
  importHint: 'An invoice or credit note in an XML (UBL) file',
  export: 'Send as a file to a merchant',
  exportHint: 'To send your own invoice, open the sale or return and choose “Send as a file to a merchant”.',
  errors: ublText.errors,
};
