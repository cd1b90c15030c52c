import type { GuideArticle } from '../article';

export const users: GuideArticle = {
  id: 'users',
  screens: ['Users', 'NewUser', 'UserDetail', 'EditUser', 'UserPermissions'],
  ar: {
    title: 'المستخدمون والصلاحيات',
    keywords: [
      'موظف',
      'عامل',
      'بياع',
      'صانع',
      'كاشير جديد',
      'يوزر',
      'أضيف',
      'أمنع',
      'أخفي',
      'ما يشوف',
      'ما يشوفش',
      'ترك الشغل',
      'حد الخصم',
      'رؤية الكلفة',
    ],
    body: [
      'اجعل لكل موظف اسماً ورمزاً، لتعرف من قام بكل عملية.',
      {
        steps: [
          'افتح «المستخدمون» واضغط «مستخدم جديد».',
          'اكتب «الاسم»، واختر «الدور»، واكتب رمزه السري مرتين، ثم «حفظ».',
          'اضغط «الصلاحيات» لتزيد أو تمنع ما تريد، ولتحدّد «أعلى خصم».',
        ],
      },
      '«كاشير»: يبيع ويقبل المرتجع في ورديته، ويخصم حتى 10 بالمئة، ولا يرى الكلفة ولا الأرباح. «محاسب»: للديون والمصاريف والشيكات والمصارف والتقارير. «مدير»: له كل شيء إلا ما يخص المالك.',
      'إن ترك موظف العمل فاضغط «إيقاف المستخدم». يُمنع من الدخول وتبقى فواتيره.',
      { access: 'للمالك وحده، ومثله صندوق المالك وإقفال السنة والنسخ الاحتياطي وإدارة المزامنة والتفعيل.' },
    ],
  },
  en: {
    title: 'Users and permissions',
    keywords: [
      'employee',
      'staff',
      'worker',
      'add cashier',
      'role',
      'hide',
      'restrict',
      'prevent',
      'left the job',
      'discount limit',
      'see costs',
    ],
    body: [
      'Give each employee a name and PIN, so that you know who did what.',
      {
        steps: [
          'Open “Users” and tap “New user”.',
          'Type the “Name”, choose the “Role”, type their PIN twice and tap “Save”.',
          'Tap “Permissions” to grant or remove any, and to set the “Maximum discount”.',
        ],
      },
      'A “Cashier” sells and takes returns in their own shift, discounts up to 10%, and sees neither cost nor profit. An “Accountant” handles debts, expenses, cheques, banks and reports. A “Manager” can do everything but the owner’s tasks.',
      'When someone leaves, tap “Disable user”. They can no longer unlock the app, and their invoices stay.',
      { access: 'For the owner only, as are the owner box, closing the year, backups, managing sync and activation.' },
    ],
  },
};
