import type { GuideArticle } from '../article';

export const importExport: GuideArticle = {
  id: 'importExport',
  screens: ['ImportExport', 'SpreadsheetImport'],
  ar: {
    title: 'الاستيراد من إكسل وتبادل الفواتير مع التجار',
    keywords: [
      'اكسيل',
      'شيت',
      'جدول',
      'ملف',
      'أستورد',
      'أصدر',
      'تصدير الأصناف',
      'برنامج قديم',
      'برنامج ثاني',
      'excel',
      'csv',
      'xml',
    ],
    body: [
      {
        steps: [
          'افتح «الاستيراد والتصدير» واضغط «استيراد الأصناف» أو «استيراد الزبائن والموردين».',
          'اختر ملف إكسل أو CSV. وإن لم يكن عندك ملف فابدأ من «قالب الأصناف».',
          'راجع «أعمدة الملف»، وما سيُضاف وما سيُحدَّث وما فيه خطأ.',
          'اضغط «استيراد»، أو «استيراد السليم فقط» إن وُجدت أخطاء. صحّحها وأعد استيراد الملف، فلا يتكرر شيء.',
          'لتصحّح الأخطاء في ملف مستقل اضغط «حفظ الصفوف المرفوضة»، ثم استورده بعد تصحيحه.',
        ],
      },
      'لا يغيّر الاستيراد كمية صنف له حركة، ولا رصيد حساب له قيود. ومن «تصدير الأصناف» تأخذ ملفاً تعدّله ثم تستورده.',
      'لإرسال فاتورة إلى تاجر افتحها واختر «إرسال كملف إلى تاجر» من «خيارات أخرى». ويفتحها هو من «استيراد فاتورة مورد»، فيراجعها ويحفظها شراءً.',
      {
        access:
          'يحتاج إلى نسخة مفعّلة وصلاحية «استيراد الملفات وتصديرها»، مع صلاحية تعديل ما تستورده. كلها للمالك والمدير.',
      },
    ],
  },
  en: {
    title: 'Importing from Excel and exchanging invoices',
    keywords: ['spreadsheet', 'CSV', 'upload list', 'old program', 'export items', 'B2B', 'XML', 'UBL', 'merchant'],
    body: [
      {
        steps: [
          'Open “Import and export” and tap “Import items” or “Import customers and suppliers”.',
          'Choose an Excel or CSV file. If you have none, start from the “Item template”.',
          'Check the “Columns of the file”, and which rows are new, updated or wrong.',
          'Tap “Import”, or “Import the valid ones” if there are errors. Correct them and import the file again; nothing is added twice.',
          'To correct the errors in a file of their own, tap “Save the rejected rows”, and import that file once it is corrected.',
        ],
      },
      'An import changes neither the quantity of an item with movements nor the balance of an account with entries. “Export items” gives you a file to edit and import again.',
      "To send an invoice to another merchant, open it and choose “Send as a file to a merchant” under “More actions”. They open it with “Import a supplier's invoice”, review it and save it as a purchase.",
      {
        access:
          'Needs the activated version, the permission “Import and export files”, and permission to edit what you import. The owner and managers have them all.',
      },
    ],
  },
};
