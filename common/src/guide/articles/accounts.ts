import type { GuideArticle } from '../article';

export const accounts: GuideArticle = {
  id: 'accounts',
  screens: ['Accounts', 'AccountBook', 'MoneyTransfer', 'BankReconciliation'],
  ar: {
    title: 'الصناديق والمصارف: التحويل ومطابقة الكشف',
    keywords: [
      'مصرف',
      'حساب بنكي',
      'إيداع',
      'أودع',
      'أحط بالبنك',
      'أحول فلوس',
      'حوالة',
      'قاصة',
      'خزنة',
      'كشف البنك',
      'أطابق',
      'تسوية بنكية',
      'بنك',
      'بنوك',
    ],
    body: [
      'تعرض «الصناديق والمصارف» رصيد صندوق كل جهاز وكل حساب مصرفي. اضغط الحساب لترى حركته، أو «حساب مصرفي جديد» لتضيف حساباً. للإيداع في المصرف أو السحب منه:',
      { steps: ['اضغط «تحويل».', 'اختر «من» و«إلى»، واكتب «المبلغ»، ثم «حفظ».'] },
      'إن دفعت أكثر من رصيد الصندوق أو المصرف نبّهك التطبيق. السبب غالباً «رصيد افتتاحي» أو تحويل لم يُسجَّل.',
      'وحين يصلك كشف المصرف:',
      {
        steps: [
          'افتح الحساب واضغط «مطابقة الكشف».',
          'اكتب «تاريخ الكشف» و«رصيد الكشف».',
          'أشّر الحركات الواردة فيه حتى يصير «الفرق» صفراً.',
          'اضغط «إنهاء المطابقة». إن بقي فرق، كعمولة المصرف، سُجّل بعد تأكيدك مصروفاً أو إيراداً.',
        ],
      },
      { access: 'للمالك والمدير والمحاسب، أو بصلاحية «الصناديق والمصارف».' },
    ],
  },
  en: {
    title: 'Cash and banks: transfers and reconciliation',
    keywords: ['deposit', 'withdraw', 'move money', 'bank account', 'bank statement', 'reconcile', 'bank fees'],
    body: [
      '“Cash and banks” shows the balance of each device’s register and each bank account. Tap one to see its entries, or “New bank account” to add one. To deposit in the bank or withdraw from it:',
      { steps: ['Tap “Transfer”.', 'Choose “From” and “To”, type the “Amount” and tap “Save”.'] },
      'The app warns you when you pay out more than the register or the bank account holds. The usual cause is an “Opening balance” or a transfer that was not recorded.',
      'When the bank’s statement arrives:',
      {
        steps: [
          'Open the account and tap “Reconcile”.',
          'Type the “Statement date” and “Statement balance”.',
          'Tick the entries that are on it, until the “Difference” is zero.',
          'Tap “Finish reconciliation”. Once you confirm, any difference left, such as a bank fee, is recorded as an expense or income.',
        ],
      },
      { access: 'For the owner, managers and accountants, or with the permission “Manage cash and banks”.' },
    ],
  },
};
