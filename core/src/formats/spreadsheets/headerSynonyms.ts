import type { Field, TableKind } from './fields';

export const CUSTOMER_HEADERS = 'customer name,customer,client name,client,اسم الزبون,الزبون,اسم العميل,العميل';
export const SUPPLIER_HEADERS = 'supplier name,supplier,vendor name,vendor,اسم المورد,المورد,اسم المجهز,المجهز';

/**
 * The fields of each kind of table, with the headers that other programs give them. When several columns match a field,
 * the column with the field's own label is chosen, or else the one with the earliest synonym.
 */
export const HEADER_SYNONYMS: Record<TableKind, Partial<Record<Field, string>>> = {
  items: {
    name: `item name,product name,اسم الصنف,اسم المادة,اسم المنتج,اسم الدواء,اسم السلعة,الاسم التجاري,trade name,item,product,
      المادة,المنتج,الصنف,السلعة,item description,description,designation,البيان,الوصف`,
    barcode: `barcodes,bar code,item barcode,ean,ean13,upc,gtin,بار كود,رقم الباركود,رمز الباركود,باركود الصنف,باركود المادة,
      الرمز الشريطي,sku,item code,product code,code,كود الصنف,رمز الصنف,رمز المادة,الكود,الرمز`,
    group: 'category,item group,product category,department,اسم المجموعة,التصنيف,الفئة,القسم',
    unit: 'uom,unit of measure,base unit,unit name,وحدة القياس,اسم الوحدة,الوحدة الصغرى,الوحدة الأساسية',
    unitFactor: 'factor,conversion factor,المعامل,معامل التحويل,عامل التحويل',
    retailPrice: `retail,سعر التجزئة,سعر المفرق,سعر القطاعي,سعر بيع المفرد,المفرد,المفرق,التجزئة,القطاعي,selling price,
      sale price,sales price,sell price,سعر البيع,سعر المبيع,سعر المستهلك,سعر الجمهور,price,unit price,السعر,سعر الوحدة`,
    wholesalePrice: 'wholesale,trade price,الجملة,سعر بيع الجملة',
    currency: 'price currency,currency code,عملة السعر',
    cost: `unit cost,cost price,average cost,avg cost,purchase price,buying price,التكلفة,سعر الكلفة,سعر التكلفة,
      متوسط الكلفة,متوسط التكلفة,سعر الشراء,الشراء`,
    quantity: `qty,opening stock,opening quantity,quantity on hand,qty on hand,on hand,stock quantity,stock qty,in stock,stock,
      الكمية الافتتاحية,الكمية الحالية,الكمية المتوفرة,رصيد أول المدة,الرصيد الافتتاحي,المخزون,الرصيد,العدد`,
    lotNumber: 'lot,lot no,batch,batch no,batch number,الدفعة,التشغيلة,رقم التشغيلة,الوجبة,رقم الوجبة,الباتش',
    expiryDate: `expiry,exp,exp date,expires,expiration,expiration date,best before,تاريخ الصلاحية,تاريخ انتهاء الصلاحية,
      انتهاء الصلاحية,الصلاحية,الانتهاء,تاريخ النفاذ,تاريخ النفاد,الاكسباير`,
    warehouse: 'warehouse name,اسم المخزن,المستودع',
    minimumStock: 'min stock,minimum,min qty,minimum quantity,reorder level,reorder point,حد الطلب,حد إعادة الطلب',
    packUnit: 'pack name,large unit,second unit,الوحدة الثانية,وحدة التعبئة',
    packFactor: 'pack size,pack qty,units per carton,pieces per carton,pcs per carton,عدد القطع في الكرتون,الشد',
    packBarcode: 'carton barcode,باركود الكرتون',
    packRetailPrice: 'pack price,carton price,سعر الوحدة الكبرى,سعر الكرتون',
    packWholesalePrice: 'carton wholesale price,سعر جملة الكرتون',
    taxClass: 'vat class,tax category,نوع الضريبة',
    isService: 'is service,صنف خدمي',
    isActive: 'is active,enabled,نشط',
    id: '',
  },
  parties: {
    name: `${CUSTOMER_HEADERS},${SUPPLIER_HEADERS},party name,party,account name,full name,company,اسم الحساب,الاسم الكامل,الجهة`,
    type: 'party type,account type,نوع الحساب,الصفة',
    phone: `phone number,phone no,mobile,mobile number,mobile no,telephone,tel,رقم الهاتف,الموبايل,رقم الموبايل,الجوال,
      رقم الجوال,التلفون,التليفون`,
    address: 'city,المدينة,المنطقة',
    taxNumber: 'vat number,vat no,tax no,tax id,trn,رقم التسجيل الضريبي',
    debit: 'debit,debit balance,receivable,مدين,رصيد مدين,لنا',
    credit: 'credit,credit balance,payable,دائن,رصيد دائن,علينا',
    balance:
      'current balance,closing balance,الرصيد الحالي,opening balance,الرصيد الافتتاحي,رصيد أول المدة,الرصيد السابق,debt,amount,الدين,المبلغ',
    currency: 'balance currency,currency code,عملة الرصيد',
    balanceDate: 'balance date,opening date,date,تاريخ الرصيد,التاريخ',
    dueDate: 'الاستحقاق',
    defaultCurrency: 'default currency,العملة الافتراضية',
    creditLimit: 'limit,حد الائتمان,الحد الائتماني,حد الدين',
    paymentTermDays: 'payment term days,credit days,أيام السداد,أيام الائتمان',
    priceTier: 'price tier,price level,فئة السعر,قائمة الأسعار',
    note: 'notes,remarks,comment,ملاحظات',
    id: '',
  },
};
