import type { GuideArticle } from '../article';

export const firstRun: GuideArticle = {
  id: 'firstRun',
  screens: ['Setup'],
  ar: {
    title: 'تجهيز المتجر لأول مرة',
    keywords: [
      'إعداد',
      'تثبيت',
      'تسطيب',
      'تنصيب',
      'بداية',
      'أبلش',
      'أبتدي',
      'محل جديد',
      'دكان',
      'حانوت',
      'بقالة',
      'نزلت البرنامج',
      'العملة الأساسية',
    ],
    body: [
      'عند فتح التطبيق لأول مرة تظهر شاشة «جهّز متجرك». لا تحتاج إلى إنترنت ولا إلى حساب.',
      {
        steps: [
          'اكتب «اسم المتجر» كما تريده على الفواتير.',
          'اختر «العملة الأساسية». تظهر بها التقارير، ولا يمكن تغييرها لاحقاً.',
          'اكتب «نسبة الضريبة»، أو اتركها 0 إن لم توجد.',
          'اكتب «رمز الجهاز»: من 1 إلى 3 أحرف إنجليزية تبدأ بها أرقام الفواتير.',
          'اكتب اسمك ورمزاً سرياً من 4 إلى 6 أرقام، ثم أعد كتابة الرمز.',
          'اضغط «ابدأ»، واكتب «رمز الاسترجاع» الذي يظهر على ورقة.',
        ],
      },
      'إن كان متجرك يعمل على جهاز آخر فلا تجهّزه من جديد، لأن المتجرين لا يُدمجان: اضغط «الانضمام إلى متجر موجود». وإن كان عندك ملف نسخة فاضغط «استرجاع نسخة احتياطية».',
      { access: 'من يجهّز المتجر هو المالك، وله كل الصلاحيات.' },
    ],
  },
  en: {
    title: 'Setting up your shop',
    keywords: ['first run', 'install', 'getting started', 'new store', 'base currency', 'invoice prefix'],
    body: [
      'The first time you open the app, it shows “Set up your shop”. You need no internet and no account.',
      {
        steps: [
          'Type the “Shop name” as you want it on invoices.',
          'Choose the “Main currency”. Reports use it, and it cannot be changed later.',
          'Type the “VAT rate”, or leave 0 if you charge none.',
          'Type a “Device code”: 1 to 3 English letters that start your invoice numbers.',
          'Type your name and a PIN of 4 to 6 digits, then repeat the PIN.',
          'Tap “Start”, and write down the “Recovery code” that appears.',
        ],
      },
      'If your shop already runs on another device, do not set it up again, because two shops cannot be merged: tap “Join an existing shop”. If you have a backup file, tap “Restore a backup”.',
      { access: 'Whoever sets up the shop is its owner and has every permission.' },
    ],
  },
};
