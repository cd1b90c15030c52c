export const calculator = {
  title: 'الحاسبة',
  open: 'فتح الحاسبة',
  insert: 'إدراج {{amount}}',
  notAnAmount: 'يجب أن يكون الناتج صفراً أو أكثر',
  divisionByZero: 'لا يمكن القسمة على صفر',
  resultTooLarge: 'الناتج كبير جداً',
  keys: {
    clear: 'مسح الكل',
    backspace: 'حذف آخر رقم',
    percent: 'بالمئة',
    divide: 'قسمة',
    multiply: 'ضرب',
    subtract: 'ناقص',
    add: 'زائد',
    equals: 'يساوي',
  },
};
