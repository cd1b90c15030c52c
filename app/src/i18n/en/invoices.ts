export const invoices = {
  documentTypes: {
    sale: 'Sale',
    purchase: 'Purchase',
    saleReturn: 'Sale return',
    purchaseReturn: 'Purchase return',
    quote: 'Quote',
  },
  errors: {
    linesRequired: 'Add at least one item.',
    tooManyLines: 'An invoice holds at most 2,000 lines. Split it in two.',
    discountExceedsAmount: 'The discount is more than the amount. Lower it.',
    paymentsBelowTotal: 'The payment is {{difference}} short of the total.',
    paymentsAboveTotal: 'The payment is {{difference}} over the total.',
    creditNeedsParty: 'Choose whose account the credit goes on.',
    bankAccountRequired: 'Choose a bank account.',
    dueDateTooEarly: 'Choose a due date on or after the invoice date.',
    alreadyVoided: 'This document is already voided.',
    notVoidable: 'This kind of document cannot be voided.',
    voidBlockedByDocument: '{{number, ltr}} depends on this document. Void it first.',
  },
};
