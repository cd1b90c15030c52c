export const sales = {
  errors: {
    insufficientStock: 'الكمية في المخزن لا تكفي من: {{itemNames}}',
    expiredStock: 'في هذا البيع كمية منتهية الصلاحية من: {{itemNames}}',
  },
};
