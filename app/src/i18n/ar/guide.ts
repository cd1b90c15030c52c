export const guide = {
  title: 'الدليل',
  help: 'مساعدة',
  searchPlaceholder: 'ماذا تريد أن تفعل؟',
  noResultsMessage: 'جرّب كلمات أخرى، أو امسح البحث لتتصفح كل المواضيع.',
  sections: {
    gettingStarted: 'البداية',
    selling: 'البيع والورديات',
    stock: 'الأصناف والشراء والمخزون',
    money: 'الديون والأموال',
    reports: 'الأرباح والضريبة ونهاية السنة',
    administration: 'الموظفون والأجهزة والبيانات',
  },
  access: 'من يحق له ذلك؟',
  related: 'اقرأ أيضاً',
  openScreen: 'افتح «{{name}}»',
  askAssistant: 'اسأل المساعد',
};
