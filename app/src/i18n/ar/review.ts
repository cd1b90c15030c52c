export const review = {
  title: 'يحتاج مراجعة',
  hint: 'ما حدث أثناء انقطاع الاتصال بين الأجهزة',
  emptyTitle: 'لا شيء يحتاج مراجعة',
  emptyMessage: 'كل بيع يُحفظ حتى لو باع جهازان آخر قطعة، وما يحتاج تصحيحاً بعدها يظهر هنا.',
  details: 'التفاصيل',
  openNumber: 'فتح {{number, ltr}}',
  openDocument: 'فتح المستند',
  dismissal: {
    action: 'راجعته',
    message: 'يختفي من هذه القائمة على كل الأجهزة، وتبقى الأرقام كما هي.',
    confirm: 'اتركه كما هو',
  },
  chequeOutcome: {
    title: 'شيك له نتيجتان',
    message: 'لم يُحتسب {{number, ltr}}، لأن جهازاً آخر سجّل قبله {{effectiveNumber, ltr}} للشيك نفسه. ألغِ الخاطئ منهما.',
  },
  closedPeriod: {
    title: 'مستند لفترة مقفلة',
    message: '{{name}} تاريخه {{date}} ووصل بعد إقفال تلك الفترة. حُسب ضمنها، فراجع التقارير التي قدّمتها.',
  },
  deadLetter: {
    title: 'سجل تعذّرت قراءته',
    numberedTitle: 'تعذّرت قراءة {{number, ltr}}',
    message: 'وصل {{time}} وهو محفوظ، لكنه غير محسوب على هذا الجهاز. حدّث التطبيق لتُعاد قراءته.',
  },
  duplicateBarcode: {
    title: 'صنفان بباركود واحد',
    message: '«{{itemName}}» له الباركود نفسه مع «{{otherItemName}}».',
    action: 'تغيير الباركود',
  },
  excessPayment: {
    title: 'فاتورة سُدّدت بزيادة',
    message: 'سُدّدت {{number, ltr}} بزيادة {{amount}}',
    action: 'ردّ الزيادة أو إلغاء سند',
  },
  excessReturn: {
    title: 'فاتورة أُرجعت مرتين',
    message: 'أُرجع من {{number, ltr}} أكثر مما فيها.',
    action: 'فتح آخر مرتجع لإلغائه',
  },
  negativeBatch: {
    title: 'خرج أكثر من الموجود',
    message: 'رصيد «{{itemName}}» في {{warehouse}} الآن {{quantity}}.',
    lotMessage: 'رصيد «{{itemName}}»، دفعة {{lotNumber, ltr}}، في {{warehouse}} الآن {{quantity}}.',
    action: 'جرد المخزون',
  },
};
