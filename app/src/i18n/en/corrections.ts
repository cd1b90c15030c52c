export const corrections = {
  entry: {
    payment: 'The difference of a correction changed hands on this day. If it never did, void this document.',
    restoration: 'This money did move on this day. The difference of the correction changed hands later.',
    adjustment: 'The drawer was counted after this money, so the count’s shortage or surplus changes, not the cash.',
    cause: 'For {{number, ltr}}',
    count: 'The cash count',
  },
};
