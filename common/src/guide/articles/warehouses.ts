import type { GuideArticle } from '../article';

export const warehouses: GuideArticle = {
  id: 'warehouses',
  screens: ['Warehouses', 'WarehouseStock', 'StockTransfer'],
  ar: {
    title: 'المخازن ونقل البضاعة بينها',
    keywords: ['مستودع', 'مخزن ثاني', 'أنقل', 'أحول بضاعة', 'مناقلة', 'سيارة التوزيع', 'ستور'],
    body: [
      'يبدأ المتجر بمخزن واحد. لإضافة مستودع أو سيارة توزيع افتح «الإعدادات» ثم «المخازن» واضغط «مخزن جديد». وإن كان لك هاتف واحد فاضغط المخزن واختر «اعتماده لهذا الجهاز» ليبيع هذا الهاتف منه ويشتري إليه. ولنقل البضاعة:',
      {
        steps: [
          'افتح «الجرد والمخزون» ثم «نقل بين المخازن».',
          'اختر «من مخزن» و«إلى مخزن».',
          'أضف الأصناف وكمياتها، ثم اضغط «حفظ سند النقل».',
        ],
      },
      'تنتقل الدفعات بتواريخ انتهائها، ولا تتغيّر الكلفة ولا الربح. ويظهر رصيد الصنف في صفحته «حسب المخزن». ولكل ما في مخزن واحد افتح «الجرد والمخزون» ثم «رصيد المخزن»، وفيه قيمة البضاعة لمن يرى الكلفة.',
      { access: 'للمالك والمدير، أو بصلاحية «تسوية المخزون».' },
    ],
  },
  en: {
    title: 'Warehouses and moving stock between them',
    keywords: ['storeroom', 'depot', 'location', 'van', 'move goods'],
    body: [
      'A shop starts with one warehouse. To add a storeroom or a delivery van, open “Settings”, then “Warehouses”, and tap “New warehouse”. With one phone, tap a warehouse and choose “Use on this device” to make it sell from it and buy into it. To move goods:',
      {
        steps: [
          'Open “Stock control”, then “Transfer stock”.',
          'Choose “From” and “To”.',
          'Add the items and quantities, then tap “Save transfer”.',
        ],
      },
      'Lots move with their expiry dates, and neither cost nor profit changes. An item’s page shows its stock “By warehouse”. For everything in one warehouse, open “Stock control”, then “Warehouse stock”. It includes the value if you may see costs.',
      { access: 'For the owner and managers, or with the permission “Adjust stock”.' },
    ],
  },
};
