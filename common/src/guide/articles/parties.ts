import type { GuideArticle } from '../article';

export const parties: GuideArticle = {
  id: 'parties',
  screens: ['Parties', 'PartyDetail', 'PartyForm'],
  ar: {
    title: 'إضافة زبون أو مورد وتحديد سقف الدين',
    keywords: [
      'عميل جديد',
      'عملاء',
      'زباين',
      'مجهز',
      'تاجر',
      'أضيف',
      'أفتح حساب',
      'حد الائتمان',
      'ليميت',
      'زبون جملة',
      'رقم التلفون',
    ],
    body: [
      {
        steps: [
          'افتح «الزبائن والموردون» واضغط «زبون أو مورد جديد».',
          'اكتب «الاسم» و«الهاتف»، واختر «النوع». من تبيعه وتشتري منه نوعه «زبون ومورد».',
          'في «تفاصيل إضافية» اجعل «نوع السعر» «جملة» لزبون الجملة، واكتب «سقف الدين» إن أردت حداً لدينه.',
          'اضغط «حفظ».',
        ],
      },
      'اكتب «مهلة السداد (بالأيام)» للزبون أو المورد، فيُحسب منها تاريخ استحقاق فواتيره الآجلة الجديدة، ما لم تختر تاريخاً آخر عند الدفع.',
      'يُحسب من سقف الدين ما على الزبون بكل العملات، وشيكاته التي لم تُصرف بعد.',
      'افتح الاسم لترى رصيده و«الفواتير والسندات». كلمة «عليه» تعني أنه مدين لك، و«له» أنك مدين له. لكل عملة رصيدها، ولا يُحذف حساب فيه رصيد أو شيك لم يُصرف.',
      { access: 'للمالك والمدير والمحاسب، أو بصلاحية «تعديل الزبائن والموردين».' },
    ],
  },
  en: {
    title: 'Adding a customer or supplier, and credit limits',
    keywords: ['client', 'vendor', 'contact', 'new account', 'wholesale customer', 'maximum debt'],
    body: [
      {
        steps: [
          'Open “Customers and suppliers” and tap “New customer or supplier”.',
          'Type the “Name” and “Phone”, and choose the “Type”. Someone you both sell to and buy from is “Customer and supplier”.',
          'Under “More details”, set the “Price list” to “Wholesale” for a wholesale customer, and type a “Credit limit” if you want one.',
          'Tap “Save”.',
        ],
      },
      'Type a customer’s or supplier’s “Payment terms (days)”, and each new credit invoice is due that many days after its date, unless you choose another date at payment.',
      'The credit limit counts what the customer owes in every currency, and their cheques that have not cleared yet.',
      'Open a name to see the balance and the “Invoices and payments”. The balance is marked “Owes us” or “We owe”. Each currency has its own, and an account with a balance or an uncleared cheque cannot be deleted.',
      { access: 'For the owner, managers and accountants, or with the permission “Edit customers and suppliers”.' },
    ],
  },
};
