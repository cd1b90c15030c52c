export const review = {
  title: 'يحتاج مراجعة',
  hint: 'ما حدث أثناء انقطاع الاتصال بين الأجهزة',
  emptyTitle: 'لا شيء يحتاج مراجعة',
  emptyMessage: 'كل بيع يُحفظ حتى لو باع جهازان آخر قطعة، وما يحتاج تصحيحاً بعدها يظهر هنا.',
  details: 'التفاصيل',
  openNumber: 'فتح {{number, ltr}}',
  openDocument: 'فتح المستند',
  documentWithTotal: '{{name}} بمبلغ {{total}}',
  dismissal: {
    action: 'راجعته',
    message: 'يختفي من هذه القائمة على كل الأجهزة، وتبقى الأرقام كما هي.',
    confirm: 'اتركه كما هو',
  },
  closedPeriod: {
    title: 'مستند لفترة مقفلة',
    message: '{{name}} تاريخه {{date}} ووصل بعد إقفال تلك الفترة. حُسب ضمنها، فراجع التقارير التي قدّمتها.',
  },
  deadLetter: {
    title: 'سجل تعذّرت قراءته',
    numberedTitle: 'تعذّرت قراءة {{number, ltr}}',
    message: 'وصل {{time}} وهو محفوظ، لكنه غير محسوب على هذا الجهاز. حدّث التطبيق لتُعاد قراءته.',
  },
  duplicateBarcode: {
    title: 'صنفان بباركود واحد',
    message: '«{{itemName}}» له الباركود نفسه مع «{{otherItemName}}».',
    action: 'تغيير الباركود',
  },
  misdatedDocuments: {
    title: 'مستندات بتاريخ خاطئ',
    message:
      'كان تاريخ الجهاز {{deviceCode, ltr}} خاطئاً. عدد المستندات: {{documentCount}}، وآخرها بتاريخ {{wrongDate, ltr}}. قد يبقى المخزون والتقارير خاطئة حتى تصحّحها.',
    action: 'تصحيح التاريخ',
    trueDate: 'اليوم الذي أُدخلت فيه فعلاً',
    effect:
      'يحلّ محل كل مستند نسخة بهذا التاريخ وبرقم جديد. أما المصاريف المتكررة وإعادة التقييم فتُلغى، ويُسجَّل المصروف المتكرر من جديد في موعده.',
    submit: 'نقلها إلى هذا اليوم',
  },
  misorderedCount: {
    title: 'جرد قد يكون خاطئاً',
    message:
      'أخلّت ساعة خاطئة بالترتيب بين جرد {{businessDate, ltr}} ومستندات جهاز آخر. عدد الأصناف: {{itemCount}}، منها {{itemName}}.',
    action: 'إعادة جردها',
  },
  negativeBatch: {
    title: 'خرج أكثر من الموجود',
    message: 'رصيد «{{itemName}}» في {{warehouse}} الآن {{quantity}}.',
    lotMessage: 'رصيد «{{itemName}}»، دفعة {{lotNumber, ltr}}، في {{warehouse}} الآن {{quantity}}.',
    action: 'جرد المخزون',
  },
  repair: {
    reason: 'تصحيح من «يحتاج مراجعة»',
    effects: 'أثر التصحيح',
    voidedNames: 'سيُلغى: {{names}}',
    voidedCount: 'عدد المستندات التي ستُلغى: {{total}}',
    confirm: 'اعتماد التصحيح',
    done: 'تم التصحيح',
    alreadyDone: 'سبق تصحيحه',
    refused: 'لا يمكن تصحيحه الآن',
  },
  conflictingCopy: {
    title: 'سُجّل مختلفاً على جهازين',
    chequeTitle: 'شيك له نتيجتان',
    message: 'المحسوب هو {{counted}}. لم يُحتسب {{dropped}} المسجَّل على جهاز آخر ({{userName}}).',
    action: 'اعتمد {{number, ltr}} بدله',
    hint: 'إن كان المحسوب الآن هو الصحيح فاختر «التفاصيل» ثم «راجعته».',
  },
  creditLimit: {
    title: 'زبون تجاوز سقف الدين',
    message: '«{{partyName}}» عليه {{debt}} وسقفه {{creditLimit}}، إذ لم يرَ كل جهاز إلا مبيعاته.',
    action: 'افتح حسابه',
    editLimit: 'تغيير السقف',
  },
  droppedPayment: {
    title: 'دفعة لم تُحتسب',
    message: 'سُجّل {{payment}} ({{userName}}) ولم يدخل الدفاتر، لأن جهازاً آخر سبقه بعمل مماثل.',
    action: 'احتسب الدفعة',
    hint: 'احتسبها إن كان المبلغ دُفع فعلاً. وإن كانت الدفعة نفسها سُجّلت مرتين فاختر «التفاصيل» ثم «راجعته».',
  },
  excessPayment: {
    title: 'فاتورة سُدّدت بزيادة',
    voidedTitle: 'فاتورة أُلغيت وسُدّدت معاً',
    message: 'سُدّدت {{number, ltr}} بزيادة {{amount}}، وتبقى الزيادة رصيداً حتى تُردّ.',
    voidedMessage: 'أُلغيت {{number, ltr}} وقد دُفع عنها {{amount}}، ويبقى المبلغ رصيداً حتى يُردّ.',
    action: 'ردّ الزيادة أو إلغاء سند',
  },
  excessReturn: {
    title: 'فاتورة أُرجعت مرتين',
    message: 'أُرجع من {{number, ltr}} أكثر مما فيها. آخر مرتجع هو {{lastReturn}} ({{userName}}).',
    action: 'ألغِ آخر مرتجع',
    hint: 'إن رجع بعض بضاعته فعلاً فسجّل له مرتجعاً جديداً بعد الإلغاء.',
  },
  outdatedCashCount: {
    title: 'صندوق جُرد قبل وصول تغيير',
    belowMessage:
      'جُرد «{{accountName}}» في {{date}} ({{userName}})، وغيّر جهاز آخر نقداً سبق الجرد. النقد في الدفاتر ناقص {{amount}}.',
    aboveMessage:
      'جُرد «{{accountName}}» في {{date}} ({{userName}})، وغيّر جهاز آخر نقداً سبق الجرد. النقد في الدفاتر زائد {{amount}}.',
    action: 'اعتمد الجرد',
    hint: 'تعود الدفاتر إلى المبلغ المعدود، ويتغيّر عجز الجرد أو زيادته بدلاً منها. إن لم يصل المبلغ إلى الصندوق إلا بعد الجرد فاختر «التفاصيل» ثم «راجعته».',
  },
  outdatedSource: {
    voidedMessage: 'أُلغي {{source}} ({{voidUserName}})، وعلى جهاز آخر سُجّل عليه {{dependents}} ({{userName}}).',
    correctedMessage:
      'صُحّح {{source}} ({{voidUserName}})، وعلى جهاز آخر سُجّل عليه قبل التصحيح {{dependents}} ({{userName}}).',
    droppedMessage: 'لم يُحتسب {{source}}، وقد سُجّل عليه {{dependents}} ({{userName}}).',
    return: {
      voided: {
        title: 'فاتورة أُلغيت وأُرجعت معاً',
        action: 'ألغِ المرتجع',
        hint: 'البضاعة والمبلغ محسوب رجوعهما مرتين. إن كان الإلغاء هو الخطأ فافتح الفاتورة من «التفاصيل» وأعد إصدارها بدل ذلك.',
      },
      corrected: {
        title: 'فاتورة صُحّحت وأُرجعت معاً',
        action: 'ألغِ المرتجع',
        hint: 'لم يعد المرتجع يطابق الفاتورة. إن رجعت البضاعة فعلاً فأرجعها بعد ذلك من الفاتورة المصحّحة.',
      },
    },
    other: {
      voided: {
        title: 'حركة على مستند غير محسوب',
        action: 'ألغِ الحركة',
        hint: 'إن وقعت الحركة فعلاً، كشيك حُصّل، فافتح المستند الملغى من «التفاصيل» وأعد إصداره أولاً.',
      },
      corrected: {
        title: 'حركة على مستند صُحّح',
        action: 'انقلها إلى التصحيح',
        hint: 'إيداع الشيك أو تحصيله أو ارتجاعه يُسجَّل من جديد على الشيك المصحّح. وما سوى ذلك أعد تسجيله بنفسك.',
      },
    },
  },
  overruledCorrection: {
    title: 'تصحيحان مختلفان لمستند واحد',
    message: 'جرى تغيير {{document}} على جهازين. المحسوب: {{counted}}. غير المحسوب: {{overruled}}.',
    void: 'الإلغاء',
    action: 'اعتمد التصحيح الآخر',
    voidAction: 'اعتمد الإلغاء',
    hint: 'إن كان المحسوب الآن هو الصحيح فاختر «التفاصيل» ثم «راجعته».',
  },
  repeatedEntry: {
    titledMessage: '«{{title}}»: {{message}}',
    one: {
      title: 'سُجّل على جهازين',
      message: 'سُجّل {{original}} ({{originalUserName}})، وعلى جهاز آخر {{repeat}} ({{userName}})، وكلاهما محسوب.',
      action: 'ألغِ الأحدث',
      hint: 'إن كانا اثنين فعلاً فاختر «التفاصيل» ثم «راجعته».',
    },
    quote: {
      title: 'عرض سعر بِيع مرتين',
      message:
        'حُوّل إلى {{original}} ({{originalUserName}})، وعلى جهاز آخر إلى {{repeat}} ({{userName}})، وكلاهما محسوب.',
      action: 'ألغِ البيع الأحدث',
      hint: 'إن دفع الزبون مرتين فافتح البيع الأحدث من «التفاصيل» وألغِه هناك لتسجّل ردّ المبلغ.',
    },
    many: {
      title: 'أرصدة افتتاحية سُجّلت مرتين',
      message:
        'سُجّل على جهاز {{userName}} ما سبق تسجيله على جهاز آخر، كما يحدث عند استيراد ملف واحد على الجهازين. عدد المستندات المكررة {{total}}، منها {{repeat}}.',
      action: 'ألغِ المكرر',
      hint: 'يبقى ما سُجّل أولاً، ويبقى ما انفرد به الجهاز الثاني.',
    },
  },
};
