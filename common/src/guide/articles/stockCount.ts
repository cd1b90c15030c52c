import type { GuideArticle } from '../article';

export const stockCount: GuideArticle = {
  id: 'stockCount',
  screens: ['StockOperations', 'StockCount', 'CountReview'],
  ar: {
    title: 'جرد المخزون وتصحيح الكميات',
    keywords: [
      'أجرد',
      'عد البضاعة',
      'الكمية غلط',
      'العدد',
      'الرف',
      'رصيد سالب',
      'بالسالب',
      'بالناقص',
      'تسوية',
      'جرد سنوي',
    ],
    body: [
      'إن خالفت الكمية في التطبيق ما على الرف فصحّحها بالجرد، لصنف واحد أو للمحل كله. لا حاجة إلى إيقاف البيع، ويمكنك أن تتوقف وتكمل لاحقاً. ولصنف واحد اختر «جرد هذا الصنف» من «خيارات أخرى» في صفحته.',
      {
        steps: [
          'افتح «الجرد والمخزون» ثم «جرد المخزون».',
          'اختر مجموعة أو «كل الأصناف» واضغط «ابدأ الجرد».',
          'امسح الصنف أو اختره، واكتب ما وجدته من كل دفعة، ثم «حفظ الكمية». أو شغّل «كل مسحة تضيف واحداً».',
          'اضغط «مراجعة الفروقات»، ثم «اعتماد الجرد».',
        ],
      },
      'إن بعت من صنف بين مسحتين فأكمل مسح ما بقي على الرف، ولا يُخصم المباع مرتين. يظهر عليه تنبيه في «تم جرده» لتتحقق من كميته.',
      'ما لم تجرده يبقى على رصيده، إلا إن اخترت «اعتبار كميتها صفراً». تُخصم كلفة العجز من الربح.',
      'الرصيد السالب سببه غالباً فاتورة شراء لم تُسجَّل، فسجّلها قبل الجرد.',
      'إن أدخلت بعد الجرد فاتورة أقدم منه، أو ألغيتها أو صحّحتها، سألك التطبيق عن بضاعتها. إن كانت داخلة في العدّ بقي الرصيد كما عددته وصُحّح العجز أو الزيادة، وإلا تغيّر الرصيد بكميتها. وكذلك مع بضاعة أول المدة.',
      { access: 'للمالك والمدير، أو بصلاحية «تسوية المخزون».' },
    ],
  },
  en: {
    title: 'Counting stock and correcting quantities',
    keywords: ['stocktake', 'inventory', 'adjust', 'shelf', 'negative stock', 'shrinkage'],
    body: [
      'When the app’s quantity differs from the shelf, correct it with a count, of one item or the whole shop. You can keep selling, and stop and resume later. For one item, choose “Count this item” under “More actions” on its page.',
      {
        steps: [
          'Open “Stock control”, then “Stock count”.',
          'Choose a group or “All items” and tap “Start counting”.',
          'Scan or choose an item, type what you found of each lot and tap “Save quantity”. Or turn on “Each scan adds one”.',
          'Tap “Review differences”, then “Post count”.',
        ],
      },
      'If an item sells between two scans, go on scanning what is left on the shelf: the sale is not deducted twice. “Counted” marks the item so that you can check its quantity.',
      'Items that you did not count keep their stock, unless you choose “Count them as zero”. The cost of missing stock is taken from profit.',
      'Negative stock usually means that a purchase was not recorded, so record it before you count.',
      'If you enter, void or correct an invoice that is older than a count, the app asks about its goods. If the count included them, the stock stays as counted and its shortage or surplus is corrected. If not, the stock changes by their quantity. Opening stock works the same way.',
      { access: 'For the owner and managers, or with the permission “Adjust stock”.' },
    ],
  },
};
