import type { GuideArticle } from '../article';

export const openingBalances: GuideArticle = {
  id: 'openingBalances',
  screens: ['OpeningStock', 'PartyOpeningBalance', 'AccountOpening', 'OpeningCheque', 'OpeningVat'],
  ar: {
    title: 'إدخال البضاعة والديون القديمة',
    keywords: [
      'رصيد افتتاحي',
      'أرصدة افتتاحية',
      'أول المدة',
      'دفتر قديم',
      'ديون سابقة',
      'حساب قديم',
      'قبل البرنامج',
      'بضاعة موجودة',
      'مدور',
      'كشكول',
    ],
    body: [
      'ما كان عندك قبل استعمال التطبيق يُسجَّل رصيداً افتتاحياً، فلا يُحسب بيعاً ولا شراء ولا يغيّر الربح. اكتب تاريخ كل دين قديم ليظهر في كشف الحساب منذ ذلك اليوم.',
      {
        steps: [
          'البضاعة: اكتب «الكمية الموجودة» و«الكلفة» عند إضافة الصنف، أو افتح الصنف واختر «بضاعة أول المدة» من «خيارات أخرى».',
          'الديون: افتح الزبون أو المورد واضغط «إضافة رصيد افتتاحي». اختر «عليه لنا» أو «له علينا»، واكتب المبلغ و«تاريخ الدين الأصلي».',
          'نقد الصندوق: اكتبه عند فتح أول وردية، ولا تدخله مرة ثانية.',
          'رصيد المصرف: افتح الحساب في «الصناديق والمصارف» واختر «رصيد افتتاحي» من «خيارات أخرى».',
          'الشيكات التي لم تُصرف: اختر «شيك افتتاحي» من «خيارات أخرى» في «الشيكات».',
          'الضريبة السابقة: افتح «تسوية الضريبة» واضغط «رصيد الضريبة الافتتاحي».',
        ],
      },
      'إن كانت قوائمك في ملف إكسل فأدخلها دفعة واحدة من «الاستيراد والتصدير» بعد تفعيل التطبيق.',
      { access: 'البضاعة للمالك والمدير. بقية الأرصدة لهما وللمحاسب.' },
    ],
  },
  en: {
    title: 'Entering existing stock and old debts',
    keywords: ['opening balance', 'starting stock', 'paper notebook', 'migrate', 'previous debts', 'before the app'],
    body: [
      'What you had before using the app is entered as an opening balance. It counts as neither a sale nor a purchase, and does not change profit. Give each old debt its date, so that it is in the statement from that day.',
      {
        steps: [
          'Stock: type the “Quantity on hand” and “Cost” when you add the item, or open the item and choose “Opening stock” under “More actions”.',
          'Debts: open the customer or supplier and tap “Add an opening balance”. Choose “They owe us” or “We owe them”, then type the amount and the “Original date of the debt”.',
          'Cash in the register: type it when you open the first shift, and do not enter it again.',
          'Bank balance: open the account in “Cash and banks” and choose “Opening balance” under “More actions”.',
          'Uncashed cheques: in “Cheques”, choose “Opening cheque” under “More actions”.',
          'Earlier VAT: open “VAT settlement” and tap “Opening VAT”.',
        ],
      },
      'If your lists are in Excel, bring them in at once with “Import and export” after activating the app.',
      { access: 'Stock is for the owner and managers. An accountant can also enter the other balances.' },
    ],
  },
};
