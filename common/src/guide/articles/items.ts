import type { GuideArticle } from '../article';

export const items: GuideArticle = {
  id: 'items',
  screens: ['Items', 'ItemForm', 'ItemDetail', 'ItemMovements', 'ItemGroups'],
  ar: {
    title: 'إضافة الأصناف ووحداتها ومجموعاتها',
    keywords: [
      'صنف جديد',
      'أضيف',
      'أعرف',
      'مادة',
      'مواد',
      'منتج',
      'سلعة',
      'غرض',
      'كرتون',
      'كرتونة',
      'حبة',
      'درزن',
      'دستة',
      'باكيت',
      'شريط',
      'علبة',
      'تعبئة',
      'قسم',
      'حركة الصنف',
      'كراتين',
    ],
    body: [
      {
        steps: [
          'افتح «الأصناف» واضغط «صنف جديد».',
          'اكتب «الاسم» و«سعر المفرد»، وامسح «الباركود» إن وُجد. أضف «سعر الجملة» إن كنت تبيع به.',
          'اكتب «الكلفة» و«الكمية الموجودة» إن كان عندك منه الآن.',
          'اجعل «أصغر وحدة» أصغر ما تبيعه: قطعة في البقالة، أو شريطاً في الصيدلية.',
          'للكرتون أو العلبة اضغط «إضافة وحدة، مثل الكرتون»، واكتب عدد ما فيها في «تحتوي على». لكل وحدة سعرها وباركودها.',
          'اختر «المجموعة» واضغط «حفظ».',
        ],
      },
      'يُحسب المخزون بأصغر وحدة: شراء كرتونين في كل منهما 12 يضيف 24 قطعة.',
      'إن مسحت في البيع أو الشراء باركوداً غير مسجّل لصنف عندك فاختر «ربطه بصنف موجود».',
      'افتح الصنف لترى رصيده و«الدفعات» و«الحركات». الصنف الذي له حركة لا يُحذف، فاختر له «إيقاف الصنف». وتجد «المجموعات» و«الأصناف الموقوفة» في «خيارات أخرى» بقائمة الأصناف.',
      { access: 'للمالك والمدير، أو بصلاحية «تعديل الأصناف والأسعار». يطّلع المحاسب دون تعديل.' },
    ],
  },
  en: {
    title: 'Adding items, units and groups',
    keywords: [
      'new product',
      'SKU',
      'carton',
      'box',
      'pack',
      'strip',
      'piece',
      'dozen',
      'category',
      'movement history',
      'delete item',
    ],
    body: [
      {
        steps: [
          'Open “Items” and tap “New item”.',
          'Type the “Name” and “Retail price”, and scan the “Barcode” if it has one. Add a “Wholesale price” if you use one.',
          'Type the “Cost” and “Quantity on hand” if you have some now.',
          'Make the “Smallest unit” the least that you sell: a piece in a grocery, a strip in a pharmacy.',
          'For a carton or box, tap “Add a unit, such as a carton” and type how many it “Contains”. Each unit has its own price and barcode.',
          'Choose the “Group” and tap “Save”.',
        ],
      },
      'Stock is kept in the smallest unit: buying two cartons of 12 adds 24 pieces.',
      'When a sale or purchase does not know the barcode of an item that you already have, choose “Link to an existing item”.',
      'Open an item to see its stock, “Lots” and “Movements”. An item with movements cannot be deleted, so choose “Deactivate”. In the item list, “More actions” has “Groups” and “Inactive items”.',
      {
        access:
          'For the owner and managers, or with the permission “Edit items and prices”. An accountant can look but not edit.',
      },
    ],
  },
};
