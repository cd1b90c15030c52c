export const countQuestion = {
  topics: {
    arrival: {
      title: 'هل كانت هذه البضاعة على الرف وقت العدّ؟',
      counted: 'نعم، عددتها',
      uncounted: 'لا، أضفها إلى ما عددته',
    },
    departure: {
      title: 'هل خرجت هذه البضاعة من الرف قبل العدّ؟',
      counted: 'نعم، لم تكن موجودة',
      uncounted: 'لا، اطرحها مما عددته',
    },
    movement: {
      title: 'هل تحركت هذه البضاعة قبل العدّ؟',
      counted: 'نعم، قبل العدّ',
      uncounted: 'لا، بعد العدّ',
    },
    change: {
      title: 'هل تغيّر ما على الرف بعد العدّ؟',
      counted: 'لا، الخطأ في الورق فقط',
      uncounted: 'نعم، تحركت البضاعة بعد العدّ',
    },
  },
  countKinds: { count: 'جرد {{date, ltr}}', opening: 'بضاعة أول المدة {{date, ltr}}' },
  stock: 'الرصيد: {{quantity}}',
  differsByItem: 'يختلف من صنف لآخر',
  itemAnswers: { counted: 'قبل العدّ', uncounted: 'بعد العدّ' },
  continue: 'متابعة',
  errors: {
    countMayIncludeGoods: 'جُردت هذه الأصناف. حدّد هل شمل الجرد بضاعة هذا المستند.',
  },
};
