import { ublText } from '@retail/core/formats/i18n/ar';

export const b2b = {
  title: 'الفواتير بين التجار',
  import: 'استيراد فاتورة مورد',
  importHint: 'فاتورة أو إشعار دائن في ملف XML بصيغة UBL',
  export: 'إرسال كملف إلى تاجر',
  exportHint: 'لإرسال فاتورتك افتح فاتورة البيع أو المرتجع واختر «إرسال كملف إلى تاجر».',
  errors: ublText.errors,
};
