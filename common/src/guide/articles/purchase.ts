import type { GuideArticle } from '../article';

export const purchase: GuideArticle = {
  id: 'purchase',
  screens: ['Purchase', 'PurchaseDrafts'],
  ar: {
    title: 'تسجيل فاتورة شراء',
    keywords: [
      'مشتريات',
      'اشتريت',
      'أشتري',
      'مسواك',
      'وصلت بضاعة',
      'استلام',
      'توريد',
      'مندوب',
      'مجهز',
      'مذخر',
      'بونص',
      'هدية',
      'شحن',
      'نقل',
      'مسودة',
    ],
    body: [
      {
        steps: [
          'افتح «شراء» واضغط «اختر المورد». اكتب «رقم فاتورة المورد» في «الرقم والتاريخ».',
          'امسح الصنف أو ابحث عنه، وحدّد وحدته، واكتب «الكمية» و«سعر الشراء».',
          'للأدوية والأغذية اكتب «رقم الدفعة» و«تاريخ الانتهاء»، ويكفي الشهر والسنة.',
          'اضغط المجموع في أسفل الشاشة لتفتح «الخصم والإضافات» وتكتب الخصم و«أجور النقل».',
          'اضغط «الدفع» واختر «نقد» أو «مصرف» أو «آجل» أو «مقسّم»، ثم «حفظ فاتورة الشراء».',
        ],
      },
      'ما تكتبه في «كمية مجانية (بونص)» يخفّض الكلفة، وأجور النقل ترفعها. ومن «أسعار البيع وهامش الربح» تحدّث سعر البيع مع الشراء.',
      'لتكمل لاحقاً اختر «حفظ كمسودة» من «خيارات أخرى». تجدها في «مسودات الشراء»، ولا تغيّر المخزون ولا الديون.',
      { access: 'للمالك والمدير، أو بصلاحية «الشراء من الموردين».' },
    ],
  },
  en: {
    title: 'Recording a purchase',
    keywords: [
      'buy',
      'bought',
      'delivery arrived',
      'delivered',
      'receive goods',
      'vendor bill',
      'bonus',
      'free goods',
      'shipping',
      'draft',
    ],
    body: [
      {
        steps: [
          'Open “Purchase” and tap “Choose supplier”. Type the “Supplier invoice number” under “Number and date”.',
          'Scan or search for the item, choose its unit, and type the “Quantity” and “Purchase price”.',
          'For medicine and food, type the “Lot number” and “Expiry date”. Month and year are enough.',
          'Tap the total at the bottom to open “Discount and charges”, for a discount and “Freight”.',
          'Tap “Payment”, choose “Cash”, “Bank”, “Credit” or “Split”, then tap “Save purchase”.',
        ],
      },
      'A “Bonus quantity” lowers the cost, and freight raises it. “Selling prices and margin” updates the selling price with the purchase.',
      'To finish later, choose “Save draft” under “More actions”. It waits in “Purchase drafts” and changes neither stock nor debts.',
      { access: 'For the owner and managers, or with the permission “Buy from suppliers”.' },
    ],
  },
};
