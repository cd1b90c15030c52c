import type { GuideArticle } from '../article';

export const settings: GuideArticle = {
  id: 'settings',
  screens: ['Settings', 'ShopSettings'],
  ar: {
    title: 'اللغة والمظهر وبيانات المتجر',
    keywords: [
      'إعدادات',
      'ضبط',
      'وضع ليلي',
      'دارك',
      'غامق',
      'أسود',
      'إنجليزي',
      'إنكليزي',
      'عربي',
      'اسم المحل',
      'مدة القفل',
      'سودا',
      'سوداء',
      'لون الشاشة',
    ],
    body: [
      'افتح «الإعدادات» من «القائمة» لتغيير «اللغة»، أو لجعل «المظهر» «نهاري» أو «ليلي» أو «تلقائي» يتبع الهاتف. يُعاد تشغيل التطبيق عند تغيير اللغة. ولتعديل بيانات المتجر:',
      {
        steps: [
          'اضغط «المتجر والضريبة والقفل».',
          'عدّل «اسم المتجر» أو «الرقم الضريبي» أو «نسبة الضريبة» أو «مدة القفل التلقائي بالدقائق».',
          'اضغط «حفظ».',
        ],
      },
      'تبقى الفواتير السابقة على نسبتها. أما «العملة الأساسية» و«رمز الجهاز» فللاطلاع فقط.',
      { access: 'اللغة والمظهر للجميع. بيانات المتجر للمالك والمدير، أو بصلاحية «تغيير إعدادات المتجر».' },
    ],
  },
  en: {
    title: 'Language, appearance and shop details',
    keywords: [
      'settings',
      'preferences',
      'dark mode',
      'night mode',
      'theme',
      'Arabic',
      'English',
      'rename store',
      'lock timeout',
    ],
    body: [
      'Open “Settings” from the “Menu” to change the “Language”, or to set the “Appearance” to “Light”, “Night” or “Automatic”, which follows the phone. The app restarts when the language changes. To edit the shop’s details:',
      {
        steps: [
          'Tap “Shop, VAT and auto-lock”.',
          'Edit the “Shop name”, “Tax number”, “VAT rate” or “Minutes before auto-lock”.',
          'Tap “Save”.',
        ],
      },
      'Earlier invoices keep their VAT rate. The “Main currency” and “Device code” are shown but cannot be edited.',
      {
        access:
          'Language and appearance are for everyone. Shop details are for the owner and managers, or with the permission “Change shop settings”.',
      },
    ],
  },
};
