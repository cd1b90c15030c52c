export const debts = {
  moneyAccount: {
    newBank: 'حساب مصرفي جديد',
    askManager: 'لا يوجد حساب مصرفي بعد. اطلب من المالك أو المدير إضافته.',
  },
  errors: {
    moneyAccountRequired: 'اختر حساباً من القائمة.',
    cashRegisterOfAnotherDevice: 'هذا صندوق جهاز آخر. سجّل الحركة من ذلك الجهاز.',
  },
};
