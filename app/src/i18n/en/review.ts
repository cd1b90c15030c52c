export const review = {
  title: 'Needs review',
  hint: 'What happened while devices were apart',
  emptyTitle: 'Nothing needs review',
  emptyMessage:
    'Every sale is kept, even when two devices sell the last piece. What then needs correcting appears here.',
  details: 'Details',
  openNumber: 'Open {{number, ltr}}',
  openDocument: 'Open the document',
  dismissal: {
    action: 'I have reviewed it',
    message: 'It leaves this list on every device, and the figures stay as they are.',
    confirm: 'Leave it as it is',
  },
  chequeOutcome: {
    title: 'A cheque with two outcomes',
    message:
      '{{number, ltr}} is not counted, because another device recorded {{effectiveNumber, ltr}} for the same cheque first. Void the wrong one.',
  },
  closedPeriod: {
    title: 'A document for a closed period',
    message:
      '{{name}} is dated {{date}} and arrived after that period was closed. It is counted there, so check the reports that you filed.',
  },
  deadLetter: {
    title: 'A record that could not be read',
    numberedTitle: '{{number, ltr}} could not be read',
    message:
      'Received: {{time}}. It is kept, but is not in the books on this device. Update the app, and it is read again.',
  },
  duplicateBarcode: {
    title: 'Two items with one barcode',
    message: '{{itemName}} has the same barcode as {{otherItemName}}.',
    action: 'Change the barcode',
  },
  excessPayment: {
    title: 'An overpaid invoice',
    message: '{{number, ltr}} was overpaid by {{amount}}.',
    action: 'Refund it or void a payment',
  },
  excessReturn: {
    title: 'An invoice returned twice',
    message: 'More was returned than {{number, ltr}} contains.',
    action: 'Open the last return to void it',
  },
  negativeBatch: {
    title: 'More went out than was in stock',
    message: '{{itemName}}: {{warehouse}} now has {{quantity}}.',
    lotMessage: '{{itemName}}, lot {{lotNumber, ltr}}: {{warehouse}} now has {{quantity}}.',
    action: 'Count the stock',
  },
};
