import { spreadsheetText } from '@retail/core/formats/i18n/ar';

const { kinds, fields, choices, errors } = spreadsheetText;

export const spreadsheets = {
  title: 'الاستيراد والتصدير',
  items: {
    import: 'استيراد الأصناف',
    importHint: 'الأسعار والوحدات والكميات من ملف إكسل',
    template: 'قالب الأصناف',
    export: 'تصدير الأصناف',
  },
  parties: {
    import: 'استيراد الزبائن والموردين',
    importHint: 'الأسماء والأرصدة الافتتاحية من ملف إكسل',
    template: 'قالب الزبائن والموردين',
    export: 'تصدير الزبائن والموردين',
  },
  templateHint: 'جدول إكسل فارغ مع التعليمات',
  exportHint: 'ملف يمكنك تعديله ثم استيراده من جديد',
  row: 'الصف {{row}}',
  column: 'العمود {{letter}}',
  columns: {
    title: 'أعمدة الملف',
    hint: 'اضغط على العمود لتغيير ما يُستورد إليه.',
    sheet: 'الورقة',
    headerRow: 'صف العناوين',
    noHeader: 'بلا عناوين',
    skip: 'لا يُستورد',
    ignored: 'أعمدة لن تُستورد: {{headers}}',
  },
  questions: {
    sheet: 'في الملف عدة أوراق فيها بيانات. أيها تريد استيراده الآن؟',
    chooseColumns: 'تحديد الأعمدة',
    number: 'في عمود «{{column}}» الرقم {{value, ltr}} وله قراءتان. أيتهما الصحيحة؟',
    date: 'في عمود «{{column}}» التاريخ {{value, ltr}} وله قراءتان. أيتهما الصحيحة؟',
    balance: 'ماذا يعني رصيد المورد الموجب في هذا الملف؟',
    partyType: 'في الملف أسماء لم يُذكر نوعها. ما نوعها؟',
  },
  conventions: {
    point: 'النقطة للكسور والفاصلة للآلاف',
    comma: 'الفاصلة للكسور والنقطة للآلاف',
    dayFirst: 'اليوم أولاً',
    monthFirst: 'الشهر أولاً',
    credit: 'مبلغ له علينا',
    debit: 'مبلغ لنا عليه',
  },
  preview: {
    tabs: {
      errors: 'أخطاء ({{rowCount}})',
      create: 'جديد ({{rowCount}})',
      update: 'تحديث ({{rowCount}})',
      none: 'بلا تغيير ({{rowCount}})',
    },
    previousName: 'كان: {{previousName}}',
    skippedRows: 'مجاميع وعناوين لن تُستورد: {{rowNames}}',
    empty: 'ليس في هذه الورقة ما يُستورد',
  },
  notices: {
    costMissing: 'أصناف لها كمية بلا كلفة: {{recordCount}}. لا تدخل كمياتها حتى تضيف الكلفة وتستورد الملف من جديد.',
    stockHasHistory: 'أصناف لها حركة سابقة: {{recordCount}}. تبقى كمياتها كما هي، ويمكنك تعديلها بالجرد.',
    balanceHasHistory: 'حسابات لها حركة سابقة: {{recordCount}}. تبقى أرصدتها كما هي.',
    openingNotPermitted:
      'كميات أو أرصدة افتتاحية لا تملك صلاحية إدخالها: {{recordCount}}. يستطيع المالك استيراد الملف من جديد لإضافتها.',
  },
  noticeBadges: {
    costMissing: 'الكمية تحتاج كلفة',
    stockHasHistory: 'الكمية لا تتغير',
    balanceHasHistory: 'الرصيد لا يتغير',
    openingNotPermitted: 'بلا رصيد افتتاحي',
  },
  refusal: {
    title: 'تعذّر استيراد هذا الملف',
    pickFile: 'اختيار ملف آخر',
    reset: 'التراجع عن اختياراتي',
  },
  run: {
    reading: 'جارٍ قراءة الملف…',
    checking: 'جارٍ فحص الصفوف…',
    start: 'استيراد',
    startAll: 'استيراد ({{totalCount}})',
    startValid: 'استيراد السليم فقط ({{totalCount}})',
    progress: 'حُفظ {{processedCount}} من {{totalCount}}',
    stop: 'إيقاف',
  },
  rejected: {
    action: 'حفظ الصفوف المرفوضة',
    title: 'الصفوف المرفوضة',
    hint: 'ملف إكسل فيه هذه الصفوف وحدها، وبجانب كل صف ما يلزم تصحيحه. صحّحه ثم استورده.',
  },
  outcome: {
    complete: 'اكتمل الاستيراد',
    stopped: 'توقف الاستيراد',
    savedCount: 'عدد ما أُضيف أو حُدّث: {{savedCount}}',
    resume: 'عدد ما حُفظ: {{savedCount}}. استورد الملف نفسه من جديد لتكمل، ولن يتكرر شيء.',
    correctErrors: 'هذه الصفوف لم تُستورد. صححها واستورد الملف من جديد، ولن يتكرر شيء.',
  },
  kinds,
  fields,
  choices,
  errors,
};
