import type { B2bErrorCode } from '../../../domain/errors/codes/b2b';

const en = {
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

const ar: typeof en = {
  errors: {
    ublEmptyFile: 'الملف فارغ. اطلب من المورد إرساله من جديد.',
    ublFileTooLarge: 'حجم الملف يتجاوز حد ملف الفاتورة وهو {{limit}} ميغابايت.',
    ublTooManyLines: 'الفاتورة تتجاوز الحد وهو {{limit}} سطر.',
    ublTooManyElements: 'الملف يتجاوز الحد وهو {{limit}} عنصر. اطلب من المورد تقسيم الفاتورة.',
    ublDtdForbidden: 'في الملف تعريف DTD غير مسموح به في الفواتير. اطلب من المورد ملفاً بصيغة UBL.',
    ublInvalidEncoding: 'هذا ليس ملف فاتورة يمكن قراءته. اختر ملف XML الذي أرسله المورد.',
    ublMalformedXml: 'هذا ليس ملف XML، أو هو ناقص. اطلب من المورد إرساله من جديد.',
    ublNotAnInvoice: 'هذا الملف ليس فاتورة ولا إشعاراً دائناً بصيغة UBL.',
    ublMissingElement: 'ينقص الفاتورة الحقل {{element, ltr}}. اطلب من المورد تصديرها من جديد.',
    ublInvalidValue: 'القيمة «{{value}}» في الحقل {{element, ltr}} غير صحيحة. اطلب من المورد تصحيحها.',
    ublAdvanceInvoice:
      'هذه فاتورة مبدئية أو فاتورة دفعة مقدّمة، ولا تدخل بها بضاعة. سجّل ما تدفعه سند صرف للمورد، ثم استورد الفاتورة النهائية.',
    ublTotalsDiffer:
      'إجمالي الملف {{statedAmount}}، ومجموع سطوره ومصاريفه وضريبته {{calculatedAmount}}. اطلب من المورد تصحيحه.',
    ublVatDiffers: 'الضريبة في الملف {{statedAmount}}، ونسبها تعطي {{calculatedAmount}}. اطلب من المورد تصحيحه.',
    ublCurrencyMissing: 'الفاتورة بعملة {{currency}}. أضف هذه العملة من الإعدادات ثم استوردها من جديد.',
    ublAlreadyImported: 'الفاتورة {{externalNumber, ltr}} محفوظة سابقاً برقم {{number, ltr}}. حفظها ثانيةً يحسبها مرتين.',
    ublDocumentVoided: 'هذه الفاتورة ملغاة، فلا يمكن إرسالها.',
  },
};

/** The text that the app and the command line share. */
export const UBL_LABELS = { ar, en };
