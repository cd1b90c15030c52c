import type { GuideArticle } from '../article';

export const sync: GuideArticle = {
  id: 'sync',
  screens: ['Sync', 'AddDevice', 'ConnectToHost'],
  ar: {
    title: 'ربط أكثر من جهاز بالمزامنة',
    keywords: [
      'جهازين',
      'موبايلين',
      'جوالين',
      'تلفونين',
      'جهاز ثاني',
      'تاني',
      'أربط',
      'أشبك',
      'كمبيوتر',
      'لابتوب',
      'واي فاي',
      'بدون نت',
      'أوفلاين',
    ],
    body: [
      'تتبادل أجهزة المتجر بياناتها عبر شبكة واي فاي واحدة، دون إنترنت. أحدها هو الرئيسي، ويبقى التطبيق مفتوحاً عليه.',
      {
        steps: [
          'على هاتف المالك افتح «الإعدادات» ثم «المزامنة»، واضغط «اجعل هذا الجهاز رئيسيًا».',
          'اضغط «إضافة جهاز». يظهر رمز يصلح مرة واحدة لخمس دقائق.',
          'على الهاتف الجديد اختر «الانضمام إلى متجر موجود» في أول شاشة، وامسح الرمز أو اكتبه واضغط «ربط».',
          'اضغط «سماح» على الرئيسي، وانتظر حتى تُنقل البيانات.',
        ],
      },
      'يواصل كل جهاز البيع إن انقطعت الشبكة، ويرسل ما عنده حين تعود. لكل جهاز صندوقه وأرقام فواتيره.',
      'إن كان برنامج المزامنة يعمل على حاسوب المتجر فاختر «الربط بجهاز رئيسي» وامسح الرمز الذي يعرضه.',
      { access: 'الربط والإزالة للمالك وحده. يرى الجميع حالة المزامنة.' },
    ],
  },
  en: {
    title: 'Using several devices with sync',
    keywords: [
      'second phone',
      'two phones',
      'multiple',
      'pair',
      'link',
      'computer',
      'laptop',
      'Wi-Fi',
      'offline',
      'without internet',
    ],
    body: [
      'The shop’s devices share their data over one Wi-Fi network, without internet. One is the main device, and the app stays open on it.',
      {
        steps: [
          'On the owner’s phone, open “Settings”, then “Sync”, and tap “Make this the main device”.',
          'Tap “Add a device”. It shows a code that works once, for five minutes.',
          'On the new phone’s first screen, choose “Join an existing shop”, then scan the code, or type it and tap “Connect”.',
          'Tap “Allow” on the main device, and wait for the data to be copied.',
        ],
      },
      'Each device keeps selling when the network is down, and sends its work when it returns. Each has its own register and invoice numbers.',
      'If the sync program runs on the shop’s computer, choose “Connect to a main device” and scan the code that it shows.',
      { access: 'Only the owner adds and removes devices. Everyone sees the sync status.' },
    ],
  },
};
