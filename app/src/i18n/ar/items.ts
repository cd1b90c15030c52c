export const items = {
  errors: {
    barcodeInUse: 'هذا الباركود مسجّل للصنف {{itemName}}. استعمل غيره.',
    barcodeRepeated: 'هذا الباركود مسجّل لوحدة أخرى من الصنف نفسه.',
    openingCostRequired: 'أدخل الكلفة لتُحسب قيمة الكمية الموجودة.',
  },
};
