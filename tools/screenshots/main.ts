import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { createNodePlatform } from '@retail/core/node';
import { createManualBackup, recordBackupExport, setBackupPassword } from '@retail/core/services/backup';
import { findOwnerSession, openShop } from '@retail/core/services/startup';
import which from 'which';
import {
  fillField,
  findText,
  openDrawerEntry,
  pressButton,
  tapElement,
  unlockApp,
} from '../../e2e/support/interactions';
import { SEED_PIN, seedShop } from '../seed/seedShop';

// The first page load makes Vite bundle the dependencies.
const TIMEOUT_MS = 180_000;
// Long enough for a screen's remaining queries and its animations.
const SETTLE_DELAY_MS = 2000;
const OWNER_NAME = 'أبو علي';
const FEATURED_ITEM_NAME = 'لبن رائب دجلة';
const CART_ITEM_NAMES = ['أرز بسمتي دجلة', 'شاي أسود النخيل', 'عصير برتقال دجلة', FEATURED_ITEM_NAME];

const outputDirectory = path.resolve(import.meta.dirname, '../../docs/screenshots');

/** Home shows a warning until the shop has a recent backup. */
async function backUpShop(deviceDirectory: string): Promise<void> {
  const shop = await openShop(createNodePlatform(deviceDirectory));
  try {
    const owner = await findOwnerSession(shop);
    if (!owner) throw new Error(`Shop has no owner: deviceDirectory=${deviceDirectory}`);
    const password = randomUUID();
    await setBackupPassword(owner, { password, passwordConfirmation: password, pin: SEED_PIN });
    await recordBackupExport(owner, await createManualBackup(owner));
  } finally {
    await shop.database.close();
  }
}

async function saveScreenshot(page: Page, name: string, expectedText: string): Promise<void> {
  await findText(page, expectedText).waitFor();
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const outputPath = path.join(outputDirectory, `${name}.png`);
  await page.screenshot({ path: outputPath });
  console.log(outputPath);
}

async function selectItem(page: Page, itemName: string): Promise<void> {
  await fillField(page, 'اسم الصنف أو الباركود', itemName);
  await tapElement(page.getByRole('button', { name: itemName }).first());
}

async function captureArabicScreens(page: Page): Promise<void> {
  await pressButton(page, OWNER_NAME);
  await unlockApp(page);
  await saveScreenshot(page, 'home', 'النقد في الصندوق');

  await openDrawerEntry(page, 'الأصناف');
  await selectItem(page, FEATURED_ITEM_NAME);
  await saveScreenshot(page, 'item', FEATURED_ITEM_NAME);
  await pressButton(page, 'رجوع');

  await openDrawerEntry(page, 'بيع');
  for (const itemName of CART_ITEM_NAMES) await selectItem(page, itemName);
  await saveScreenshot(page, 'sale', FEATURED_ITEM_NAME);
  await pressButton(page, 'الدفع');
  await saveScreenshot(page, 'payment', 'حفظ');
}

async function captureEnglishScreens(page: Page): Promise<void> {
  for (const buttonName of [OWNER_NAME, ...SEED_PIN, 'Unlock', 'Menu']) await pressButton(page, buttonName);
  await tapElement(page.getByRole('menuitem', { name: 'Reports' }));
  await pressButton(page, /Profit and loss/);
  await saveScreenshot(page, 'profit-and-loss', 'Net profit');
}

async function captureScreens(previewUrl: string, deviceDirectory: string): Promise<void> {
  const browser = await chromium.launch({ executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium') });
  try {
    const page = await browser.newPage({ viewport: { width: 390, height: 800 } });
    page.setDefaultTimeout(TIMEOUT_MS);
    await page.goto(previewUrl);
    await captureArabicScreens(page);

    const { secureStorage } = createNodePlatform(deviceDirectory);
    await secureStorage.setItem('preferences', JSON.stringify({ language: 'en', theme: 'dark' }));
    await page.reload();
    await captureEnglishScreens(page);
  } finally {
    await browser.close();
  }
}

const dataDirectory = await mkdtemp(path.join(tmpdir(), 'retail-screenshots-'));
try {
  const deviceDirectory = path.join(dataDirectory, 'default');
  await seedShop({ dataDirectory: deviceDirectory, invoiceCount: 2000, itemCount: 150, partyCount: 40, dayCount: 130 });
  await backUpShop(deviceDirectory);
  Object.assign(process.env, { DATA_DIR: dataDirectory, PORT: '0' });
  const { previewServer } = await import('../../app/dev/startPreview');
  await captureScreens(previewServer.resolvedUrls?.local[0] ?? '', deviceDirectory).finally(() =>
    previewServer.close(),
  );
} finally {
  await rm(dataDirectory, { recursive: true });
}
