import { expect } from '@playwright/test';
import { test } from './support/devProcess';
import {
  expectScreenText,
  expectValue,
  fillField,
  findText,
  openDrawerEntry,
  pressButton,
  setUpShop,
  unlockApp,
} from './support/interactions';

test("a new shop's first day leaves the right stock, cash and profit after a restart", async ({ page }) => {
  await setUpShop(page);

  await test.step('add an item with a carton of 12', async () => {
    await openDrawerEntry(page, 'الأصناف');
    await pressButton(page, 'صنف جديد');
    await fillField(page, 'الاسم', 'ماء معدني');
    await fillField(page, 'سعر المفرد', '750');
    await pressButton(page, /إضافة وحدة/);
    await fillField(page, 'اسم الوحدة', 'كرتون');
    await fillField(page, 'تحتوي على', '١٢');
    await pressButton(page, 'حفظ');
  });

  await test.step('buy two cartons at 6,000', async () => {
    await openDrawerEntry(page, 'شراء');
    await fillField(page, 'اسم الصنف أو الباركود', 'ماء');
    await pressButton(page, /ماء معدني/);
    await fillField(page, 'الكمية', '2');
    await pressButton(page, 'كرتون');
    await fillField(page, 'سعر الشراء', '6000');
    await pressButton(page, 'تم');
    await pressButton(page, 'الدفع');
    await pressButton(page, 'حفظ فاتورة الشراء');
    // The cash register is still empty.
    await pressButton(page, 'متابعة على أي حال');
    await expect(findText(page, 'عرض الفاتورة')).toBeVisible();
  });

  await test.step('open a shift with 10,000', async () => {
    await openDrawerEntry(page, 'الوردية');
    await fillField(page, 'نقد بداية الوردية', '10000');
    await pressButton(page, 'فتح الوردية');
    await expect(findText(page, 'تم فتح الوردية')).toBeVisible();
  });

  await test.step('sell one piece for cash', async () => {
    await openDrawerEntry(page, 'بيع');
    await fillField(page, 'اسم الصنف أو الباركود', 'ماء');
    await pressButton(page, /ماء معدني/);
    await pressButton(page, 'الدفع');
    await pressButton(page, 'حفظ');
    await expect(findText(page, 'جاهز للبيع')).toBeVisible();
  });

  await test.step('close the shift', async () => {
    await openDrawerEntry(page, 'الوردية');
    await pressButton(page, 'عدّ النقد وإغلاق الوردية');
    await fillField(page, 'النقد المعدود', '10750');
    await pressButton(page, 'إغلاق الوردية');
    await expect(findText(page, 'أغلقها أبو علي')).toBeVisible();
    await expectValue(page, 'النقد المتوقع', '10,750');
  });

  await page.reload();
  await unlockApp(page);

  await expectValue(page, 'النقد في الصندوق', '10,750');
  await openDrawerEntry(page, 'الأصناف');
  await expectScreenText(page, '23 قطعة');
  await openDrawerEntry(page, 'التقارير');
  await pressButton(page, /الأرباح والخسائر/);
  await expectValue(page, 'صافي الربح', '250');
});
