import type { GuideArticle } from '../article';

export const costCorrection: GuideArticle = {
  id: 'costCorrection',
  screens: ['MissingCosts'],
  ar: {
    title: 'كلفة ناقصة أو مكتوبة خطأ',
    keywords: ['بلا كلفة', 'كلفة صفر', 'تصحيح الكلفة', 'كلفة خاطئة'],
    body: [
      'البضاعة التي جُردت أو بيعت بلا كلفة تُظهر ربحاً أكبر من الحقيقي، فينبّهك التقرير وصفحة الصنف. اضغط «إدخال الكلفة» واكتب ما دفعته، فتُصحَّح المبيعات السابقة أيضاً.',
      {
        steps: [
          'إن أخطأت في كلفة بضاعة أول المدة فافتح الصنف.',
          'اختر «تصحيح الكلفة» من «خيارات أخرى».',
          'اكتب الكلفة الصحيحة، وراجع «قيمة المخزون» و«كلفة المبيعات»، ثم اضغط «حفظ».',
        ],
      },
      'المشتريات تبقى بأسعار فواتيرها، فإن كان الخطأ في فاتورة شراء فصحّحها هي. الفترة المقفلة لا تتغير، ويسري التصحيح من أول يوم بعدها.',
      { access: 'للمالك والمدير.' },
    ],
  },
  en: {
    title: 'A missing or mistyped cost',
    keywords: ['zero cost', 'no cost', 'wrong cost'],
    body: [
      'Goods that were counted or sold without a cost make the profit too high, so the report and the item’s page warn you. Tap “Enter the costs” and type what you paid. Earlier sales are corrected too.',
      {
        steps: [
          'If the cost of opening stock was mistyped, open the item.',
          'Choose “Correct the cost” under “More actions”.',
          'Type the right cost, check the “Stock value” and the “Cost of goods sold”, and tap “Save”.',
        ],
      },
      'Purchased goods keep their invoice’s price, so correct the purchase if that was wrong. A locked period does not change: the correction applies from the first day after it.',
      { access: 'For the owner and managers.' },
    ],
  },
};

export const batchCorrection: GuideArticle = {
  id: 'batchCorrection',
  screens: ['BatchCorrection'],
  ar: {
    title: 'تصحيح رقم دفعة أو تاريخ انتهائها',
    keywords: ['تعديل الدفعة', 'وجبة'],
    body: [
      { steps: ['افتح الصنف، واضغط القلم بجانب الدفعة في «الدفعات».', 'اكتب المطبوع على العبوة واضغط «حفظ».'] },
      'تبقى الكمية والكلفة كما هما. تتبع الدفعةَ مبيعاتُها ومرتجعاتها وإيقاف بيعها، وتبقى الفواتير كما طُبعت. وللبضاعة المسجّلة بلا دفعة اختر «إضافة رقم دفعة أو انتهاء» من «خيارات أخرى».',
      { access: 'للمالك والمدير، أو بصلاحية «تسوية المخزون».' },
    ],
  },
  en: {
    title: 'Correcting a lot number or its expiry',
    keywords: ['edit batch', 'mistyped lot'],
    body: [
      {
        steps: [
          'Open the item, and tap the pencil beside the lot under “Lots”.',
          'Type what the pack says and tap “Save”.',
        ],
      },
      'The quantity and cost stay the same. The lot’s sales, returns and recall follow it, and invoices stay as they were printed. For stock that has no lot, choose “Add a lot or expiry” under “More actions”.',
      { access: 'For the owner and managers, or with the permission “Adjust stock”.' },
    ],
  },
};

export const smallerUnit: GuideArticle = {
  id: 'smallerUnit',
  screens: ['SmallerUnit'],
  ar: {
    title: 'تجزئة الصنف إلى وحدة أصغر',
    keywords: ['تفكيك', 'تحويل الوحدة', 'وحدة أصغر'],
    body: [
      {
        steps: [
          'افتح الصنف واضغط «إضافة وحدة أصغر».',
          'اكتب «اسم الوحدة» وعددها في الوحدة الحالية وسعرها، ثم اضغط «حفظ».',
        ],
      },
      'يتحول الرصيد والكلفة: 4 علب في كل منها 3 أشرطة تصير 12 شريطاً بالقيمة نفسها. يبقى للعلبة سعرها وباركودها، ولا تتغير الفواتير السابقة.',
      'إن أخطأت في العدد فتراجع عن الوحدة من صفحة الصنف قبل أي حركة جديدة عليه.',
      { access: 'للمالك والمدير، أو بصلاحية «تعديل الأصناف والأسعار».' },
    ],
  },
  en: {
    title: 'Splitting an item into a smaller unit',
    keywords: ['convert unit', 'smaller unit', 'loose'],
    body: [
      {
        steps: [
          'Open the item and tap “Add a smaller unit”.',
          'Type the “Unit name”, how many the present unit holds and the price of one, then tap “Save”.',
        ],
      },
      'The stock and cost are converted: 4 boxes of 3 strips become 12 strips of the same value. The box keeps its price and barcode, and old invoices do not change.',
      'If you mistyped the number, remove the unit on the item’s page before the item’s next movement.',
      { access: 'For the owner and managers, or with the permission “Edit items and prices”.' },
    ],
  },
};
