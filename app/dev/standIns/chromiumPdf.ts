import { chromium } from '@playwright/test';
import which from 'which';

/** Runs in the dev server, since a page cannot create a PDF without the print dialog. */
export async function renderPdf(html: string): Promise<Uint8Array> {
  const browser = await chromium.launch({ executablePath: await which(process.env.CHROMIUM_PATH ?? 'chromium') });
  try {
    const page = await browser.newPage({ offline: true });
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await browser.close();
  }
}
