export const purchases = {
  errors: {
    supplierNumberRepeated: 'Supplier invoice {{externalNumber, ltr}} was already entered as {{number, ltr}}.',
  },
};
