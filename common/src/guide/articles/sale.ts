import type { GuideArticle } from '../article';

export const sale: GuideArticle = {
  id: 'sale',
  screens: ['Sale'],
  ar: {
    title: 'البيع والخصم وتعليق الفاتورة',
    keywords: [
      'أبيع',
      'بيعة',
      'قائمة بيع',
      'كاشير',
      'نقطة بيع',
      'سلة',
      'تنزيل',
      'تخفيض',
      'حسم',
      'أخصم',
      'أراعي',
      'سكانر',
      'أعلق',
      'معلقة',
      'انتظار',
      'طابور',
    ],
    body: [
      'افتح «بيع» من «القائمة»، أو اضغط «بيع جديد» في «الرئيسية».',
      {
        steps: [
          'امسح الباركود أو اكتب اسم الصنف أو اختره من المجموعات. تبقى الكاميرا مفتوحة للصنف التالي.',
          'اضغط السطر لتغيير «الكمية» أو «الوحدة» أو «السعر» أو «الخصم».',
          'اضغط «زبون نقدي» لتختار زبوناً، و«مفرد» لتبدّل إلى «جملة».',
          'لخصم على الفاتورة كلها اضغط «إضافة خصم».',
          'اضغط «الدفع»، ثم «حفظ» أو «حفظ وطباعة».',
        ],
      },
      'إن تأخر الزبون فاضغط رمز «تعليق الفاتورة» في الأعلى وحاسب غيره، ثم أكملها من «الفواتير المعلّقة» في «خيارات أخرى». الفاتورة المعلّقة لا تنقص المخزون.',
      'قارئ الباركود الخارجي يعمل دون أن تلمس خانة البحث. وما تمسحه أثناء الدفع أو اختيار الزبون يُضاف حين تعود إلى الأصناف.',
      'الباركود غير المسجّل يفتح «صنف جديد» لمن يحق له إضافة الأصناف. وإن لم تعمل الكاميرا فاكتب أرقام الباركود.',
      {
        access:
          'للكاشير والمدير والمالك. يحتاج الكاشير إلى فتح ورديته ليبيع، وإلى «موافقة المدير» ليغيّر السعر أو يتجاوز حد خصمه.',
      },
    ],
  },
  en: {
    title: 'Selling, discounts and held sales',
    keywords: [
      'sell',
      'POS',
      'checkout',
      'cart',
      'scan',
      'ring up',
      'park',
      'pending',
      'suspend',
      'queue',
      'reduce price',
    ],
    body: [
      'Open “Sale” from the “Menu”, or tap “New sale” on “Home”.',
      {
        steps: [
          'Scan the barcode, type the item’s name or pick it from the groups. The camera stays open for the next item.',
          'Tap a line to change its “Quantity”, “Unit”, “Price” or “Discount”.',
          'Tap “Cash customer” to choose a customer, and “Retail” to switch to “Wholesale”.',
          'For a discount on the whole invoice, tap “Add discount”.',
          'Tap “Pay”, then “Save” or “Save and print”.',
        ],
      },
      'If a customer needs time, tap the “Hold the sale” icon at the top and serve the next one. Resume it from “Held sales” under “More actions”. A held sale does not reduce stock.',
      'A USB or Bluetooth scanner works without touching the search field. What you scan during payment, or while choosing a customer, is added when you return to the items.',
      'An unknown barcode opens “New item” for a user who may add items. If the camera does not work, type the barcode’s digits.',
      {
        access:
          'For cashiers, managers and the owner. A cashier needs their own open shift to sell, and “Manager approval” to change a price or exceed their discount limit.',
      },
    ],
  },
};
