import type { B2bErrorCode } from '../../../domain';

export const ublText = {
  errors: {
    ublEmptyFile: 'The file is empty. Ask the supplier to send it again.',
    ublFileTooLarge: 'The file is over the limit of {{limit}} MB for an invoice.',
    ublTooManyLines: 'The invoice is over the limit of {{limit}} lines.',
    ublTooManyElements: 'The file is over the limit of {{limit}} XML elements. Ask the supplier to split the invoice.',
    ublDtdForbidden: 'The file has a DTD, which an invoice file must not have. Ask the supplier for a UBL file.',
    ublInvalidEncoding: 'This is not a readable invoice file. Choose the XML file that the supplier sent.',
    ublMalformedXml: 'This is not an XML file, or it is incomplete. Ask the supplier to send it again.',
    ublNotAnInvoice: 'This XML file is not a UBL invoice or credit note.',
    ublMissingElement: 'The invoice has no {{element, ltr}}. Ask the supplier to export it again.',
    ublInvalidValue: 'The value "{{value}}" in {{element, ltr}} is not valid. Ask the supplier to correct it.',
    ublAdvanceInvoice:
      'This is a pro forma or advance payment invoice, which brings no goods. Record what you pay as a payment to the supplier, and import the final invoice.',
    ublTotalsDiffer:
      'The total in the file is {{statedAmount}}, but its lines, charges and VAT come to {{calculatedAmount}}. Ask the supplier to correct it.',
    ublVatDiffers:
      'The VAT in the file is {{statedAmount}}, but its rates give {{calculatedAmount}}. Ask the supplier to correct it.',
    ublCurrencyMissing: 'The invoice is in {{currency}}. Add that currency in Settings, then import it again.',
    ublAlreadyImported:
      'Invoice {{externalNumber, ltr}} is already saved as {{number, ltr}}. Saving it again counts it twice.',
    ublDocumentVoided: 'This invoice is voided, so it cannot be sent.',
  } satisfies Record<B2bErrorCode, string>,
};
