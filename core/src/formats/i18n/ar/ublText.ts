import type * as en from '../en';

export const ublText: typeof en.ublText = {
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
