export const purchases = {
  errors: {
    supplierNumberRepeated: 'فاتورة المورد {{externalNumber, ltr}} مسجّلة من قبل برقم {{number, ltr}}.',
  },
};
