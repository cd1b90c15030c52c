import type { GuideArticle } from '../article';

export const branches: GuideArticle = {
  id: 'branches',
  screens: ['OpenTransfers', 'TransferReceipt'],
  ar: {
    title: 'الفروع واستلام البضاعة فيها',
    keywords: ['فرع ثاني', 'فروع', 'ربح الفرع', 'مبيعات الفرع', 'أنقل الجهاز', 'في الطريق', 'شحنة ناقصة'],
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
      'البضاعة المنقولة إلى فرع تبقى في الطريق ولا تُباع حتى يستلمها. يظهر في «الرئيسية» على أجهزته زر «استلام البضاعة»: غيّر كمية ما وصل ناقصاً، ثم اضغط «تأكيد الاستلام». يُسجَّل النقص خسارة ويراه المالك في «يحتاج مراجعة»، ويزول إذا صحّح المُرسِل سند النقل. وتجد ما لم يُستلم في «الجرد والمخزون» ثم «بضاعة في الطريق».',
      { access: 'نقل الأجهزة للمالك وحده. ويستلم البضاعة كل من يبيع.' },
    ],
  },
  en: {
    title: 'Branches, and receiving goods in them',
    keywords: ['second branch', 'branch profit', 'branch sales', 'move a device', 'in transit', 'receive a transfer'],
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
      'Goods that you transfer to a branch are in transit, and cannot be sold, until it receives them. “Home” on its devices shows “Receive the goods”: change the quantity of whatever is short, then tap “Confirm receipt”. A shortage is recorded as a loss, which the owner sees in “Needs review”. It goes if the sender corrects the transfer. To see what has not been received, open “Stock control”, then “Goods in transit”.',
      { access: 'Only the owner moves devices. Anyone who sells can receive goods.' },
    ],
  },
};
