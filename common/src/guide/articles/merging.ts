import type { GuideArticle } from '../article';

export const merging: GuideArticle = {
  id: 'merging',
  screens: ['PartyMerge', 'ItemMerge'],
  ar: {
    title: 'دمج اسم أو صنف أُضيف مرتين',
    keywords: ['مكرر', 'دمج', 'توحيد', 'التراجع عن الدمج'],
    body: [
      {
        steps: [
          'افتح الزبون أو المورد أو الصنف، واختر «دمج مع مكرَّر» من «خيارات أخرى»، ثم اختر المكرَّر.',
          'حدّد ما يبقى في «أيهما يبقى؟»، وراجع الأرقام في «بعد الدمج».',
          'اضغط «دمج».',
        ],
      },
      'تُجمع الديون أو الأرصدة، وتنتقل الشيكات والباركودات والحركات إلى الباقي. تبقى الفواتير كما طُبعت، وما يسجّله جهاز آخر على المكرَّر يُحسب على الباقي.',
      'إن اختلفت الوحدتان فأبقِ الصنف ذا الوحدة الأصغر، واكتب عددها في وحدة الآخر.',
      'عند العمل بعدة أجهزة يظهر المكرَّر في «يحتاج مراجعة». إن لم يكن مكرَّراً فاختر «هما مختلفان».',
      'إن أخطأت فاضغط الاسم تحت «دُمج فيه» ثم «التراجع عن الدمج». ما سجّلته بعد الدمج يبقى على الباقي.',
      { access: 'للمالك والمدير، ولمن يعدّل الزبائن والموردين أو الأصناف.' },
    ],
  },
  en: {
    title: 'Merging a name or an item that was added twice',
    keywords: ['duplicate', 'merge', 'combine', 'unmerge'],
    body: [
      {
        steps: [
          'Open the customer, supplier or item, choose “Merge with a duplicate” under “More actions”, and pick the duplicate.',
          'Answer “Which one stays?”, and check the figures under “After the merge”.',
          'Tap “Merge”.',
        ],
      },
      'Their debts or stock are added up, and cheques, barcodes and history go to the one that stays. Invoices stay as they were printed, and what another device enters for the duplicate counts for the one that stays.',
      'If two items have different units, keep the one with the smaller unit, and type how many of it the other holds.',
      'With several devices, duplicates appear under “Needs review”. If two are not duplicates, choose “They are different”.',
      'If you made a mistake, tap the name under “Merged into it”, then “Undo the merge”. What you entered since the merge remains with the one that stayed.',
      { access: 'For the owner and managers, and whoever may edit customers and suppliers, or items.' },
    ],
  },
};
