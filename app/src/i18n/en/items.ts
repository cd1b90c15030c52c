export const items = {
  errors: {
    barcodeInUse: 'This barcode belongs to {{itemName}}. Use another one.',
    barcodeRepeated: 'Another unit of this item has this barcode.',
    openingCostRequired: 'Enter the cost, so that the stock on hand has a value.',
  },
};
