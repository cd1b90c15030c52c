export const purchases = {
  errors: {
    supplierNumberRepeated: 'Supplier invoice {{externalNumber, ltr}} was already entered as {{number, ltr}}.',
    receivingExpiredGoods: '{{itemName}} has already expired. Expired lines in this invoice: {{lineCount}}.',
    purchasedItemDeleted: 'This item was deleted. Remove its line.',
    draftAlreadyPosted: 'This purchase is already saved as an invoice.',
  },
};
