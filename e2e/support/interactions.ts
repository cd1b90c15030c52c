import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { removeDirectionMarks } from '@retail/common/text';
import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from '../../app/src/components/doubleTap';

const OWNER_PIN = '1234';
const FIRST_LOAD_TIMEOUT_MS = 180_000;

/** Returns the last visible match, which belongs to the topmost sheet if one is open. */
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

let lastTap = { timestampMs: -Infinity, x: 0, y: 0 };

/** Clicks `target`, after the delay that keeps the app from taking the click for the second half of a double tap. */
export async function tapElement(target: Locator) {
  await target.click({ trial: true });
  const { x, y } = await target.evaluate((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return { x: left + width / 2, y: top + height / 2 };
  });
  if (Math.hypot(x - lastTap.x, y - lastTap.y) <= DOUBLE_TAP_RADIUS) {
    await setTimeout(Math.max(0, lastTap.timestampMs + DOUBLE_TAP_INTERVAL_MS - performance.now()));
  }
  await target.click();
  lastTap = { timestampMs: performance.now(), x, y };
}

export function pressButton(page: Page, name: string | RegExp) {
  return tapElement(page.getByRole('button', { name, exact: true }).last());
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

export async function openDrawerEntry(page: Page, name: string) {
  await pressButton(page, 'القائمة');
  await tapElement(page.getByRole('menuitem', { name, exact: true }));
}

/** Checks the smallest row or card around `label` that contains a number. */
export async function expectValue(page: Page, label: string, expectedText: string) {
  const row = findText(page, label).locator('xpath=ancestor::*[translate(., "0123456789", "") != .][1]');
  await expect(row.getByText(expectedText, { exact: true })).toBeVisible();
}

/** Completes the first run on a new device, with the defaults: Arabic, Iraqi dinars and no VAT. */
export async function setUpShop(page: Page) {
  await page.goto(`/?device=${randomUUID()}`);
  await findText(page, 'ابدأ').waitFor({ timeout: FIRST_LOAD_TIMEOUT_MS });
  await fillField(page, 'اسم المتجر', 'أسواق النور');
  await fillField(page, 'اسمك', 'أبو علي');
  await fillField(page, 'الرمز السري', OWNER_PIN);
  await fillField(page, 'أعد الرمز السري', OWNER_PIN);
  await pressButton(page, 'ابدأ');
  await pressButton(page, 'كتبته على ورقة');
}

export async function unlockApp(page: Page) {
  for (const digit of OWNER_PIN) await pressButton(page, digit);
  await pressButton(page, 'دخول');
}

/** Waits until the screen shows `expectedText`, ignoring the invisible marks in dates and quantities. */
export function expectScreenText(page: Page, expectedText: string) {
  return expect.poll(async () => removeDirectionMarks(await page.locator('body').innerText())).toContain(expectedText);
}
