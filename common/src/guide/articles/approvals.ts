import type { GuideArticle } from '../article';

export const approvals: GuideArticle = {
  id: 'approvals',
  screens: ['AuditLog'],
  ar: {
    title: 'موافقة المدير وسجل المراقبة',
    keywords: [
      'إذن',
      'تصريح',
      'رمز المدير',
      'أراقب',
      'رقابة',
      'تلاعب',
      'سرقة',
      'مين لغى',
      'منو غير',
      'من عدل',
      'تدقيق',
    ],
    body: [
      'تظهر «موافقة المدير» عند تغيير السعر بلا صلاحية، أو تجاوز حد الخصم أو سقف الدين، أو بيع المنتهي أو أكثر من الموجود، أو مرتجع بلا فاتورة، أو ردّ مبلغ البطاقة نقداً، أو إلغاء الكاشير فاتورة باعها أو تصحيحها، أو إضافة زبون أثناء البيع بلا صلاحية، أو تاريخ سابق، أو فرق في نقد بداية الوردية، أو عدّ وردية موظف آخر أو إغلاقها.',
      {
        steps: [
          'يقرأ المدير السبب والأصناف والأرقام على شاشة الموظف.',
          'يختار اسمه ويدخل رمزه السري، ثم يضغط «تأكيد». تتم العملية باسم الموظف وتُسجَّل الموافقة باسم المدير.',
        ],
      },
      'افتح «سجل المراقبة» لترى من ألغى مستنداً أو وافق أو غيّر سعراً أو صلاحية، ومتى. صفِّه حسب الفترة و«نوع العملية» و«المستخدم». لا يمكن تعديل السجل ولا حذفه.',
      { access: 'للمالك والمدير، أو بصلاحيتي «الموافقة بصفة مدير» و«رؤية سجل المراقبة».' },
    ],
  },
  en: {
    title: 'Manager approval and the audit log',
    keywords: ['override', 'authorize', 'supervisor', 'monitor', 'fraud', 'theft', 'who changed', 'who voided'],
    body: [
      '“Manager approval” appears for a price changed without permission, a discount or debt over its limit, selling expired goods or more than the stock, a return without an invoice, a card sale refunded in cash, a cashier voiding or correcting their own sale, a customer added during a sale without permission, an earlier date, a difference in the opening float, or counting or closing someone else’s shift.',
      {
        steps: [
          'The manager reads the reason, the items and the figures on the employee’s screen.',
          'They choose their name, enter their PIN and tap “Confirm”. The work is saved under the employee’s name, and the approval under the manager’s.',
        ],
      },
      'Open the “Audit log” to see who voided a document, approved something, or changed a price or permission, and when. Filter it by period, “Event” and “User”. The log cannot be edited or deleted.',
      { access: 'For the owner and managers, or with the permissions “Approve as a manager” and “See the audit log”.' },
    ],
  },
};
