import type { GuideArticle } from '../article';

export const assistant: GuideArticle = {
  id: 'assistant',
  screens: ['Assistant', 'Guide', 'GuideArticle'],
  ar: {
    title: 'الدليل والمساعد',
    keywords: ['مساعدة', 'شرح', 'تعليمات', 'دعم', 'شات', 'محادثة', 'سؤال', 'أسأل', 'ذكاء اصطناعي', 'بوت'],
    body: [
      'اضغط «مساعدة» (علامة الاستفهام) في أعلى الشاشة لتقرأ شرحها، ثم ارجع فتجد عملك كما تركته. وفي «الدليل» تبحث في كل المواضيع دون إنترنت. ولتسأل بكلامك:',
      {
        steps: [
          'افتح «المساعد» من «القائمة»، أو اضغط «اسأل المساعد» تحت أي موضوع.',
          'اكتب سؤالك واضغط «إرسال».',
          'اضغط اسم الموضوع تحت الجواب لتقرأ خطواته كاملة.',
        ],
      },
      'يجيب المساعد بالعربية من هذا الدليل، ولا يرى أرقام متجرك. يحتاج إلى إنترنت وإلى نسخة مفعّلة، وله عدد محدود من الأسئلة كل شهر.',
      { access: 'الدليل للجميع. المساعد بصلاحية «سؤال المساعد»، وهي ممنوحة لكل الأدوار ما لم يسحبها المالك.' },
    ],
  },
  en: {
    title: 'The guide and the assistant',
    keywords: ['help', 'manual', 'support', 'chat', 'question', 'AI', 'bot'],
    body: [
      'Tap “Help” (the question mark) at the top of a screen to read about it, then go back to find your work as you left it. The “Guide” searches every article without internet. To ask in your own words:',
      {
        steps: [
          'Open “Assistant” from the “Menu”, or tap “Ask the assistant” under an article.',
          'Type your question and tap “Send”.',
          'Tap an article’s name under the answer to read all its steps.',
        ],
      },
      'The assistant answers in Arabic from this guide and cannot see your shop’s figures. It needs internet and the activated version, and has a monthly limit of questions.',
      {
        access:
          'The guide is for everyone. The assistant needs the permission “Ask the assistant”, which every role has unless the owner removes it.',
      },
    ],
  },
};
