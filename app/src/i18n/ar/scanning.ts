export const scanning = {
  scanBarcode: 'مسح الباركود',
  closeCamera: 'إغلاق الكاميرا',
  torchOn: 'تشغيل الإضاءة',
  torchOff: 'إطفاء الإضاءة',
  typeBarcode: 'اكتب الباركود',
  openSettings: 'فتح إعدادات الهاتف',
  camera: {
    denied: 'لا يوجد إذن للكاميرا. اكتب الباركود، أو اسمح بها من إعدادات الهاتف.',
    failed: 'تعذّر تشغيل الكاميرا. اكتب الباركود يدويًا.',
  },
};
