import type { GuideArticle } from '../article';

export const syncProblems: GuideArticle = {
  id: 'syncProblems',
  screens: ['NeedsReview', 'SyncConflicts', 'Sync'],
  ar: {
    title: 'توقف المزامنة واختلاف البيانات بين الأجهزة',
    keywords: [
      'غير متزامن',
      'واقفة',
      'ما تشتغل',
      'مش شغالة',
      'ما توصل',
      'لا تظهر',
      'مش ظاهرة',
      'الجهاز الآخر',
      'تعارض',
      'مشكلة اتصال',
      'بتظهر',
      'ما تطلع',
      'ما تبين',
    ],
    body: [
      'إن ظهر «غير متزامن» فواصل البيع، ففواتيرك محفوظة على جهازك. ثم:',
      {
        steps: [
          'تأكد من أن الجهازين على شبكة واي فاي نفسها، وأن نقطة الاتصال لم تنطفئ إن كنت تستعملها.',
          'افتح التطبيق على الجهاز الرئيسي.',
          'افتح «المزامنة» واقرأ السبب، ثم اضغط «إعادة المحاولة». إن حدّثت التطبيق على جهاز فحدّثه على البقية.',
        ],
      },
      'يعرض «يحتاج مراجعة» ما حدث أثناء الانقطاع، كبيع آخر قطعة من جهازين، أو فاتورة أُلغيت وأُرجعت معاً، أو فاتورة مورد أو رصيد افتتاحي سُجّل مرتين، أو زبون تجاوز سقف الدين.',
      'زر كل حالة يعرض أثر تصحيحها على المخزون والنقد والديون، ثم اضغط «اعتماد التصحيح». إن كانت الأرقام صحيحة فاضغط «التفاصيل» ثم «راجعته»، فتختفي الحالة من كل الأجهزة.',
      'إذا عدّل جهازان صنفاً أو زبوناً واحداً حُفظ التعديلان، كسعره واسمه. وإن غيّرا المعلومة نفسها اعتُمد الأحدث، وتجد الآخر في «تعديلات متعارضة» حيث يمكنك «استرجاع التعديل الآخر».',
      'الصنف أو الزبون أو المخزن أو الحساب المحذوف يعود تلقائياً إن استخدمه جهاز آخر في الأثناء.',
      { access: 'إعادة المحاولة للجميع. المراجعة والتعارضات للمالك وحده.' },
    ],
  },
  en: {
    title: 'When sync stops or devices disagree',
    keywords: ['not syncing', 'not showing', 'missing on the other phone', 'conflict', 'connection problem'],
    body: [
      'If you see “Not synced”, keep selling: your invoices are safe on your device. Then:',
      {
        steps: [
          'Check that both devices are on the same Wi-Fi, and that a hotspot has not turned itself off.',
          'Open the app on the main device.',
          'Open “Sync”, read the reason and tap “Try again”. After you update the app on one device, update it on the others.',
        ],
      },
      '“Needs review” lists what happened while devices were apart, such as the last piece sold on two devices, an invoice both voided and returned, a supplier’s invoice or an opening balance entered twice, or a customer over their credit limit.',
      'The button of each shows what its repair does to stock, cash and debts. Then tap “Apply the repair”. If the figures are right, tap “Details”, then “I have reviewed it”, and it leaves every device’s list.',
      'When two devices edit one item or customer, both edits are kept, such as its price and its name. If both change the same detail, the later edit applies. The other is in “Conflicting edits”, where you can “Restore the other edit”.',
      'A deleted item, customer, warehouse or account comes back by itself if another device has used it meanwhile.',
      { access: 'Anyone can try again. Reviews and conflicts are for the owner only.' },
    ],
  },
};
