import type { GuideArticle } from '../article';

export const firstRun: GuideArticle = {
  id: 'firstRun',
  screens: ['Setup'],
  ar: {
    title: 'تجهيز المتجر لأول مرة',
    keywords: ['إعداد', 'تثبيت', 'تسطيب', 'تنصيب', 'بداية', 'أبلش', 'أبتدي', 'محل جديد', 'دكان', 'حانوت', 'بقالة'],
    body: [
      'عند فتح التطبيق لأول مرة تظهر شاشة «جهّز متجرك». لا تحتاج إلى إنترنت ولا إلى حساب.',
      {
        steps: [
          'اكتب اسم المتجر كما تريده على الفواتير.',
          'اختر العملة الأساسية. تظهر بها التقارير، ولا يمكن تغييرها لاحقاً.',
          'اكتب نسبة الضريبة، أو اتركها 0 إن لم توجد.',
          'اكتب رمز الجهاز: من 1 إلى 3 أحرف إنجليزية تبدأ بها أرقام الفواتير.',
          'اكتب اسمك ورمزاً سرياً من 4 إلى 6 أرقام، ثم أعد كتابة الرمز.',
          'اضغط «ابدأ».',
        ],
      },
      'من يجهّز المتجر هو المالك، وله كل الصلاحيات. إن كان في المتجر أكثر من جهاز فاجعل لكل جهاز رمزاً مختلفاً حتى لا تتكرر أرقام الفواتير.',
    ],
  },
  en: {
    title: 'Setting up your shop',
    keywords: ['first run', 'install', 'getting started', 'new store', 'base currency', 'invoice prefix'],
    body: [
      'The first time you open the app, it shows “Set up your shop”. You need no internet and no account.',
      {
        steps: [
          'Type the shop name as you want it on invoices.',
          'Choose the main currency. Reports use it, and it cannot be changed later.',
          'Type the VAT rate, or leave 0 if you charge none.',
          'Type a device code: 1 to 3 English letters that start your invoice numbers.',
          'Type your name and a PIN of 4 to 6 digits, then repeat the PIN.',
          'Tap “Start”.',
        ],
      },
      'Whoever sets up the shop is its owner and has every permission. If the shop has several devices, give each a different code so that invoice numbers never repeat.',
    ],
  },
};
