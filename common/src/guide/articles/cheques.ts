import type { GuideArticle } from '../article';

export const cheques: GuideArticle = {
  id: 'cheques',
  screens: ['Cheques', 'Cheque'],
  ar: {
    title: 'الشيكات الواردة والصادرة',
    keywords: [
      'شيك',
      'صك',
      'صكوك',
      'شك',
      'مؤجل',
      'بدون رصيد',
      'شيك راجع',
      'مرفوض',
      'ارتد',
      'تحصيل الشيك',
      'الصك',
      'بلا رصيد',
      'تظهير',
      'تجيير',
      'أجير الشيك',
    ],
    body: [
      {
        steps: [
          'افتح «الشيكات» واضغط «استلام شيك»، أو اختر «صادرة» واضغط «تحرير شيك».',
          'اختر الاسم، واكتب المبلغ و«رقم الشيك» و«تاريخ الاستحقاق»، ثم «حفظ».',
          'حين تسلّم الشيك الوارد للمصرف افتحه واضغط «إيداع في المصرف».',
          'حين يُصرف اضغط «تم صرفه» واختر المصرف، أو الصندوق إن قبضته نقداً. وإن رُفض فاضغط «رجع دون صرف».',
        ],
      },
      'ينقص الدين عند تسجيل الشيك، ولا يتغيّر رصيد المصرف إلا عند صرفه. والشيك الراجع يعيد الدين بتاريخه الأصلي.',
      'لتدفع بشيك زبون افتحه واضغط «تظهير لمورد»، واختر المورد ثم «حفظ». ينقص دينك بكامل مبلغه وينتقل إلى «مظهَّرة». إن رجع فافتحه من هناك واضغط «رجع دون صرف»، فيعود دين الزبون ودينك للمورد. وإن أعاده المورد دون أن يقدّمه للمصرف فألغِ سند صرفه.',
      'تنبّهك «الرئيسية» إلى الشيكات التي تستحق هذا الأسبوع.',
      { access: 'للمالك والمدير والمحاسب، أو بصلاحية «الشيكات» مع «قبض الديون» أو «تسديد الديون».' },
    ],
  },
  en: {
    title: 'Received and issued cheques',
    keywords: ['check', 'post-dated', 'bounce', 'dishonoured', 'clear', 'endorse'],
    body: [
      {
        steps: [
          'Open “Cheques” and tap “Receive a cheque”, or choose “Issued” and tap “Issue a cheque”.',
          'Choose the name, type the amount, “Cheque number” and “Due date”, then tap “Save”.',
          'When you hand a received cheque to the bank, open it and tap “Deposit in the bank”.',
          'When it is paid, tap “Mark as cleared” and choose the bank, or the cash register if you cashed it. If it is refused, tap “Mark as bounced”.',
        ],
      },
      'The debt falls when you record the cheque, but the bank balance changes only when it clears. A bounced cheque reopens the debt with its original date.',
      'To pay with a customer’s cheque, open it, tap “Endorse to a supplier”, choose the supplier and tap “Save”. Your debt falls by its whole amount, and it moves to “Endorsed”. If it bounces, open it there and tap “Mark as bounced”: the customer’s debt and yours both reopen. If the supplier hands it back unused, void its payment voucher.',
      '“Home” warns you of cheques that are due this week.',
      {
        access:
          'For the owner, managers and accountants, or with the permission “Handle cheques” and either “Collect debts” or “Pay debts”.',
      },
    ],
  },
};
