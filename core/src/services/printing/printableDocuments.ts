import {
  getDocumentTraits,
  hasDocumentType,
  INVOICE_TYPES,
  SALE_TYPES,
  type DocumentOf,
  type Invoice,
} from '../../domain';
import {
  buildInvoiceContent,
  buildShiftContent,
  buildVoucherContent,
  encodeSaudiQr,
  getSaudiQrInvoiceFields,
  type DocumentContent,
  type PrintableDocument,
} from '../../formats/printing';
import { getReadableDocument } from '../documents';
import { defineQuery, type ServiceContext } from '../framework';
import { getShift } from '../shifts';
import { loadBalanceChange } from './balanceChange';
import { loadPageSetup, type PageSetup, type PrintContext } from './printContext';
import { loadSaudiQrSetting } from './printerSettings';

/** An invoice, a quote or a voucher by its ID, or the report of a shift. */
export interface PrintSource {
  kind: 'document' | 'shift';
  id: string;
}

interface ContentContext extends ServiceContext, PageSetup {
  /** False for a voided or duplicate document and a type without ledger effects: they print no balance or tax QR code. */
  isInLedger: boolean;
}

async function loadInvoiceContent(context: ContentContext, invoice: Invoice): Promise<DocumentContent> {
  const { db, letterhead, format, isInLedger } = context;
  const { party, currency } = invoice;
  const hasTaxNumber = letterhead.taxNumber !== '';
  const balanceChange =
    isInLedger && party ? await loadBalanceChange(context, invoice, { partyId: party.id, currency }) : null;
  const content = buildInvoiceContent(invoice, { hasTaxNumber, balanceChange }, format);

  const isTaxDocument = isInLedger && hasTaxNumber && hasDocumentType(invoice, SALE_TYPES);
  if (!isTaxDocument || !(await loadSaudiQrSetting(db))) return content;
  const invoiceFields = getSaudiQrInvoiceFields(
    invoice,
    format.getCurrency(invoice.baseCurrency),
    context.platform.clock,
  );
  return { ...content, qrText: encodeSaudiQr({ ...letterhead, ...invoiceFields }) };
}

async function loadVoucherContent(
  context: ContentContext,
  voucher: DocumentOf<'receipt' | 'payment'>,
): Promise<DocumentContent> {
  const account = { partyId: voucher.party.id, currency: voucher.settlement.currency };
  const balanceChange = context.isInLedger ? await loadBalanceChange(context, voucher, account) : null;
  return buildVoucherContent(voucher, balanceChange, context.format);
}

const getDocumentContent = defineQuery({
  permission: 'anyUser',
  async run(serviceContext, { id, setup }: { id: string; setup: PageSetup }): Promise<DocumentContent> {
    const { document, status } = await getReadableDocument(serviceContext, id, [
      ...INVOICE_TYPES,
      'receipt',
      'payment',
    ]);
    const isInLedger = status === 'effective' && getDocumentTraits(document.type).hasLedgerEffects;
    const context = { ...serviceContext, ...setup, isInLedger };
    const content =
      document.type === 'receipt' || document.type === 'payment'
        ? await loadVoucherContent(context, document)
        : await loadInvoiceContent(context, document);
    return { ...content, marks: status === 'effective' ? [] : [status] };
  },
});

/** Throws `permissionDenied` for a document or shift that the user may not view. */
export async function loadPrintable(context: PrintContext, { kind, id }: PrintSource): Promise<PrintableDocument> {
  const { session, locale } = context;
  const setup = await loadPageSetup(context);
  const content =
    kind === 'shift'
      ? buildShiftContent(await getShift(session, id), session.platform.clock.now(), setup.format)
      : await getDocumentContent(session, { id, setup });
  return { ...content, language: locale.language, letterhead: setup.letterhead };
}
