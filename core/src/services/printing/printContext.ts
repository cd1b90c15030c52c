import { BusinessRuleError } from '../../domain';
import { renderPage, type HtmlPage } from '../../formats/html';
import { createPrintFormat, type PrintFormat, type PrintLetterhead, type PrintLocale } from '../../formats/printing';
import { createTemporaryFilePath } from '../../platform';
import { getLetterhead } from '../profiles';
import { getShopSettings, listMasterRecords, type Session } from '../framework';
import type { Printer } from './printerSettings';
import type { PrintingAdapters } from './printingAdapters';

/** The first parameter of every function that prints or creates a PDF. */
export interface PrintContext {
  session: Session;
  adapters: PrintingAdapters;
  locale: PrintLocale;
}

export interface PageSetup {
  letterhead: PrintLetterhead;
  format: PrintFormat;
}

export async function loadPageSetup({ session, locale }: PrintContext): Promise<PageSetup> {
  const db = session.database.reader;
  const { businessName, taxNumber } = await getShopSettings(db);
  const currencies = await listMasterRecords(db, 'currency', { includeDeleted: true });
  return {
    letterhead: { businessName, taxNumber, ...(await getLetterhead(session)) },
    format: createPrintFormat(locale, currencies, session.platform.clock),
  };
}

export function requirePrinter({ printer }: { printer: Printer | null }): Printer {
  if (!printer) throw new BusinessRuleError('printerNotChosen');
  return printer;
}

/** Returns the path of a temporary file. */
export async function createPdf({ session, adapters }: PrintContext, page: HtmlPage): Promise<string> {
  const path = await createTemporaryFilePath(session.platform, `${page.title}.pdf`);
  await adapters.convertHtmlToPdf(renderPage(page, await adapters.loadFonts()), path);
  return path;
}
