export const assistant = {
  title: 'المساعد',
  question: 'اكتب سؤالك',
  send: 'إرسال',
  thinking: 'أبحث عن الجواب…',
  currentLength: 'طوله الآن {{length}}.',
  clear: 'محادثة جديدة',
  empty: {
    title: 'اسأل عن أي خطوة في التطبيق',
    message: 'يجيبك المساعد من دليل التاجر، ولا يطّلع على حسابات متجرك.',
  },
  examples: {
    creditSale: 'كيف أبيع بالآجل؟',
    closeShift: 'كيف أغلق الوردية؟',
    forgottenPin: 'الكاشير نسي رمزه السري',
  },
  errors: { questionTooLong: 'اختصر السؤال إلى {{limit}} حرف.' },
};
