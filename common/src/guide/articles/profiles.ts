import type { GuideArticle } from '../article';

export const profiles: GuideArticle = {
  id: 'profiles',
  screens: ['Profiles', 'Letterhead'],
  ar: {
    title: 'شعار الفاتورة وإدارة أكثر من متجر',
    keywords: ['لوجو', 'لوغو', 'لوكو', 'ترويسة', 'عنوان المحل', 'شكل الفاتورة', 'محلين', 'محل ثاني', 'فرع', 'نشاط آخر'],
    body: [
      'ليظهر شعارك وعنوانك على الفواتير والكشوف:',
      {
        steps: [
          'افتح «الإعدادات» ثم «الملفات التجارية» ثم «الشعار والترويسة».',
          'اضغط «اختيار شعار»، واكتب «العنوان» و«الهاتف» و«عبارة أسفل الفاتورة».',
          'اضغط «حفظ».',
        ],
      },
      'إن كان عندك محل آخر بحسابات مستقلة فاضغط «إضافة متجر». لكل متجر أصنافه وحساباته ومستخدموه ونسخه الاحتياطية، وتنتقل بينها من «تبديل المتجر» في شاشة الدخول.',
      { access: 'يحتاج إلى نسخة مفعّلة. الشعار للمالك والمدير، وإضافة متجر للمالك وحده.' },
    ],
  },
  en: {
    title: 'Your logo, and more than one business',
    keywords: ['letterhead', 'branding', 'header', 'address on invoice', 'second shop', 'two shops', 'branch'],
    body: [
      'To show your logo and address on invoices and statements:',
      {
        steps: [
          'Open “Settings”, “Business profiles”, then “Logo and letterhead”.',
          'Tap “Choose a logo”, and type the “Address”, “Phone” and “Footer”.',
          'Tap “Save”.',
        ],
      },
      'If you have another shop with separate books, tap “Add a business”. Each has its own items, accounts, users and backups. Move between them with “Switch business” on the lock screen.',
      {
        access: 'Needs the activated version. The logo is for the owner and managers; only the owner adds a business.',
      },
    ],
  },
};
