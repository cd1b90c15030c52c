export const sales = {
  errors: {
    insufficientStock: 'Not enough stock of: {{itemNames}}',
    expiredStock: 'This sale includes expired stock of: {{itemNames}}',
  },
};
