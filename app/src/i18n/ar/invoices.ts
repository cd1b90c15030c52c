export const invoices = {
  documentTypes: {
    sale: 'بيع',
    purchase: 'شراء',
    saleReturn: 'مرتجع بيع',
    purchaseReturn: 'مرتجع شراء',
    quote: 'عرض سعر',
  },
  errors: {
    linesRequired: 'أضف صنفاً واحداً على الأقل.',
    tooManyLines: 'الحد الأقصى للفاتورة 2,000 سطر. قسّمها إلى فاتورتين.',
    discountExceedsAmount: 'الخصم أكبر من المبلغ. قلّله.',
    paymentsBelowTotal: 'المدفوع أقل من الإجمالي بمقدار {{difference}}.',
    paymentsAboveTotal: 'المدفوع أكثر من الإجمالي بمقدار {{difference}}.',
    creditNeedsParty: 'اختر صاحب الحساب الذي يُسجَّل عليه الآجل.',
    bankAccountRequired: 'اختر حساباً مصرفياً.',
    dueDateTooEarly: 'اختر تاريخ استحقاق لا يسبق تاريخ الفاتورة.',
    alreadyVoided: 'هذا المستند ملغى من قبل.',
    notVoidable: 'لا يمكن إلغاء هذا النوع من المستندات.',
    voidBlockedByDocument: 'المستند {{number, ltr}} مرتبط بهذا المستند. ألغِه أولاً.',
  },
};
