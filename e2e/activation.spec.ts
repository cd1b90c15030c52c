import { expect, type Page } from '@playwright/test';
import { test, type DevProcess } from './support/devProcess';
import {
  expectScreenText,
  expectValue,
  fillField,
  findText,
  openDrawerEntry,
  pressButton,
  setUpShop,
} from './support/interactions';

/** The server sends one code a minute to an address, so each test passes its own `email`. */
async function signInAndPay(page: Page, devProcess: DevProcess, email: string) {
  await test.step('sign in', async () => {
    await openDrawerEntry(page, 'الإعدادات');
    await pressButton(page, /التفعيل/);
    await fillField(page, 'البريد الإلكتروني', email);
    await pressButton(page, 'أرسل الرمز');
    await fillField(page, 'رمز التحقق', await devProcess.waitForOutput(new RegExp(`${email}: (\\d{6})`)));
    await pressButton(page, 'تسجيل الدخول');
  });

  await test.step('pay', async () => {
    await pressButton(page, 'ادفع وفعّل');
    await page.frameLocator('iframe').getByRole('button', { name: 'تأكيد الدفع' }).click();
  });
}

test('a confirmed payment activates the app', async ({ page, devProcess }) => {
  await setUpShop(page);

  await signInAndPay(page, devProcess, 'payer@example.com');

  await expect(findText(page, 'النسخة مفعّلة')).toBeVisible();
});

test('a scanned invoice is posted as a purchase', async ({ page, devProcess }) => {
  await setUpShop(page);
  await signInAndPay(page, devProcess, 'scanner@example.com');
  await findText(page, 'النسخة مفعّلة').waitFor();
  await pressButton(page, 'رجوع');

  await test.step('scan', async () => {
    await openDrawerEntry(page, 'قراءة فاتورة');
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'تصوير الفاتورة');
    await (await fileChooser).setFiles('server/test/invoices/screenshot.png');
    await pressButton(page, 'اقرأ الفاتورة');
  });

  await test.step('review and post', async () => {
    await pressButton(page, 'أضف المورد');
    await pressButton(page, 'كلها جديدة');
    await fillField(page, 'نسبة الربح على الكلفة', '25');
    await pressButton(page, 'إضافة الأصناف');
    await pressButton(page, 'حفظ الشراء');
    await pressButton(page, 'آجل');
    await pressButton(page, 'حفظ فاتورة الشراء');
    await pressButton(page, 'عرض الفاتورة');
  });

  await expect(findText(page, /INV-4471/)).toBeVisible();
  await expectScreenText(page, '2026-05-22');
  await expect(findText(page, /شركة دجلة/)).toBeVisible();
  await pressButton(page, 'رجوع');
  await pressButton(page, 'تم');
  await openDrawerEntry(page, 'الأصناف');
  await expectValue(page, 'حليب مجفف', '6 قطعة');
});
