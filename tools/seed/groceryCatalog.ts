export interface Product {
  name: string;
  groupName: string;
  unitName: string;
  /** In IQD. */
  price: number;
  /** Base units per carton. 1 means that the product is sold by weight. */
  cartonSize: number;
  shelfLifeDays?: number;
}

function listGroup(
  groupName: string,
  shelfLifeDays: number | undefined,
  products: Omit<Product, 'groupName'>[],
): Product[] {
  return products.map((product) => ({ groupName, shelfLifeDays, ...product }));
}

export const PRODUCTS: Product[] = [
  ...listGroup('مشروبات', undefined, [
    { name: 'ماء معدني', unitName: 'قنينة', price: 500, cartonSize: 12 },
    { name: 'عصير برتقال', unitName: 'علبة', price: 1500, cartonSize: 12 },
    { name: 'مشروب غازي', unitName: 'علبة', price: 750, cartonSize: 24 },
    { name: 'شاي أسود', unitName: 'علبة', price: 4500, cartonSize: 20 },
    { name: 'قهوة عربية', unitName: 'كيس', price: 6000, cartonSize: 10 },
  ]),
  ...listGroup('ألبان وأجبان', 120, [
    { name: 'حليب كامل الدسم', unitName: 'قطعة', price: 1750, cartonSize: 12 },
    { name: 'لبن رائب', unitName: 'علبة', price: 1250, cartonSize: 12 },
    { name: 'جبنة بيضاء', unitName: 'كغ', price: 9000, cartonSize: 1 },
    { name: 'قشطة', unitName: 'علبة', price: 1000, cartonSize: 24 },
    { name: 'زبدة', unitName: 'قطعة', price: 2500, cartonSize: 20 },
  ]),
  ...listGroup('حبوب وبقوليات', undefined, [
    { name: 'أرز بسمتي', unitName: 'كيس', price: 14500, cartonSize: 4 },
    { name: 'سكر', unitName: 'كغ', price: 1500, cartonSize: 1 },
    { name: 'عدس أحمر', unitName: 'كغ', price: 2500, cartonSize: 1 },
    { name: 'طحين', unitName: 'كيس', price: 2000, cartonSize: 10 },
    { name: 'معكرونة', unitName: 'كيس', price: 750, cartonSize: 20 },
  ]),
  ...listGroup('معلبات وزيوت', 540, [
    { name: 'زيت دوار الشمس', unitName: 'قنينة', price: 3250, cartonSize: 12 },
    { name: 'معجون طماطم', unitName: 'علبة', price: 2250, cartonSize: 12 },
    { name: 'تونة', unitName: 'علبة', price: 1750, cartonSize: 24 },
    { name: 'دبس تمر', unitName: 'علبة', price: 3000, cartonSize: 12 },
  ]),
  ...listGroup('حلويات', undefined, [
    { name: 'بسكويت بالتمر', unitName: 'قطعة', price: 500, cartonSize: 24 },
    { name: 'شوكولاتة بالحليب', unitName: 'قطعة', price: 1000, cartonSize: 24 },
    { name: 'حلاوة طحينية', unitName: 'علبة', price: 3500, cartonSize: 12 },
  ]),
  ...listGroup('منظفات', undefined, [
    { name: 'مسحوق غسيل', unitName: 'كيس', price: 7500, cartonSize: 6 },
    { name: 'سائل جلي', unitName: 'قنينة', price: 2000, cartonSize: 12 },
    { name: 'مناديل ورقية', unitName: 'علبة', price: 1250, cartonSize: 30 },
  ]),
];

export const BRANDS = [
  'الرافدين',
  'دجلة',
  'النخيل',
  'بابل',
  'الواحة',
  'سومر',
  'الربيع',
  'الخير',
  'السنبلة',
  'الأصيل',
  'الفرات',
  'البستان',
];
export const GIVEN_NAMES = [
  'أحمد',
  'زينب',
  'حسين',
  'مريم',
  'مصطفى',
  'هدى',
  'كرار',
  'نور',
  'عمر',
  'سارة',
  'يوسف',
  'فاطمة',
  'حيدر',
];
export const FATHER_NAMES = ['علي', 'كاظم', 'جاسم', 'محمود', 'سعد', 'إبراهيم', 'خالد', 'عباس', 'صالح', 'ناصر', 'طارق'];
export const FAMILY_NAMES = [
  'الجبوري',
  'التميمي',
  'الربيعي',
  'العبيدي',
  'الساعدي',
  'الدليمي',
  'الخفاجي',
  'البياتي',
  'الشمري',
  'الزبيدي',
  'العزاوي',
  'الطائي',
  'الكناني',
  'الموسوي',
];
export const EXPENSE_CATEGORY_NAMES = ['أجور عمال', 'مولدة وكهرباء', 'نقل', 'أكياس وتغليف'];
