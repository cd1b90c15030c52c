import { expect } from '@playwright/test';
import { addCalendarDays, getToday } from '@retail/core/domain';
import { systemClock } from '@retail/core/platform';
import { test } from './support/devProcess';
import {
  expectScreenText,
  expectValue,
  fillField,
  findText,
  openDrawerEntry,
  pressButton,
  setUpShop,
  tapElement,
} from './support/interactions';

test('a corrected sale and a late purchase leave the right stock, cash and profit', async ({ page }) => {
  await setUpShop(page);

  await test.step('add an item with an opening stock of 10 at 600', async () => {
    await openDrawerEntry(page, 'الأصناف');
    await pressButton(page, 'صنف جديد');
    await fillField(page, 'الاسم', 'شاي');
    await fillField(page, 'سعر المفرد', '1000');
    await fillField(page, 'الكلفة', '600');
    await fillField(page, 'الكمية الموجودة', '10');
    await pressButton(page, 'حفظ');
  });

  await test.step('sell 3 for cash', async () => {
    await openDrawerEntry(page, 'بيع');
    await fillField(page, 'اسم الصنف أو الباركود', 'شاي');
    await pressButton(page, /^.?شاي/);
    await pressButton(page, 'زيادة شاي');
    await pressButton(page, 'زيادة شاي');
    await pressButton(page, 'الدفع');
    await pressButton(page, 'حفظ');
  });

  await test.step('correct the quantity to 2', async () => {
    await pressButton(page, /عرض الوصل/);
    await pressButton(page, 'خيارات أخرى');
    await pressButton(page, 'تصحيح');
    await pressButton(page, 'إنقاص شاي');
    await pressButton(page, 'الدفع');
    await pressButton(page, 'معاينة التصحيح');
    await expectScreenText(page, 'الفرق 1,000. إن كنت استلمته فأعده لصاحبه.');
    await pressButton(page, 'اعتماد التصحيح');
    await expect(findText(page, /^تصحيح للمستند/)).toBeVisible();
    await pressButton(page, 'رجوع');
  });

  await test.step('buy 2 for cash three days ago, which the opening stock left out', async () => {
    await openDrawerEntry(page, 'شراء');
    await fillField(page, 'اسم الصنف أو الباركود', 'شاي');
    await pressButton(page, /^.?شاي/);
    await fillField(page, 'الكمية', '2');
    await fillField(page, 'سعر الشراء', '600');
    await pressButton(page, 'تم');
    await pressButton(page, 'الرقم والتاريخ');
    await fillField(page, 'التاريخ', addCalendarDays(getToday(systemClock), -3));
    await pressButton(page, 'تم');
    await pressButton(page, 'الدفع');
    await pressButton(page, 'حفظ فاتورة الشراء');
    await tapElement(findText(page, 'لا، أضفها إلى ما عددته'));
    await pressButton(page, 'متابعة');
    await expect(findText(page, 'عرض الفاتورة')).toBeVisible();
  });

  await openDrawerEntry(page, 'الأصناف');
  await expectScreenText(page, '10 قطعة');
  await openDrawerEntry(page, 'الرئيسية');
  await expectValue(page, 'النقد في الصندوق', '800');
  await openDrawerEntry(page, 'التقارير');
  await pressButton(page, /الأرباح والخسائر/);
  await expectValue(page, 'صافي الربح', '800');
});
