import type { GuideArticle } from '../article';

export const expenses: GuideArticle = {
  id: 'expenses',
  screens: ['Expenses', 'ExpenseForm', 'ExpenseCategories', 'RecurringExpenses', 'RecurringExpenseForm'],
  ar: {
    title: 'المصاريف اليومية والدورية',
    keywords: [
      'مصروف',
      'مصروفات',
      'صرفيات',
      'نفقات',
      'نثريات',
      'إيجار',
      'أجار',
      'كراء',
      'راتب',
      'رواتب',
      'معاش',
      'مرتبات',
      'كهرباء',
      'مولدة',
      'بنزين',
      'عمولة',
      'كل شهر',
    ],
    body: [
      {
        steps: [
          'افتح «المصاريف» واضغط «مصروف جديد».',
          'اكتب «المبلغ» واختر «باب الصرف»، كالإيجار أو الرواتب أو الكهرباء.',
          'اختر الصندوق أو المصرف في «الدفع من»، ثم اضغط «حفظ».',
        ],
      },
      'شراء البضاعة ليس مصروفاً، فسجّله في «شراء». وما تكسبه من غير البيع، كالعمولة، سجّله في «إيرادات أخرى».',
      'في «خيارات أخرى» تجد «أبواب الصرف» و«المصاريف الدورية». اضغط «مصروف دوري جديد» وحدّد «التكرار» و«تاريخ الدفعة القادمة»، فيُسجَّل وحده كل أسبوع أو شهر. وإن كان يُدفع من الصندوق والوردية مفتوحة انتظر حتى تُغلق أو تضغط «سجّل الدفعة الآن».',
      { access: 'للمالك والمدير والمحاسب، أو بصلاحية «تسجيل المصاريف».' },
    ],
  },
  en: {
    title: 'Daily and recurring expenses',
    keywords: [
      'rent',
      'salary',
      'wages',
      'electricity',
      'bills',
      'fuel',
      'petty cash',
      'overheads',
      'commission',
      'every month',
    ],
    body: [
      {
        steps: [
          'Open “Expenses” and tap “New expense”.',
          'Type the “Amount” and choose a “Category”, such as rent, wages or electricity.',
          'Choose the register or bank under “Paid from”, then tap “Save”.',
        ],
      },
      'Buying goods is not an expense, so record it in “Purchase”. What you earn besides sales, such as a commission, goes in “Other income”.',
      '“More actions” has “Expense categories” and “Recurring expenses”. Tap “New recurring expense”, set “Repeats” and the “Next payment date”, and it records itself every week or month. If it is paid from a register with an open shift, it waits until the shift closes or you tap “Record the payment now”.',
      { access: 'For the owner, managers and accountants, or with the permission “Record expenses”.' },
    ],
  },
};
