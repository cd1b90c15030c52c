export const purchases = {
  errors: {
    supplierNumberRepeated: 'فاتورة المورد {{externalNumber, ltr}} مسجّلة من قبل برقم {{number, ltr}}.',
    receivingExpiredGoods: 'الصنف {{itemName}} منتهي الصلاحية. عدد السطور المنتهية في الفاتورة: {{lineCount}}.',
    purchasedItemDeleted: 'هذا الصنف محذوف. احذف سطره من الفاتورة.',
    draftAlreadyPosted: 'هذه المسودة حُفظت فاتورةَ شراء من قبل.',
  },
};
