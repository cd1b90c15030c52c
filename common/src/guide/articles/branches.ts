import type { GuideArticle } from '../article';

export const branches: GuideArticle = {
  id: 'branches',
  screens: [],
  ar: {
    title: 'الفروع: مبيعات كل فرع وربحه',
    keywords: ['فرع ثاني', 'فروع', 'ربح الفرع', 'مبيعات الفرع', 'أنقل الجهاز'],
    body: [
      'الفرع مخزن والأجهزة التي تبيع منه. لفتح فرع:',
      {
        steps: [
          'افتح «الإعدادات» ثم «المخازن» واضغط «مخزن جديد».',
          'اضغط المخزن، واختر جهازه تحت «نقل جهاز إلى هذا الفرع».',
        ],
      },
      'بعدها تختار فرعاً أو «كل الفروع» في أعلى «الرئيسية» وتقارير المبيعات والربح والمخزون والنقد. مجموع الفروع هو المتجر كله، فالمصارف والمخازن التي بلا أجهزة تُحسب على الفرع الرئيسي. سجّل مصاريف الفرع من أحد أجهزته.',
      'إذا نقلت جهازاً إلى فرع آخر انتقل معه نقد صندوقه، وبقيت فواتيره السابقة على فرعه الأول.',
      { access: 'نقل الأجهزة للمالك وحده.' },
    ],
  },
  en: {
    title: 'Branches: the sales and profit of each',
    keywords: ['second branch', 'branch profit', 'branch sales', 'move a device'],
    body: [
      'A branch is a warehouse and the devices that sell from it. To open one:',
      {
        steps: [
          'Open “Settings”, then “Warehouses”, and tap “New warehouse”.',
          'Tap the warehouse, and choose its device under “Move a device to this branch”.',
        ],
      },
      'You then choose a branch or “All branches” at the top of “Home” and of the sales, profit, stock and cash reports. The branches add up to the whole shop, so banks and warehouses without devices count in the main branch. Enter a branch’s expenses on one of its devices.',
      'A device that moves to another branch takes the cash in its register along. Its earlier invoices stay with its former branch.',
      { access: 'Only the owner moves devices.' },
    ],
  },
};
